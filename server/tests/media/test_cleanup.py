from datetime import timedelta
from pathlib import Path
from unittest.mock import Mock
from uuid import UUID

import pytest

from lamella.media import jobs
from lamella.media.jobs import delete_expired_uploads, mark_unused_uploads
from lamella.media.service import resolve_photo_urls
from lamella.search.alerts import send_listing_alerts
from tests.support.breeders import update_shop
from tests.support.concurrency import map_concurrently
from tests.support.listings import create_listing
from tests.support.photos import run_photo_cleanup, upload_photo
from tests.support.posts import create_post, list_field
from tests.support.records import create_animal, create_clutch, patch_animal, patch_clutch, patch_egg


@pytest.fixture
def photo_url(breeder):
    return upload_photo(breeder)["url"]


@pytest.fixture
def expired_photo_url(runtime, clock, photo_url):
    """An upload that the next run of `delete_expired_uploads` claims."""
    mark_unused_uploads(runtime)
    clock.advance_time(timedelta(days=7))
    return photo_url


@pytest.fixture
def clutch_with_undone_hatch(breeder, photo_url):
    """The removed hatchling of its second egg has `photo_url`."""
    clutch = create_clutch(breeder)
    egg_id = clutch["eggIds"][1]
    patch_egg(breeder, egg_id, status="hatched").raise_for_status()
    patch_animal(breeder, egg_id, photoUrls=[photo_url]).raise_for_status()
    patch_egg(breeder, egg_id, status="incubating").raise_for_status()
    return clutch


def test_unused_upload_stays_for_seven_days(runtime, clock, client, photo_url):
    run_photo_cleanup(runtime, clock, delay=timedelta(days=7, seconds=-1))

    assert client.get(photo_url).status_code == 200


def test_unused_upload_is_deleted_with_its_derived_images(runtime, clock, client, photo_url):
    key = Path(photo_url).stem
    client.get(f"/images/{key}.webp").raise_for_status()

    run_photo_cleanup(runtime, clock)

    assert list(runtime.settings.media_directory.rglob(f"{key}*")) == []


def test_later_scan_does_not_extend_the_retention(runtime, client, expired_photo_url):
    mark_unused_uploads(runtime)
    delete_expired_uploads(runtime)

    assert client.get(expired_photo_url).status_code == 404


def test_photo_of_deleted_post_is_deleted(runtime, clock, client, breeder, photo_url):
    post = create_post(breeder, photoUrls=[photo_url])
    breeder.delete(f"/posts/{post['id']}").raise_for_status()

    run_photo_cleanup(runtime, clock)

    assert client.get(photo_url).status_code == 404


def test_photo_of_deleted_animal_is_deleted(runtime, clock, client, breeder, photo_url):
    animal = create_animal(breeder, photoUrls=[photo_url])
    breeder.delete(f"/animals/{animal['id']}").raise_for_status()

    run_photo_cleanup(runtime, clock)

    assert client.get(photo_url).status_code == 404


@pytest.mark.usefixtures("clutch_with_undone_hatch")
def test_photo_of_restorable_hatchling_is_kept(runtime, clock, client, photo_url):
    run_photo_cleanup(runtime, clock)

    assert client.get(photo_url).status_code == 200


def test_photo_of_removed_hatchling_is_deleted_with_its_clutch(
    runtime, clock, breeder, photo_url, clutch_with_undone_hatch
):
    breeder.delete(f"/clutches/{clutch_with_undone_hatch['id']}").raise_for_status()

    run_photo_cleanup(runtime, clock)

    assert breeder.get(photo_url).status_code == 404


def test_photo_of_removed_hatchling_is_deleted_with_its_egg(
    runtime, clock, breeder, photo_url, clutch_with_undone_hatch
):
    patch_clutch(breeder, clutch_with_undone_hatch["id"], eggCount=1).raise_for_status()

    run_photo_cleanup(runtime, clock)

    assert breeder.get(photo_url).status_code == 404


