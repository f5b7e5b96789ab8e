import pytest

from tests.support.listings import create_listing
from tests.support.photos import upload_photo
from tests.support.records import create_animal, get_records
from tests.support.responses import get_error


def patch_account(user, **fields):
    return user.patch("/me", json=fields)


def test_update_keeps_omitted_fields(breeder):
    patch_account(breeder, story="Since 2019.")

    account = patch_account(breeder, displayName="Nora L.").json()

    assert (account["displayName"], account["shopName"], account["story"]) == ("Nora L.", "Fern Hollow", "Since 2019.")


def test_update_stores_shop_fields(breeder):
    fields = {"offersPickup": True, "offersShipping": True, "policy": "Live arrival.", "links": ["https://a.example/b"]}

    patch_account(breeder, **fields)

    assert fields.items() <= breeder.get("/me").json().items()


def test_blank_story_is_stored_as_null(breeder):
    assert patch_account(breeder, story="  ").json()["story"] is None


def test_coordinates_are_rounded_to_two_decimals(keeper):
    patch_account(keeper, lat=45.52345, lng=-122.67621)

    account = keeper.get("/me").json()
    assert (account["lat"], account["lng"]) == (45.52, -122.68)


@pytest.mark.parametrize("field_name", ["avatarUrl", "coverUrl"])
def test_update_accepts_own_upload(breeder, field_name):
    photo_url = upload_photo(breeder)["url"]

    assert patch_account(breeder, **{field_name: photo_url}).json()[field_name] == photo_url


@pytest.mark.parametrize("field_name", ["avatarUrl", "coverUrl"])
def test_update_rejects_upload_of_another_user(breeder, keeper, field_name):
    response = patch_account(breeder, **{field_name: upload_photo(keeper)["url"]})

    assert get_error(response) == (422, "unknown_photo")


@pytest.mark.parametrize(
    "fields",
    [
        {"displayName": "  "},
        {"displayName": None},
        {"shopName": "x" * 81},
        {"links": ["javascript:alert(1)"]},
        {"links": ["ftp://example.com"]},
        {"links": ["example.com"]},
        {"links": ["https://example.com"] * 6},
        {"links": ["https://example.com/" + "게" * 40]},
        {"timeZone": "Mars/Olympus"},
        {"lat": 45.5},
        {"lat": 45.5, "lng": None},
        {"lat": 91, "lng": 0},
    ],
)
def test_update_rejects_invalid_field(breeder, fields):
    assert get_error(patch_account(breeder, **fields)) == (422, "invalid_input")


@pytest.mark.parametrize("time_zone", ["Asia/Seoul", "Asia/Calcutta", "UTC"])
def test_update_accepts_current_and_legacy_time_zones(keeper, time_zone):
    assert patch_account(keeper, timeZone=time_zone).json()["timeZone"] == time_zone


def test_update_cannot_grant_editor_role(keeper):
    assert patch_account(keeper, isEditor=True).json()["isEditor"] is False


def test_rename_assigns_new_slug(breeder):
    assert patch_account(breeder, shopName="Ember Scale").json()["slug"] == "ember-scale"


def test_breeder_role_off_hides_listings_from_search(breeder, keeper):
    create_listing(breeder)

    patch_account(breeder, isBreeder=False)

    assert keeper.get("/listings").json()["items"] == []


def test_breeder_role_on_again_restores_listings(breeder, keeper):
    create_listing(breeder, name="Juniper")
    patch_account(breeder, isBreeder=False)

    patch_account(breeder, isBreeder=True)

    assert [listing["name"] for listing in keeper.get("/listings").json()["items"]] == ["Juniper"]


def test_breeder_role_off_keeps_records(breeder):
    animal = create_animal(breeder)

    patch_account(breeder, isBreeder=False)

    assert get_records(breeder)["animals"] == [animal]
