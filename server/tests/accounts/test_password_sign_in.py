import pytest

from tests.support.concurrency import map_concurrently
from tests.support.credentials import post_sign_in, sign_in_with_code
from tests.support.responses import get_error
from tests.support.users import PASSWORD


def post_sign_up(client, email, password=PASSWORD):
    return client.post("/auth/sign-up", json={"email": email, "password": password})


def test_sign_up_creates_free_keeper_without_display_name(client):
    user = post_sign_up(client, "mina@example.com").json()["user"]

    assert (user["displayName"], user["isBreeder"], user["tier"]) == ("", False, "free")


def test_sign_up_rejects_address_that_differs_only_in_case(client):
    post_sign_up(client, "mina@example.com")

    assert get_error(post_sign_up(client, "MINA@example.com")) == (409, "email_taken")


def test_concurrent_sign_ups_create_one_account(client):
    responses = map_concurrently(lambda email: post_sign_up(client, email), ["mina@example.com"] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(("length", "expected_status"), [(7, 422), (8, 201), (128, 201), (129, 422)])
def test_sign_up_limits_password_length(client, length, expected_status):
    assert post_sign_up(client, "mina@example.com", "x" * length).status_code == expected_status


def test_sign_in_ignores_case_and_surrounding_spaces_of_address(client):
    post_sign_up(client, "mina@example.com")

    assert post_sign_in(client, " Mina@Example.COM ").json()["user"]["email"] == "mina@example.com"


def test_sign_in_rejects_wrong_password(client, keeper):
    assert get_error(post_sign_in(client, keeper.email, "short")) == (401, "invalid_credentials")


def test_sign_in_rejects_unknown_address_like_wrong_password(client):
    assert get_error(post_sign_in(client, "nobody@example.com")) == (401, "invalid_credentials")


def test_sign_in_rejects_empty_password_of_account_without_password(client):
    sign_in_with_code(client, "mina@example.com")

    assert get_error(post_sign_in(client, "mina@example.com", "")) == (401, "invalid_credentials")
