"""A draft or an offline queue can name a photo after the cleanup has deleted it."""

import pytest

from tests.support.breeders import update_shop
from tests.support.photos import run_photo_cleanup, upload_photo
from tests.support.posts import send_post
from tests.support.records import create_animal, patch_animal
from tests.support.responses import get_error


@pytest.fixture
def deleted_url(runtime, clock, breeder):
    photo_url = upload_photo(breeder)["url"]
    run_photo_cleanup(runtime, clock)
    return photo_url


def test_animal_edit_is_stored_without_the_deleted_photo(breeder, deleted_url):
    new_photo = upload_photo(breeder)
    animal_id = create_animal(breeder)["id"]

    animal = patch_animal(breeder, animal_id, name="Pearl", photoUrls=[deleted_url, new_photo["url"]]).json()

    assert (animal["name"], animal["photos"]) == ("Pearl", [new_photo])


@pytest.mark.parametrize("field", ["avatarUrl", "coverUrl"])
def test_profile_edit_is_stored_with_the_current_photo(breeder, deleted_url, field):
    current_url = upload_photo(breeder)["url"]
    update_shop(breeder, **{field: current_url})

    account = update_shop(breeder, story="Since 2019.", **{field: deleted_url})

    assert (account["story"], account[field]) == ("Since 2019.", current_url)


def test_post_is_not_published_without_its_photo(breeder, deleted_url):
    assert get_error(send_post(breeder, photoUrls=[deleted_url])) == (422, "unknown_photo")
