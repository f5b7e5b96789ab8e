"""The counts that tier limits apply to."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lamella.breeding.models import Animal, AnimalStatus
from lamella.core.schemas import ApiModel
from lamella.listings.models import ACTIVE_LISTING_STATUSES, Listing


class TierUsage(ApiModel):
    animal_count: int
    active_listing_count: int


def count_active_animals(session: Session, *, owner_id: UUID) -> int:
    statement = select(func.count()).where(
        Animal.owner_id == owner_id, Animal.status == AnimalStatus.ACTIVE, ~Animal.is_deleted
    )
    return session.scalars(statement).one()


def count_active_listings(session: Session, *, breeder_id: UUID) -> int:
    statement = select(func.count()).where(
        Listing.breeder_id == breeder_id, Listing.status.in_(ACTIVE_LISTING_STATUSES), ~Listing.hidden
    )
    return session.scalars(statement).one()


def get_tier_usage(session: Session, *, user_id: UUID) -> TierUsage:
    return TierUsage(
        animal_count=count_active_animals(session, owner_id=user_id),
        active_listing_count=count_active_listings(session, breeder_id=user_id),
    )
