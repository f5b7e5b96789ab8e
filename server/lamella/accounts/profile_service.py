"""Reads and edits the signed-in user's own profile."""

from uuid import UUID

from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.accounts.schemas import Account, AccountUpdate
from lamella.core.runtime import Transaction
from lamella.media.models import StoredPhoto
from lamella.media.schemas import build_optional_photo
from lamella.media.service import resolve_remaining_photo_urls
from lamella.membership.tiers import TIER_LIMITS
from lamella.membership.usage import get_tier_usage

# About 1 km: most breeders work from home.
COORDINATE_DECIMALS = 2


def build_account(transaction: Transaction, *, user: User) -> Account:
    tier = user.get_tier(transaction.now)
    avatar = build_optional_photo(user.avatar, public_url=transaction.public_url)
    cover = build_optional_photo(user.cover, public_url=transaction.public_url)
    return Account(
        id=user.id,
        email=user.email,
        has_password=user.password_hash is not None,
        display_name=user.display_name,
        avatar=avatar,
        avatar_url=avatar.url if avatar else None,
        is_breeder=user.is_breeder,
        is_editor=user.is_editor,
        slug=user.slug,
        shop_name=user.shop_name,
        cover=cover,
        cover_url=cover.url if cover else None,
        story=user.story,
        offers_pickup=user.offers_pickup,
        offers_shipping=user.offers_shipping,
        policy=user.policy,
        links=user.links,
        city=user.city,
        lat=user.lat,
        lng=user.lng,
        time_zone=user.time_zone,
        tier=tier,
        tier_expires_at=user.tier_expires_at,
        limits=TIER_LIMITS[tier],
        usage=get_tier_usage(transaction.session, user_id=user.id),
        created_at=user.created_at,
    )


def update_profile(session: Session, *, user: User, values: AccountUpdate) -> None:
    for name, value in values.model_dump(by_alias=False, exclude_unset=True).items():
        if name == "avatar_url":
            user.avatar = _resolve_profile_photo(session, user_id=user.id, photo_url=value, current_photo=user.avatar)
        elif name == "cover_url":
            user.cover = _resolve_profile_photo(session, user_id=user.id, photo_url=value, current_photo=user.cover)
        elif name in {"story", "policy"}:
            setattr(user, name, value or None)
        elif name in {"lat", "lng"} and value is not None:
            setattr(user, name, round(value, COORDINATE_DECIMALS))
        else:
            setattr(user, name, value)
    session.flush()


def _resolve_profile_photo(
    session: Session, *, user_id: UUID, photo_url: str | None, current_photo: StoredPhoto | None
) -> StoredPhoto | None:
    """Return the photo to store. A deleted `photo_url` was replaced on another device, so `current_photo` stays."""
    if photo_url is None:
        return None
    photos = resolve_remaining_photo_urls(session, owner_id=user_id, photo_urls=[photo_url])
    return photos[0] if photos else current_photo
