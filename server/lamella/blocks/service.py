from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session, load_only

from lamella.accounts.models import User
from lamella.accounts.user_summary import USER_SUMMARY_COLUMNS, UserSummary, build_user_summary
from lamella.blocks.models import Block
from lamella.core.errors import InvalidInputError, NotFoundError
from lamella.core.index_hints import force_index
from lamella.core.pagination import Page, PageParameters, select_newest_page, split_page
from lamella.core.runtime import Transaction


def has_block(session: Session, *, blocker_id: UUID, blocked_id: UUID) -> bool:
    statement = select(Block.id).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    return session.scalar(statement) is not None


def block_user(transaction: Transaction, *, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise InvalidInputError("self_block", f"blocked_id={blocked_id} equals blocker_id")
    if transaction.session.scalar(select(User.id).where(User.id == blocked_id)) is None:
        raise NotFoundError("user_not_found", f"user_id={blocked_id} does not exist")
    statement = insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=transaction.now)
    transaction.session.execute(statement.on_duplicate_key_update(blocked_id=Block.blocked_id))


def unblock_user(session: Session, *, blocker_id: UUID, blocked_id: UUID) -> None:
    session.execute(delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id))


def list_blocked_users(transaction: Transaction, *, blocker_id: UUID, page: PageParameters) -> Page[UserSummary]:
    statement = (
        select(Block.id, User)
        .join(User, User.id == Block.blocked_id)
        .where(Block.blocker_id == blocker_id, ~User.hidden)
        .options(load_only(*USER_SUMMARY_COLUMNS))
    )
    statement = force_index(statement, Block, "ix_block_blocker_id_id")
    rows = transaction.session.execute(select_newest_page(statement, Block.id, page)).all()
    page_rows, next_cursor = split_page(rows, limit=page.limit, get_sort_key=lambda row: row.id)
    items = [build_user_summary(row.User, public_url=transaction.public_url) for row in page_rows]
    return Page(items=items, next_cursor=next_cursor)
