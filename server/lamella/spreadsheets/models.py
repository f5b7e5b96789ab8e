from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, create_exact_string_type
from lamella.core.schemas import MAX_NAME_LENGTH


class AnimalSource(Base):
    """Maps a value of an imported file's ID column to its animal, so that a later import recognizes the row."""

    __tablename__ = "animal_source"
    __table_args__ = (TABLE_OPTIONS,)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), primary_key=True)
    source_id: Mapped[str] = mapped_column(create_exact_string_type(MAX_NAME_LENGTH), primary_key=True)
    animal_id: Mapped[UUID]
