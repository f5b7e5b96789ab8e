import pytest

from tests.support.breeders import get_magazine
from tests.support.concurrency import map_concurrently
from tests.support.responses import collect_pages, get_error
from tests.support.reviews import list_reviews, put_review, write_review


def test_review_is_listed_with_its_author(client, keeper, breeder):
    write_review(keeper, breeder, stars=4, text="  Calm and healthy.  ")

    [review] = list_reviews(client, breeder)

    assert (review["author"]["name"], review["stars"], review["text"]) == ("Mina", 4, "Calm and healthy.")


def test_second_review_replaces_the_first(client, keeper, breeder):
    write_review(keeper, breeder, stars=2)
    write_review(keeper, breeder, stars=5)

    [review] = list_reviews(client, breeder)

    assert (review["stars"], review["editedAt"]) == (5, "2026-06-15T12:00:00Z")


def test_retried_request_does_not_mark_the_review_edited(client, keeper, breeder):
    write_review(keeper, breeder)
    write_review(keeper, breeder)

    assert list_reviews(client, breeder)[0]["editedAt"] is None


def test_concurrent_requests_of_one_author_create_one_review(client, keeper, breeder):
    map_concurrently(lambda stars: write_review(keeper, breeder, stars=stars), [1, 2, 3, 4, 5])

    assert get_magazine(client, breeder)["reviewCount"] == 1


def test_breeder_cannot_review_own_shop(breeder):
    assert get_error(put_review(breeder, breeder)) == (403, "self_review")


def test_keeper_cannot_be_reviewed(keeper, breeder):
    assert get_error(put_review(breeder, keeper)) == (404, "breeder_not_found")


@pytest.mark.parametrize("stars", [0, 6, 4.5, True, "5", None])
def test_stars_must_be_a_whole_number_from_1_to_5(keeper, breeder, stars):
    assert get_error(put_review(keeper, breeder, stars=stars)) == (422, "invalid_input")


@pytest.mark.parametrize(("length", "expected_status"), [(9, 422), (10, 200), (1000, 200), (1001, 422)])
def test_text_has_10_to_1000_characters_after_trimming(keeper, breeder, length, expected_status):
    assert put_review(keeper, breeder, text=f" {'🦎' * length} ").status_code == expected_status


def test_writes_are_rate_limited(runtime, keeper, breeder):
    runtime.settings.rate_limits.post = "1/hour"
    write_review(keeper, breeder)

    assert get_error(put_review(keeper, breeder, stars=1)) == (429, "rate_limit_exceeded")


def test_delete_removes_the_review(client, keeper, breeder):
    write_review(keeper, breeder)

    keeper.delete("/breeders/fern-hollow/review")

    assert list_reviews(client, breeder) == []


def test_delete_leaves_other_authors_reviews(client, keeper, breeder):
    write_review(keeper, breeder)

    breeder.delete("/breeders/fern-hollow/review").raise_for_status()

    assert len(list_reviews(client, breeder)) == 1


def test_breeder_is_notified_once_of_a_retried_review(keeper, breeder, push_sender):
    write_review(keeper, breeder)
    write_review(keeper, breeder)

    assert [(push.user_id, push.payload["kind"]) for push in push_sender.sent_pushes] == [(breeder.user_id, "review")]


def test_edit_replaces_the_notification(keeper, breeder):
    write_review(keeper, breeder, text="The first version.")
    write_review(keeper, breeder, text="The second version.")

    assert [entry["text"] for entry in collect_pages(breeder, "/notifications")] == ["The second version."]


def test_delete_removes_the_notification(keeper, breeder):
    write_review(keeper, breeder)

    keeper.delete("/breeders/fern-hollow/review")

    assert collect_pages(breeder, "/notifications") == []
