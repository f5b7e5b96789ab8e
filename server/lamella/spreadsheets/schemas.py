from collections import Counter
from datetime import date
from enum import StrEnum, auto

from pydantic import Field, field_validator

from lamella.breeding.models import AnimalStatus, Sex
from lamella.core.schemas import ApiModel, Name

MAX_COLUMN_COUNT = 200


class ExportKind(StrEnum):
    ANIMALS = auto()
    PAIRINGS = auto()
    CLUTCHES = auto()
    EGGS = auto()


class ImportField(StrEnum):
    ID = auto()
    NAME = auto()
    SPECIES = auto()
    SEX = auto()
    MORPHS = auto()
    HETS = auto()
    HATCH_DATE = auto()
    SEASON = auto()
    STATUS = auto()
    SIRE = auto()
    SIRE_ID = auto()
    EXTERNAL_SIRE = auto()
    DAM = auto()
    DAM_ID = auto()
    EXTERNAL_DAM = auto()
    NOTES = auto()
    IGNORED = auto()


REPEATABLE_FIELDS = {ImportField.MORPHS, ImportField.NOTES, ImportField.IGNORED}


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()
    YEAR_FIRST = auto()


class ImportProblemCode(StrEnum):
    """A problem blocks the import."""

    UNREADABLE_ROW = auto()
    EXTRA_CELLS = auto()
    MISSING_NAME = auto()
    MISSING_SPECIES = auto()
    TOO_LONG = auto()
    FORMULA_ERROR = auto()
    INVALID_SEX = auto()
    INVALID_SEASON = auto()
    INVALID_DATE = auto()
    SERIAL_DATE = auto()
    AMBIGUOUS_DATE = auto()
    FUTURE_DATE = auto()
    DUPLICATE_ID = auto()
    AMBIGUOUS_PARENT = auto()
    PARENT_SEX_MISMATCH = auto()
    LINEAGE_CYCLE = auto()


class ImportWarningCode(StrEnum):
    """A warning says how a value was read, and does not block the import."""

    UNKNOWN_HEADER = auto()
    SKIPPED_ROW = auto()
    ID_OF_OTHER_NAME = auto()
    REPEATED_ANIMAL = auto()
    ID_AS_NAME = auto()
    SINGLE_CELL_ROW = auto()
    PARTIAL_DATE = auto()
    UNCERTAIN_SEX = auto()
    UNKNOWN_STATUS = auto()
    EXTERNAL_PARENT = auto()
    SEVERAL_PARENTS = auto()
    OVERRIDDEN_PARENT = auto()
    UNKNOWN_SPECIES = auto()
    UNKNOWN_TRAIT = auto()


class ImportOptions(ApiModel):
    """`fields` has one entry for each column of the file. Without it, the columns are matched by their headers."""

    fields: list[ImportField] = Field(default_factory=list, max_length=MAX_COLUMN_COUNT)
    date_order: DateOrder | None = None
    default_species: Name | None = None

    @field_validator("fields")
    @classmethod
    def check_fields_unique(cls, fields: list[ImportField]) -> list[ImportField]:
        for field, column_count in Counter(fields).items():
            if column_count > 1 and field not in REPEATABLE_FIELDS:
                raise ValueError(f"field={field} has column_count={column_count}, expected 1")
        return fields


class ImportColumn(ApiModel):
    """`samples` is empty if the column has no values."""

    letter: str
    header: str
    field: ImportField
    samples: list[str]


class DateReading(ApiModel):
    order: DateOrder
    date: date


class DateQuestion(ApiModel):
    """`text` is a date of the file with several `readings`. `order` is null until the file or the user settles it."""

    text: str
    readings: list[DateReading]
    order: DateOrder | None


class ImportProblem(ApiModel):
    """`rowNumber` starts at 1, as in a spreadsheet program. `columnIndex` is null if no column is at fault."""

    code: ImportProblemCode
    row_number: int
    column_index: int | None
    value: str


class ImportWarning(ApiModel):
    """`rowNumbers` and `values` are the first few of `rowCount` rows."""

    code: ImportWarningCode
    row_count: int
    row_numbers: list[int]
    values: list[str]


class PreviewAnimal(ApiModel):
    row_number: int
    name: str
    species: str
    sex: Sex
    morphs: list[str]
    status: AnimalStatus
    hatch_date: date | None
    season: int | None
    sire_name: str | None
    dam_name: str | None


class ImportCounts(ApiModel):
    """`existingCount` counts the rows that match an animal of the collection, which an import never changes."""

    new_count: int
    new_active_count: int
    existing_count: int


class ImportPreview(ApiModel):
    """`animals` and `problems` are the first of `counts.newCount` and `problemCount`.

    `remainingQuota` is the number of active animals that the user can add, or null without a limit.
    """

    row_count: int
    columns: list[ImportColumn]
    date_question: DateQuestion | None
    needs_default_species: bool
    counts: ImportCounts
    remaining_quota: int | None
    animals: list[PreviewAnimal]
    problem_count: int
    problems: list[ImportProblem]
    warnings: list[ImportWarning]
