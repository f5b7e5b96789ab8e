from collections import Counter
from datetime import date

from hypothesis import given, settings, strategies

from dev.server_process import UNREACHED_RATE_LIMITS
from tests.support.records import create_animal, get_records
from tests.support.spreadsheets import export_sheet, post_sheet
from tests.support.users import create_breeder

COMPARED_FIELDS = ("name", "species", "sex", "hatchDate", "season", "externalSire", "externalDam", "notes")
SPECIAL_TEXTS = ["Atlas", "=1+1", "'=1+1", "007", "?", "Unknown", "Total", "Name", "Deleted animal", "Sol (M)(#1)"]
MORPHS = ["Lilly White", "66% het Axanthic", "Red Harlequin", "Normal", "het Tremper het Eclipse"]

texts = strategies.sampled_from(SPECIAL_TEXTS) | strategies.text("aZ01 ,;\t\n\"'\\=-@/é게🦎", max_size=12).filter(
    str.strip
)
animal_fields = strategies.fixed_dictionaries(
    {
        "name": texts,
        "species": strategies.sampled_from(["crested_gecko", "leopard_gecko"]) | texts,
        "sex": strategies.sampled_from(["male", "female", "unsexed"]),
        "status": strategies.sampled_from(["active", "sold", "deceased"]),
        "morphs": strategies.lists(strategies.sampled_from(MORPHS) | texts, max_size=3),
    },
    optional={
        "hatchDate": strategies.dates(date(1950, 1, 1), date(2026, 6, 15)).map(str),
        "season": strategies.integers(1950, 2200),
        "notes": texts,
    },
)


def seed_collection(breeder, draw):
    animals = []
    for fields in draw(strategies.lists(animal_fields, min_size=5, max_size=10)):
        for sex, id_field, external_field in (("male", "sireId", "externalSire"), ("female", "damId", "externalDam")):
            links = [{id_field: animal["id"]} for animal in animals if animal["sex"] == sex]
            fields |= draw(strategies.sampled_from([*links, {external_field: draw(texts)}, {}]))
        animals.append(create_animal(breeder, **fields))
    for index in draw(strategies.sets(strategies.integers(0, 3))):
        breeder.delete(f"/animals/{animals[index]['id']}").raise_for_status()


def count_pedigrees(breeder):
    """Describe each live animal with all its ancestors and without ids, which differ between accounts."""
    animals_by_id = {animal["id"]: animal for animal in get_records(breeder)["animals"]}

    def describe_pedigree(animal_id):
        if animal_id is None:
            return None
        animal = animals_by_id[animal_id]
        parents = (describe_pedigree(animal["sireId"]), describe_pedigree(animal["damId"]))
        return *(animal[field] for field in COMPARED_FIELDS), tuple(animal["morphs"]), parents

    live_animals = (animal for animal in animals_by_id.values() if not animal["isDeleted"])
    return Counter((animal["status"], describe_pedigree(animal["id"])) for animal in live_animals)


@settings(max_examples=20)
@given(data=strategies.data())
def test_export_then_import_gives_the_same_animals_and_lineage(client, runtime, data):
    runtime.settings.rate_limits = UNREACHED_RATE_LIMITS
    source, destination = create_breeder(client, tier="pro"), create_breeder(client)
    seed_collection(source, data.draw)

    post_sheet(destination, export_sheet(source), defaultSpecies=None).raise_for_status()

    assert count_pedigrees(destination) == count_pedigrees(source)
