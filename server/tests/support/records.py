"""Breeding records, arranged through the API. Keyword arguments are JSON fields, in camelCase."""

from uuid import UUID, uuid4

from lamella.breeding.animal_service import add_animals, build_animal
from lamella.breeding.edits import begin_edit
from lamella.breeding.schemas import AnimalValues

ANIMAL_FIELDS = {"name": "Juniper", "species": "crested_gecko", "sex": "female"}


def build_edit_body(user, **fields):
    return {"updatedAt": user.app.state.runtime.services.get_now().isoformat(), **fields}


def put_animal(breeder, animal_id=None, **fields):
    return breeder.put(f"/animals/{animal_id or uuid4()}", json=build_edit_body(breeder, **ANIMAL_FIELDS | fields))


def put_pairing(breeder, pairing_id=None, **fields):
    """Send a pairing. A partner that `fields` omits is created."""
    defaults = {
        "maleId": fields.get("maleId") or create_animal(breeder, name="Atlas", sex="male")["id"],
        "femaleId": fields.get("femaleId") or create_animal(breeder, name="Pearl", sex="female")["id"],
        "season": 2026,
        "pairedOn": "2026-03-01",
    }
    return breeder.put(f"/pairings/{pairing_id or uuid4()}", json=build_edit_body(breeder, **defaults | fields))


def put_clutch(breeder, clutch_id=None, **fields):
    """Send a clutch. Without `pairingId`, a pairing is created."""
    pairing_id = fields.get("pairingId") or create_pairing(breeder)["id"]
    defaults = {"pairingId": pairing_id, "laidOn": "2026-04-10", "eggCount": 2}
    return breeder.put(f"/clutches/{clutch_id or uuid4()}", json=build_edit_body(breeder, **defaults | fields))


def create_animal(breeder, **fields):
    return put_animal(breeder, **fields).raise_for_status().json()


def create_animals(breeder, animal_count):
    """Create `animal_count` active animals in one transaction, and return their ids."""
    with breeder.app.state.runtime.open_transaction() as transaction:
        edit = begin_edit(transaction, owner_id=UUID(breeder.user_id))
        values = AnimalValues(**ANIMAL_FIELDS)
        animals = [build_animal(edit, animal_id=uuid4(), values=values) for _ in range(animal_count)]
        return [str(animal.id) for animal in add_animals(edit, animals=animals)]


def create_pairing(breeder, **fields):
    return put_pairing(breeder, **fields).raise_for_status().json()


def create_clutch(breeder, **fields):
    """Return the clutch, with the ids of its eggs as `eggIds`."""
    egg_ids = [str(uuid4()) for _ in range(fields.get("eggCount", 2))]
    return put_clutch(breeder, eggIds=egg_ids, **fields).raise_for_status().json() | {"eggIds": egg_ids}


def patch_animal(breeder, animal_id, **fields):
    return breeder.patch(f"/animals/{animal_id}", json=build_edit_body(breeder, **fields))


def patch_pairing(breeder, pairing_id, **fields):
    return breeder.patch(f"/pairings/{pairing_id}", json=build_edit_body(breeder, **fields))


def patch_clutch(breeder, clutch_id, **fields):
    return breeder.patch(f"/clutches/{clutch_id}", json=build_edit_body(breeder, **fields))


def patch_egg(breeder, egg_id, **fields):
    return breeder.patch(f"/eggs/{egg_id}", json=build_edit_body(breeder, **fields))


def get_records(breeder, since_revision=0):
    return breeder.get("/records", params={"sinceRevision": since_revision}).raise_for_status().json()


def get_record(breeder, kind, record_id):
    """Return a record or its tombstone. `kind` is a key of GET /records, such as "animals"."""
    return next(record for record in get_records(breeder)[kind] if record["id"] == record_id)


def list_all_records(changes):
    """Return the records of every kind in a response of GET /records."""
    return [record for kind in ("animals", "pairings", "clutches", "eggs") for record in changes[kind]]
