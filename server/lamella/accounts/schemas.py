from datetime import datetime
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import MISSING, AfterValidator, EmailStr, Field, HttpUrl, StringConstraints, model_validator

from lamella.accounts.models import MAX_CITY_LENGTH
from lamella.core.coordinates import Latitude, Longitude
from lamella.core.schemas import ApiModel, ArticleText, Description, Name
from lamella.media.schemas import Photo, PhotoUrl
from lamella.membership.tiers import Tier, TierLimits
from lamella.membership.usage import TierUsage

CODE_LENGTH = 6
MAX_LINK_COUNT = 5
MAX_LINK_LENGTH = 300
TIME_ZONE_NAMES = available_timezones()


def _check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name")
    return name


def _normalize_link(link: str) -> str:
    url = str(HttpUrl(link))
    # Percent-encoding lengthens a link, and the next save of the profile sends the stored one back.
    if len(url) > MAX_LINK_LENGTH:
        raise ValueError(f"must have at most {MAX_LINK_LENGTH} characters after percent-encoding")
    return url


Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]
# Looser than NewPassword, so that a mistyped password is reported as wrong and not as invalid input.
EnteredPassword = Annotated[str, StringConstraints(max_length=1_024)]
TimeZoneName = Annotated[str, AfterValidator(_check_time_zone)]
CityLabel = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_CITY_LENGTH)]
ShopLink = Annotated[str, StringConstraints(max_length=MAX_LINK_LENGTH), AfterValidator(_normalize_link)]


class SignUpCredentials(ApiModel):
    email: Email
    password: NewPassword


class PasswordCredentials(ApiModel):
    email: Email
    password: EnteredPassword


class CodeRequest(ApiModel):
    email: Email


class CodeCredentials(ApiModel):
    email: Email
    code: str = Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$")


class PasswordChange(ApiModel):
    # Required unless the account has no password, or this session has just signed in by code.
    current_password: EnteredPassword | None = None
    new_password: NewPassword


class Account(ApiModel):
    """A user as they see themselves."""

    id: UUID
    email: str
    has_password: bool
    display_name: str
    avatar: Photo | None
    avatar_url: str | None
    is_breeder: bool
    is_editor: bool
    slug: str
    shop_name: str | None
    cover: Photo | None
    cover_url: str | None
    story: str | None
    offers_pickup: bool
    offers_shipping: bool
    policy: str | None
    links: list[str]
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
    cover_url: PhotoUrl | MISSING | None = MISSING
    story: ArticleText | MISSING | None = MISSING
    offers_pickup: bool | MISSING = MISSING
    offers_shipping: bool | MISSING = MISSING
    policy: Description | MISSING | None = MISSING
    links: Annotated[list[ShopLink], Field(max_length=MAX_LINK_COUNT)] | MISSING = MISSING
    city: CityLabel | MISSING | None = MISSING
    lat: Latitude | MISSING | None = MISSING
    lng: Longitude | MISSING | None = MISSING
    time_zone: TimeZoneName | MISSING = MISSING

    @model_validator(mode="after")
    def check_coordinate_pair(self) -> Self:
        if type(self.lat) is not type(self.lng):
            raise ValueError("lat and lng must both be numbers, both be null or both be omitted")
        return self


class SignInResult(ApiModel):
    token: str
    user: Account


class CodeSignInResult(SignInResult):
    # True if this was the first proof of the address, which removed the password chosen at sign-up.
    is_password_revoked: bool
