from datetime import timedelta

import pytest
from sqlalchemy import select

from lamella.accounts.jobs import delete_expired_auth_sessions
from lamella.accounts.models import AuthSession
from lamella.notifications.models import NotificationPrefs
from tests.support.credentials import sign_in_with_code, sign_in_with_password
from tests.support.responses import get_error
from tests.support.users import PASSWORD, create_keeper


def list_column_values(runtime, column):
    with runtime.open_transaction() as transaction:
        return transaction.session.scalars(select(column)).all()


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer malformed"}])
def test_missing_or_malformed_token_is_refused(client, headers):
    assert get_error(client.get("/me", headers=headers)) == (401, "invalid_token")


def test_token_expires_after_180_days(keeper, clock):
    clock.advance_time(timedelta(days=180))

    assert get_error(keeper.get("/me")) == (401, "invalid_token")


def test_sign_out_revokes_only_its_own_token(client, keeper):
    other_device = sign_in_with_password(client, keeper.email)

    keeper.post("/auth/sign-out")

    assert (keeper.get("/me").status_code, other_device.get("/me").status_code) == (401, 200)


def test_password_change_closes_socket_of_other_device(client, keeper, open_socket):
    other_socket = open_socket(sign_in_with_password(client, keeper.email).token)

    keeper.put("/me/password", json={"currentPassword": PASSWORD, "newPassword": "lilly white axanthic"})

    assert other_socket.wait_for_event("disconnect") == "server disconnect"


def test_first_code_sign_in_clears_push_token_of_older_device(client, runtime, keeper):
    keeper.put("/me/push-token", json={"pushToken": "device-1"})

    sign_in_with_code(client, keeper.email)

    assert list_column_values(runtime, NotificationPrefs.push_token) == [None]


def test_job_deletes_only_expired_sessions(client, runtime, clock, keeper):
    clock.advance_time(timedelta(days=180))
    recent_user = create_keeper(client)

    delete_expired_auth_sessions(runtime)

    assert [str(user_id) for user_id in list_column_values(runtime, AuthSession.user_id)] == [recent_user.user_id]
