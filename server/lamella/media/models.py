from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, create_exact_string_type


class StoredPhoto(TypedDict):
    """An upload as other tables store it, in a JSON column. Uploads never change, so reads need no join."""

    key: str
    thumbhash: str
    width: int
    height: int


class Upload(Base):
    __tablename__ = "upload"
    __table_args__ = (TABLE_OPTIONS,)

    key: Mapped[str] = mapped_column(create_exact_string_type(32), primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    thumbhash: Mapped[str] = mapped_column(create_exact_string_type(64))
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]

    def to_stored_photo(self) -> StoredPhoto:
        return StoredPhoto(key=self.key, thumbhash=self.thumbhash, width=self.width, height=self.height)
