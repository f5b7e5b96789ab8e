from uuid import UUID

from fastapi import APIRouter

from lamella.accounts.dependencies import CurrentUser
from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import Page
from lamella.search import saved_search_service as service
from lamella.search.schemas import SavedSearchCreate, SavedSearchDetail, SavedSearchUpdate

router = APIRouter(prefix="/saved-searches")


@router.get("")
def list_saved_searches(user: CurrentUser, transaction: CurrentTransaction) -> Page[SavedSearchDetail]:
    saved_searches = service.list_saved_searches(transaction.session, user_id=user.id)
    return Page(items=[SavedSearchDetail.model_validate(search) for search in saved_searches], next_cursor=None)


@router.post("", status_code=201)
def save_search(body: SavedSearchCreate, user: CurrentUser, transaction: CurrentTransaction) -> SavedSearchDetail:
    return SavedSearchDetail.model_validate(service.save_search(transaction, user_id=user.id, filters=body.filters))


@router.patch("/{id}")
def update_saved_search(
    id: UUID, body: SavedSearchUpdate, user: CurrentUser, transaction: CurrentTransaction
) -> SavedSearchDetail:
    saved_search = service.set_saved_search_enabled(
        transaction.session, user_id=user.id, saved_search_id=id, is_enabled=body.is_enabled
    )
    return SavedSearchDetail.model_validate(saved_search)


@router.delete("/{id}", status_code=204)
def delete_saved_search(id: UUID, user: CurrentUser, transaction: CurrentTransaction) -> None:
    service.delete_saved_search(transaction.session, user_id=user.id, saved_search_id=id)
