import pytest

from dev.databases import delete_user_data
from lamella.breeding import checkpoints
from lamella.core.database import Base
from tests.support.concurrency import map_concurrently
from tests.support.photos import upload_photo
from tests.support.records import create_animal, create_animals, get_records


def get_next_changes(breeder, previous_changes):
    parameters = {"sinceRevision": previous_changes["revision"], "syncToken": previous_changes["syncToken"]}
    return breeder.get("/records", params=parameters).raise_for_status().json()


def list_animal_names(changes):
    return [animal["name"] for animal in changes["animals"]]


def back_up_database(engine):
    tables = [table for table in Base.metadata.sorted_tables if not table.info.get("is_reference_data")]
    with engine.connect() as connection:
        return {table: connection.execute(table.select()).mappings().all() for table in tables}


def restore_database(engine, backup):
    delete_user_data(engine)
    with engine.begin() as connection:
        for table, rows in backup.items():
            if rows:
                connection.execute(table.insert(), rows)


@pytest.mark.parametrize("later_names", [[], ["Birch"], ["Birch", "Clover"]])
def test_revision_lost_in_restore_gets_snapshot(breeder, runtime, later_names):
    create_animal(breeder, name="Ash")
    backup = back_up_database(runtime.engine)
    create_animal(breeder, name="Lost")
    lost_changes = get_records(breeder)
    restore_database(runtime.engine, backup)
    for name in later_names:
        create_animal(breeder, name=name)
        get_records(breeder)

    changes = get_next_changes(breeder, lost_changes)

    assert list_animal_names(changes) == ["Ash", *later_names]
    assert changes["isSnapshot"]


def test_revision_kept_in_restore_gets_only_changes(breeder, runtime):
    create_animal(breeder, name="Ash")
    first_changes = get_records(breeder)
    restore_database(runtime.engine, back_up_database(runtime.engine))
    create_animal(breeder, name="Birch")

    changes = get_next_changes(breeder, first_changes)

    assert (list_animal_names(changes), changes["isSnapshot"]) == (["Birch"], False)


@pytest.mark.parametrize("since_revision", [1, 2])
def test_token_of_unverified_changes_gets_snapshot(breeder, since_revision):
    create_animal(breeder, name="Ash")
    create_animal(breeder, name="Birch")
    unverified_changes = get_records(breeder, since_revision=since_revision)

    changes = get_next_changes(breeder, unverified_changes)

    assert (list_animal_names(changes), changes["isSnapshot"]) == (["Ash", "Birch"], True)


def test_changed_public_url_gets_photos_on_new_host(breeder, runtime):
    create_animal(breeder, photoUrls=[upload_photo(breeder)["url"]])
    first_changes = get_records(breeder)
    runtime.settings.public_url = "https://new.example"

    [animal] = get_next_changes(breeder, first_changes)["animals"]

    assert animal["photos"][0]["url"].startswith("https://new.example/media/")


@pytest.mark.parametrize("animal_count", [0, 1])
def test_sync_without_changes_keeps_token(breeder, animal_count):
    create_animals(breeder, animal_count)
    first_changes = get_records(breeder)

    assert get_next_changes(breeder, first_changes) == first_changes | {"isSnapshot": False, "animals": []}


def test_concurrent_syncs_get_one_token(breeder):
    create_animal(breeder)

    sync_tokens = map_concurrently(lambda _: get_records(breeder)["syncToken"], range(4))

    assert len(set(sync_tokens)) == 1


@pytest.mark.parametrize(("later_edit_count", "expected_is_snapshot"), [(2, False), (3, True)])
def test_token_expires_after_max_revision_lag(breeder, monkeypatch, later_edit_count, expected_is_snapshot):
    monkeypatch.setattr(checkpoints, "MAX_REVISION_LAG", 2)
    create_animal(breeder)
    first_changes = get_records(breeder)
    for _ in range(later_edit_count):
        create_animal(breeder)
    get_records(breeder)

    assert get_next_changes(breeder, first_changes)["isSnapshot"] is expected_is_snapshot
