from uuid import UUID

from lamella.chat.hiding import set_message_hidden
from tests.support.breeders import set_user_hidden
from tests.support.chats import create_message, list_message_texts
from tests.support.responses import collect_pages, get_error
from tests.support.sockets import get_refusal


def change_message_visibility(runtime, message, *, hidden):
    with runtime.open_transaction() as transaction:
        set_message_hidden(transaction, message_id=UUID(message["id"]), hidden=hidden)


def test_hidden_message_leaves_history(runtime, keeper, breeder):
    change_message_visibility(runtime, create_message(keeper, breeder), hidden=True)

    assert list_message_texts(breeder, keeper) == []


def test_hidden_message_leaves_preview_and_unread_count(runtime, keeper, breeder):
    create_message(keeper, breeder, "Hello")

    change_message_visibility(runtime, create_message(keeper, breeder, "Spam"), hidden=True)

    [chat] = collect_pages(breeder, "/chats")
    assert (chat["lastMessage"]["text"], chat["unreadCount"]) == ("Hello", 1)


def test_hidden_message_leaves_inbox(runtime, keeper, breeder):
    change_message_visibility(runtime, create_message(keeper, breeder), hidden=True)

    assert collect_pages(breeder, "/notifications") == []


def test_hiding_tells_open_sockets(open_socket, runtime, keeper, breeder):
    message = create_message(keeper, breeder)
    socket = open_socket(breeder.token)

    change_message_visibility(runtime, message, hidden=True)

    assert socket.wait_for_event("chat:changed") == {"conversationId": message["conversationId"]}


def test_unhidden_message_returns(runtime, keeper, breeder):
    message = create_message(keeper, breeder, "Hello")
    change_message_visibility(runtime, message, hidden=True)

    change_message_visibility(runtime, message, hidden=False)

    assert collect_pages(breeder, "/chats")[0]["lastMessage"]["text"] == "Hello"


def test_hidden_user_leaves_chats_list(runtime, keeper, breeder):
    create_message(keeper, breeder)

    set_user_hidden(runtime, keeper, hidden=True)

    assert collect_pages(breeder, "/chats") == []


def test_hidden_user_leaves_unread_count(runtime, keeper, breeder):
    create_message(keeper, breeder)

    set_user_hidden(runtime, keeper, hidden=True)

    assert breeder.get("/me/unread-chats").json() == {"chatCount": 0}


def test_history_of_hidden_user_is_not_found(runtime, keeper, breeder):
    create_message(keeper, breeder)

    set_user_hidden(runtime, keeper, hidden=True)

    assert get_error(breeder.get(f"/chats/{keeper.user_id}/messages")) == (404, "user_not_found")


def test_hidden_user_leaves_inbox(runtime, keeper, breeder):
    create_message(keeper, breeder)

    set_user_hidden(runtime, keeper, hidden=True)

    assert collect_pages(breeder, "/notifications") == []


def test_hidden_user_cannot_send(open_socket, runtime, keeper, breeder):
    set_user_hidden(runtime, keeper, hidden=True)

    assert get_refusal(open_socket(keeper.token).send_message(breeder)) == (403, "sender_hidden")
