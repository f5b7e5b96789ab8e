import pytest

from tests.support.listings import post_listing
from tests.support.photos import upload_photo
from tests.support.posts import create_post, send_comment, send_post
from tests.support.records import create_animal, put_animal, put_pairing
from tests.support.responses import get_error


def create_text(length):
    """Four bytes a character, so that a text at its limit also tests the size of its column."""
    return "🦎" * length


def create_photo_urls(user, photo_count):
    return [upload_photo(user)["url"] for _ in range(photo_count)]


LIMITED_INPUTS = {
    "display name": (80, lambda user, size: user.patch("/me", json={"displayName": create_text(size)})),
    "shop name": (80, lambda user, size: user.patch("/me", json={"shopName": create_text(size)})),
    "story": (50_000, lambda user, size: user.patch("/me", json={"story": create_text(size)})),
    "animal name": (80, lambda user, size: put_animal(user, name=create_text(size))),
    "animal notes": (5_000, lambda user, size: put_animal(user, notes=create_text(size))),
    "animal photos": (10, lambda user, size: put_animal(user, photoUrls=create_photo_urls(user, size))),
    "pairing notes": (5_000, lambda user, size: put_pairing(user, notes=create_text(size))),
    "description": (
        5_000,
        lambda user, size: post_listing(user, create_animal(user)["id"], description=create_text(size)),
    ),
    "post": (5_000, lambda user, size: send_post(user, body=create_text(size))),
    "post photos": (6, lambda user, size: send_post(user, photoUrls=create_photo_urls(user, size))),
    "comment": (2_000, lambda user, size: send_comment(user, create_post(user), body=create_text(size))),
    "page size": (100, lambda user, size: user.get("/listings", params={"limit": size})),
}

pytestmark = pytest.mark.parametrize(("limit", "send_input"), LIMITED_INPUTS.values(), ids=LIMITED_INPUTS)


def test_input_at_its_limit_is_accepted(breeder, limit, send_input):
    assert send_input(breeder, limit).is_success


def test_input_past_its_limit_is_refused(breeder, limit, send_input):
    assert get_error(send_input(breeder, limit + 1)) == (422, "invalid_input")
