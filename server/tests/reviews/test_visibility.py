from functools import partial
from uuid import UUID

import pytest

from lamella.reviews.service import set_review_hidden
from tests.support.breeders import get_magazine, set_user_hidden
from tests.support.races import interleave_call
from tests.support.responses import collect_pages
from tests.support.reviews import list_reviews, write_review


@pytest.fixture
def review(keeper, breeder):
    return write_review(keeper, breeder)


def change_review_visibility(runtime, review, *, hidden):
    with runtime.open_transaction() as transaction:
        set_review_hidden(transaction, review_id=UUID(review["id"]), hidden=hidden)


def count_reviews(client, breeder):
    return {"listed": len(list_reviews(client, breeder)), "rated": get_magazine(client, breeder)["reviewCount"]}


def test_hidden_review_is_neither_listed_nor_rated(client, runtime, breeder, review):
    change_review_visibility(runtime, review, hidden=True)

    assert count_reviews(client, breeder) == {"listed": 0, "rated": 0}


def test_unhiding_restores_a_review_that_was_hidden_twice(client, runtime, breeder, review):
    change_review_visibility(runtime, review, hidden=True)
    change_review_visibility(runtime, review, hidden=True)

    change_review_visibility(runtime, review, hidden=False)

    assert count_reviews(client, breeder) == {"listed": 1, "rated": 1}


def test_hidden_review_stays_hidden_after_an_edit(client, runtime, keeper, breeder, review):
    change_review_visibility(runtime, review, hidden=True)

    write_review(keeper, breeder, stars=1)

    assert count_reviews(client, breeder) == {"listed": 0, "rated": 0}


def test_hiding_removes_the_notification(runtime, breeder, review):
    change_review_visibility(runtime, review, hidden=True)

    assert collect_pages(breeder, "/notifications") == []


def test_author_is_told_that_the_review_is_hidden(runtime, keeper, breeder, review):
    change_review_visibility(runtime, review, hidden=True)

    assert get_magazine(keeper, breeder)["ownReview"]["isPublic"] is False


def test_review_of_a_hidden_author_is_neither_listed_nor_rated(client, runtime, keeper, breeder, review):
    set_user_hidden(runtime, keeper, hidden=True)

    assert count_reviews(client, breeder) == {"listed": 0, "rated": 0}


def test_review_written_while_its_author_is_being_hidden_is_neither_listed_nor_rated(client, runtime, keeper, breeder):
    hide_author = partial(set_user_hidden, runtime, keeper, hidden=True)

    with interleave_call(runtime, hide_author, before="lamella.reviews.service.lock_rating_tally"):
        write_review(keeper, breeder)

    assert count_reviews(client, breeder) == {"listed": 0, "rated": 0}


def test_unhiding_the_author_restores_the_review(client, runtime, keeper, breeder, review):
    set_user_hidden(runtime, keeper, hidden=True)

    set_user_hidden(runtime, keeper, hidden=False)

    assert count_reviews(client, breeder) == {"listed": 1, "rated": 1}


def test_deleting_a_hidden_account_does_not_publish_its_review(client, runtime, keeper, breeder, review):
    set_user_hidden(runtime, keeper, hidden=True)

    keeper.delete("/me").raise_for_status()

    assert count_reviews(client, breeder) == {"listed": 0, "rated": 0}


def test_review_of_a_deleted_account_stays_without_an_author(client, keeper, breeder, review):
    keeper.delete("/me").raise_for_status()

    assert [entry["author"] for entry in list_reviews(client, breeder)] == [None]


def test_blocking_the_author_does_not_remove_the_review(client, keeper, breeder, review):
    breeder.put(f"/blocked-users/{keeper.user_id}").raise_for_status()

    assert count_reviews(client, breeder) == {"listed": 1, "rated": 1}
