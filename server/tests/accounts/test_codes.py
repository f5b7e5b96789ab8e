from datetime import timedelta

from sqlalchemy import select

from lamella.accounts.jobs import delete_expired_codes
from lamella.accounts.models import OneTimeCode
from tests.support.concurrency import map_concurrently
from tests.support.credentials import post_code, post_sign_in, request_code, sign_in_with_code
from tests.support.responses import get_error
from tests.support.users import PASSWORD

EMAIL = "mina@example.com"


def post_wrong_codes(client, code, *, attempt_count):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06}"
    return map_concurrently(lambda _index: post_code(client, EMAIL, wrong_code), range(attempt_count))


def list_stored_codes(runtime):
    with runtime.open_transaction() as transaction:
        return transaction.session.scalars(select(OneTimeCode)).all()


def test_code_creates_account_for_unknown_address(client):
    result = post_code(client, EMAIL, request_code(client, EMAIL)).json()

    assert (result["user"]["email"], result["user"]["hasPassword"], result["isPasswordRevoked"]) == (
        EMAIL,
        False,
        False,
    )


def test_code_signs_in_existing_account(client, keeper):
    assert sign_in_with_code(client, keeper.email.upper()).user_id == keeper.user_id


def test_code_request_replies_alike_for_known_and_unknown_addresses(client, keeper):
    responses = [client.post("/auth/codes", json={"email": email}) for email in (keeper.email, EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(204, b""), (204, b"")]


def test_code_is_stored_hashed(client, runtime):
    code = request_code(client, EMAIL)

    assert code not in vars(list_stored_codes(runtime)[0]).values()


def test_code_works_once_under_concurrent_requests(client):
    code = request_code(client, EMAIL)

    responses = map_concurrently(lambda _index: post_code(client, EMAIL, code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_code_works_just_before_ten_minutes(client, clock):
    code = request_code(client, EMAIL)
    clock.advance_time(timedelta(minutes=9, seconds=59))

    assert post_code(client, EMAIL, code).status_code == 200


def test_code_expires_after_ten_minutes(client, clock):
    code = request_code(client, EMAIL)
    clock.advance_time(timedelta(minutes=10))

    assert get_error(post_code(client, EMAIL, code)) == (422, "code_expired")


def test_code_does_not_work_for_another_address(client, keeper):
    assert get_error(post_code(client, keeper.email, request_code(client, EMAIL))) == (422, "code_expired")


def test_new_code_replaces_previous_code(client):
    previous_code = request_code(client, EMAIL)
    request_code(client, EMAIL)

    assert get_error(post_code(client, EMAIL, previous_code)) == (422, "wrong_code")


def test_code_works_after_four_wrong_attempts(client):
    code = request_code(client, EMAIL)
    post_wrong_codes(client, code, attempt_count=4)

    assert post_code(client, EMAIL, code).status_code == 200


def test_code_is_void_after_five_wrong_attempts(client):
    code = request_code(client, EMAIL)
    post_wrong_codes(client, code, attempt_count=5)

    assert get_error(post_code(client, EMAIL, code)) == (422, "code_expired")


def test_first_code_sign_in_revokes_older_tokens(client, keeper):
    sign_in_with_code(client, keeper.email)

    assert get_error(keeper.get("/me")) == (401, "invalid_token")


def test_first_code_sign_in_revokes_password(client, keeper):
    result = post_code(client, keeper.email, request_code(client, keeper.email)).json()

    assert result["isPasswordRevoked"] is True
    assert post_sign_in(client, keeper.email).status_code == 401


def test_later_code_sign_in_keeps_tokens_and_password(client):
    first_device = sign_in_with_code(client, EMAIL)
    first_device.put("/me/password", json={"newPassword": PASSWORD})

    sign_in_with_code(client, EMAIL)

    assert first_device.get("/me").json()["hasPassword"] is True


def test_job_deletes_only_expired_codes(client, clock, runtime):
    request_code(client, "expired@example.com")
    clock.advance_time(timedelta(minutes=10))
    request_code(client, EMAIL)

    delete_expired_codes(runtime)

    assert [code.email for code in list_stored_codes(runtime)] == [EMAIL]
