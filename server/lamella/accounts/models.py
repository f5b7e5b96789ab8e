from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, String, Text, func
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, create_exact_string_type, generate_id
from lamella.core.schemas import MAX_NAME_LENGTH
from lamella.media.models import StoredPhoto
from lamella.membership.tiers import Tier

MAX_EMAIL_LENGTH = 254
MAX_CITY_LENGTH = 200


class User(Base):
    __tablename__ = "user"
    __table_args__ = (Index("ix_user_location", "is_breeder", "hidden", "lat", "lng"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    email: Mapped[str] = mapped_column(create_exact_string_type(MAX_EMAIL_LENGTH), unique=True)
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None] = mapped_column(String(255))
    is_editor: Mapped[bool] = mapped_column(default=False)
    # Set for a former editor, whose published stories must outlive the account like an editor's.
    editor_revoked_at: Mapped[datetime | None]
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    # Empty until profile setup is complete.
    display_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH), default="")
    avatar: Mapped[StoredPhoto | None] = mapped_column(JSON(none_as_null=True))
    city: Mapped[str | None] = mapped_column(String(MAX_CITY_LENGTH))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    time_zone: Mapped[str] = mapped_column(String(64), default="UTC")

    is_breeder: Mapped[bool] = mapped_column(default=False)
    slug: Mapped[str] = mapped_column(create_exact_string_type(MAX_NAME_LENGTH), unique=True)
    shop_name: Mapped[str | None] = mapped_column(String(MAX_NAME_LENGTH))
    cover: Mapped[StoredPhoto | None] = mapped_column(JSON(none_as_null=True))
    offers_pickup: Mapped[bool] = mapped_column(default=False)
    offers_shipping: Mapped[bool] = mapped_column(default=False)
    # Deferred, because every authenticated request loads this row.
    story: Mapped[str | None] = mapped_column(MEDIUMTEXT, deferred_group="shop_text")
    policy: Mapped[str | None] = mapped_column(Text, deferred_group="shop_text")
    links: Mapped[list[str]] = mapped_column(JSON, default=list, deferred_group="shop_text")

    # Read it through get_tier, which applies the expiry.
    granted_tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    tier_expires_at: Mapped[datetime | None]
    # The latest revision of this user's breeding records.
    record_revision: Mapped[int] = mapped_column(BigInteger, default=0)

    def get_tier(self, now: datetime) -> Tier:
        is_expired = self.tier_expires_at is not None and self.tier_expires_at <= now
        return Tier.FREE if is_expired else self.granted_tier

    @property
    def has_public_shop(self) -> bool:
        return self.is_breeder and not self.hidden

    @property
    def public_name(self) -> str:
        return self.shop_name if self.is_breeder and self.shop_name else self.display_name


# The SQL forms of `has_public_shop`, and of a breeder's `public_name`.
HAS_PUBLIC_SHOP = User.is_breeder & ~User.hidden
BREEDER_NAME = func.coalesce(User.shop_name, User.display_name)


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_session"
    __table_args__ = (TABLE_OPTIONS,)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # Set after a sign-in by code: until then, this session can replace the password without knowing it.
    password_reset_expires_at: Mapped[datetime | None]


class OneTimeCode(Base):
    """The latest code sent to an address, which need not have an account."""

    __tablename__ = "one_time_code"
    __table_args__ = (TABLE_OPTIONS,)

    email: Mapped[str] = mapped_column(create_exact_string_type(MAX_EMAIL_LENGTH), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(64))
    wrong_attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
