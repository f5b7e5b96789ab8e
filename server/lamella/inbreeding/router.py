from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lamella.accounts.dependencies import CurrentUser
from lamella.core.dependencies import CurrentTransaction
from lamella.inbreeding import service
from lamella.inbreeding.schemas import InbreedingResult

router = APIRouter(tags=["inbreeding"])


@router.get("/inbreeding")
def calculate_inbreeding(
    first_animal_id: Annotated[UUID, Query(alias="firstAnimalId")],
    second_animal_id: Annotated[UUID, Query(alias="secondAnimalId")],
    user: CurrentUser,
    transaction: CurrentTransaction,
) -> InbreedingResult:
    return service.calculate_inbreeding(
        transaction, owner=user, first_animal_id=first_animal_id, second_animal_id=second_animal_id
    )
