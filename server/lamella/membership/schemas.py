from datetime import datetime

from pydantic import Field

from lamella.core.schemas import ApiModel
from lamella.membership.tiers import Tier, TierLimits

MAX_RECEIPT_LENGTH = 100_000


class TierDescription(ApiModel):
    tier: Tier
    limits: TierLimits


class Membership(ApiModel):
    # In ascending order.
    tiers: list[TierDescription]
    # None unless the user's tier comes from a store subscription; a tier that an operator granted ends instead.
    renews_at: datetime | None


class ReceiptSubmission(ApiModel):
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)
