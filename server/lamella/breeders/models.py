from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, create_exact_string_type
from lamella.core.schemas import MAX_NAME_LENGTH


class SlugClaim(Base):
    """A current or former slug of a breeder. Former ones stay, so that shared links survive a rename."""

    __tablename__ = "slug_claim"
    __table_args__ = (TABLE_OPTIONS,)

    slug: Mapped[str] = mapped_column(create_exact_string_type(MAX_NAME_LENGTH), primary_key=True)
    # `slug` without the numeric suffix that makes it unique.
    base_slug: Mapped[str] = mapped_column(create_exact_string_type(MAX_NAME_LENGTH), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
