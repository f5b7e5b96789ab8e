from datetime import datetime

from sqlalchemy.orm import Session

from lamella.accounts.locking import lock_user_by_email
from lamella.membership.tiers import Tier


def set_tier_by_email(session: Session, *, email: str, tier: Tier, expires_at: datetime) -> None:
    user = lock_user_by_email(session, email=email)
    user.granted_tier = tier
    user.tier_expires_at = None if tier is Tier.FREE else expires_at
    session.flush()
