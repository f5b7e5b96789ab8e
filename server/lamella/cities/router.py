from typing import Annotated

from fastapi import APIRouter, Depends, Query

from lamella.accounts.dependencies import require_user
from lamella.cities import service
from lamella.cities.schemas import CityMatch, CityMatches
from lamella.core.coordinates import Latitude, Longitude
from lamella.core.dependencies import CurrentTransaction
from lamella.core.schemas import MAX_NAME_LENGTH

router = APIRouter(tags=["cities"], dependencies=[Depends(require_user)])


@router.get("/cities")
def search_cities(
    query: Annotated[str, Query(max_length=MAX_NAME_LENGTH)], transaction: CurrentTransaction
) -> CityMatches:
    return CityMatches(items=service.search_cities(transaction.session, query=query))


@router.get("/cities/nearest")
def find_nearest_city(lat: Latitude, lng: Longitude, transaction: CurrentTransaction) -> CityMatch | None:
    return service.find_nearest_city(transaction.session, lat=lat, lng=lng)
