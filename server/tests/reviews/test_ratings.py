from tests.support.breeders import get_magazine
from tests.support.concurrency import map_concurrently
from tests.support.reviews import list_reviews, write_review, write_reviews
from tests.support.users import create_keeper


def test_shop_without_reviews_has_no_rating(client, breeder):
    magazine = get_magazine(client, breeder)

    assert (magazine["rating"], magazine["reviewCount"]) == (None, 0)


def test_rating_is_the_mean_rounded_half_up(client, breeder):
    write_reviews(client, breeder, [5, 5, 4, 3])

    assert get_magazine(client, breeder)["rating"] == 4.3


def test_edit_moves_the_review_in_the_distribution(client, keeper, breeder):
    write_review(keeper, breeder, stars=1)
    write_review(keeper, breeder, stars=4)

    assert get_magazine(client, breeder)["starCounts"] == [0, 0, 0, 1, 0]


def test_deleted_review_is_not_counted(client, keeper, breeder):
    write_review(keeper, breeder)

    keeper.delete("/breeders/fern-hollow/review")

    assert get_magazine(client, breeder)["starCounts"] == [0, 0, 0, 0, 0]


def test_concurrent_reviews_are_all_counted(client, breeder):
    authors = [create_keeper(client) for _ in range(6)]

    map_concurrently(lambda author: write_review(author, breeder, stars=2), authors)

    assert get_magazine(client, breeder)["starCounts"] == [0, 6, 0, 0, 0]


def test_reviews_are_paged_newest_first(client, breeder):
    write_reviews(client, breeder, [1, 5, 3])

    assert [review["stars"] for review in list_reviews(client, breeder, limit=2)] == [3, 5, 1]


def test_reviews_are_filtered_by_stars(client, breeder):
    write_reviews(client, breeder, [2, 5, 2])

    assert [review["stars"] for review in list_reviews(client, breeder, stars=2, limit=1)] == [2, 2]
