from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from pydantic import MISSING, AwareDatetime, Field, StringConstraints

from lamella.breeding.models import AnimalStatus, EggStatus, Sex
from lamella.core.schemas import MAX_NAME_LENGTH, ApiModel, Description, Name
from lamella.listings.models import ListingStatus
from lamella.media.schemas import Photo, PhotoUrl

MIN_YEAR = 1950
MAX_YEAR = 2200
MAX_ANIMAL_PHOTO_COUNT = 10
MAX_MORPH_COUNT = 30
MAX_EGG_COUNT = 20
DEFAULT_INCUBATION_DAYS = 60

Season = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]
RecordDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
Morphs = Annotated[
    list[Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH)]], Field(max_length=MAX_MORPH_COUNT)
]
AnimalPhotoUrls = Annotated[list[PhotoUrl], Field(max_length=MAX_ANIMAL_PHOTO_COUNT)]
EggCount = Annotated[int, Field(ge=1, le=MAX_EGG_COUNT)]
EggIds = Annotated[list[UUID], Field(max_length=MAX_EGG_COUNT)]
IncubationDays = Annotated[int, Field(ge=30, le=120)]
IncubationTempC = Annotated[float, Field(ge=10, le=40)]


class EditBody(ApiModel):
    """`updatedAt` is the time at which the user made the edit, which can be long before it is sent."""

    updated_at: AwareDatetime

    def get_field_values(self) -> dict[str, Any]:
        return self.model_dump(by_alias=False, exclude={"updated_at"})


class AnimalValues(ApiModel):
    """`season` defaults to the year of `hatchDate`, or else to the current year."""

    name: Name
    species: Name
    sex: Sex
    morphs: Morphs = Field(default_factory=list)
    status: AnimalStatus = AnimalStatus.ACTIVE
    hatch_date: RecordDate | None = None
    season: Season | None = None
    sire_id: UUID | None = None
    dam_id: UUID | None = None
    external_sire: Name | None = None
    external_dam: Name | None = None
    photo_urls: AnimalPhotoUrls = Field(default_factory=list)
    notes: Description = ""


class AnimalCreate(AnimalValues, EditBody):
    pass


class AnimalUpdate(EditBody):
    name: Name | MISSING = MISSING
    species: Name | MISSING = MISSING
    sex: Sex | MISSING = MISSING
    morphs: Morphs | MISSING = MISSING
    status: AnimalStatus | MISSING = MISSING
    hatch_date: RecordDate | MISSING | None = MISSING
    season: Season | MISSING = MISSING
    sire_id: UUID | MISSING | None = MISSING
    dam_id: UUID | MISSING | None = MISSING
    external_sire: Name | MISSING | None = MISSING
    external_dam: Name | MISSING | None = MISSING
    photo_urls: AnimalPhotoUrls | MISSING = MISSING
    notes: Description | MISSING = MISSING


class PairingCreate(EditBody):
    male_id: UUID
    female_id: UUID
    season: Season
    paired_on: RecordDate
    notes: Description = ""


class PairingUpdate(EditBody):
    male_id: UUID | MISSING = MISSING
    female_id: UUID | MISSING = MISSING
    season: Season | MISSING = MISSING
    paired_on: RecordDate | MISSING = MISSING
    notes: Description | MISSING = MISSING


class ClutchEditBody(EditBody):
    """Added eggs take the ids in `eggIds` that the clutch does not have yet. The server generates any others."""

    egg_ids: EggIds = Field(default_factory=list, exclude=True)


class ClutchCreate(ClutchEditBody):
    pairing_id: UUID
    laid_on: RecordDate
    egg_count: EggCount
    incubation_temp_c: IncubationTempC | None = None
    incubation_days: IncubationDays = DEFAULT_INCUBATION_DAYS


class ClutchUpdate(ClutchEditBody):
    pairing_id: UUID | MISSING = MISSING
    laid_on: RecordDate | MISSING = MISSING
    egg_count: EggCount | MISSING = MISSING
    incubation_temp_c: IncubationTempC | MISSING | None = MISSING
    incubation_days: IncubationDays | MISSING = MISSING


class EggUpdate(EditBody):
    """`hatchedOn` and `hatchlingName` apply only to the status `hatched`."""

    status: EggStatus
    hatched_on: RecordDate | None = None
    hatchling_name: Name | None = None


class SyncedRecord(ApiModel):
    id: UUID
    is_deleted: bool
    created_at: datetime


class ActiveListing(ApiModel):
    """An available or reserved listing that is not hidden."""

    id: UUID
    status: ListingStatus
    price: Decimal
    currency: str


class AnimalRecord(SyncedRecord):
    name: str
    species: str
    sex: Sex
    morphs: list[str]
    status: AnimalStatus
    hatch_date: date | None
    season: int
    sire_id: UUID | None
    dam_id: UUID | None
    external_sire: str | None
    external_dam: str | None
    photos: list[Photo]
    notes: str
    active_listing: ActiveListing | None


class PairingRecord(SyncedRecord):
    male_id: UUID
    female_id: UUID
    season: int
    paired_on: date
    notes: str


class ClutchRecord(SyncedRecord):
    pairing_id: UUID
    laid_on: date
    egg_count: int
    incubation_temp_c: float | None
    incubation_days: int


class EggRecord(SyncedRecord):
    """`index` starts at 1 within a clutch."""

    clutch_id: UUID
    index: int
    expected_hatch: date
    status: EggStatus
    hatched_on: date | None
    hatched_animal_id: UUID | None


class RecordChanges(ApiModel):
    """The records that changed after a revision. A deleted record has `isDeleted`.

    The next request passes `syncToken` with `revision`. With `isSnapshot`, these are all the records, and they replace
    the device's.
    """

    revision: int
    sync_token: UUID
    is_snapshot: bool
    animals: list[AnimalRecord]
    pairings: list[PairingRecord]
    clutches: list[ClutchRecord]
    eggs: list[EggRecord]
