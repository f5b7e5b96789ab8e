from uuid import UUID

from lamella.breeding.models import Sex
from lamella.core.schemas import ApiModel
from lamella.media.schemas import Photo


class CommonAncestor(ApiModel):
    """Depths are generations, in ascending order: 0 is the checked animal itself, and 1 is its parent."""

    id: UUID
    name: str
    sex: Sex
    is_deleted: bool
    photo: Photo | None
    first_depths: list[int]
    second_depths: list[int]
    share: float


class InbreedingResult(ApiModel):
    """`coefficient` is F of the pair's offspring. A generation count is the depth of the earliest recorded ancestor."""

    coefficient: float
    ancestors: list[CommonAncestor]
    first_generation_count: int
    second_generation_count: int
    max_generation_count: int