def test_only_the_removed_photo_of_an_animal_is_deleted(runtime, clock, client, breeder):
    photo_urls = [upload_photo(breeder)["url"] for _ in range(3)]
    animal = create_animal(breeder, photoUrls=photo_urls)
    patch_animal(breeder, animal["id"], photoUrls=photo_urls[1:]).raise_for_status()

    run_photo_cleanup(runtime, clock)

    assert [client.get(url).status_code for url in photo_urls] == [404, 200, 200]


@pytest.mark.parametrize("field", ["avatarUrl", "coverUrl"])
def test_replaced_profile_photo_is_deleted(runtime, clock, client, breeder, photo_url, field):
    update_shop(breeder, **{field: photo_url})
    update_shop(breeder, **{field: upload_photo(breeder)["url"]})

    run_photo_cleanup(runtime, clock)

    assert client.get(photo_url).status_code == 404


def test_inbox_entry_stays_without_the_deleted_photo(runtime, clock, keeper, breeder, photo_url):
    keeper.post("/saved-searches", json={"filters": {"species": "crested_gecko"}}).raise_for_status()
    listing = create_listing(breeder, photoUrls=[photo_url])
    send_listing_alerts(runtime)
    patch_animal(breeder, listing["animalId"], photoUrls=[]).raise_for_status()

    run_photo_cleanup(runtime, clock)

    assert list_field(keeper, "/notifications", "photo") == [None]


def test_upload_used_after_the_scan_is_kept(runtime, client, breeder, expired_photo_url):
    create_post(breeder, photoUrls=[expired_photo_url])

    delete_expired_uploads(runtime)

    assert client.get(expired_photo_url).status_code == 200


def test_retention_restarts_after_a_use(runtime, clock, client, breeder, expired_photo_url):
    update_shop(breeder, avatarUrl=expired_photo_url)
    mark_unused_uploads(runtime)
    update_shop(breeder, avatarUrl=None)

    run_photo_cleanup(runtime, clock, delay=timedelta(days=6))

    assert client.get(expired_photo_url).status_code == 200


def test_upload_named_by_an_uncommitted_write_is_kept(runtime, client, breeder, expired_photo_url):
    with runtime.open_transaction() as transaction:
        resolve_photo_urls(transaction.session, owner_id=UUID(breeder.user_id), photo_urls=[expired_photo_url])

        delete_expired_uploads(runtime)

    assert client.get(expired_photo_url).status_code == 200


def test_failed_file_deletion_is_retried(runtime, client, monkeypatch, expired_photo_url):
    with monkeypatch.context() as patch, pytest.raises(OSError, match="Read-only"):
        patch.setattr(Path, "unlink", Mock(side_effect=OSError("Read-only file system")))
        delete_expired_uploads(runtime)

    delete_expired_uploads(runtime)

    assert client.get(expired_photo_url).status_code == 404


def test_concurrent_scans_take_different_batches(runtime, clock, client, monkeypatch, keeper, breeder):
    monkeypatch.setattr(jobs, "SCAN_BATCH_SIZE", 1)
    photo_urls = [upload_photo(user)["url"] for user in (keeper, breeder)]

    map_concurrently(mark_unused_uploads, [runtime, runtime])
    clock.advance_time(timedelta(days=7))
    delete_expired_uploads(runtime)

    assert [client.get(url).status_code for url in photo_urls] == [404, 404]


def test_scan_restarts_after_the_last_owner(runtime, clock, client, monkeypatch, breeder, photo_url):
    monkeypatch.setattr(jobs, "SCAN_BATCH_SIZE", 1)
    update_shop(breeder, avatarUrl=photo_url)
    mark_unused_uploads(runtime)
    mark_unused_uploads(runtime)
    update_shop(breeder, avatarUrl=None)

    run_photo_cleanup(runtime, clock)

    assert client.get(photo_url).status_code == 404
