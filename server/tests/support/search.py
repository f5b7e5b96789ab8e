"""Search requests, and a seeded marketplace with a plain in-memory filter to compare the server against."""

import calendar
import random
from datetime import date
from decimal import Decimal

from hypothesis import strategies

from lamella.search.alerts import send_listing_alerts
from tests.support.listings import create_listing
from tests.support.responses import collect_pages
from tests.support.users import create_breeder

# For each species and morph: the names that find it, written out so that they don't depend on the catalogue code.
TRAITS_BY_MORPH = {
    "crested_gecko": {
        "Lilly White": {"Lilly White"},
        "Frappuccino": {"Frappuccino", "Lilly White", "Cappuccino"},
        "Axanthic": {"Axanthic"},
        "het Axanthic": {"het Axanthic"},
        "Tangerine": {"Tangerine"},
    },
    "leopard_gecko": {
        "Super Snow": {"Super Snow", "Mack Snow"},
        "Mack Snow": {"Mack Snow"},
        "66% het Eclipse": {"het Eclipse"},
        "Tangerine": {"Tangerine"},
    },
    "Viper gecko": {"Starlight": {"Starlight"}, "Tangerine": {"Tangerine"}},
}
TRAITS = ["Lilly White", "Cappuccino", "Axanthic", "Tangerine", "Mack Snow", "Super Snow", "Eclipse", "Normal"]
SHOP_NAMES = ["Fern Hollow", "Tangerine Dream"]
SEXES = ["male", "female", "unsexed"]
PRICES = ["99.50", "100", "100.50", "480"]
CURRENCIES = ["USD", "USD", "USD", "EUR"]
HATCH_DATES = [None, "2023-02-28", "2023-12-31", "2024-01-29", "2024-01-30", "2024-01-31", "2024-02-29", "2024-03-01"]
REFERENCE_DATES = ["2024-02-28", "2024-02-29", "2024-03-01", "2024-03-30", "2024-04-30", "2025-02-27", "2025-02-28"]
AGES_MONTHS = [0, 1, 2, 3, 11, 12, 13, 24]
# Maps a query to the words of a listing that each of its phrases needs.
PHRASES_BY_QUERY = {
    "lily white": ["Lilly White"],
    "tangerine": ["Tangerine"],
    "crested tangerine": ["crested", "Tangerine"],
    "hollow": ["Hollow"],
    "fern leopard": ["Fern", "leopard"],
    "viper star": ["Viper", "Starlight"],
}

FILTER_VALUES = {
    "query": strategies.sampled_from(list(PHRASES_BY_QUERY)),
    "species": strategies.sampled_from(list(TRAITS_BY_MORPH)),
    "morph": strategies.lists(strategies.sampled_from(TRAITS), min_size=1, max_size=3),
    "sex": strategies.lists(strategies.sampled_from(SEXES), min_size=1, max_size=2),
    "minAgeMonths": strategies.sampled_from(AGES_MONTHS),
    "maxAgeMonths": strategies.sampled_from(AGES_MONTHS),
    "currency": strategies.sampled_from(CURRENCIES),
    "minPrice": strategies.sampled_from(PRICES),
    "maxPrice": strategies.sampled_from(PRICES),
}


@strategies.composite
def draw_filters(draw):
    """Draw at most three filters, because more rarely leave a result."""
    names = draw(strategies.permutations(list(FILTER_VALUES)))[: draw(strategies.sampled_from([0, 1, 2, 2, 3, 3]))]
    switches = {"morphMatch": draw(strategies.sampled_from(["any", "all"])), "includeHets": draw(strategies.booleans())}
    return switches | {name: draw(FILTER_VALUES[name]) for name in names}


def search_names(user, **parameters):
    """Return the animal names of every page of a search."""
    return [item["name"] for item in collect_pages(user, "/listings", **parameters)]


def save_search(user, **filters):
    return user.post("/saved-searches", json={"filters": filters}).raise_for_status().json()


