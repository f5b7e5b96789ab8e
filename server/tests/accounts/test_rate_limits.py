from tests.support.credentials import post_code, post_sign_in, request_code
from tests.support.responses import get_error

RATE_LIMIT_ERROR = (429, "rate_limit_exceeded")


def post_code_request(client, email):
    return client.post("/auth/codes", json={"email": email})


def test_sign_in_is_limited_by_address(client, runtime, keeper):
    runtime.settings.rate_limits.sign_in_by_email = "1/hour"
    post_sign_in(client, keeper.email.upper(), "wrong password")

    assert get_error(post_sign_in(client, keeper.email)) == RATE_LIMIT_ERROR


def test_sign_in_limit_of_one_address_does_not_affect_another(client, runtime, keeper):
    runtime.settings.rate_limits.sign_in_by_email = "1/hour"
    post_sign_in(client, "other@example.com")

    assert post_sign_in(client, keeper.email).status_code == 200


def test_sign_in_is_limited_by_client(client, runtime):
    runtime.settings.rate_limits.sign_in_by_client = "1/hour"
    post_sign_in(client, "first@example.com")

    assert get_error(post_sign_in(client, "second@example.com")) == RATE_LIMIT_ERROR


def test_password_guesses_do_not_block_sign_in_by_code(client, runtime, keeper):
    runtime.settings.rate_limits.sign_in_by_email = "1/hour"
    post_sign_in(client, keeper.email, "wrong password")

    assert post_code(client, keeper.email, request_code(client, keeper.email)).status_code == 200


def test_code_requests_are_limited_by_address(client, runtime):
    runtime.settings.rate_limits.code_by_email = "1/hour"
    post_code_request(client, "mina@example.com")

    assert get_error(post_code_request(client, "mina@example.com")) == RATE_LIMIT_ERROR


def test_code_requests_are_limited_by_client(client, runtime):
    runtime.settings.rate_limits.code_by_client = "1/hour"
    post_code_request(client, "first@example.com")

    assert get_error(post_code_request(client, "second@example.com")) == RATE_LIMIT_ERROR


def test_guesses_of_current_password_are_limited(runtime, keeper):
    runtime.settings.rate_limits.sign_in_by_email = "1/hour"
    body = {"currentPassword": "wrong password", "newPassword": "lilly white axanthic"}
    keeper.put("/me/password", json=body)

    assert get_error(keeper.put("/me/password", json=body)) == RATE_LIMIT_ERROR
