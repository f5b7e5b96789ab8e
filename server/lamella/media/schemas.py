from typing import Annotated

from pydantic import StringConstraints

from lamella.core.schemas import ApiModel
from lamella.media.models import StoredPhoto
from lamella.media.storage import get_photo_path, get_thumbnail_path

PhotoUrl = Annotated[str, StringConstraints(max_length=500)]


class Photo(ApiModel):
    url: str
    thumbnail_url: str
    thumbhash: str
    width: int
    height: int


def build_photo(stored_photo: StoredPhoto, *, public_url: str) -> Photo:
    return Photo(
        url=f"{public_url}/media/{get_photo_path(stored_photo['key'])}",
        thumbnail_url=f"{public_url}/media/{get_thumbnail_path(stored_photo['key'])}",
        thumbhash=stored_photo["thumbhash"],
        width=stored_photo["width"],
        height=stored_photo["height"],
    )


def build_optional_photo(stored_photo: StoredPhoto | None, *, public_url: str) -> Photo | None:
    return None if stored_photo is None else build_photo(stored_photo, public_url=public_url)


def build_photos(stored_photos: list[StoredPhoto], *, public_url: str) -> list[Photo]:
    return [build_photo(stored_photo, public_url=public_url) for stored_photo in stored_photos]


def build_first_photo(stored_photos: list[StoredPhoto], *, public_url: str) -> Photo | None:
    return build_photo(stored_photos[0], public_url=public_url) if stored_photos else None
