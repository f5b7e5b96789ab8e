from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, create_exact_string_type

KEY_LENGTH = 32
# Precedes every user id.
SCAN_START_ID = UUID(int=0)


class StoredPhoto(TypedDict):
    """An upload as other tables store it, in a JSON column. These values never change, so reads need no join.

    List each such column in `references.PHOTO_COLUMNS`.
    """

    key: str
    thumbhash: str
    width: int
    height: int


class Upload(Base):
    __tablename__ = "upload"
    __table_args__ = (TABLE_OPTIONS,)

    key: Mapped[str] = mapped_column(create_exact_string_type(KEY_LENGTH), primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    thumbhash: Mapped[str] = mapped_column(create_exact_string_type(64))
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]
    # When the scan first found no reference to this upload.
    unused_since: Mapped[datetime | None] = mapped_column(index=True)

    def to_stored_photo(self) -> StoredPhoto:
        return StoredPhoto(key=self.key, thumbhash=self.thumbhash, width=self.width, height=self.height)


class UploadScan(Base):
    """One row: the position of the scan for unused uploads, which cycles through their owners in id order."""

    __tablename__ = "upload_scan"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_owner_id: Mapped[UUID] = mapped_column(default=SCAN_START_ID)
