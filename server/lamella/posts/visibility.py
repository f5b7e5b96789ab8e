"""Which posts a viewer sees. Statements that use these clauses take the parameter `viewer_id`."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.blocks.models import Block
from lamella.core.errors import NotFoundError
from lamella.posts.models import Post, PostKind


class PostNotFoundError(NotFoundError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__("post_not_found", f"post_id={post_id} does not exist or is not visible")


def is_visible_author(author: type[User]) -> ColumnElement[bool]:
    blocked_ids = select(Block.blocked_id).where(Block.blocker_id == bindparam("viewer_id"))
    return ~author.hidden & author.id.not_in(blocked_ids)


# STRAIGHT_JOIN keeps the optimizer from starting at a small user table and sorting all of its posts.
VISIBLE_LOUNGE_POSTS = (
    select(Post.id)
    .prefix_with("STRAIGHT_JOIN")
    .join(User, User.id == Post.author_id)
    .where(Post.kind == PostKind.LOUNGE, ~Post.is_draft, ~Post.hidden, is_visible_author(User))
)


def require_visible_post(session: Session, *, post_id: UUID, viewer_id: UUID) -> UUID:
    """Return the author id of a lounge post, or raise PostNotFoundError unless `viewer_id` can see it."""
    statement = VISIBLE_LOUNGE_POSTS.with_only_columns(Post.author_id).where(Post.id == post_id)
    author_id = session.scalar(statement, {"viewer_id": viewer_id})
    if author_id is None:
        raise PostNotFoundError(post_id)
    return author_id
