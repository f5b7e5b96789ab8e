import io
from datetime import timedelta

from PIL import Image

from lamella.media.jobs import delete_expired_uploads, mark_unused_uploads


def encode_image(image=None, image_format="JPEG", **options):
    buffer = io.BytesIO()
    (image or Image.new("RGB", (60, 40), "green")).save(buffer, image_format, **options)
    return buffer.getvalue()


def post_photo(user, content):
    return user.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})


def upload_photo(user, content=None):
    return post_photo(user, content or encode_image()).raise_for_status().json()


def run_photo_cleanup(runtime, clock, *, delay=timedelta(days=7)):
    """Mark the unused uploads, and delete the expired ones after `delay`."""
    mark_unused_uploads(runtime)
    clock.advance_time(delay)
    delete_expired_uploads(runtime)
