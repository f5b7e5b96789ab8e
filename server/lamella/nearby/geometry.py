"""Distances and bounding boxes on a sphere with the Earth's mean radius."""

from math import asin, cos, degrees, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088


class Point(NamedTuple):
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    """In degrees. `west` is greater than `east` if the box crosses the antimeridian."""

    south: float
    north: float
    west: float
    east: float


def calculate_distance_km(start: Point, end: Point) -> float:
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat)) * cos(radians(end.lat)) * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine)))


def calculate_bounding_box(center: Point, *, radius_km: float) -> BoundingBox:
    """Return the smallest box that contains every point within `radius_km` of `center`."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    south, north = center.lat - degrees(angular_radius), center.lat + degrees(angular_radius)
    if south <= -90 or north >= 90:
        # A circle around a pole touches every meridian.
        return BoundingBox(south, north, west=-180, east=180)
    lng_offset = degrees(asin(min(1, sin(angular_radius) / cos(radians(center.lat)))))
    return BoundingBox(south, north, _wrap_longitude(center.lng - lng_offset), _wrap_longitude(center.lng + lng_offset))


def _wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180
