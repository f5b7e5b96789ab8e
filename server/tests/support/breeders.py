from uuid import UUID

from lamella.workflows import case_decisions


def get_magazine(viewer, breeder):
    return viewer.get(f"/breeders/{breeder.slug}").raise_for_status().json()


def update_shop(breeder, **fields):
    """Send `fields` to PATCH /me, and return the account."""
    return breeder.patch("/me", json=fields).raise_for_status().json()


def set_user_hidden(runtime, user, *, hidden):
    with runtime.open_transaction() as transaction:
        case_decisions.set_user_hidden(transaction, user_id=UUID(user.user_id), hidden=hidden)
