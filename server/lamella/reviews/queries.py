"""Reads reviews."""

from uuid import UUID

from sqlalchemy import false, select
from sqlalchemy.orm import Session, load_only

from lamella.accounts.models import User
from lamella.accounts.user_summary import USER_SUMMARY_COLUMNS, build_user_summary
from lamella.core.index_hints import force_index
from lamella.core.pagination import Page, select_newest_page, split_page
from lamella.core.runtime import Transaction
from lamella.reviews.models import Review
from lamella.reviews.schemas import ReviewEntry, ReviewListParameters


def find_review(session: Session, *, breeder_id: UUID, author_id: UUID) -> Review | None:
    return session.scalar(select(Review).where(Review.author_id == author_id, Review.breeder_id == breeder_id))


def list_public_reviews(transaction: Transaction, *, breeder_id: UUID, page: ReviewListParameters) -> Page[ReviewEntry]:
    statement = (
        select(Review, User)
        .outerjoin(User, User.id == Review.author_id)
        .options(load_only(*USER_SUMMARY_COLUMNS))
        .where(Review.breeder_id == breeder_id, Review.hidden == false(), Review.is_author_hidden == false())
    )
    if page.stars is not None:
        statement = statement.where(Review.stars == page.stars)
    statement = force_index(statement, Review, "ix_review_newest" if page.stars is None else "ix_review_by_stars")
    rows = transaction.session.execute(select_newest_page(statement, Review.id, page)).all()
    page_rows, next_cursor = split_page(rows, limit=page.limit, get_sort_key=lambda row: row.Review.id)
    items = [_build_entry(review, author=author, public_url=transaction.public_url) for review, author in page_rows]
    return Page(items=items, next_cursor=next_cursor)


def _build_entry(review: Review, *, author: User | None, public_url: str) -> ReviewEntry:
    return ReviewEntry(
        id=review.id,
        author=build_user_summary(author, public_url=public_url) if author else None,
        stars=review.stars,
        text=review.text,
        created_at=review.created_at,
        edited_at=review.edited_at,
    )
