from typing import Annotated

from fastapi import APIRouter, Depends, Query

from lamella.accounts.dependencies import require_user
from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import Page
from lamella.nearby import service
from lamella.nearby.schemas import NearbyBreeder, NearbyParameters

router = APIRouter(tags=["nearby"], dependencies=[Depends(require_user)])


@router.get("/nearby-breeders")
def list_nearby_breeders(
    parameters: Annotated[NearbyParameters, Query()], transaction: CurrentTransaction
) -> Page[NearbyBreeder]:
    return service.list_nearby_breeders(transaction, parameters=parameters)
