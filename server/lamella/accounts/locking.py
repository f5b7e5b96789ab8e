from uuid import UUID

from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.core.errors import NotFoundError


def lock_user(session: Session, *, user_id: UUID) -> User:
    """Lock and reload the row of `user_id`, which serializes that user's concurrent writes until the commit."""
    session.flush()
    user = session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        raise NotFoundError("user_not_found", f"user_id={user_id} does not exist")
    return user
