from uuid import uuid4

import pytest

from tests.support.chats import create_message, list_message_texts
from tests.support.concurrency import map_concurrently
from tests.support.photos import upload_photo
from tests.support.sockets import build_message, get_refusal
from tests.support.users import create_keeper


@pytest.fixture
def keeper_socket(open_socket, keeper):
    return open_socket(keeper.token)


def test_recipient_receives_acknowledged_message(open_socket, keeper_socket, breeder):
    breeder_socket = open_socket(breeder.token)

    message = keeper_socket.send_message(breeder, "아직 있나요? 🦎")

    assert message["text"] == "아직 있나요? 🦎"
    assert breeder_socket.wait_for_event("message:new") == message


def test_other_device_of_sender_receives_message(open_socket, keeper_socket, keeper, breeder):
    other_socket = open_socket(keeper.token)

    keeper_socket.send_message(breeder, "From my phone")

    assert other_socket.wait_for_event("message:new")["text"] == "From my phone"


def test_non_member_receives_no_message(open_socket, client, keeper_socket, breeder):
    non_member = create_keeper(client)
    non_member_socket = open_socket(non_member.token)

    keeper_socket.send_message(breeder, "Private")
    keeper_socket.send_message(non_member, "For you")

    assert non_member_socket.wait_for_event("message:new")["text"] == "For you"


def test_repeated_id_is_acknowledged_with_stored_message(keeper_socket, keeper, breeder):
    message = keeper_socket.send_message(breeder, "Once")

    assert keeper_socket.send_message(breeder, "Twice", id=message["id"]) == message
    assert list_message_texts(breeder, keeper) == ["Once"]


def test_repeated_id_is_pushed_once(keeper_socket, breeder, push_sender):
    message = keeper_socket.send_message(breeder)

    keeper_socket.send_message(breeder, id=message["id"])

    assert len(push_sender.sent_pushes) == 1


def test_same_id_on_concurrent_sockets_is_stored_once(open_socket, keeper, breeder):
    sockets = [open_socket(keeper.token) for _ in range(5)]
    message_id = str(uuid4())

    messages = map_concurrently(lambda socket: socket.send_message(breeder, "Once", id=message_id), sockets)

    assert [message["sequence"] for message in messages] == [1, 1, 1, 1, 1]


def test_id_of_another_users_message_is_refused(client, keeper_socket, breeder):
    message = create_message(create_keeper(client), breeder, "Private")

    assert get_refusal(keeper_socket.send_message(breeder, id=message["id"])) == (409, "message_id_conflict")


def test_users_who_start_at_once_share_one_conversation(open_socket, keeper, breeder):
    attempts = [(open_socket(keeper.token), breeder), (open_socket(breeder.token), keeper)]

    messages = map_concurrently(lambda attempt: attempt[0].send_message(attempt[1]), attempts)

    assert messages[0]["conversationId"] == messages[1]["conversationId"]
    assert sorted(message["sequence"] for message in messages) == [1, 2]


def test_unacknowledged_messages_keep_their_order(keeper_socket, keeper, breeder):
    for text in "abcde":
        keeper_socket.connection.emit("message:send", build_message(breeder, text))
    keeper_socket.send_message(breeder, "f")

    assert list_message_texts(breeder, keeper) == ["f", "e", "d", "c", "b", "a"]


def test_message_carries_own_photo(keeper_socket, keeper, breeder):
    photo = upload_photo(keeper)

    assert keeper_socket.send_message(breeder, None, photoUrl=photo["url"])["photo"] == photo


def test_photo_of_another_user_is_refused(keeper_socket, breeder):
    acknowledgement = keeper_socket.send_message(breeder, None, photoUrl=upload_photo(breeder)["url"])

    assert get_refusal(acknowledgement) == (422, "unknown_photo")


@pytest.mark.parametrize("text", [None, "  ", "x" * 2001, "\ud800"], ids=["none", "blank", "long", "surrogate"])
def test_invalid_text_is_refused(keeper_socket, breeder, text):
    assert get_refusal(keeper_socket.send_message(breeder, text)) == (422, "invalid_input")


@pytest.mark.parametrize("payload", [None, "text", {"id": 1}, ({}, {})])
def test_malformed_payload_is_refused(keeper_socket, payload):
    assert get_refusal(keeper_socket.emit_event("message:send", payload)) == (422, "invalid_input")


def test_message_to_self_is_refused(keeper_socket, keeper):
    assert get_refusal(keeper_socket.send_message(keeper)) == (404, "recipient_not_found")


def test_message_to_deleted_user_is_refused(keeper_socket, breeder):
    breeder.delete("/me")

    assert get_refusal(keeper_socket.send_message(breeder)) == (404, "recipient_not_found")


def test_message_over_rate_limit_is_refused(keeper_socket, breeder, runtime):
    runtime.settings.rate_limits.message = "1/hour"
    keeper_socket.send_message(breeder)

    assert get_refusal(keeper_socket.send_message(breeder)) == (429, "rate_limit_exceeded")
