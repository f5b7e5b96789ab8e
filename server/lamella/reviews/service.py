"""Writes reviews, and keeps the breeder's rating and inbox in step with them."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import select

from lamella.accounts.locking import share_lock_users
from lamella.accounts.models import User
from lamella.core.errors import ForbiddenError
from lamella.core.runtime import Transaction
from lamella.notifications.models import NotificationKind
from lamella.notifications.service import delete_notifications, notify_users
from lamella.reviews.models import Review
from lamella.reviews.queries import find_review
from lamella.reviews.ratings import add_to_tally, lock_rating_tally, remove_from_tally
from lamella.reviews.schemas import ReviewWrite


def save_review(transaction: Transaction, *, breeder: User, author: User, values: ReviewWrite) -> Review:
    """Create the review of `breeder` by `author`, or replace its stars and text. A hidden review stays hidden."""
    if author.id == breeder.id:
        raise ForbiddenError("self_review", f"author_id={author.id} equals breeder_id")
    session, runtime = transaction.session, transaction.runtime
    runtime.rate_limiter.check_rate(runtime.settings.rate_limits.post, action="review", subject=author.id)

    # Hiding the author either precedes this lock, or waits for the commit and then finds the review.
    is_author_hidden = author.id not in share_lock_users(session, user_ids=[author.id])
    tally = lock_rating_tally(session, breeder_id=breeder.id)
    review = find_review(session, breeder_id=breeder.id, author_id=author.id)
    if review is None:
        review = Review(
            breeder_id=breeder.id, author_id=author.id, is_author_hidden=is_author_hidden, created_at=transaction.now
        )
        session.add(review)
    elif (review.stars, review.text) == (values.stars, values.text):
        return review
    else:
        remove_from_tally(tally, review)
        delete_notifications(session, subject_id=review.id)
        review.edited_at = transaction.now

    review.stars, review.text = values.stars, values.text
    add_to_tally(tally, review)
    session.flush()
    _notify_breeder(transaction, review=review, author=author)
    return review


def delete_review(transaction: Transaction, *, breeder: User, author: User) -> None:
    """Delete the review of `breeder` by `author`, if there is one."""
    session = transaction.session
    tally = lock_rating_tally(session, breeder_id=breeder.id)
    review = find_review(session, breeder_id=breeder.id, author_id=author.id)
    if review is not None:
        remove_from_tally(tally, review)
        delete_notifications(session, subject_id=review.id)
        session.delete(review)
        session.flush()


def set_review_hidden(transaction: Transaction, *, review_id: UUID, hidden: bool) -> None:
    review = transaction.session.get(Review, review_id)
    if review is not None:
        with _change_visibility(transaction, review=review):
            review.hidden = hidden


def apply_author_visibility(transaction: Transaction, *, author: User) -> None:
    """Hide or restore every review by `author`. Call it after `author.hidden` changes."""
    # A fixed order of tally locks prevents deadlocks.
    statement = select(Review).where(Review.author_id == author.id).order_by(Review.breeder_id)
    for review in transaction.session.scalars(statement).all():
        with _change_visibility(transaction, review=review):
            review.is_author_hidden = author.hidden


@contextmanager
def _change_visibility(transaction: Transaction, *, review: Review) -> Iterator[None]:
    session = transaction.session
    tally = lock_rating_tally(session, breeder_id=review.breeder_id)
    # The author may have edited `review` before the lock was granted.
    session.refresh(review)
    remove_from_tally(tally, review)
    yield
    add_to_tally(tally, review)
    if not review.is_public:
        delete_notifications(session, subject_id=review.id)
    session.flush()


def _notify_breeder(transaction: Transaction, *, review: Review, author: User) -> None:
    if review.is_public:
        notify_users(
            transaction,
            user_ids=[review.breeder_id],
            kind=NotificationKind.REVIEW,
            subject_id=review.id,
            text=review.text,
            actor=author,
        )
