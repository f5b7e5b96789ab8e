from uuid import UUID

from pydantic import MISSING

from lamella.accounts.models import User
from lamella.breeding.animal_service import set_animal_status
from lamella.breeding.models import Animal, AnimalStatus
from lamella.core.runtime import Transaction
from lamella.listings import service
from lamella.listings.models import ACTIVE_LISTING_STATUSES, ListingStatus
from lamella.listings.schemas import ListingUpdate


def update_listing_and_animal(
    transaction: Transaction, *, breeder: User, listing_id: UUID, values: ListingUpdate
) -> None:
    """Update a listing. A sale marks its animal sold, and relisting a sold listing makes the animal active again."""
    listing = service.lock_own_listing(transaction.session, breeder_id=breeder.id, listing_id=listing_id)
    service.edit_listing(transaction, breeder=breeder, listing=listing, values=values)
    if values.status is MISSING or values.status == listing.status:
        return

    animal = transaction.session.get_one(Animal, listing.animal_id)
    is_sale_undone = listing.status == ListingStatus.SOLD and values.status in ACTIVE_LISTING_STATUSES
    if is_sale_undone and animal.status == AnimalStatus.SOLD:
        set_animal_status(transaction, animal=animal, status=AnimalStatus.ACTIVE)
    service.set_listing_status(transaction, breeder=breeder, listing=listing, status=values.status)
    if values.status == ListingStatus.SOLD:
        set_animal_status(transaction, animal=animal, status=AnimalStatus.SOLD)
