from pydantic import Field

from lamella.breeders.summaries import BreederSummary
from lamella.core.coordinates import Latitude, Longitude
from lamella.core.pagination import PageParameters

MAX_RADIUS_KM = 100


class NearbyParameters(PageParameters):
    lat: Latitude
    lng: Longitude
    radius_km: int = Field(default=25, ge=1, le=MAX_RADIUS_KM)


class NearbyBreeder(BreederSummary):
    """`lat` and `lng` are the stored coordinates, which are rounded to about 1 km."""

    lat: float
    lng: float
    distance_km: float
