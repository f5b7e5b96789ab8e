import random
from math import atan2, cos, hypot, radians, sin

import pytest

from lamella.accounts.models import User
from tests.support.listings import create_listing
from tests.support.responses import collect_pages, get_error
from tests.support.users import create_breeder, create_keeper

PORTLAND = {"lat": 45.52, "lng": -122.68}


def insert_breeders(runtime, points, **fields):
    """Insert a breeder at each of `points`. Its slug is `shop-<index>`."""
    with runtime.open_transaction() as transaction:
        for index, (lat, lng) in enumerate(points):
            identity = {"email": f"shop-{index}@example.com", "slug": f"shop-{index}", "display_name": "Nora"}
            user = User(**identity, is_breeder=True, lat=lat, lng=lng, created_at=transaction.now, **fields)
            transaction.session.add(user)


def list_nearby(user, **parameters):
    return collect_pages(user, "/nearby-breeders", **PORTLAND | parameters)


def calculate_reference_km(start, end):
    """Return the great-circle distance by Vincenty's formula for a sphere, which shares no code with the server."""
    start_lat, end_lat, lng_delta = radians(start[0]), radians(end[0]), radians(end[1] - start[1])
    sine = hypot(
        cos(end_lat) * sin(lng_delta), cos(start_lat) * sin(end_lat) - sin(start_lat) * cos(end_lat) * cos(lng_delta)
    )
    return 6371.0088 * atan2(sine, sin(start_lat) * sin(end_lat) + cos(start_lat) * cos(end_lat) * cos(lng_delta))


def generate_points(center, *, lng_spread):
    generator = random.Random(1)
    return [
        (
            round(generator.uniform(max(-90, center[0] - 1.2), min(90, center[0] + 1.2)), 2),
            round((center[1] + generator.uniform(-lng_spread, lng_spread) + 180) % 360 - 180, 2),
        )
        for _ in range(300)
    ]


def test_acceptance_8_radius_excludes_the_farther_breeder(runtime, keeper):
    insert_breeders(runtime, [(45.88, -122.68), (45.59, -122.68)])

    breeders = list_nearby(keeper, radiusKm=25)

    assert [(breeder["slug"], round(breeder["distanceKm"])) for breeder in breeders] == [("shop-1", 8)]


@pytest.mark.parametrize(
    ("center", "lng_spread"),
    [
        pytest.param((45.52, -122.68), 1.6, id="mid_latitude"),
        pytest.param((-16.8, 179.9), 1.2, id="west_of_antimeridian"),
        pytest.param((65.0, -180), 2.5, id="on_antimeridian"),
        pytest.param((89.7, 20), 180, id="around_north_pole"),
        pytest.param((-89.05, 150), 90, id="beside_south_pole"),
    ],
)
def test_pages_equal_a_full_scan(runtime, keeper, center, lng_spread):
    points = generate_points(center, lng_spread=lng_spread)
    insert_breeders(runtime, points)
    distances_km = {f"shop-{index}": calculate_reference_km(center, point) for index, point in enumerate(points)}
    expected = {slug: distance_km for slug, distance_km in distances_km.items() if distance_km <= 100}

    breeders = list_nearby(keeper, lat=center[0], lng=center[1], radiusKm=100, limit=15)

    assert sorted(breeder["slug"] for breeder in breeders) == sorted(expected)
    assert [breeder["distanceKm"] for breeder in breeders] == pytest.approx(sorted(expected.values()), abs=0.001)


def test_pages_hold_each_breeder_at_one_point_once(runtime, keeper):
    insert_breeders(runtime, [(45.52, -122.68)] * 3)

    assert sorted(breeder["slug"] for breeder in list_nearby(keeper, limit=1)) == ["shop-0", "shop-1", "shop-2"]


def test_breeder_without_coordinates_is_omitted(runtime, keeper):
    insert_breeders(runtime, [(None, None)])

    assert list_nearby(keeper, lat=0, lng=0) == []


def test_hidden_breeder_is_omitted(runtime, keeper):
    insert_breeders(runtime, [(45.52, -122.68)], hidden=True)

    assert list_nearby(keeper) == []


def test_no_response_has_the_coordinates_of_a_keeper(client):
    breeder = create_breeder(client, city="Portland", **PORTLAND)
    keeper = create_keeper(client, city="Portland", lat=45.47, lng=-122.63)
    listing = create_listing(breeder)
    keeper.put(f"/me/saved-listings/{listing['id']}").raise_for_status()
    keeper.put(f"/breeders/{breeder.slug}/review", json={"stars": 5, "text": "A healthy gecko."}).raise_for_status()
    paths = ["/nearby-breeders?lat=45.52&lng=-122.68", f"/listings/{listing['id']}", "/me/listings", "/notifications"]
    paths += [f"/breeders/{breeder.slug}", f"/breeders/{breeder.slug}/reviews", f"/b/{breeder.slug}"]
    paths += [f"/l/{listing['id']}", f"/chats/{keeper.user_id}"]

    assert [path for path in paths if "122.63" in breeder.get(path).raise_for_status().text] == []


@pytest.mark.parametrize("parameters", [{"lat": 91}, {"lng": "nan"}, {"radiusKm": 101}])
def test_out_of_range_parameter_is_rejected(keeper, parameters):
    assert get_error(keeper.get("/nearby-breeders", params=PORTLAND | parameters)) == (422, "invalid_input")


def test_request_without_a_token_is_rejected(client):
    assert client.get("/nearby-breeders", params=PORTLAND).status_code == 401
