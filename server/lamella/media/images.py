"""Converts an uploaded image to upright sRGB WebP files without metadata."""

import base64
import io
import math
from dataclasses import dataclass
from typing import BinaryIO

from fast_thumbhash import rgba_to_thumb_hash
from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from lamella.core.errors import ContentTooLargeError, InvalidInputError

ACCEPTED_FORMATS = ["JPEG", "PNG", "HEIF"]
MAX_PIXEL_COUNT = 64_000_000
PHOTO_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 512
THUMBHASH_EDGE_PIXELS = 64
STRIP_HEIGHT_PIXELS = 128

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


@dataclass(frozen=True)
class ConvertedImage:
    photo: bytes
    thumbnail: bytes
    thumbhash: str
    width: int
    height: int


def convert_image(file: BinaryIO) -> ConvertedImage:
    photo = _convert_to_srgb(_decode_image(file.read()))
    thumbnail = _shrink_image(photo, THUMBNAIL_EDGE_PIXELS)
    return ConvertedImage(
        photo=_encode_webp(photo, quality=80, method=2),
        thumbnail=_encode_webp(thumbnail, quality=72, method=4),
        thumbhash=_encode_thumbhash(thumbnail),
        width=photo.width,
        height=photo.height,
    )


def _decode_image(content: bytes) -> Image.Image:
    """Return the image in `content`, upright and at most PHOTO_EDGE_PIXELS on its longer edge."""
    try:
        image: Image.Image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        if image.mode not in {"RGB", "CMYK", "L"} or image.has_transparency_data:
            image = _flatten_image(image)
        image.thumbnail((PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS), reducing_gap=1.5)
        return ImageOps.exif_transpose(image)
    except UnidentifiedImageError as error:
        raise InvalidInputError("unsupported_image_type", "file is not a JPEG, PNG or HEIC image") from error
    except Image.DecompressionBombError as error:
        raise ContentTooLargeError("too_many_pixels", f"file exceeds max_pixel_count={MAX_PIXEL_COUNT}") from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise InvalidInputError("corrupt_image", f"file cannot be decoded: {error}") from error


def _flatten_image(image: Image.Image) -> Image.Image:
    """Return `image` as 8-bit RGB on white, with its metadata."""
    if image.mode == "I;16":
        # Pillow clips 16-bit samples to 255 when it converts them, instead of scaling them.
        return image.point(lambda sample: sample / 256).convert("L")
    # Converted and reduced in strips, because each full copy of the largest image takes 256 MB.
    factor = 2 if max(image.size) >= 2 * PHOTO_EDGE_PIXELS else 1
    canvas = Image.new("RGB", (math.ceil(image.width / factor), math.ceil(image.height / factor)), "white")
    for top in range(0, image.height, STRIP_HEIGHT_PIXELS):
        strip = image.crop((0, top, image.width, min(top + STRIP_HEIGHT_PIXELS, image.height)))
        strip = strip.convert("RGBA").reduce(factor)
        canvas.paste(strip, (0, top // factor), mask=strip)
    canvas.info = {name: value for name, value in image.info.items() if name != "transparency"}
    return canvas


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if not icc_profile:
        return image
    try:
        transform = ImageCms.buildTransform(io.BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB")
    except ImageCms.PyCMSError:
        # Viewers also ignore a profile that is damaged or made for another color space.
        return image
    return transform.apply(image)


def _shrink_image(image: Image.Image, edge_pixels: int) -> Image.Image:
    copy = image.copy()
    copy.thumbnail((edge_pixels, edge_pixels))
    return copy


def _encode_webp(image: Image.Image, *, quality: int, method: int) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "WEBP", quality=quality, method=method, exif=b"", xmp=b"", icc_profile=b"")
    return buffer.getvalue()


def _encode_thumbhash(image: Image.Image) -> str:
    sample = _shrink_image(image, THUMBHASH_EDGE_PIXELS).convert("RGBA")
    return base64.b64encode(bytes(rgba_to_thumb_hash(sample.width, sample.height, sample.tobytes()))).decode()
