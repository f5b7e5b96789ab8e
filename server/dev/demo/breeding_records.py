from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.demo.breeding_collection import ANIMALS, PAIRINGS, DemoAnimal, DemoClutch, DemoHatch, DemoPairing
from dev.demo.context import DemoContext, format_days_ago

# The latest season is named after the year of its midpoint, so it is well under way on any day of the year.
SEASON_MIDPOINT_DAYS_AGO = 130


def seed_breeding_records(context: DemoContext) -> None:
    ids_by_name: dict[str, str] = {}
    for animal in ANIMALS:
        ids_by_name[animal.name] = _seed_animal(context, animal, ids_by_name=ids_by_name)
    for pairing in PAIRINGS:
        pairing_id = _seed_pairing(context, pairing, ids_by_name=ids_by_name)
        for clutch in pairing.clutches:
            _seed_clutch(context, clutch, pairing=pairing, pairing_id=pairing_id)


def _send_edit(context: DemoContext, method: str, path: str, fields: dict[str, Any]) -> None:
    body = fields | {"updatedAt": context.clock.get_now().isoformat()}
    context.users["fern"].send_request(method, path, json=body)


def _create_record(context: DemoContext, collection: str, fields: dict[str, Any]) -> str:
    record_id = str(uuid4())
    _send_edit(context, "PUT", f"/{collection}/{record_id}", fields)
    return record_id


def _upload_photos(context: DemoContext, image: str) -> list[str]:
    return [context.users["fern"].upload_image(f"crested-{image}")]


def _seed_animal(context: DemoContext, animal: DemoAnimal, *, ids_by_name: dict[str, str]) -> str:
    fields = {
        "name": animal.name,
        "species": "crested_gecko",
        "sex": animal.sex,
        "morphs": animal.morphs,
        "status": animal.status,
        "hatchDate": format_days_ago(animal.age_days),
        "photoUrls": _upload_photos(context, animal.image),
        "notes": animal.notes,
    }
    match animal.parents:
        case (sire, dam) if sire in ids_by_name:
            fields |= {"sireId": ids_by_name[sire], "damId": ids_by_name[dam]}
        case (sire, dam):
            fields |= {"externalSire": sire, "externalDam": dam}
    return _create_record(context, "animals", fields)


def _seed_pairing(context: DemoContext, pairing: DemoPairing, *, ids_by_name: dict[str, str]) -> str:
    male, female = pairing.partners
    latest_season = (context.clock.get_now() - timedelta(days=SEASON_MIDPOINT_DAYS_AGO)).year
    fields = {
        "maleId": ids_by_name[male],
        "femaleId": ids_by_name[female],
        "season": latest_season - pairing.seasons_ago,
        "pairedOn": format_days_ago(pairing.paired_days_ago),
        "notes": pairing.notes,
    }
    return _create_record(context, "pairings", fields)


def _seed_clutch(context: DemoContext, clutch: DemoClutch, *, pairing: DemoPairing, pairing_id: str) -> None:
    eggs_by_id = {str(uuid4()): egg for egg in clutch.eggs}
    fields = {
        "pairingId": pairing_id,
        "laidOn": format_days_ago(clutch.laid_days_ago),
        "eggCount": len(eggs_by_id),
        "eggIds": list(eggs_by_id),
        "incubationTempC": pairing.incubation_temp_c,
        "incubationDays": pairing.incubation_days,
    }
    _create_record(context, "clutches", fields)
    for egg_id, egg in eggs_by_id.items():
        if isinstance(egg, DemoHatch):
            _hatch_egg(context, egg, egg_id=egg_id, laid_days_ago=clutch.laid_days_ago)
        elif egg != "incubating":
            _send_edit(context, "PATCH", f"/eggs/{egg_id}", {"status": egg})


def _hatch_egg(context: DemoContext, hatch: DemoHatch, *, egg_id: str, laid_days_ago: int) -> None:
    hatched_on = format_days_ago(laid_days_ago - hatch.incubated_days)
    _send_edit(context, "PATCH", f"/eggs/{egg_id}", {"status": "hatched", "hatchedOn": hatched_on})
    fields = {"morphs": hatch.morphs, "photoUrls": _upload_photos(context, hatch.image)}
    _send_edit(context, "PATCH", f"/animals/{egg_id}", fields)
