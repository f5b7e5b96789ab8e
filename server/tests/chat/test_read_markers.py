from datetime import timedelta

from tests.support.chats import create_message, list_messages
from tests.support.sockets import get_refusal
from tests.support.users import create_keeper


def test_sender_receives_read_marker(open_socket, keeper, breeder):
    keeper_socket = open_socket(keeper.token)

    open_socket(breeder.token).mark_read(keeper_socket.send_message(breeder))

    assert keeper_socket.wait_for_event("message:read") == {
        "readerId": breeder.user_id,
        "senderId": keeper.user_id,
        "sequence": 1,
        "readAt": "2026-06-15T12:00:00Z",
    }


def test_marker_covers_earlier_messages_only(open_socket, keeper, breeder):
    messages = [create_message(keeper, breeder, text) for text in "abc"]

    open_socket(breeder.token).mark_read(messages[1])

    assert [message["text"] for message in list_messages(keeper, breeder) if message["readAt"]] == ["b", "a"]


def test_marker_lowers_unread_count(open_socket, keeper, breeder):
    messages = [create_message(keeper, breeder, text) for text in "abc"]

    open_socket(breeder.token).mark_read(messages[1])

    assert breeder.get("/chats").json()["items"][0]["unreadCount"] == 1


def test_repeated_marker_keeps_read_time(open_socket, keeper, breeder, clock):
    message = create_message(keeper, breeder)
    socket = open_socket(breeder.token)
    socket.mark_read(message)
    clock.advance_time(timedelta(hours=1))

    socket.mark_read(message)

    assert list_messages(keeper, breeder)[0]["readAt"] == "2026-06-15T12:00:00Z"


def test_reading_thread_reads_its_inbox_entry(open_socket, keeper, breeder):
    open_socket(breeder.token).mark_read(create_message(keeper, breeder))

    assert breeder.get("/notifications/status").json() == {"hasUnread": False}


def test_non_member_cannot_move_marker(open_socket, client, keeper, breeder):
    acknowledgement = open_socket(create_keeper(client).token).mark_read(create_message(keeper, breeder))

    assert get_refusal(acknowledgement) == (404, "message_not_found")


def test_sender_cannot_mark_own_message_read(open_socket, keeper, breeder):
    acknowledgement = open_socket(keeper.token).mark_read(create_message(keeper, breeder))

    assert get_refusal(acknowledgement) == (404, "message_not_found")
