from lamella.accounts.locking import lock_user
from lamella.accounts.models import User
from lamella.accounts.profile_service import update_profile
from lamella.accounts.schemas import AccountUpdate
from lamella.breeders.slugs import assign_slug
from lamella.core.runtime import Transaction
from lamella.search.indexing import index_breeder_listings


def apply_profile_update(transaction: Transaction, *, user: User, values: AccountUpdate) -> None:
    """Update the profile of `user`, and its slug and search entries if the role or the public name changed."""
    lock_user(transaction.session, user_id=user.id)
    previous_identity = (user.is_breeder, user.public_name)
    update_profile(transaction.session, user=user, values=values)
    if (user.is_breeder, user.public_name) != previous_identity:
        assign_slug(transaction.session, user=user)
        index_breeder_listings(transaction, breeder=user)
