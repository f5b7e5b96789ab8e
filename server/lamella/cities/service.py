import math
from collections.abc import Sequence

from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import Session

from lamella.cities.models import City, CityName
from lamella.cities.schemas import CityMatch
from lamella.core.text import fold_search_text

MAX_MATCH_COUNT = 10
# More than MAX_MATCH_COUNT, because several spellings of one city can share a prefix.
MAX_PREFIX_NAME_COUNT = 40
COMPLETE_NAME_FACTOR = 10
MAX_QUERY_WORD_COUNT = 8
# About 55 km.
MAX_NEAREST_DEGREES = 0.5


def search_cities(session: Session, *, query: str) -> list[CityMatch]:
    """Return the best matches for the start of a name, or for a name followed by its region or country."""
    words = fold_search_text(query).split()[:MAX_QUERY_WORD_COUNT]
    if not words:
        return []
    scored_ids = sorted([*_match_complete_name(session, words), *_match_prefix(session, " ".join(words))], reverse=True)
    city_ids = list(dict.fromkeys(city_id for _score, city_id in scored_ids))[:MAX_MATCH_COUNT]
    cities_by_id = {city.id: city for city in session.scalars(select(City).where(City.id.in_(city_ids)))}
    return [_build_city_match(cities_by_id[city_id]) for city_id in city_ids]


def find_nearest_city(session: Session, *, lat: float, lng: float) -> CityMatch | None:
    """Return the city closest to the point, or None if none is within MAX_NEAREST_DEGREES."""
    # The spherical law of cosines: the cosine of the central angle is largest for the closest city.
    sine_product = math.sin(math.radians(lat)) * func.sin(func.radians(City.lat))
    cosine_product = math.cos(math.radians(lat)) * func.cos(func.radians(City.lat))
    angle_cosine = sine_product + cosine_product * func.cos(func.radians(City.lng - lng))
    city_id = session.scalar(
        select(City.id)
        .where(
            City.lat.between(lat - MAX_NEAREST_DEGREES, lat + MAX_NEAREST_DEGREES),
            angle_cosine >= math.cos(math.radians(MAX_NEAREST_DEGREES)),
        )
        .order_by(angle_cosine.desc())
        .limit(1)
    )
    return None if city_id is None else _build_city_match(session.get_one(City, city_id))


def _match_complete_name(session: Session, words: Sequence[str]) -> list[tuple[int, int]]:
    """Return (score, city_id) for every split of `words` into a complete name and prefixes of its qualifiers."""
    splits = (
        and_(
            CityName.search_name == " ".join(words[:name_word_count]),
            *(City.qualifier_text.contains(f" {word}") for word in words[name_word_count:]),
        )
        for name_word_count in range(1, len(words) + 1)
    )
    rows = session.execute(
        select(CityName.score, CityName.city_id)
        .join(City, City.id == CityName.city_id)
        .where(or_(*splits))
        .order_by(CityName.score.desc())
        .limit(MAX_MATCH_COUNT)
    )
    return [(score * COMPLETE_NAME_FACTOR, city_id) for score, city_id in rows]


def _match_prefix(session: Session, prefix: str) -> list[tuple[int, int]]:
    """Return (score, city_id) for the best names that start with `prefix`, which is folded and has no wildcard."""
    rows = session.execute(
        select(CityName.score, CityName.city_id)
        .where(CityName.initial == prefix[0], CityName.search_name.like(f"{prefix}%"))
        .order_by(CityName.score.desc())
        .limit(MAX_PREFIX_NAME_COUNT)
    )
    return [(score, city_id) for score, city_id in rows]


def _build_city_match(city: City) -> CityMatch:
    region = None if city.region == city.name else city.region
    return CityMatch(
        id=city.id,
        name=city.name,
        region=region,
        country=city.country,
        lat=city.lat,
        lng=city.lng,
        label=f"{city.name}, {region or city.country}",
    )
