"""The demo accounts. Each signs in as `<key>@example.com` with DEMO_PASSWORD."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import update

from dev.demo.context import DemoContext, DemoUser
from lamella.accounts.models import User
from lamella.membership.service import set_tier_by_email
from lamella.membership.tiers import Tier

DEMO_PASSWORD = "lamella-demo"


@dataclass(frozen=True)
class DemoProfile:
    display_name: str
    city: str
    lat: float
    lng: float
    account_age_days: int
    shop_name: str | None = None
    avatar_image: str | None = None
    tier: Tier = Tier.FREE


PROFILES = {
    "fern": DemoProfile(
        "Nora Lindqvist",
        "Portland, Oregon",
        45.57,
        -122.61,
        900,
        "Fern Hollow Geckos",
        "crested-harlequin-2",
        Tier.PLUS,
    ),
    "ember": DemoProfile(
        "Marcus Oyelaran", "Beaverton, Oregon", 45.49, -122.84, 720, "Ember Scale", "leopard-tangerine-2", Tier.PRO
    ),
    "dune": DemoProfile(
        "Priya Raman", "Gresham, Oregon", 45.50, -122.41, 540, "North Dune Reptiles", "leopard-mack-snow-2"
    ),
    "canopy": DemoProfile(
        "Theo Baptiste", "Vancouver, Washington", 45.68, -122.70, 410, "Canopy Cresties", "crested-dalmatian-2"
    ),
    "stone": DemoProfile(
        "Hana Okafor", "Woodburn, Oregon", 45.14, -122.86, 300, "Stone & Moss", "gargoyle-red-stripe-2"
    ),
    "velvet": DemoProfile(
        "Luis Ferreira", "Salem, Oregon", 44.94, -123.04, 160, "Velvet Tail Geckos", "fat-tailed-amelanistic-2"
    ),
    "keeper": DemoProfile("Mina K.", "Portland, Oregon", 45.52, -122.68, 220),
    "jonah": DemoProfile("Jonah Weiss", "Eugene, Oregon", 44.05, -123.09, 380),
    "aiko": DemoProfile("Aiko Tanabe", "Seattle, Washington", 47.61, -122.33, 450),
    "sam": DemoProfile("Sam Delgado", "Bend, Oregon", 44.06, -121.32, 260),
    "ruth": DemoProfile("Ruth Adeyemi", "Tacoma, Washington", 47.25, -122.44, 610),
    "editor": DemoProfile("Iris Calloway", "Portland, Oregon", 45.52, -122.68, 950),
}


def seed_users(context: DemoContext) -> None:
    for key, profile in PROFILES.items():
        email = f"{key}@example.com"
        response = context.client.post("/auth/sign-up", json={"email": email, "password": DEMO_PASSWORD})
        context.users[key] = DemoUser(context.client, response.raise_for_status().json()["token"])
        _complete_profile(context.users[key], profile)
        with context.runtime.open_transaction() as transaction:
            expires_at = transaction.now + timedelta(days=365)
            set_tier_by_email(transaction.session, email=email, tier=profile.tier, expires_at=expires_at)
            created_at = transaction.now - timedelta(days=profile.account_age_days)
            transaction.session.execute(
                update(User)
                .where(User.email == email)
                .values(is_email_verified=True, is_editor=key == "editor", created_at=created_at)
            )


def format_test_logins() -> str:
    return (
        f"Test logins, all with the password {DEMO_PASSWORD}:\n"
        "  keeper@example.com  keeper\n"
        "  fern@example.com    breeder on Plus, with two seasons of records\n"
        "  ember@example.com   breeder on Pro\n"
        "  dune@example.com    breeder on Free, at the listing limit\n"
        "  editor@example.com  editor; the web tool is at /editor on the API's port"
    )


def _complete_profile(user: DemoUser, profile: DemoProfile) -> None:
    body = {
        "displayName": profile.display_name,
        "isBreeder": profile.shop_name is not None,
        "shopName": profile.shop_name,
        "avatarUrl": profile.avatar_image and user.upload_image(profile.avatar_image),
        "city": profile.city,
        "lat": profile.lat,
        "lng": profile.lng,
    }
    user.send_request("PATCH", "/me", json=body)
