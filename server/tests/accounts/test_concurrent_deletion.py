"""An account is deleted while another transaction, which already holds locks, is about to refer to it."""

from functools import partial

import pytest

from lamella.search.alerts import send_listing_alerts
from tests.support.chats import create_message, list_message_texts
from tests.support.listings import create_listing
from tests.support.photos import run_photo_cleanup, upload_photo
from tests.support.posts import create_post, list_field, send_comment
from tests.support.races import interleave_call
from tests.support.records import patch_animal


@pytest.fixture
def delete_breeder(runtime, breeder):
    return partial(interleave_call, runtime, lambda: breeder.delete("/me"))


@pytest.fixture
def saved_search(keeper):
    keeper.post("/saved-searches", json={"filters": {"species": "crested_gecko"}}).raise_for_status()


def test_deletion_waits_for_incoming_message(keeper, breeder, delete_breeder):
    listing = create_listing(breeder)

    with delete_breeder(before="lamella.chat.conversations.record_last_message") as wait_for_deletion:
        create_message(keeper, breeder, "Hello", listingId=listing["id"])

    assert wait_for_deletion().status_code == 204
    assert list_message_texts(keeper, breeder) == ["Hello"]


@pytest.mark.usefixtures("saved_search")
def test_deletion_waits_for_alert_of_own_listing(runtime, keeper, breeder, delete_breeder):
    create_listing(breeder)

    with delete_breeder(before="lamella.search.alerts._notify_recipients") as wait_for_deletion:
        send_listing_alerts(runtime)

    assert wait_for_deletion().status_code == 204
    assert list_field(keeper, "/notifications", "id") == []


def test_deletion_waits_for_comment_on_own_post(keeper, breeder, delete_breeder):
    post = create_post(breeder)

    with delete_breeder(before="lamella.posts.comment_service.notify_users") as wait_for_deletion:
        response = send_comment(keeper, post)

    assert (response.status_code, wait_for_deletion().status_code) == (201, 204)


@pytest.mark.usefixtures("saved_search")
def test_deletion_waits_for_cleanup_of_own_photo(runtime, clock, breeder, delete_breeder):
    listing = create_listing(breeder, photoUrls=[upload_photo(breeder)["url"]])
    send_listing_alerts(runtime)
    patch_animal(breeder, listing["animalId"], photoUrls=[]).raise_for_status()

    with delete_breeder(before="lamella.media.jobs.clear_notification_photos") as wait_for_deletion:
        run_photo_cleanup(runtime, clock)

    assert wait_for_deletion().status_code == 204
