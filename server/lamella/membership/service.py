from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.core.errors import NotFoundError
from lamella.membership.tiers import Tier


def set_tier_by_email(session: Session, *, email: str, tier: Tier, expires_at: datetime) -> None:
    user = session.scalar(select(User).where(User.email == email.strip().lower()).with_for_update())
    if user is None:
        raise NotFoundError("user_not_found", f"email={email} has no account")
    user.granted_tier = tier
    user.tier_expires_at = None if tier is Tier.FREE else expires_at
    session.flush()
