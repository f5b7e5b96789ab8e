from uuid import uuid4

import pytest

from tests.support.chats import create_message, list_message_texts
from tests.support.responses import collect_pages, get_error
from tests.support.sockets import get_refusal
from tests.support.users import create_keeper


@pytest.fixture
def blocked_keeper(keeper, breeder):
    breeder.put(f"/blocked-users/{keeper.user_id}").raise_for_status()
    return keeper


def test_blocked_sender_is_refused(open_socket, blocked_keeper, breeder):
    acknowledgement = open_socket(blocked_keeper.token).send_message(breeder)

    assert get_refusal(acknowledgement) == (403, "sender_blocked")
    assert list_message_texts(breeder, blocked_keeper) == []


def test_blocker_cannot_send_either(open_socket, blocked_keeper, breeder):
    assert get_refusal(open_socket(breeder.token).send_message(blocked_keeper)) == (403, "recipient_blocked")


def test_unblocked_sender_is_accepted(open_socket, blocked_keeper, breeder):
    breeder.delete(f"/blocked-users/{blocked_keeper.user_id}")

    assert open_socket(blocked_keeper.token).send_message(breeder, "Sorry")["text"] == "Sorry"


def test_resend_of_message_stored_before_block_is_acknowledged(open_socket, keeper, breeder):
    message = create_message(keeper, breeder)
    breeder.put(f"/blocked-users/{keeper.user_id}")

    assert open_socket(keeper.token).send_message(breeder, id=message["id"]) == message


def test_status_is_visible_to_blocker_only(blocked_keeper, breeder):
    assert breeder.get(f"/blocked-users/{blocked_keeper.user_id}").json() == {"isBlocked": True}
    assert blocked_keeper.get(f"/blocked-users/{breeder.user_id}").json() == {"isBlocked": False}


def test_repeated_block_is_listed_once(blocked_keeper, breeder):
    breeder.put(f"/blocked-users/{blocked_keeper.user_id}").raise_for_status()

    assert [user["name"] for user in collect_pages(breeder, "/blocked-users")] == ["Mina"]


def test_blocked_users_are_paged_newest_first(client, breeder):
    for name in ("Ada", "Ben", "Cy"):
        breeder.put(f"/blocked-users/{create_keeper(client, displayName=name).user_id}")

    assert [user["name"] for user in collect_pages(breeder, "/blocked-users", limit=2)] == ["Cy", "Ben", "Ada"]


def test_blocking_self_is_refused(keeper):
    assert get_error(keeper.put(f"/blocked-users/{keeper.user_id}")) == (422, "self_block")


def test_blocking_unknown_user_is_refused(keeper):
    assert get_error(keeper.put(f"/blocked-users/{uuid4()}")) == (404, "user_not_found")
