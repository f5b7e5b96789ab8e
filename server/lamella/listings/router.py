from fastapi import APIRouter

from lamella.accounts.dependencies import CurrentUser
from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import Page, PageQuery
from lamella.listings import service
from lamella.listings.cards import ListingSummary

router = APIRouter(tags=["listings"])


@router.get("/me/listings")
def list_own_listings(page: PageQuery, user: CurrentUser, transaction: CurrentTransaction) -> Page[ListingSummary]:
    return service.list_own_listings(transaction, breeder_id=user.id, page=page)
