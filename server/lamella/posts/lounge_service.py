from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, delete, exists, func, insert, select, update
from sqlalchemy.orm import Session, aliased, load_only

from lamella.accounts.models import User
from lamella.accounts.user_summary import USER_SUMMARY_COLUMNS, build_user_summary
from lamella.core.errors import ConflictError, ForbiddenError
from lamella.core.pagination import Page, PageParameters, split_page
from lamella.core.runtime import Transaction
from lamella.media.schemas import build_photos
from lamella.media.service import resolve_photo_urls
from lamella.notifications.service import delete_notifications
from lamella.posts.feed_page import select_feed_page
from lamella.posts.models import Comment, Post, PostKind, PostLike
from lamella.posts.schemas import LikeState, LoungePost, LoungePostCreate
from lamella.posts.visibility import VISIBLE_LOUNGE_POSTS, PostNotFoundError, is_visible_author

_Liker = aliased(User)
_Commenter = aliased(User)
# Counted on read, because hiding, blocking and account deletion would each have to correct a stored count.
_LIKE_COUNT = (
    select(func.count())
    .prefix_with("STRAIGHT_JOIN")
    .join_from(PostLike, _Liker)
    .where(PostLike.post_id == Post.id, ~_Liker.hidden)
)
_COMMENT_COUNT = (
    select(func.count())
    .prefix_with("STRAIGHT_JOIN")
    .join_from(Comment, _Commenter)
    .where(Comment.post_id == Post.id, ~Comment.hidden, is_visible_author(_Commenter))
)
_IS_LIKED = exists().where(PostLike.post_id == Post.id, PostLike.user_id == bindparam("viewer_id"))
_POST_ROWS = VISIBLE_LOUNGE_POSTS.add_columns(
    Post.body,
    Post.photos,
    Post.published_at,
    User,
    _LIKE_COUNT.label("like_count"),
    _COMMENT_COUNT.label("comment_count"),
    _IS_LIKED.label("is_liked"),
).options(load_only(*USER_SUMMARY_COLUMNS))


def list_posts(transaction: Transaction, *, viewer_id: UUID, page: PageParameters) -> Page[LoungePost]:
    statement = select_feed_page(_POST_ROWS, page)
    rows = transaction.session.execute(statement, {"viewer_id": viewer_id}).all()
    page_rows, next_cursor = split_page(rows, limit=page.limit, get_sort_key=lambda row: (row.published_at, row.id))
    return Page(items=[_build_post(transaction, row) for row in page_rows], next_cursor=next_cursor)


def load_post(transaction: Transaction, *, post_id: UUID, viewer_id: UUID) -> LoungePost:
    row = transaction.session.execute(_POST_ROWS.where(Post.id == post_id), {"viewer_id": viewer_id}).first()
    if row is None:
        raise PostNotFoundError(post_id)
    return _build_post(transaction, row)


def check_posting_allowed(transaction: Transaction, *, author: User, action: str) -> None:
    if author.hidden:
        raise ForbiddenError("posting_suspended", f"user_id={author.id} has hidden=true")
    runtime = transaction.runtime
    runtime.rate_limiter.check_rate(runtime.settings.rate_limits.post, action=action, subject=author.id)


def create_post(transaction: Transaction, *, author: User, values: LoungePostCreate) -> LoungePost:
    """Store a post, or return the one that an earlier request stored under `values.id`."""
    session = transaction.session
    check_posting_allowed(transaction, author=author, action="post")
    statement = insert(Post).values(
        id=values.id,
        author_id=author.id,
        kind=PostKind.LOUNGE,
        body=values.body,
        photos=resolve_photo_urls(session, owner_id=author.id, photo_urls=values.photo_urls),
        published_at=transaction.now,
    )
    session.execute(statement.prefix_with("IGNORE"))
    if session.scalar(select(Post.author_id).where(Post.id == values.id)) != author.id:
        raise ConflictError("id_taken", f"id={values.id} belongs to the post of another user")
    return load_post(transaction, post_id=values.id, viewer_id=author.id)


def delete_post(session: Session, *, post_id: UUID, author_id: UUID) -> None:
    statement = delete(Post).filter_by(id=post_id, author_id=author_id, kind=PostKind.LOUNGE)
    if session.connection().execute(statement).rowcount == 0:
        raise PostNotFoundError(post_id)
    delete_notifications(session, subject_id=post_id)


def set_like(transaction: Transaction, *, post_id: UUID, user_id: UUID, is_liked: bool) -> LikeState:
    session = transaction.session
    # IGNORE skips a repeated like and a missing post. If the post is not visible, load_post rolls the write back.
    if is_liked:
        session.execute(insert(PostLike).prefix_with("IGNORE").values(post_id=post_id, user_id=user_id))
    else:
        session.execute(delete(PostLike).filter_by(post_id=post_id, user_id=user_id))
    post = load_post(transaction, post_id=post_id, viewer_id=user_id)
    return LikeState(is_liked=post.is_liked, like_count=post.like_count)


def set_post_hidden(transaction: Transaction, *, post_id: UUID, hidden: bool) -> None:
    transaction.session.execute(update(Post).filter_by(id=post_id).values(hidden=hidden))
    if hidden:
        delete_notifications(transaction.session, subject_id=post_id)


def _build_post(transaction: Transaction, row: Row[*tuple[Any, ...]]) -> LoungePost:
    return LoungePost(
        id=row.id,
        author=build_user_summary(row.User, public_url=transaction.public_url),
        body=row.body,
        photos=build_photos(row.photos, public_url=transaction.public_url),
        published_at=row.published_at,
        is_liked=row.is_liked,
        like_count=row.like_count,
        comment_count=row.comment_count,
    )
