import pytest

from tests.support.chats import create_message, list_messages
from tests.support.listings import create_listing, hide_listing, update_listing
from tests.support.photos import upload_photo
from tests.support.sockets import get_refusal
from tests.support.users import create_breeder


@pytest.fixture
def referenced_listing(keeper, breeder):
    listing = create_listing(breeder, morphs=["Lilly White"], photoUrls=[upload_photo(breeder)["url"]])
    create_message(keeper, breeder, listingId=listing["id"])
    return listing


def test_message_has_card_of_its_listing(keeper, breeder, referenced_listing):
    assert list_messages(breeder, keeper)[0]["listing"]["summary"]["morphs"] == ["Lilly White"]


def test_thread_keeps_listing_after_plain_message(keeper, breeder, referenced_listing):
    create_message(breeder, keeper)

    assert keeper.get(f"/chats/{breeder.user_id}").json()["listing"]["id"] == referenced_listing["id"]


def test_chats_list_has_photo_of_listing(breeder, referenced_listing):
    assert breeder.get("/chats").json()["items"][0]["listingPhoto"] == referenced_listing["photos"][0]


def test_chats_list_omits_photo_of_withdrawn_listing(keeper, breeder, referenced_listing):
    update_listing(breeder, referenced_listing, status="withdrawn")

    assert keeper.get("/chats").json()["items"][0]["listingPhoto"] is None


def test_sold_listing_is_marked_sold(keeper, breeder, referenced_listing):
    update_listing(breeder, referenced_listing, status="sold")

    assert list_messages(keeper, breeder)[0]["listing"]["summary"]["status"] == "sold"


def test_withdrawn_listing_shows_nothing_of_animal(keeper, breeder, referenced_listing):
    update_listing(breeder, referenced_listing, status="withdrawn")

    assert list_messages(keeper, breeder)[0]["listing"] == {"id": referenced_listing["id"], "summary": None}


def test_hidden_listing_shows_nothing_of_animal(keeper, breeder, referenced_listing, runtime):
    hide_listing(runtime, referenced_listing)

    thread = keeper.get(f"/chats/{breeder.user_id}", params={"listingId": referenced_listing["id"]}).json()

    assert thread["listing"] == {"id": referenced_listing["id"], "summary": None}


def test_listing_of_third_user_is_refused(open_socket, client, keeper, breeder):
    listing = create_listing(create_breeder(client))

    acknowledgement = open_socket(keeper.token).send_message(breeder, listingId=listing["id"])

    assert get_refusal(acknowledgement) == (404, "listing_not_found")
