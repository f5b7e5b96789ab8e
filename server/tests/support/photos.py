import io

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    buffer = io.BytesIO()
    (image or Image.new("RGB", (60, 40), "green")).save(buffer, image_format, **options)
    return buffer.getvalue()


def post_photo(user, content):
    return user.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})


def upload_photo(user, content=None):
    return post_photo(user, content or encode_image()).raise_for_status().json()
