from datetime import timedelta
from uuid import uuid4

from tests.support.chats import create_message, list_message_texts
from tests.support.responses import collect_pages, get_error
from tests.support.users import create_breeder, create_keeper


def test_chats_are_ordered_by_latest_message(client, breeder, clock):
    ada, ben = (create_keeper(client, displayName=name) for name in ("Ada", "Ben"))
    for sender, recipient in ((ada, breeder), (ben, breeder), (breeder, ada)):
        clock.advance_time(timedelta(minutes=1))
        create_message(sender, recipient)

    assert [chat["peer"]["name"] for chat in collect_pages(breeder, "/chats", limit=1)] == ["Ada", "Ben"]


def test_chats_with_equal_times_are_each_listed_once(client, breeder):
    for name in ("Ada", "Ben", "Cy"):
        create_message(create_keeper(client, displayName=name), breeder)

    chats = collect_pages(breeder, "/chats", limit=1)

    assert sorted(chat["peer"]["name"] for chat in chats) == ["Ada", "Ben", "Cy"]


def test_unread_count_covers_received_messages_only(keeper, breeder):
    for sender, recipient in ((keeper, breeder), (keeper, breeder), (breeder, keeper)):
        create_message(sender, recipient)

    assert [user.get("/chats").json()["items"][0]["unreadCount"] for user in (breeder, keeper)] == [2, 1]


def test_unread_chats_counts_each_conversation_once(client, keeper, breeder):
    for sender in (keeper, keeper, create_keeper(client)):
        create_message(sender, breeder)

    assert breeder.get("/me/unread-chats").json() == {"chatCount": 2}


def test_history_is_paged_newest_first(keeper, breeder):
    for text in "abcde":
        create_message(keeper, breeder, text)

    assert list_message_texts(breeder, keeper, limit=2) == ["e", "d", "c", "b", "a"]


def test_chats_list_omits_chat_of_other_users(client, keeper, breeder):
    create_message(keeper, breeder)

    assert create_keeper(client).get("/chats").json()["items"] == []


def test_non_member_reads_no_history(client, keeper, breeder):
    create_message(keeper, breeder)

    assert list_message_texts(create_keeper(client), breeder) == []


def test_opening_thread_creates_no_chat(keeper, breeder):
    keeper.get(f"/chats/{breeder.user_id}").raise_for_status()

    assert collect_pages(breeder, "/chats") == []


def test_thread_of_unknown_user_is_not_found(keeper):
    assert get_error(keeper.get(f"/chats/{uuid4()}")) == (404, "user_not_found")


def test_thread_has_city_of_breeder(client, keeper):
    breeder = create_breeder(client, city="Portland")

    assert keeper.get(f"/chats/{breeder.user_id}").json()["peerCity"] == "Portland"


def test_thread_omits_city_of_keeper(client, breeder):
    keeper = create_keeper(client, city="Portland")

    assert breeder.get(f"/chats/{keeper.user_id}").json()["peerCity"] is None


def test_member_keeps_own_messages_after_peer_is_deleted(keeper, breeder):
    create_message(breeder, keeper, "Mine")
    create_message(keeper, breeder, "Theirs")

    keeper.delete("/me")

    assert list_message_texts(breeder, keeper) == ["Mine"]


def test_deleted_member_is_anonymous_in_list_and_thread(keeper, breeder):
    create_message(keeper, breeder)

    keeper.delete("/me")

    [chat] = collect_pages(breeder, "/chats")
    assert (chat["peer"], chat["lastMessage"]) == (None, None)
    assert breeder.get(f"/chats/{keeper.user_id}").json()["peer"] is None


def test_deleted_member_leaves_nothing_unread(keeper, breeder):
    create_message(keeper, breeder)

    keeper.delete("/me")

    assert collect_pages(breeder, "/chats")[0]["unreadCount"] == 0
    assert breeder.get("/me/unread-chats").json() == {"chatCount": 0}
