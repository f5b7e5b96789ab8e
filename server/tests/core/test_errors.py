from tests.support.concurrency import map_concurrently
from tests.support.responses import get_error


def test_validation_error_names_each_field(client):
    response = client.post("/auth/sign-up", json={"password": "short"})

    assert response.json()["fields"] == {"email": "missing", "password": "string_too_short"}


def test_json_body_over_1_mb_is_rejected(client):
    response = client.post("/auth/sign-up", json={"email": "a" * 1024 * 1024})

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_over_1_mb_is_rejected(client):
    response = client.post("/auth/sign-up", content=iter([bytes(1024 * 1024), b" "]))

    assert get_error(response) == (413, "body_too_large")


def test_requests_beyond_the_pool_size_succeed(keeper):
    status_codes = map_concurrently(lambda _: keeper.get("/me").status_code, range(100))

    assert set(status_codes) == {200}
