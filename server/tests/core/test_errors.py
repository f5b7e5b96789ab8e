from sqlalchemy import event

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


def test_reference_to_a_concurrently_deleted_user_gets_a_retryable_error(runtime, keeper, breeder, request):
    def delete_breeder_before_insert(_connection, _cursor, statement, *_arguments):
        if statement.startswith("INSERT INTO block"):
            breeder.delete("/me").raise_for_status()

    listener = (runtime.engine, "before_cursor_execute", delete_breeder_before_insert)
    event.listen(*listener)
    request.addfinalizer(lambda: event.remove(*listener))

    assert get_error(keeper.put(f"/blocked-users/{breeder.user_id}")) == (503, "database_unavailable")
