from fastapi import APIRouter

from lamella.accounts.dependencies import CurrentUser
from lamella.accounts.profile_service import build_account
from lamella.accounts.schemas import Account
from lamella.core.dependencies import CurrentTransaction
from lamella.membership import receipts
from lamella.membership.schemas import Membership, ReceiptSubmission, TierDescription
from lamella.membership.tiers import TIER_LIMITS

router = APIRouter(tags=["membership"])


@router.get("/membership")
def get_membership(user: CurrentUser, transaction: CurrentTransaction) -> Membership:
    return Membership(
        tiers=[TierDescription(tier=tier, limits=limits) for tier, limits in TIER_LIMITS.items()],
        renews_at=receipts.find_renewal_time(transaction, user=user),
    )


@router.post("/membership/receipts")
def redeem_receipt(body: ReceiptSubmission, user: CurrentUser, transaction: CurrentTransaction) -> Account:
    receipts.redeem_receipt(transaction, user=user, receipt=body.receipt)
    return build_account(transaction, user=user)
