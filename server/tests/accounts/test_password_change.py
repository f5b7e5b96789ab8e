from datetime import timedelta

import pytest

from tests.support.credentials import post_sign_in, sign_in_with_code, sign_in_with_password
from tests.support.responses import get_error
from tests.support.users import PASSWORD

NEW_PASSWORD = "lilly white axanthic"


def put_password(user, current_password=None):
    return user.put("/me/password", json={"currentPassword": current_password, "newPassword": NEW_PASSWORD})


@pytest.fixture
def code_session(client):
    """A sign-in by code to an account that has a verified address and a password."""
    sign_in_with_code(client, "mina@example.com").put("/me/password", json={"newPassword": PASSWORD})
    return sign_in_with_code(client, "mina@example.com")


def test_new_password_replaces_current_password(client, keeper):
    put_password(keeper, PASSWORD)

    assert post_sign_in(client, keeper.email, NEW_PASSWORD).status_code == 200
    assert post_sign_in(client, keeper.email, PASSWORD).status_code == 401


def test_password_change_revokes_only_other_tokens(client, keeper):
    other_device = sign_in_with_password(client, keeper.email)

    put_password(keeper, PASSWORD)

    assert (keeper.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


def test_wrong_current_password_is_field_error_and_not_401(keeper):
    response = put_password(keeper, "wrong password")

    assert (response.status_code, response.json()["fields"]) == (422, {"currentPassword": "wrong_password"})


def test_password_session_requires_current_password(keeper):
    assert get_error(put_password(keeper)) == (422, "current_password_required")


def test_code_session_resets_forgotten_password(client, code_session):
    put_password(code_session)

    assert post_sign_in(client, code_session.email, NEW_PASSWORD).status_code == 200


def test_code_session_resets_password_once(code_session):
    put_password(code_session)

    assert get_error(put_password(code_session)) == (422, "current_password_required")


def test_code_session_cannot_reset_password_after_thirty_minutes(code_session, clock):
    clock.advance_time(timedelta(minutes=30))

    assert get_error(put_password(code_session)) == (422, "current_password_required")


def test_account_without_password_sets_one_at_any_time(client, clock):
    user = sign_in_with_code(client, "mina@example.com")
    clock.advance_time(timedelta(days=30))

    assert put_password(user).json()["hasPassword"] is True
