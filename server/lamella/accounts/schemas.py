from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, EmailStr, StringConstraints

from lamella.core.coordinates import Latitude, Longitude
from lamella.core.schemas import ApiModel, Name
from lamella.media.schemas import Photo, PhotoUrl
from lamella.membership.tiers import Tier, TierLimits
from lamella.membership.usage import TierUsage

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(min_length=8, max_length=128)]


class PasswordCredentials(ApiModel):
    email: Email
    password: Password


class Account(ApiModel):
    """A user as they see themselves."""

    id: UUID
    email: str
    display_name: str
    avatar: Photo | None
    avatar_url: str | None
    is_breeder: bool
    is_editor: bool
    slug: str
    shop_name: str | None
    city: str | None
    lat: float | None
    lng: float | None
    time_zone: str
    tier: Tier
    tier_expires_at: datetime | None
    limits: TierLimits
    usage: TierUsage
    created_at: datetime


class AccountUpdate(ApiModel):
    """An omitted field keeps its value."""

    display_name: Name | MISSING = MISSING
    avatar_url: PhotoUrl | MISSING | None = MISSING
    is_breeder: bool | MISSING = MISSING
    shop_name: Name | MISSING | None = MISSING
    city: Name | MISSING | None = MISSING
    lat: Latitude | MISSING | None = MISSING
    lng: Longitude | MISSING | None = MISSING


class SignInResult(ApiModel):
    token: str
    user: Account
