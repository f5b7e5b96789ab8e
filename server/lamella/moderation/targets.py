"""Reads the six kinds of reportable items in one shape."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, undefer

from lamella.accounts.models import User
from lamella.breeding.models import Animal
from lamella.chat.models import Message
from lamella.listings.models import Listing, ListingStatus
from lamella.listings.prices import quantize_price
from lamella.media.models import StoredPhoto
from lamella.moderation.models import ReportTargetType
from lamella.posts.models import Comment, Post, PostKind
from lamella.reviews.models import MAX_STARS, Review


@dataclass(frozen=True)
class ReportableItem:
    id: UUID
    # None for the review of a former member.
    owner_id: UUID | None
    is_visible: bool
    text: str
    heading: str = ""
    photos: Sequence[StoredPhoto] = ()
    # Set for a private item.
    audience_ids: tuple[UUID, ...] | None = None

    def is_visible_to(self, user_id: UUID) -> bool:
        return self.is_visible and (self.audience_ids is None or user_id in self.audience_ids)


def load_reportable_items(
    session: Session, *, target_type: ReportTargetType, ids: Sequence[UUID]
) -> list[ReportableItem]:
    """Return those of `ids` that exist, hidden or not, in one statement."""
    return list(_LOADERS[target_type](session, ids))


def find_reportable_item(session: Session, *, target_type: ReportTargetType, target_id: UUID) -> ReportableItem | None:
    items = load_reportable_items(session, target_type=target_type, ids=[target_id])
    return items[0] if items else None


def _load_posts(session: Session, ids: Sequence[UUID]) -> Iterator[ReportableItem]:
    for post in session.scalars(select(Post).where(Post.id.in_(ids), Post.kind == PostKind.LOUNGE)):
        yield ReportableItem(post.id, post.author_id, is_visible=not post.hidden, text=post.body, photos=post.photos)


def _load_comments(session: Session, ids: Sequence[UUID]) -> Iterator[ReportableItem]:
    for comment in session.scalars(select(Comment).where(Comment.id.in_(ids))):
        yield ReportableItem(comment.id, comment.author_id, is_visible=not comment.hidden, text=comment.body)


def _load_reviews(session: Session, ids: Sequence[UUID]) -> Iterator[ReportableItem]:
    statement = select(Review, User).join(User, User.id == Review.breeder_id).where(Review.id.in_(ids))
    for review, breeder in session.execute(statement):
        heading = f"{review.stars} of {MAX_STARS} stars for {breeder.public_name}"
        yield ReportableItem(
            review.id, review.author_id, is_visible=review.is_public, text=review.text, heading=heading
        )


def _load_listings(session: Session, ids: Sequence[UUID]) -> Iterator[ReportableItem]:
    for listing, animal in session.execute(
        select(Listing, Animal).join_from(Listing, Animal).where(Listing.id.in_(ids))
    ):
        price = f"{quantize_price(listing.price, currency=listing.currency):,} {listing.currency}"
        yield ReportableItem(
            listing.id,
            listing.breeder_id,
            is_visible=not listing.hidden and listing.status != ListingStatus.WITHDRAWN,
            text=listing.description,
            heading=" · ".join([*animal.morphs, price]),
            photos=animal.photos,
        )


def _load_messages(session: Session, ids: Sequence[UUID]) -> Iterator[ReportableItem]:
    for message in session.scalars(select(Message).where(Message.id.in_(ids))):
        yield ReportableItem(
            message.id,
            message.sender_id,
            is_visible=not message.hidden,
            text=message.text or "",
            photos=[message.photo] if message.photo else [],
            audience_ids=(message.sender_id, message.recipient_id),
        )


def _load_users(session: Session, ids: Sequence[UUID]) -> Iterator[ReportableItem]:
    for user in session.scalars(select(User).where(User.id.in_(ids)).options(undefer(User.story))):
        photos = [photo for photo in (user.avatar, user.cover) if photo]
        yield ReportableItem(user.id, user.id, is_visible=not user.hidden, text=user.story or "", photos=photos)


_LOADERS: dict[ReportTargetType, Callable[[Session, Sequence[UUID]], Iterator[ReportableItem]]] = {
    ReportTargetType.POST: _load_posts,
    ReportTargetType.COMMENT: _load_comments,
    ReportTargetType.REVIEW: _load_reviews,
    ReportTargetType.LISTING: _load_listings,
    ReportTargetType.MESSAGE: _load_messages,
    ReportTargetType.USER: _load_users,
}
