from datetime import timedelta
from uuid import uuid4

from fastapi.testclient import TestClient

from lamella.membership.service import set_tier_by_email
from lamella.membership.tiers import Tier

PASSWORD = "correct horse battery"


class UserClient(TestClient):
    """A client that sends one user's token, on the event loop of `client`."""

    def __init__(self, client, *, token, profile):
        super().__init__(client.app, headers={"Authorization": f"Bearer {token}"})
        self.portal = client.portal
        self.token = token
        account = self.patch("/me", json=profile).raise_for_status().json()
        self.user_id = account["id"]
        self.email = account["email"]
        self.slug = account["slug"]


def create_keeper(client, *, email=None, **profile):
    """Sign up a user. `profile` holds fields of PATCH /me."""
    credentials = {"email": email or f"{uuid4().hex}@example.com", "password": PASSWORD}
    token = client.post("/auth/sign-up", json=credentials).raise_for_status().json()["token"]
    return UserClient(client, token=token, profile={"displayName": "Mina", **profile})


def create_breeder(client, *, tier="free", **profile):
    breeder = create_keeper(client, **{"displayName": "Nora", "isBreeder": True, "shopName": "Fern Hollow", **profile})
    set_tier(breeder, tier)
    return breeder


def set_tier(user, tier):
    with user.app.state.runtime.open_transaction() as transaction:
        expires_at = transaction.now + timedelta(days=31)
        set_tier_by_email(transaction.session, email=user.email, tier=Tier(tier), expires_at=expires_at)
