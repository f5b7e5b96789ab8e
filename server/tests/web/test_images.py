import io
import random
from pathlib import Path
from unittest.mock import Mock

import pytest
from PIL import Image

from tests.support.breeders import update_shop
from tests.support.listings import create_listing
from tests.support.photos import encode_image, upload_photo
from tests.support.races import interleave_call
from tests.support.web_pages import get_page


def get_preview_url(client, path):
    return get_page(client, path).get_open_graph_value("image")


def get_preview_size(client, path):
    response = client.get(get_preview_url(client, path)).raise_for_status()
    return Image.open(io.BytesIO(response.content), formats=["JPEG"]).size


def get_cover_url(client):
    return get_page(client, "/b/fern-hollow").find_tags("img")[0]["src"]


def test_magazine_preview_with_a_cover_is_1200_by_630(client, breeder):
    update_shop(breeder, coverUrl=upload_photo(breeder)["url"])

    assert get_preview_size(client, "/b/fern-hollow") == (1200, 630)


@pytest.mark.parametrize("shop_name", ["Fern Hollow", "게코하우스", "🦎", "W" * 80])
def test_magazine_preview_without_a_cover_is_1200_by_630(client, breeder, shop_name):
    update_shop(breeder, shopName=shop_name)

    assert get_preview_size(client, "/b/fern-hollow") == (1200, 630)


def test_listing_preview_is_1200_by_630(client, breeder):
    listing = create_listing(breeder, photoUrls=[upload_photo(breeder)["url"]])

    assert get_preview_size(client, f"/l/{listing['id']}") == (1200, 630)


def test_preview_url_changes_with_the_cover(client, breeder):
    former_url = get_preview_url(client, "/b/fern-hollow")

    update_shop(breeder, coverUrl=upload_photo(breeder)["url"])

    assert get_preview_url(client, "/b/fern-hollow") != former_url


def test_preview_image_shows_a_korean_name(client, breeder):
    update_shop(breeder, shopName="게코하우스")
    former_image = client.get(get_preview_url(client, "/b/fern-hollow")).content

    # The same length, so that a fallback text or missing-glyph boxes would give the same image.
    update_shop(breeder, shopName="도마뱀나라")

    assert client.get(get_preview_url(client, "/b/fern-hollow")).content != former_image


def test_cover_of_random_noise_is_served_under_110_kb(client, breeder):
    noise = Image.frombytes("RGB", (2048, 1280), random.Random(1).randbytes(2048 * 1280 * 3))
    update_shop(breeder, coverUrl=upload_photo(breeder, encode_image(noise))["url"])

    response = client.get(get_cover_url(client)).raise_for_status()

    assert len(response.content) < 110_000


def test_copy_of_the_cover_is_deleted_with_the_account(client, breeder):
    update_shop(breeder, coverUrl=upload_photo(breeder)["url"])
    cover_url = get_cover_url(client)
    client.get(cover_url).raise_for_status()

    breeder.delete("/me")

    assert client.get(cover_url).status_code == 404


def test_copy_encoded_during_account_deletion_is_deleted(runtime, client, breeder):
    key = Path(upload_photo(breeder)["url"]).stem

    with interleave_call(
        runtime, lambda: breeder.delete("/me"), before="lamella.web.display_images._encode_within_limit"
    ):
        client.get(f"/images/{key}.webp")

    assert list(runtime.settings.media_directory.rglob(f"{key}*")) == []


def test_cover_is_served_unreduced_if_the_media_volume_is_full(client, breeder, monkeypatch):
    photo_url = upload_photo(breeder)["url"]
    monkeypatch.setattr(Path, "write_bytes", Mock(side_effect=OSError("No space left on device")))

    response = client.get(f"/images/{Path(photo_url).name}")

    assert response.content == client.get(photo_url).content
