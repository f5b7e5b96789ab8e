import pytest
from sqlalchemy import func, select

from lamella.cities.geonames import load_cities
from lamella.cities.models import City

# Includes Portland, Maine.
MIN_POPULATION = 65_000


@pytest.fixture(scope="module", autouse=True)
def city_tables(session_client):
    with session_client.app.state.runtime.engine.begin() as connection:
        load_cities(connection, min_population=MIN_POPULATION)


def search_cities(user, query):
    return user.get("/cities", params={"query": query}).raise_for_status().json()["items"]


def find_nearest_city(user, lat, lng):
    return user.get("/cities/nearest", params={"lat": lat, "lng": lng}).raise_for_status().json()


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Munchen", "Munich, Bavaria"),
        ("Muenchen", "Munich, Bavaria"),
        ("são paulo", "São Paulo, Brazil"),
        ("SAO PAU", "São Paulo, Brazil"),
        ("서울", "Seoul, South Korea"),
        ("東京", "Tokyo, Japan"),
        ("portl", "Portland, Oregon"),
        ("Portland, Maine", "Portland, Maine"),
        ("portland me", "Portland, Maine"),
        ("London, Canada", "London, Ontario"),
        ("Bend", "Bend, Oregon"),
    ],
)
def test_search_ranks_intended_city_first(keeper, query, expected_label):
    assert search_cities(keeper, query)[0]["label"] == expected_label


def test_search_names_region_and_country(keeper):
    city = search_cities(keeper, "Lyon")[0]

    assert (city["region"], city["country"]) == ("Auvergne-Rhône-Alpes", "France")


def test_city_without_named_region_has_null_region(keeper):
    assert search_cities(keeper, "Woodlands, Singapore")[0]["region"] is None


def test_single_letter_returns_ten_distinct_cities(keeper):
    assert len({city["id"] for city in search_cities(keeper, "s")}) == 10


@pytest.mark.parametrize("query", ["", "%", "_", "🦎", "zzzzqq", "Portland, Bavaria"])
def test_search_without_match_is_empty(keeper, query):
    assert search_cities(keeper, query) == []


def test_nearest_city_is_closest_to_position(keeper):
    assert find_nearest_city(keeper, 45.53, -122.66)["label"] == "Portland, Oregon"


@pytest.mark.parametrize(("lat", "lng"), [(45.53, -140), (90, 180)])
def test_remote_position_has_no_nearest_city(keeper, lat, lng):
    assert find_nearest_city(keeper, lat, lng) is None


def test_second_load_changes_nothing(runtime):
    with runtime.engine.begin() as connection:
        city_count = connection.scalar(select(func.count(City.id)))

        load_cities(connection, min_population=MIN_POPULATION)

        assert connection.scalar(select(func.count(City.id))) == city_count
