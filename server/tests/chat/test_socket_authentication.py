import pytest

from lamella.accounts.tokens import TOKEN_LIFETIME
from lamella.chat.connection_service import close_expired_sockets
from tests.support.credentials import sign_in_with_password
from tests.support.sockets import get_refusal


@pytest.mark.parametrize("token", [None, "not-a-token", 42, "\ud800"])
def test_handshake_refuses_missing_or_malformed_token(open_socket, token):
    assert get_refusal(open_socket(token).refusal) == (401, "invalid_token")


def test_handshake_refuses_revoked_token(open_socket, keeper):
    keeper.post("/auth/sign-out")

    assert get_refusal(open_socket(keeper.token).refusal) == (401, "invalid_token")


def test_handshake_refuses_expired_token(open_socket, keeper, clock):
    clock.advance_time(TOKEN_LIFETIME)

    assert get_refusal(open_socket(keeper.token).refusal) == (401, "invalid_token")


def test_sign_out_closes_socket(open_socket, keeper):
    socket = open_socket(keeper.token)

    keeper.post("/auth/sign-out")

    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_sign_out_keeps_socket_of_other_device(open_socket, client, keeper, breeder):
    other_token = sign_in_with_password(client, keeper.email).token
    socket, other_socket = open_socket(keeper.token), open_socket(other_token)

    keeper.post("/auth/sign-out")
    socket.wait_for_event("disconnect")

    assert other_socket.send_message(breeder, "Still here")["text"] == "Still here"


def test_account_deletion_closes_socket(open_socket, keeper):
    socket = open_socket(keeper.token)

    keeper.delete("/me")

    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_event_is_refused_after_token_expires(open_socket, keeper, breeder, clock):
    socket = open_socket(keeper.token)

    clock.advance_time(TOKEN_LIFETIME)

    assert get_refusal(socket.send_message(breeder)) == (401, "invalid_token")


def test_job_closes_socket_of_expired_token(open_socket, keeper, runtime, clock):
    socket = open_socket(keeper.token)
    clock.advance_time(TOKEN_LIFETIME)

    close_expired_sockets(runtime)

    assert socket.wait_for_event("disconnect") == "server disconnect"
