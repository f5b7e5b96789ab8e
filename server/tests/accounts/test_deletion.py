"""The deleted user writes MARKER into every text, so that a search of all rows finds any copy."""

import json
from uuid import UUID

import pytest

from lamella.core.database import Base
from lamella.notifications.egg_reminders import send_egg_reminders
from lamella.search.alerts import send_listing_alerts
from tests.support.breeders import get_magazine, update_shop
from tests.support.chats import create_message
from tests.support.credentials import request_code
from tests.support.listings import create_listing
from tests.support.photos import upload_photo
from tests.support.posts import create_comment, create_post, send_report
from tests.support.records import create_clutch, create_pairing
from tests.support.responses import get_error
from tests.support.reviews import list_reviews, write_review
from tests.support.spreadsheets import import_sheet
from tests.support.users import create_breeder, create_keeper

MARKER = "quokka"


@pytest.fixture
def post(breeder):
    return create_post(breeder)


@pytest.fixture
def user(client, breeder, keeper, post):
    """A breeder who has used every feature, together with the users `breeder` and `keeper`."""
    user = create_breeder(client, email=f"{MARKER}@example.com", displayName=MARKER, shopName=MARKER)
    use_account_features(client, user)
    use_breeding_features(user)
    use_marketplace_features(user, peer=breeder)
    use_lounge_features(user, peer_post=post, commenters=[breeder, keeper])
    user.put(f"/blocked-users/{keeper.user_id}").raise_for_status()
    keeper.put(f"/blocked-users/{user.user_id}").raise_for_status()
    return user


def use_account_features(client, user):
    update_shop(user, story=MARKER, avatarUrl=upload_photo(user)["url"], coverUrl=upload_photo(user)["url"])
    request_code(client, user.email)
    user.put("/me/push-token", json={"pushToken": MARKER}).raise_for_status()
    receipt = json.dumps({"subscription_id": MARKER, "tier": "pro", "expires_at": "2026-07-15T12:00:00Z"})
    user.post("/membership/receipts", json={"receipt": receipt}).raise_for_status()


def use_breeding_features(user):
    create_clutch(user, pairingId=create_pairing(user, notes=MARKER)["id"])
    import_sheet(user, f"ID,Species\n{MARKER},Crested")
    send_egg_reminders(user.app.state.runtime)


def use_marketplace_features(user, *, peer):
    for buyer, seller, animal_name, message in ((user, peer, "Juniper", MARKER), (peer, user, MARKER, "Hello")):
        buyer.post("/saved-searches", json={"filters": {"species": "crested_gecko"}}).raise_for_status()
        listing = create_listing(seller, name=animal_name, morphs=["Lilly White"], description=animal_name)
        send_listing_alerts(user.app.state.runtime)
        buyer.put(f"/me/saved-listings/{listing['id']}").raise_for_status()
        create_message(buyer, seller, message, listingId=listing["id"])
        send_report(buyer, "listing", listing["id"], details=message).raise_for_status()
        send_report(buyer, "user", seller.user_id).raise_for_status()
        write_review(buyer, seller)
    # The alert of this listing stays queued.
    create_listing(user, name=MARKER, photoUrls=[upload_photo(user)["url"]])


def use_lounge_features(user, *, peer_post, commenters):
    user.put(f"/posts/{peer_post['id']}/like").raise_for_status()
    create_comment(user, peer_post, body=MARKER)
    own_post = create_post(user, body=MARKER, photoUrls=[upload_photo(user)["url"]])
    for commenter in commenters:
        create_comment(commenter, own_post, body=MARKER)


def read_tables(runtime):
    tables = [table for table in Base.metadata.sorted_tables if not table.info.get("is_reference_data")]
    with runtime.engine.connect() as connection:
        return {table.name: connection.execute(table.select()).mappings().all() for table in tables}


def find_columns(runtime, is_match):
    """Return the name of each column that has a value for which `is_match` is true."""
    return {
        f"{table_name}.{column_name}"
        for table_name, rows in read_tables(runtime).items()
        for row in rows
        for column_name, value in row.items()
        if is_match(value)
    }


def list_photo_files(runtime, keys):
    return [path for path in runtime.settings.media_directory.rglob("*") if path.name.startswith(tuple(keys))]


def test_user_fixture_fills_every_table(runtime, user, open_socket):
    open_socket(user.token)

    empty_table_names = [name for name, rows in read_tables(runtime).items() if not rows]

    # These hold only the position of a job.
    assert empty_table_names == ["upload_scan", "story_broadcast"]


def test_deletion_leaves_no_text_of_user(runtime, user):
    user.delete("/me")

    assert find_columns(runtime, lambda value: MARKER in str(value).lower()) == set()


def test_deletion_leaves_user_id_only_as_address_of_peer_messages(runtime, user):
    user.delete("/me")

    columns = find_columns(runtime, lambda value: user.user_id in str(value))
    assert columns == {"conversation_member.peer_id", "message.recipient_id"}


def test_deletion_removes_photo_files(runtime, user):
    keys = [row["key"] for row in read_tables(runtime)["upload"] if row["owner_id"] == UUID(user.user_id)]
    assert len(list_photo_files(runtime, keys)) == 8

    user.delete("/me")

    assert list_photo_files(runtime, keys) == []


def test_deletion_keeps_photo_files_of_other_users(client, breeder, keeper):
    photo = upload_photo(breeder)

    keeper.delete("/me")

    assert client.get(photo["url"]).status_code == 200


def test_deletion_keeps_written_review_in_rating_without_author(client, user, breeder):
    user.delete("/me")

    assert [review["author"] for review in list_reviews(client, breeder)] == [None]
    assert get_magazine(client, breeder)["reviewCount"] == 1


def test_token_is_refused_after_deletion(breeder):
    breeder.delete("/me")

    assert get_error(breeder.get("/me")) == (401, "invalid_token")


def test_socket_is_refused_after_deletion(breeder, open_socket):
    breeder.delete("/me")

    assert open_socket(breeder.token).refusal is not None


def test_magazine_link_is_not_found_after_deletion(client, breeder):
    breeder.delete("/me")

    assert client.get(f"/b/{breeder.slug}").status_code == 404


def test_address_can_sign_up_again_after_deletion(client, keeper):
    keeper.delete("/me")

    assert create_keeper(client, email=keeper.email).user_id != keeper.user_id
