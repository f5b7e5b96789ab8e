"""What each membership tier includes."""

from enum import StrEnum

from lamella.core.schemas import ApiModel


class Tier(StrEnum):
    FREE = "free"
    PLUS = "plus"
    PRO = "pro"


class TierLimits(ApiModel):
    """A maximum of None means unlimited."""

    max_animals: int | None
    max_active_listings: int | None
    has_inbreeding_check: bool
    has_csv_export: bool


TIER_LIMITS = {
    Tier.FREE: TierLimits(max_animals=30, max_active_listings=5, has_inbreeding_check=False, has_csv_export=False),
    Tier.PLUS: TierLimits(max_animals=300, max_active_listings=50, has_inbreeding_check=True, has_csv_export=False),
    Tier.PRO: TierLimits(max_animals=None, max_active_listings=None, has_inbreeding_check=True, has_csv_export=True),
}
