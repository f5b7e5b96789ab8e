import json
from dataclasses import replace
from datetime import timedelta

from lamella.production import create_production_services
from tests.support.concurrency import map_concurrently
from tests.support.records import create_animals, patch_animal
from tests.support.responses import get_error
from tests.support.users import create_keeper, set_tier

FIRST_EXPIRY = "2026-07-15T12:00:00Z"
SECOND_EXPIRY = "2026-08-15T12:00:00Z"


def post_receipt(user, tier, expires_at=FIRST_EXPIRY):
    receipt = json.dumps({"subscription_id": "subscription-1", "tier": tier, "expires_at": expires_at})
    return user.post("/membership/receipts", json={"receipt": receipt})


def get_tier(user):
    return user.get("/me").json()["tier"]


def test_receipt_grants_tier_until_its_expiry(breeder):
    account = post_receipt(breeder, "plus").json()

    assert (account["tier"], account["tierExpiresAt"], account["limits"]["maxAnimals"]) == ("plus", FIRST_EXPIRY, 300)


def test_user_is_free_after_expiry(breeder, clock):
    post_receipt(breeder, "plus")

    clock.advance_time(timedelta(days=30))

    assert get_tier(breeder) == "free"


def test_same_account_can_present_receipt_again(breeder):
    post_receipt(breeder, "plus")

    assert post_receipt(breeder, "plus").json()["tier"] == "plus"


def test_renewal_extends_expiry(breeder):
    post_receipt(breeder, "plus")

    assert post_receipt(breeder, "plus", SECOND_EXPIRY).json()["tierExpiresAt"] == SECOND_EXPIRY


def test_later_receipt_of_same_subscription_downgrades(breeder):
    post_receipt(breeder, "pro")

    assert post_receipt(breeder, "plus", SECOND_EXPIRY).json()["tier"] == "plus"


def test_replayed_older_receipt_does_not_undo_downgrade(breeder):
    post_receipt(breeder, "pro")
    post_receipt(breeder, "plus", SECOND_EXPIRY)

    assert post_receipt(breeder, "pro").json()["tier"] == "plus"


def test_receipt_does_not_lower_tier_granted_by_operator(breeder):
    set_tier(breeder, "pro")

    assert post_receipt(breeder, "plus", SECOND_EXPIRY).json()["tier"] == "pro"


def test_subscription_serves_one_account(breeder, keeper):
    post_receipt(breeder, "plus")

    assert get_error(post_receipt(keeper, "plus", SECOND_EXPIRY)) == (409, "receipt_in_use")


def test_concurrent_accounts_get_one_subscription(client):
    users = [create_keeper(client) for _ in range(4)]

    map_concurrently(lambda user: post_receipt(user, "plus"), users)

    assert sorted(map(get_tier, users)) == ["free", "free", "free", "plus"]


def test_expired_receipt_is_rejected(breeder):
    assert get_error(post_receipt(breeder, "plus", "2026-06-15T12:00:00Z")) == (422, "receipt_expired")


def test_production_services_grant_no_tier_for_fake_receipt(breeder, runtime, clock):
    runtime.services = replace(create_production_services(runtime.settings), get_now=clock.get_now)

    assert get_error(post_receipt(breeder, "pro")) == (422, "invalid_receipt")
    assert get_tier(breeder) == "free"


def test_production_services_grant_no_tier_for_account_update(breeder, runtime, clock):
    runtime.services = replace(create_production_services(runtime.settings), get_now=clock.get_now)

    breeder.patch("/me", json={"tier": "pro", "grantedTier": "pro", "tierExpiresAt": SECOND_EXPIRY})

    assert get_tier(breeder) == "free"


def test_subscription_has_renewal_time(breeder):
    post_receipt(breeder, "plus")

    assert breeder.get("/membership").json()["renewsAt"] == FIRST_EXPIRY


def test_tier_granted_by_operator_has_no_renewal_time(breeder):
    set_tier(breeder, "plus")

    assert breeder.get("/membership").json()["renewsAt"] is None


def test_expiry_makes_records_over_free_limit_read_only(breeder, clock):
    post_receipt(breeder, "plus")
    animal_ids = create_animals(breeder, 31)

    clock.advance_time(timedelta(days=30))

    assert get_error(patch_animal(breeder, animal_ids[0], name="Opal")) == (403, "animal_limit_exceeded")
