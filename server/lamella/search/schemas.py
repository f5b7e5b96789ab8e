from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from lamella.breeding.models import Sex
from lamella.core.pagination import MAX_PAGE_SIZE, PageParameters
from lamella.core.schemas import MAX_NAME_LENGTH, ApiModel, Name
from lamella.listings.prices import CurrencyCode
from lamella.media.schemas import Photo

MAX_MORPH_COUNT = 20
MAX_AGE_MONTHS = 1_200
DEFAULT_MORPH_COUNT_LIMIT = 8

QueryText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH)]
AgeMonths = Annotated[int, Field(ge=0, le=MAX_AGE_MONTHS)]
# Zero passes the digit limits with any exponent, and the database driver would write out every digit of 0e-999999999.
PriceBound = Annotated[
    Decimal, Field(ge=0, max_digits=15, decimal_places=3), AfterValidator(lambda price: price or Decimal(0))
]


class MorphMatch(StrEnum):
    ANY = "any"
    ALL = "all"


class ListingSort(StrEnum):
    NEWEST = "newest"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"
    AGE_ASC = "age_asc"
    AGE_DESC = "age_desc"


class ListingFilters(ApiModel):
    query: QueryText | None = None
    species: Name | None = None
    morph: list[Name] = Field(default=[], max_length=MAX_MORPH_COUNT)
    morph_match: MorphMatch = MorphMatch.ANY
    include_hets: bool = False
    sex: list[Sex] = Field(default=[], max_length=len(Sex))
    min_age_months: AgeMonths | None = None
    max_age_months: AgeMonths | None = None
    currency: CurrencyCode | None = None
    min_price: PriceBound | None = None
    max_price: PriceBound | None = None

    @property
    def compares_prices(self) -> bool:
        return self.min_price is not None or self.max_price is not None


class FilterParameters(ListingFilters):
    # The date that ages refer to. The default is today in the user's time zone.
    reference_date: Annotated[date, Field(ge=date(1900, 1, 1))] | None = None


class SearchParameters(FilterParameters, PageParameters):
    sort: ListingSort = ListingSort.NEWEST

    @property
    def compares_prices(self) -> bool:
        return super().compares_prices or self.sort in {ListingSort.PRICE_ASC, ListingSort.PRICE_DESC}


class MorphCountParameters(FilterParameters):
    # Restricts the result to morphs with this text in a name or an alias.
    morph_query: QueryText = ""
    limit: int = Field(default=DEFAULT_MORPH_COUNT_LIMIT, ge=1, le=MAX_PAGE_SIZE)


class ListingCount(ApiModel):
    count: int
    # True if more than `count` listings match.
    is_capped: bool


class MorphCount(ListingCount):
    name: str


class MorphCounts(ApiModel):
    items: list[MorphCount]
    has_more: bool


class ListingCurrencies(ApiModel):
    # The commonest first.
    currencies: list[str]


class MorphSuggestion(ApiModel):
    name: str
    # None for a trait that the catalogue lacks.
    species: str | None


class ShopSuggestion(ApiModel):
    name: str
    slug: str
    city: str | None
    avatar: Photo | None


class SearchSuggestions(ApiModel):
    species: list[str]
    morphs: list[MorphSuggestion]
    shops: list[ShopSuggestion]


class SavedSearchCreate(ApiModel):
    filters: ListingFilters


class SavedSearchUpdate(ApiModel):
    is_enabled: bool


class SavedSearchDetail(ApiModel):
    id: UUID
    filters: ListingFilters
    is_enabled: bool
    created_at: datetime
