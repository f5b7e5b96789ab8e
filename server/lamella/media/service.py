import re
import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from lamella.core.body_limit import MEGABYTE
from lamella.core.errors import ContentTooLargeError, InvalidInputError
from lamella.core.runtime import Runtime, Transaction
from lamella.media.images import ConvertedImage
from lamella.media.models import StoredPhoto, Upload
from lamella.media.storage import write_photo_files

MAX_UPLOAD_BYTES = 10 * MEGABYTE
# The host is ignored, so a queued edit survives a change of PUBLIC_URL.
PHOTO_URL_PATTERN = re.compile(r"/media/[0-9a-f]{2}/(?P<key>[0-9a-f]{32})\.webp$")


def check_upload_limits(runtime: Runtime, *, owner_id: UUID, byte_count: int) -> None:
    runtime.rate_limiter.check_rate(runtime.settings.rate_limits.upload, action="upload", subject=owner_id)
    if byte_count > MAX_UPLOAD_BYTES:
        raise ContentTooLargeError("body_too_large", f"byte_count={byte_count} exceeds max_bytes={MAX_UPLOAD_BYTES}")


def store_upload(transaction: Transaction, *, owner_id: UUID, image: ConvertedImage) -> StoredPhoto:
    upload = Upload(
        key=secrets.token_hex(16),
        owner_id=owner_id,
        thumbhash=image.thumbhash,
        width=image.width,
        height=image.height,
        created_at=transaction.now,
    )
    transaction.session.add(upload)
    transaction.session.flush()
    media_directory = transaction.runtime.settings.media_directory
    write_photo_files(media_directory, key=upload.key, photo=image.photo, thumbnail=image.thumbnail)
    return upload.to_stored_photo()


def resolve_remaining_photo_urls(session: Session, *, owner_id: UUID, photo_urls: Sequence[str]) -> list[StoredPhoto]:
    """Return the uploads behind `photo_urls`, in order, and keep them from being deleted until the commit.

    Deleted uploads are left out, because an offline edit or a draft can repeat a photo that another device has
    removed. Raise InvalidInputError for an upload that does not belong to `owner_id`.
    """
    if not photo_urls:
        return []
    keys = [_parse_key(photo_url) for photo_url in photo_urls]
    uploads = session.scalars(select(Upload).where(Upload.key.in_(keys)).with_for_update(read=True)).all()
    if refused_keys := [upload.key for upload in uploads if upload.owner_id != owner_id]:
        raise InvalidInputError("unknown_photo", f"keys={refused_keys} are not uploads of owner_id={owner_id}")
    photos_by_key = {upload.key: upload.to_stored_photo() for upload in uploads}
    return [photos_by_key[key] for key in keys if key in photos_by_key]


def resolve_photo_urls(session: Session, *, owner_id: UUID, photo_urls: Sequence[str]) -> list[StoredPhoto]:
    """Like `resolve_remaining_photo_urls`, for content that must not be stored without one of its photos."""
    photos = resolve_remaining_photo_urls(session, owner_id=owner_id, photo_urls=photo_urls)
    if len(photos) < len(photo_urls):
        raise InvalidInputError("unknown_photo", f"photo_urls={list(photo_urls)} include a deleted upload")
    return photos


def resolve_optional_photo_url(session: Session, *, owner_id: UUID, photo_url: str | None) -> StoredPhoto | None:
    return None if photo_url is None else resolve_photo_urls(session, owner_id=owner_id, photo_urls=[photo_url])[0]


def _parse_key(photo_url: str) -> str:
    match = PHOTO_URL_PATTERN.search(photo_url)
    if match is None:
        raise InvalidInputError("unknown_photo", f"photo_url={photo_url!r} was not returned by POST /media")
    return match["key"]
