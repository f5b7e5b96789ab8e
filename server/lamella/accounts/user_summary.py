"""A user as other users see them: the author of a post or review, or the other member of a chat."""

from uuid import UUID

from lamella.accounts.models import User
from lamella.core.schemas import ApiModel
from lamella.media.schemas import Photo, build_optional_photo

# For `load_only`, in a query that joins one user to each row.
USER_SUMMARY_COLUMNS = (User.display_name, User.shop_name, User.is_breeder, User.hidden, User.slug, User.avatar)


class UserSummary(ApiModel):
    id: UUID
    name: str
    avatar: Photo | None
    # None unless the user has a magazine page.
    breeder_slug: str | None


def build_user_summary(user: User, *, public_url: str) -> UserSummary:
    return UserSummary(
        id=user.id,
        name=user.public_name,
        avatar=build_optional_photo(user.avatar, public_url=public_url),
        breeder_slug=user.slug if user.has_public_shop else None,
    )
