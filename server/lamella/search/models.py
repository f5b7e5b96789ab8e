"""The search index, which holds available and visible listings only, and the saved searches."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import JSON, BigInteger, ForeignKey, Index, Numeric, PrimaryKeyConstraint, Text
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, create_exact_string_type, generate_id
from lamella.core.schemas import MAX_NAME_LENGTH

_NAME_TYPE = create_exact_string_type(MAX_NAME_LENGTH)
_CURRENCY_TYPE = create_exact_string_type(3)
_PRICE_TYPE = Numeric(15, 3)

# Each sort has an index that starts with its sort key and covers every filtered column.
_NEWEST_INDEX_COLUMNS = ("listing_id", "species_key", "sex", "hatch_date", "currency", "price")
_PRICE_INDEX_COLUMNS = ("currency", "price", "listing_id", "species_key", "sex", "hatch_date")
_AGE_INDEX_COLUMNS = ("hatch_date", "listing_id", "species_key", "sex", "currency", "price")


class SearchRow(Base):
    """The filtered attributes of a listing. Both tables repeat them, so a filter needs no join."""

    __abstract__ = True

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listing.id", ondelete="CASCADE"), sort_order=-1)
    species_key: Mapped[str] = mapped_column(_NAME_TYPE)
    sex: Mapped[str] = mapped_column(create_exact_string_type(24))
    hatch_date: Mapped[date | None]
    currency: Mapped[str] = mapped_column(_CURRENCY_TYPE)
    price: Mapped[Decimal] = mapped_column(_PRICE_TYPE)


class SearchListing(SearchRow):
    __tablename__ = "search_listing"
    __table_args__ = (
        PrimaryKeyConstraint("listing_id"),
        Index("ix_search_listing_species", "species_key", "listing_id", "sex", "hatch_date", "currency", "price"),
        Index("ix_search_listing_price", *_PRICE_INDEX_COLUMNS),
        Index("ix_search_listing_age", *_AGE_INDEX_COLUMNS),
        TABLE_OPTIONS,
    )

    breeder_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)


class SearchMorph(SearchRow):
    """One row for each trait that a listing is found by: a Frappuccino also has a Lilly White row."""

    __tablename__ = "search_morph"
    __table_args__ = (
        PrimaryKeyConstraint("listing_id", "morph_key"),
        Index("ix_search_morph_newest", "morph_key", *_NEWEST_INDEX_COLUMNS, "is_het"),
        Index("ix_search_morph_price", "morph_key", *_PRICE_INDEX_COLUMNS, "is_het"),
        Index("ix_search_morph_age", "morph_key", *_AGE_INDEX_COLUMNS, "is_het"),
        TABLE_OPTIONS,
    )

    morph_key: Mapped[str] = mapped_column(_NAME_TYPE)
    name: Mapped[str] = mapped_column(_NAME_TYPE)
    is_het: Mapped[bool]


class NameKind(StrEnum):
    MORPH = "morph"
    SPECIES = "species"
    SHOP = "shop"


class SearchName(Base):
    """A name that the catalogue lacks, once for each of its suffixes: `fern hollow` and `hollow`."""

    __tablename__ = "search_name"
    __table_args__ = (Index(None, "suffix", "kind", "key"), TABLE_OPTIONS)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    suffix: Mapped[str] = mapped_column(_NAME_TYPE)
    kind: Mapped[NameKind]
    # A morph key, a species key or a breeder id, according to `kind`.
    key: Mapped[str] = mapped_column(_NAME_TYPE)
    name: Mapped[str] = mapped_column(_NAME_TYPE)
    # A shop name belongs to its breeder; a morph or species name belongs to its listing.
    breeder_id: Mapped[UUID | None] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    listing_id: Mapped[UUID | None] = mapped_column(ForeignKey("listing.id", ondelete="CASCADE"), index=True)


class ListingAlert(Base):
    """The queue of the alert job. A processed row stays, so a listing that returns to Discover alerts nobody."""

    __tablename__ = "listing_alert"
    __table_args__ = (TABLE_OPTIONS,)

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listing.id", ondelete="CASCADE"), primary_key=True)
    is_pending: Mapped[bool] = mapped_column(default=True, index=True)


class SavedSearch(Base):
    __tablename__ = "saved_search"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    filters: Mapped[dict[str, JsonValue]] = mapped_column(JSON)
    is_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]

    # Copies of `filters`, by which the alert job rules most searches out. NULL accepts any listing.
    species_key: Mapped[str | None] = mapped_column(_NAME_TYPE)
    first_query_word: Mapped[str | None] = mapped_column(_NAME_TYPE)
    # Comma-separated, for FIND_IN_SET.
    morph_keys: Mapped[str | None] = mapped_column(Text(collation="utf8mb4_bin"))
    sexes: Mapped[str | None] = mapped_column(_NAME_TYPE)
    min_age_months: Mapped[int | None]
    max_age_months: Mapped[int | None]
    currency: Mapped[str | None] = mapped_column(_CURRENCY_TYPE)
    min_price: Mapped[Decimal | None] = mapped_column(_PRICE_TYPE)
    max_price: Mapped[Decimal | None] = mapped_column(_PRICE_TYPE)
