from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base
from lamella.core.schemas import MAX_NAME_LENGTH
from lamella.media.models import StoredPhoto


class Sex(StrEnum):
    MALE = "male"
    FEMALE = "female"
    UNSEXED = "unsexed"


class AnimalStatus(StrEnum):
    ACTIVE = "active"
    SOLD = "sold"
    DECEASED = "deceased"


class EggStatus(StrEnum):
    INCUBATING = "incubating"
    HATCHED = "hatched"
    INFERTILE = "infertile"
    FAILED = "failed"


class BreedingRecord(Base):
    """A record that devices edit offline.

    References between records have no foreign key: a row is only ever deleted together with its owner, and InnoDB
    refuses cascades deeper than 15 levels, which a pedigree can be.
    """

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    is_deleted: Mapped[bool] = mapped_column(default=False)
    # Maps a field name to the ISO time of its latest edit, for last-write-wins.
    field_updated_at: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)
    created_at: Mapped[datetime]


class Animal(BreedingRecord):
    __tablename__ = "animal"
    __table_args__ = (
        Index(None, "owner_id", "revision"),
        Index(None, "owner_id", "status", "is_deleted"),
        TABLE_OPTIONS,
    )

    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    species: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    morphs: Mapped[list[str]] = mapped_column(JSON, default=list)
    sex: Mapped[Sex]
    status: Mapped[AnimalStatus] = mapped_column(default=AnimalStatus.ACTIVE)
    hatch_date: Mapped[date | None]
    season: Mapped[int]
    sire_id: Mapped[UUID | None] = mapped_column(index=True)
    dam_id: Mapped[UUID | None] = mapped_column(index=True)
    external_sire: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    external_dam: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    photos: Mapped[list[StoredPhoto]] = mapped_column(JSON, default=list)
    notes: Mapped[str] = mapped_column(Text, default="")

    @property
    def parent_ids(self) -> list[UUID]:
        return [parent_id for parent_id in (self.sire_id, self.dam_id) if parent_id is not None]


class Pairing(BreedingRecord):
    __tablename__ = "pairing"
    __table_args__ = (Index(None, "owner_id", "revision"), TABLE_OPTIONS)

    male_id: Mapped[UUID] = mapped_column(index=True)
    female_id: Mapped[UUID] = mapped_column(index=True)
    season: Mapped[int]
    paired_on: Mapped[date]
    notes: Mapped[str] = mapped_column(Text, default="")


class Clutch(BreedingRecord):
    __tablename__ = "clutch"
    __table_args__ = (Index(None, "owner_id", "revision"), TABLE_OPTIONS)

    pairing_id: Mapped[UUID] = mapped_column(index=True)
    laid_on: Mapped[date]
    egg_count: Mapped[int]
    incubation_temp_c: Mapped[float | None]
    incubation_days: Mapped[int]

    @property
    def expected_hatch(self) -> date:
        return self.laid_on + timedelta(days=self.incubation_days)


class Egg(BreedingRecord):
    __tablename__ = "egg"
    __table_args__ = (Index(None, "owner_id", "revision"), Index(None, "status", "expected_hatch"), TABLE_OPTIONS)

    clutch_id: Mapped[UUID] = mapped_column(index=True)
    index: Mapped[int]
    expected_hatch: Mapped[date]
    status: Mapped[EggStatus] = mapped_column(default=EggStatus.INCUBATING)
    hatched_on: Mapped[date | None]
    hatched_animal_id: Mapped[UUID | None]


class SyncCheckpoint(Base):
    """A revision that a device has pulled. After a restored backup, a revision number recurs with another `nonce`."""

    __tablename__ = "sync_checkpoint"
    __table_args__ = TABLE_OPTIONS

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    nonce: Mapped[UUID]
