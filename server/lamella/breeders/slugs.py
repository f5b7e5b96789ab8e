"""The readable part of a magazine link: `/b/fern-hollow-geckos`."""

from itertools import count

from slugify import slugify
from sqlalchemy import bindparam, func, insert, select
from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.breeders.models import SlugClaim
from lamella.core.errors import NotFoundError

MAX_BASE_SLUG_LENGTH = 48
# For a name without letters or digits, such as one of only emoji.
FALLBACK_BASE_SLUG = "breeder"
# A link that is copied from a sentence can end in one of these.
TRAILING_PUNCTUATION = ".,;:!) "

_CURRENT_OWNER_ID = select(User.id).where(User.slug == bindparam("slug")).scalar_subquery()
_FORMER_OWNER_ID = select(SlugClaim.user_id).where(SlugClaim.slug == bindparam("slug")).scalar_subquery()
_USER_BY_SLUG = select(User).where(User.id == func.coalesce(_CURRENT_OWNER_ID, _FORMER_OWNER_ID))


def assign_slug(session: Session, *, user: User) -> None:
    """Give a breeder the slug of their current name. Idempotent; a keeper claims no slug."""
    if not user.is_breeder:
        return
    base_slug = _slugify_name(user.public_name) or FALLBACK_BASE_SLUG
    claimed_slug = session.scalar(
        select(SlugClaim.slug).where(SlugClaim.user_id == user.id, SlugClaim.base_slug == base_slug)
    )
    user.slug = claimed_slug or _claim_next_slug(session, user=user, base_slug=base_slug)
    session.flush()


def get_breeder_by_slug(session: Session, *, slug: str) -> User:
    """Return the breeder whose current or former slug is `slug`. Raise NotFoundError unless the shop is public."""
    user = session.scalar(_USER_BY_SLUG, {"slug": slug.lower().rstrip(TRAILING_PUNCTUATION)})
    if user is None or not user.has_public_shop:
        raise NotFoundError("breeder_not_found", f"slug={slug!r} belongs to no public shop")
    return user


def _slugify_name(name: str) -> str:
    return slugify(name, max_length=MAX_BASE_SLUG_LENGTH, word_boundary=True, save_order=True, replacements=[["'", ""]])


def _claim_next_slug(session: Session, *, user: User, base_slug: str) -> str:
    claim_count = session.scalar(select(func.count()).where(SlugClaim.base_slug == base_slug)) or 0
    candidates = (base_slug if number == 1 else f"{base_slug}-{number}" for number in count(claim_count + 1))
    return next(slug for slug in candidates if _try_claim_slug(session, user=user, slug=slug, base_slug=base_slug))


def _try_claim_slug(session: Session, *, user: User, slug: str, base_slug: str) -> bool:
    # The random slug that a user gets at sign-up has no claim.
    if session.scalar(select(User.id).where(User.slug == slug, User.id != user.id)):
        return False
    # The primary key decides between concurrent claims: the later INSERT waits, then inserts nothing.
    statement = insert(SlugClaim).prefix_with("IGNORE").values(slug=slug, base_slug=base_slug, user_id=user.id)
    return session.connection().execute(statement).rowcount == 1
