from sqlalchemy import func, select
from sqlalchemy.orm import Session

from lamella.search.models import SearchListing

# Ranking by the newest listings takes constant time; an exact ranking would read the whole index.
SAMPLE_SIZE = 1_000

_SAMPLE = select(SearchListing.currency).order_by(SearchListing.listing_id.desc()).limit(SAMPLE_SIZE)
_SAMPLE_AND_EACH_CURRENCY = _SAMPLE.union_all(select(SearchListing.currency).distinct()).subquery()
_RANKED_CURRENCIES = (
    select(_SAMPLE_AND_EACH_CURRENCY.c.currency).group_by("currency").order_by(func.count().desc(), "currency")
)


def list_currencies(session: Session) -> list[str]:
    """Return the currencies of the available listings, the commonest first."""
    return list(session.scalars(_RANKED_CURRENCIES))


def find_commonest_currency(session: Session) -> str | None:
    return next(iter(list_currencies(session)), None)