def collect_alerted_ids(user):
    """Run the alert job, and return the ids of the listings in the inbox of `user`, the newest first."""
    send_listing_alerts(user.app.state.runtime)
    return [entry["subjectId"] for entry in collect_pages(user, "/notifications")]


def generate_animal_fields(generator):
    species = generator.choice(list(TRAITS_BY_MORPH))
    return {
        "species": species,
        "morphs": generator.sample(list(TRAITS_BY_MORPH[species]), generator.choice([0, 1, 2, 2])),
        "sex": generator.choice(SEXES),
        "hatchDate": generator.choice(HATCH_DATES),
    }


def seed_marketplace(client, *, listing_count):
    """Create random listings, and return the fields, id and breeder of each, the oldest first."""
    generator = random.Random(1)
    breeders = {name: create_breeder(client, tier="pro", shopName=name) for name in SHOP_NAMES}
    listings = []
    for index in range(listing_count):
        shop_name = generator.choice(SHOP_NAMES)
        price = {"price": generator.choice(PRICES), "currency": generator.choice(CURRENCIES)}
        fields = {"name": f"Gecko {index}", **price, **generate_animal_fields(generator)}
        created = create_listing(breeders[shop_name], **fields)
        owner = {"breeder": breeders[shop_name], "shopName": shop_name}
        listings.append({"id": created["id"], "animalId": created["animalId"], **owner, **fields})
    return listings


def calculate_age_months(hatch_date, reference_date):
    """Count the anniversaries up to `reference_date`, as `calculateAgeMonths` does in the app."""
    hatch, reference = date.fromisoformat(hatch_date), date.fromisoformat(reference_date)
    month_count = (reference.year - hatch.year) * 12 + reference.month - hatch.month
    anniversary_day = min(hatch.day, calendar.monthrange(reference.year, reference.month)[1])
    return max(0, month_count if anniversary_day <= reference.day else month_count - 1)


def filter_in_memory(listings, filters):
    return [
        listing
        for listing in listings
        if filters.get("species", listing["species"]) == listing["species"]
        and listing["sex"] in filters.get("sex", SEXES)
        and matches_names(listing, filters)
        and matches_age(listing, filters)
        and matches_price(listing, filters)
    ]


def sort_in_memory(listings, sort):
    field = {"newest": "id", "price": "price", "age": "hatchDate"}[sort.split("_")[0]]
    parse_value = Decimal if field == "price" else str
    is_descending = sort in {"newest", "price_desc", "age_asc"}
    ordered = sorted(listings, key=lambda listing: (parse_value(listing[field]), listing["id"]), reverse=is_descending)
    return sorted(ordered, key=lambda listing: listing[field] is None)


def matches_names(listing, filters):
    traits = {trait for morph in listing["morphs"] for trait in TRAITS_BY_MORPH[listing["species"]][morph]}
    if all(trait.startswith("het ") for trait in traits):
        traits.add("Normal")
    traits = {trait.removeprefix("het ") for trait in traits if filters["includeHets"] or not trait.startswith("het ")}
    combine_matches = all if filters["morphMatch"] == "all" else any
    has_morphs = "morph" not in filters or combine_matches(morph in traits for morph in filters["morph"])
    text = " | ".join([*traits, listing["species"], listing["shopName"]])
    return has_morphs and all(phrase in text for phrase in PHRASES_BY_QUERY.get(filters.get("query"), []))


def matches_age(listing, filters):
    if "minAgeMonths" not in filters and "maxAgeMonths" not in filters:
        return True
    if listing["hatchDate"] is None:
        return False
    age_months = calculate_age_months(listing["hatchDate"], filters["referenceDate"])
    return filters.get("minAgeMonths", 0) <= age_months <= filters.get("maxAgeMonths", age_months)


def matches_price(listing, filters):
    compares_prices = "minPrice" in filters or "maxPrice" in filters or filters.get("sort", "").startswith("price")
    currency = filters.get("currency", "USD" if compares_prices else listing["currency"])
    price = Decimal(listing["price"])
    is_in_range = Decimal(filters.get("minPrice", 0)) <= price <= Decimal(filters.get("maxPrice", price))
    return listing["currency"] == currency and is_in_range
