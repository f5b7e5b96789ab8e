"""Turns store receipts into tiers."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from lamella.accounts.locking import lock_user
from lamella.accounts.models import User
from lamella.core.errors import ConflictError, InvalidInputError
from lamella.core.runtime import Transaction
from lamella.core.services import VerifiedReceipt
from lamella.membership.models import Subscription
from lamella.membership.tiers import Tier

TIER_RANKS = {tier: rank for rank, tier in enumerate(Tier)}


def redeem_receipt(transaction: Transaction, *, user: User, receipt: str) -> None:
    """Give `user` the tier that `receipt` proves. Only the subscription that granted a tier can lower it."""
    verified_receipt = _verify_receipt(transaction, receipt=receipt)
    lock_user(transaction.session, user_id=user.id)
    subscription = _claim_subscription(transaction.session, user=user, receipt=verified_receipt)
    if verified_receipt.expires_at < subscription.expires_at:
        return
    is_source_of_current_tier = subscription.expires_at == user.tier_expires_at
    if is_source_of_current_tier or _is_upgrade(verified_receipt, user=user, now=transaction.now):
        user.granted_tier = Tier(verified_receipt.tier)
        user.tier_expires_at = verified_receipt.expires_at
    subscription.expires_at = verified_receipt.expires_at
    transaction.session.flush()


def find_renewal_time(transaction: Transaction, *, user: User) -> datetime | None:
    """Return the expiry of the unexpired subscription that granted the tier of `user`."""
    return transaction.session.scalar(
        select(Subscription.expires_at).where(
            Subscription.user_id == user.id,
            Subscription.expires_at == user.tier_expires_at,
            Subscription.expires_at > transaction.now,
        )
    )


def _verify_receipt(transaction: Transaction, *, receipt: str) -> VerifiedReceipt:
    verified_receipt = transaction.runtime.services.receipt_verifier.verify_receipt(receipt)
    if verified_receipt is None:
        raise InvalidInputError("invalid_receipt", "ReceiptVerifier rejected the receipt")
    if verified_receipt.expires_at <= transaction.now:
        raise InvalidInputError("receipt_expired", f"receipt has expires_at={verified_receipt.expires_at}")
    return verified_receipt


def _claim_subscription(session: Session, *, user: User, receipt: VerifiedReceipt) -> Subscription:
    # The upsert locks the row, so only one of two concurrent accounts gets the subscription.
    session.execute(
        insert(Subscription)
        .values(id=receipt.subscription_id, user_id=user.id, expires_at=receipt.expires_at)
        .on_duplicate_key_update(id=Subscription.id)
    )
    subscription = session.get_one(Subscription, receipt.subscription_id)
    if subscription.user_id != user.id:
        raise ConflictError("receipt_in_use", "The subscription of the receipt belongs to another account")
    return subscription


def _is_upgrade(receipt: VerifiedReceipt, *, user: User, now: datetime) -> bool:
    """Return whether `receipt` has a higher tier than `user`, or the same tier for longer."""
    current_entitlement = (TIER_RANKS[user.get_tier(now)], user.tier_expires_at or now)
    return (TIER_RANKS[Tier(receipt.tier)], receipt.expires_at) > current_entitlement
