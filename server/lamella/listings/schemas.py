from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import MISSING

from lamella.breeders.summaries import BreederSummary
from lamella.core.pagination import PageParameters
from lamella.core.schemas import ApiModel, Description
from lamella.listings.cards import ListingSummary
from lamella.listings.models import ListingStatus
from lamella.listings.prices import CurrencyCode, Price
from lamella.media.schemas import Photo


class ListingCreate(ApiModel):
    animal_id: UUID
    price: Price
    currency: CurrencyCode
    description: Description = ""


class ListingUpdate(ApiModel):
    """An omitted field keeps its value."""

    price: Price | MISSING = MISSING
    currency: CurrencyCode | MISSING = MISSING
    description: Description | MISSING = MISSING
    status: ListingStatus | MISSING = MISSING


class OwnListingParameters(PageParameters):
    status: ListingStatus | None = None
    animal_id: UUID | None = None


class ListingAncestor(ApiModel):
    """An `external` ancestor has only a name, and a `deleted` one has none."""

    kind: Literal["recorded", "external", "deleted"]
    name: str
    morphs: list[str]
    photo: Photo | None


class ListingParent(ListingAncestor):
    sire: ListingAncestor | None
    dam: ListingAncestor | None


class ListingDetail(ListingSummary):
    description: str
    photos: list[Photo]
    season: int
    sire: ListingParent | None
    dam: ListingParent | None
    breeder: BreederSummary
    # From the viewer's area to the breeder's. None unless both have coordinates.
    distance_km: float | None
    share_url: str
    created_at: datetime


class SavedListingEntry(ApiModel):
    # The id of the listing.
    id: UUID
    # None if the listing is withdrawn.
    listing: ListingSummary | None


class SavedListingIds(ApiModel):
    listing_ids: list[UUID]


class Currency(ApiModel):
    code: str
    name: str
    decimal_count: int
