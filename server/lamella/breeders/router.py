from fastapi import APIRouter

from lamella.accounts.dependencies import OptionalUser
from lamella.breeders import service
from lamella.breeders.dependencies import PathBreeder
from lamella.breeders.schemas import Magazine
from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import Page, PageQuery
from lamella.listings.cards import ListingSummary

router = APIRouter(tags=["breeders"])


@router.get("/breeders/{slug}")
def get_magazine(breeder: PathBreeder, viewer: OptionalUser, transaction: CurrentTransaction) -> Magazine:
    return service.load_magazine(transaction, breeder=breeder, viewer=viewer)


@router.get("/breeders/{slug}/listings")
def list_breeder_listings(
    breeder: PathBreeder, page: PageQuery, transaction: CurrentTransaction
) -> Page[ListingSummary]:
    return service.list_available_listings(transaction, breeder_id=breeder.id, page=page)
