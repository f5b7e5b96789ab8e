import io

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support.photos import encode_image, post_photo, upload_photo
from tests.support.responses import get_error


def download_image(user, url):
    return Image.open(io.BytesIO(user.get(url).raise_for_status().content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_upload_accepts_format(keeper, image_format):
    photo = upload_photo(keeper, encode_image(image_format=image_format))

    assert download_image(keeper, photo["url"]).size == (60, 40)


@pytest.mark.parametrize(("url_field", "expected_size"), [("url", (2048, 1024)), ("thumbnailUrl", (512, 256))])
def test_upload_downscales_large_image(keeper, url_field, expected_size):
    photo = upload_photo(keeper, encode_image(Image.new("RGB", (4000, 2000))))

    assert download_image(keeper, photo[url_field]).size == expected_size


def test_upload_applies_exif_orientation(keeper):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = upload_photo(keeper, encode_image(exif=exif))

    assert (photo["width"], photo["height"]) == (40, 60)


def test_upload_removes_gps_metadata(keeper):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (45.0, 31.0, 12.0)}

    photo = upload_photo(keeper, encode_image(exif=exif))

    assert dict(download_image(keeper, photo["url"]).getexif()) == {}


@pytest.mark.parametrize(
    ("mode", "color", "expected_pixel"),
    [("RGBA", (0, 0, 0, 0), (255, 255, 255)), ("I;16", 32768, (128, 128, 128))],
    ids=["transparent", "16-bit gray"],
)
def test_upload_converts_png_to_rgb(keeper, mode, color, expected_pixel):
    photo = upload_photo(keeper, encode_image(Image.new(mode, (8, 8), color), "PNG"))

    assert download_image(keeper, photo["url"]).getpixel((4, 4)) == pytest.approx(expected_pixel, abs=2)


def test_upload_converts_embedded_color_profile_to_srgb(keeper):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )
    content = encode_image(Image.new("RGB", (8, 8), (200, 50, 50)), icc_profile=red_blue_swapped_profile)

    photo = upload_photo(keeper, content)

    assert download_image(keeper, photo["url"]).getpixel((4, 4)) == pytest.approx((50, 50, 200), abs=4)


def test_photo_is_served_as_immutable(client, keeper):
    response = client.get(upload_photo(keeper)["url"])

    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("content", [b"not an image", encode_image(image_format="GIF")], ids=["text", "GIF"])
def test_upload_rejects_unsupported_type(keeper, content):
    assert get_error(post_photo(keeper, content)) == (422, "unsupported_image_type")


def test_upload_rejects_truncated_file(keeper):
    content = encode_image(Image.effect_noise((400, 400), 50))

    assert get_error(post_photo(keeper, content[:5000])) == (422, "corrupt_image")


@pytest.mark.parametrize("byte_count", [10 * 1024 * 1024 + 1, 12 * 1024 * 1024])
def test_upload_rejects_file_over_10_mb(keeper, byte_count):
    assert get_error(post_photo(keeper, bytes(byte_count))) == (413, "body_too_large")


def test_upload_rejects_image_over_64_megapixels(keeper):
    content = encode_image(Image.new("1", (8001, 8000)), "PNG")

    assert get_error(post_photo(keeper, content)) == (413, "too_many_pixels")


def test_uploads_are_rate_limited(runtime, keeper):
    runtime.settings.rate_limits.upload = "1/hour"
    upload_photo(keeper)

    assert get_error(post_photo(keeper, encode_image())) == (429, "rate_limit_exceeded")
