from uuid import UUID

from sqlalchemy import delete, insert, select, update
from sqlalchemy.orm import Session, load_only

from lamella.accounts.locking import share_lock_users
from lamella.accounts.models import User
from lamella.accounts.user_summary import USER_SUMMARY_COLUMNS, build_user_summary
from lamella.core.errors import ConflictError, NotFoundError
from lamella.core.index_hints import force_index
from lamella.core.pagination import Page, PageParameters, split_page
from lamella.core.runtime import Transaction
from lamella.core.time_pagination import select_latest_page
from lamella.notifications.models import NotificationKind
from lamella.notifications.service import delete_notifications, notify_users
from lamella.posts.lounge_service import check_posting_allowed
from lamella.posts.models import Comment
from lamella.posts.schemas import PostComment, PostCommentCreate
from lamella.posts.visibility import is_visible_author, require_visible_post

_VISIBLE_COMMENTS = (
    select(Comment, User)
    .prefix_with("STRAIGHT_JOIN")
    .join_from(Comment, User)
    .where(~Comment.hidden, is_visible_author(User))
    .options(load_only(*USER_SUMMARY_COLUMNS))
)


def list_comments(
    transaction: Transaction, *, post_id: UUID, viewer_id: UUID, page: PageParameters
) -> Page[PostComment]:
    require_visible_post(transaction.session, post_id=post_id, viewer_id=viewer_id)
    thread = force_index(_VISIBLE_COMMENTS.where(Comment.post_id == post_id), Comment, "ix_comment_thread")
    statement = select_latest_page(thread, Comment.created_at, Comment.id, page)
    rows = transaction.session.execute(statement, {"viewer_id": viewer_id}).all()
    page_rows, next_cursor = split_page(
        rows, limit=page.limit, get_sort_key=lambda row: (row.Comment.created_at, row.Comment.id)
    )
    items = [_build_comment(transaction, comment, author) for comment, author in page_rows]
    return Page(items=items, next_cursor=next_cursor)


def create_comment(transaction: Transaction, *, post_id: UUID, author: User, values: PostCommentCreate) -> PostComment:
    """Store a comment and notify the post's author, or return the one that is already stored under `values.id`."""
    session = transaction.session
    check_posting_allowed(transaction, author=author, action="comment")
    post_author_id = require_visible_post(session, post_id=post_id, viewer_id=author.id)
    # Account deletion locks the user before their posts, so the same order avoids a deadlock.
    share_lock_users(session, user_ids=[author.id, post_author_id])
    key = {"id": values.id, "post_id": post_id, "author_id": author.id}
    statement = insert(Comment).prefix_with("IGNORE").values(**key, body=values.body, created_at=transaction.now)
    is_new = session.connection().execute(statement).rowcount == 1
    # The foreign key has locked the post, which can have been hidden or deleted since the first check.
    require_visible_post(session, post_id=post_id, viewer_id=author.id)
    comment = session.scalar(select(Comment).filter_by(**key))
    if comment is None:
        raise ConflictError("id_taken", f"id={values.id} belongs to another comment")
    if is_new:
        notify_users(
            transaction,
            user_ids=[post_author_id],
            kind=NotificationKind.LOUNGE_COMMENT,
            subject_id=comment.id,
            parent_id=post_id,
            actor=author,
            text=comment.body,
        )
    return _build_comment(transaction, comment, author)


def delete_comment(session: Session, *, comment_id: UUID, author_id: UUID) -> None:
    statement = delete(Comment).filter_by(id=comment_id, author_id=author_id)
    if session.connection().execute(statement).rowcount == 0:
        raise NotFoundError("comment_not_found", f"comment_id={comment_id} is not a comment of author_id={author_id}")
    delete_notifications(session, subject_id=comment_id)


def set_comment_hidden(transaction: Transaction, *, comment_id: UUID, hidden: bool) -> None:
    transaction.session.execute(update(Comment).filter_by(id=comment_id).values(hidden=hidden))
    if hidden:
        delete_notifications(transaction.session, subject_id=comment_id)


def _build_comment(transaction: Transaction, comment: Comment, author: User) -> PostComment:
    return PostComment(
        id=comment.id,
        author=build_user_summary(author, public_url=transaction.public_url),
        body=comment.body,
        created_at=comment.created_at,
    )
