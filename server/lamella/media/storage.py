"""The layout of the media directory. A two-character prefix keeps each subdirectory small."""

import logging
from collections.abc import Iterable
from pathlib import Path

from lamella.core.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


def get_photo_path(key: str) -> str:
    return f"{key[:2]}/{key}.webp"


def get_thumbnail_path(key: str) -> str:
    return f"{key[:2]}/{key}-thumbnail.webp"


def write_photo_files(media_directory: Path, *, key: str, photo: bytes, thumbnail: bytes) -> None:
    photo_path = media_directory / get_photo_path(key)
    try:
        photo_path.parent.mkdir(parents=True, exist_ok=True)
        photo_path.write_bytes(photo)
        (media_directory / get_thumbnail_path(key)).write_bytes(thumbnail)
    except OSError as error:
        logger.error("Cannot write to media_directory=%s: %s", media_directory, error)
        delete_photo_files(media_directory, keys=[key])
        raise ServiceUnavailableError(
            "media_storage_unavailable", f"Cannot write to MEDIA_DIRECTORY: {error.strerror}"
        ) from error


def delete_photo_files(media_directory: Path, *, keys: Iterable[str]) -> None:
    """Delete every file whose name starts with one of `keys`: the photo and all images derived from it."""
    for key in keys:
        for path in media_directory.glob(f"{key[:2]}/{key}*"):
            path.unlink(missing_ok=True)
