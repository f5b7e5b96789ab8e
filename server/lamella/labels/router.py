from uuid import UUID

from fastapi import APIRouter

from lamella.core.dependencies import CurrentTransaction
from lamella.labels.schemas import PublicLabel
from lamella.labels.service import find_public_listing

router = APIRouter(tags=["labels"])


@router.get("/labels/{id}")
def get_public_label(id: UUID, transaction: CurrentTransaction) -> PublicLabel:
    listing = find_public_listing(transaction, animal_id=id)
    return PublicLabel(listing_id=listing.id if listing else None)
