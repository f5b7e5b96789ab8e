from typing import Annotated

from fastapi import Depends

from lamella.accounts.models import User
from lamella.breeders.slugs import get_breeder_by_slug
from lamella.core.dependencies import CurrentTransaction


def resolve_slug(slug: str, transaction: CurrentTransaction) -> User:
    return get_breeder_by_slug(transaction.session, slug=slug)


# The breeder that the `slug` path parameter names.
PathBreeder = Annotated[User, Depends(resolve_slug)]
