"""The animal limit of the owner's tier. The lock that a RecordEdit holds keeps each count valid until the commit."""

from lamella.breeding.edits import RecordEdit
from lamella.core.errors import ForbiddenError
from lamella.membership.tiers import TIER_LIMITS
from lamella.membership.usage import count_active_animals


def check_animal_limit(edit: RecordEdit, *, added_count: int) -> None:
    """Raise ForbiddenError if the owner's active animals and `added_count` more exceed `max_animals`."""
    tier = edit.owner.get_tier(edit.now)
    limit = TIER_LIMITS[tier].max_animals
    if limit is None:
        return
    animal_count = count_active_animals(edit.session, owner_id=edit.owner.id)
    if animal_count + added_count > limit:
        raise ForbiddenError(
            "animal_limit_exceeded",
            f"animal_count={animal_count} with added_count={added_count} exceeds limit={limit} for tier={tier}",
        )


def check_records_writable(edit: RecordEdit) -> None:
    """Raise ForbiddenError if a downgrade has left the owner over the limit, which makes all records read-only."""
    check_animal_limit(edit, added_count=0)
