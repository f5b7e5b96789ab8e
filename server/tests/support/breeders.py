from uuid import UUID

from lamella.accounts.models import User
from lamella.reviews.service import apply_author_visibility


def get_magazine(viewer, breeder):
    return viewer.get(f"/breeders/{breeder.slug}").raise_for_status().json()


def update_shop(breeder, **fields):
    """Send `fields` to PATCH /me, and return the account."""
    return breeder.patch("/me", json=fields).raise_for_status().json()


def set_user_hidden(runtime, user, *, hidden):
    with runtime.open_transaction() as transaction:
        row = transaction.session.get_one(User, UUID(user.user_id))
        row.hidden = hidden
        apply_author_visibility(transaction, author=row)
