from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.core.errors import NotFoundError
from lamella.core.index_hints import force_index


def lock_user(session: Session, *, user_id: UUID) -> User:
    """Lock and reload the row of `user_id`, which serializes that user's concurrent writes until the commit."""
    session.flush()
    user = session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        raise NotFoundError("user_not_found", f"user_id={user_id} does not exist")
    return user


def lock_user_by_email(session: Session, *, email: str) -> User:
    """Like `lock_user`, for an address as an operator typed it."""
    user = session.scalar(select(User).where(User.email == email.strip().lower()).with_for_update())
    if user is None:
        raise NotFoundError("user_not_found", f"email={email} has no account")
    return user


def share_lock_users(session: Session, *, user_ids: Collection[UUID]) -> set[UUID]:
    """Keep `user_ids` from being deleted or changed until the commit. Return those that exist and are not hidden."""
    # A shared read through the covering ix_user_location would lock only that index's entries, not the rows.
    statement = force_index(select(User.id, User.hidden), User, "PRIMARY").where(User.id.in_(user_ids))
    rows = session.execute(statement.with_for_update(read=True))
    return {row.id for row in rows if not row.hidden}
