from uuid import UUID

from fastapi import APIRouter

from lamella.accounts.dependencies import CurrentUser
from lamella.accounts.user_summary import UserSummary
from lamella.blocks import service
from lamella.blocks.schemas import BlockStatus
from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import Page, PageQuery

router = APIRouter(tags=["blocks"])


@router.get("/blocked-users")
def list_blocked_users(page: PageQuery, user: CurrentUser, transaction: CurrentTransaction) -> Page[UserSummary]:
    return service.list_blocked_users(transaction, blocker_id=user.id, page=page)


@router.get("/blocked-users/{id}")
def get_block_status(id: UUID, user: CurrentUser, transaction: CurrentTransaction) -> BlockStatus:
    return BlockStatus(is_blocked=service.has_block(transaction.session, blocker_id=user.id, blocked_id=id))


@router.put("/blocked-users/{id}", status_code=204)
def block_user(id: UUID, user: CurrentUser, transaction: CurrentTransaction) -> None:
    service.block_user(transaction, blocker_id=user.id, blocked_id=id)


@router.delete("/blocked-users/{id}", status_code=204)
def unblock_user(id: UUID, user: CurrentUser, transaction: CurrentTransaction) -> None:
    service.unblock_user(transaction.session, blocker_id=user.id, blocked_id=id)
