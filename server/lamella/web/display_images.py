"""Size-bounded copies of photos, so that a detailed cover cannot make a page's first screen heavy."""

import io
import logging
import secrets
from pathlib import Path

from PIL import Image

from lamella.core.errors import NotFoundError
from lamella.media.schemas import Photo
from lamella.media.storage import get_photo_path

MAX_DISPLAY_IMAGE_BYTES = 110_000
# (longer edge in pixels, WebP quality), tried in order until the result fits MAX_DISPLAY_IMAGE_BYTES.
ENCODING_STEPS = ((1600, 78), (1600, 55), (1280, 50), (1024, 45), (720, 40))

logger = logging.getLogger(__name__)


def get_photo_key(photo: Photo) -> str:
    return Path(photo.url).stem


def get_display_url(photo: Photo) -> str:
    return f"/images/{get_photo_key(photo)}.webp"


def load_photo(media_directory: Path, *, key: str) -> Image.Image:
    try:
        with Image.open(media_directory / get_photo_path(key)) as image:
            return image.convert("RGB")
    except FileNotFoundError as error:
        raise NotFoundError("photo_not_found", f"key={key} has no file") from error


def ensure_display_image(media_directory: Path, *, key: str) -> Path:
    """Return the path of the copy of photo `key`, which the first call writes, or of the photo if that fails."""
    # Both names start with `key`, so that delete_photo_files removes them with the photo.
    photo_path = media_directory / get_photo_path(key)
    path = photo_path.with_stem(f"{key}-display")
    if path.exists():
        return path

    content = _encode_within_limit(load_photo(media_directory, key=key))
    temporary_path = path.with_suffix(f".{secrets.token_hex(8)}")
    try:
        temporary_path.write_bytes(content)
    except OSError as error:
        logger.error("Cannot write to media_directory=%s: %s", media_directory, error)
        temporary_path.unlink(missing_ok=True)
        return photo_path
    # Atomic, so that a concurrent request never reads a partial file.
    temporary_path.replace(path)
    if not photo_path.exists():
        path.unlink(missing_ok=True)
        raise NotFoundError("photo_not_found", f"key={key} was deleted during the encoding")
    return path


def _encode_within_limit(image: Image.Image) -> bytes:
    for edge_pixels, quality in ENCODING_STEPS:
        image.thumbnail((edge_pixels, edge_pixels))
        buffer = io.BytesIO()
        image.save(buffer, "WEBP", quality=quality, method=3)
        if buffer.tell() <= MAX_DISPLAY_IMAGE_BYTES:
            break
    return buffer.getvalue()
