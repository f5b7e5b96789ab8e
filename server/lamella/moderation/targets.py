"""Reads the six kinds of reportable items in one shape."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.listings.models import Listing, ListingStatus
from lamella.moderation.models import ReportTargetType
from lamella.moderation.schemas import ReportTarget
from lamella.posts.models import Comment, Post, PostKind


def find_target_owner_id(session: Session, *, target: ReportTarget, reporter_id: UUID) -> UUID | None:
    """Return the user who made `target`, or None if it does not exist or `reporter_id` cannot see it."""
    target_id = target.target_id
    match target.target_type:
        case ReportTargetType.POST:
            statement = select(Post.author_id).where(Post.id == target_id, Post.kind == PostKind.LOUNGE, ~Post.hidden)
        case ReportTargetType.COMMENT:
            statement = select(Comment.author_id).where(Comment.id == target_id, ~Comment.hidden)
        case ReportTargetType.LISTING:
            statement = select(Listing.breeder_id).where(
                Listing.id == target_id, Listing.status != ListingStatus.WITHDRAWN, ~Listing.hidden
            )
        case _:
            statement = select(User.id).where(User.id == target_id, ~User.hidden)
    return session.scalar(statement)
