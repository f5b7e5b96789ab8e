from tests.support.breeders import update_shop
from tests.support.chats import create_message
from tests.support.listings import create_listing
from tests.support.responses import collect_pages
from tests.support.search import collect_alerted_ids, save_search
from tests.support.users import create_keeper


def list_entries(user, **parameters):
    return collect_pages(user, "/notifications", **parameters)


def test_inbox_is_paged_newest_first(client, breeder):
    for name in ("Ada", "Ben", "Cy"):
        create_message(create_keeper(client, displayName=name), breeder)

    assert [entry["actor"]["name"] for entry in list_entries(breeder, limit=2)] == ["Cy", "Ben", "Ada"]


def test_conversation_keeps_its_latest_entry_only(keeper, breeder):
    create_message(keeper, breeder, "First")
    create_message(keeper, breeder, "Second")

    assert [entry["text"] for entry in list_entries(breeder)] == ["Second"]


def test_long_text_is_cut_to_excerpt(keeper, breeder):
    create_message(keeper, breeder, "x" * 2000)

    assert list_entries(breeder)[0]["text"] == "x" * 199 + "…"


def test_push_over_socket_equals_inbox_entry(open_socket, keeper, breeder):
    socket = open_socket(breeder.token)

    create_message(keeper, breeder)

    assert [socket.wait_for_event("notification:new")] == list_entries(breeder)


def test_new_entry_is_unread(keeper, breeder):
    create_message(keeper, breeder)

    assert breeder.get("/notifications/status").json() == {"hasUnread": True}


def test_reading_one_entry_leaves_the_others(client, keeper, breeder):
    create_message(keeper, breeder)
    create_message(create_keeper(client), breeder)

    breeder.post(f"/notifications/{list_entries(breeder)[0]['id']}/read")

    assert [entry["isRead"] for entry in list_entries(breeder)] == [True, False]


def test_reading_all_entries_clears_status(keeper, breeder):
    create_message(keeper, breeder)

    breeder.post("/notifications/read")

    assert breeder.get("/notifications/status").json() == {"hasUnread": False}


def test_inbox_omits_entries_of_another_user(client, keeper, breeder):
    create_message(keeper, breeder)

    assert list_entries(create_keeper(client)) == []


def test_reading_all_entries_leaves_those_of_another_user(keeper, breeder):
    create_message(keeper, breeder)

    keeper.post("/notifications/read").raise_for_status()

    assert list_entries(breeder)[0]["isRead"] is False


def test_user_cannot_mark_entry_of_another_read(keeper, breeder):
    create_message(keeper, breeder)

    keeper.post(f"/notifications/{list_entries(breeder)[0]['id']}/read")

    assert list_entries(breeder)[0]["isRead"] is False


def test_entries_of_blocked_user_are_left_out(keeper, breeder):
    create_message(keeper, breeder)

    breeder.put(f"/blocked-users/{keeper.user_id}")

    assert list_entries(breeder) == []


def test_entries_are_deleted_with_their_actor(keeper, breeder):
    create_message(keeper, breeder)

    keeper.delete("/me")

    assert list_entries(breeder) == []


def test_listing_alert_is_left_out_while_breeder_role_is_off(keeper, breeder):
    save_search(keeper)
    listing = create_listing(breeder)
    assert collect_alerted_ids(keeper) == [listing["id"]]

    update_shop(breeder, isBreeder=False)

    assert list_entries(keeper) == []
