from tests.support.responses import collect_pages
from tests.support.users import create_keeper

REVIEW_FIELDS = {"stars": 5, "text": "Healthy and as described."}


def put_review(author, breeder, **fields):
    return author.put(f"/breeders/{breeder.slug}/review", json=REVIEW_FIELDS | fields)


def write_review(author, breeder, **fields):
    return put_review(author, breeder, **fields).raise_for_status().json()


def write_reviews(client, breeder, star_values):
    """Write one review for each of `star_values`, each by a new keeper."""
    return [write_review(create_keeper(client), breeder, stars=stars) for stars in star_values]


def list_reviews(client, breeder, **parameters):
    return collect_pages(client, f"/breeders/{breeder.slug}/reviews", **parameters)
