from math import cos, radians
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Integer, and_, cast, func, or_, select, tuple_
from sqlalchemy.orm import Session

from lamella.accounts.models import HAS_PUBLIC_SHOP, User
from lamella.breeders.summaries import load_breeder_summaries
from lamella.core.pagination import Page, decode_cursor, split_page
from lamella.core.runtime import Transaction
from lamella.nearby.geometry import EARTH_RADIUS_KM, Point, calculate_bounding_box
from lamella.nearby.schemas import MAX_RADIUS_KM, NearbyBreeder, NearbyParameters

METERS_PER_KM = 1_000
# How far beyond the cursor each attempt searches. In a dense area the first fills the page and sorts few rows.
SEARCH_WIDTHS_METERS = (10 * METERS_PER_KM, MAX_RADIUS_KM * METERS_PER_KM)
# Whole meters, because a floating-point distance would not survive the round trip exactly.
DISTANCE_CURSOR = TypeAdapter(tuple[Annotated[int, Field(ge=0, le=MAX_RADIUS_KM * METERS_PER_KM)], UUID])


class BreederLocation(NamedTuple):
    distance_meters: int
    breeder_id: UUID
    lat: float
    lng: float


def list_nearby_breeders(transaction: Transaction, *, parameters: NearbyParameters) -> Page[NearbyBreeder]:
    """Return the public shops within `parameters.radius_km`, nearest first."""
    locations, next_cursor = split_page(
        _find_nearest_locations(transaction.session, parameters),
        limit=parameters.limit,
        get_sort_key=lambda location: (location.distance_meters, location.breeder_id),
    )
    locations_by_id = {location.breeder_id: location for location in locations}
    items = []
    for summary in load_breeder_summaries(transaction, breeder_ids=list(locations_by_id)):
        location = locations_by_id[summary.id]
        distance_km = location.distance_meters / METERS_PER_KM
        items.append(NearbyBreeder(**dict(summary), lat=location.lat, lng=location.lng, distance_km=distance_km))
    return Page(items=items, next_cursor=next_cursor)


def _find_nearest_locations(session: Session, parameters: NearbyParameters) -> list[BreederLocation]:
    """Return up to `parameters.limit + 1` locations after the cursor."""
    center = Point(parameters.lat, parameters.lng)
    distance_meters = _build_distance_expression(center).label("distance_meters")
    statement = (
        select(distance_meters, User.id, User.lat, User.lng)
        .where(HAS_PUBLIC_SHOP)
        .order_by(distance_meters, User.id)
        .limit(parameters.limit + 1)
    )
    cursor_meters = 0
    if parameters.cursor is not None:
        cursor_meters, cursor_id = decode_cursor(parameters.cursor, DISTANCE_CURSOR)
        statement = statement.where(tuple_(distance_meters, User.id) > (cursor_meters, cursor_id))

    max_radius_meters = parameters.radius_km * METERS_PER_KM
    for width_meters in SEARCH_WIDTHS_METERS:
        radius_meters = min(cursor_meters + width_meters, max_radius_meters)
        is_in_circle = and_(_build_box_condition(center, radius_meters), distance_meters <= radius_meters)
        rows = session.execute(statement.where(is_in_circle)).all()
        if len(rows) > parameters.limit or radius_meters == max_radius_meters:
            break
    return [BreederLocation._make(row) for row in rows]


def _build_distance_expression(center: Point) -> ColumnElement[int]:
    """Return the haversine distance from `center` in whole meters."""
    lat_term = func.pow(func.sin(func.radians(User.lat - center.lat) / 2), 2)
    lng_term = func.pow(func.sin(func.radians(User.lng - center.lng) / 2), 2)
    haversine = lat_term + cos(radians(center.lat)) * func.cos(func.radians(User.lat)) * lng_term
    central_angle = 2 * func.asin(func.least(1, func.sqrt(haversine)))
    return cast(func.ceil(central_angle * EARTH_RADIUS_KM * METERS_PER_KM), Integer)


def _build_box_condition(center: Point, radius_meters: int) -> ColumnElement[bool]:
    """Return the condition that lets the database use `ix_user_location`."""
    box = calculate_bounding_box(center, radius_km=radius_meters / METERS_PER_KM)
    join_edges = and_ if box.west <= box.east else or_
    return and_(User.lat.between(box.south, box.north), join_edges(User.lng >= box.west, User.lng <= box.east))
