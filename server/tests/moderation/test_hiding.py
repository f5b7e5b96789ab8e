"""Each kind of item contains MARKER, and each test looks for it at every path that shows the item to the keeper."""

from dataclasses import dataclass

import pytest

from tests.support.chats import create_message
from tests.support.listings import create_listing
from tests.support.posts import create_comment, create_post, get_post, hide_item, send_post, send_report
from tests.support.responses import get_error
from tests.support.reviews import write_review
from tests.support.users import create_breeder, create_keeper

MARKER = "Marker"


@dataclass
class Item:
    target_type: str
    target_id: str
    paths: list[str]


@pytest.fixture
def post(breeder):
    post_id = create_post(breeder, body=MARKER)["id"]
    return Item("post", post_id, ["/posts", f"/posts/{post_id}"])


@pytest.fixture
def comment(keeper, breeder):
    parent_post = create_post(keeper)
    comment_id = create_comment(breeder, parent_post, body=MARKER)["id"]
    return Item("comment", comment_id, [f"/posts/{parent_post['id']}/comments"])


@pytest.fixture
def review(client, breeder):
    review_id = write_review(create_keeper(client), breeder, text=f"{MARKER} in a review")["id"]
    return Item("review", review_id, [f"/breeders/{breeder.slug}/reviews", f"/b/{breeder.slug}"])


@pytest.fixture
def listing(breeder):
    listing_id = create_listing(breeder, morphs=[MARKER])["id"]
    api_paths = ["/listings", f"/listings/{listing_id}", f"/breeders/{breeder.slug}/listings"]
    return Item("listing", listing_id, [*api_paths, f"/l/{listing_id}", f"/b/{breeder.slug}"])


@pytest.fixture
def message(keeper, breeder):
    message_id = create_message(breeder, keeper, MARKER)["id"]
    return Item("message", message_id, ["/chats", f"/chats/{breeder.user_id}/messages"])


@pytest.fixture
def user(client):
    seller = create_breeder(client, shopName=MARKER, lat=45.5, lng=-122.6)
    listing_id = create_listing(seller)["id"]
    create_post(seller)
    api_paths = ["/posts", "/listings", f"/breeders/{seller.slug}", "/nearby-breeders?lat=45.5&lng=-122.6&radiusKm=10"]
    return Item("user", seller.user_id, [*api_paths, f"/l/{listing_id}", f"/b/{seller.slug}"])


@pytest.fixture(params=["post", "comment", "review", "listing", "message", "user"])
def item(request):
    return request.getfixturevalue(request.param)


def list_paths_with_marker(viewer, paths):
    return [path for path in paths if MARKER in viewer.get(path).text]


def test_reported_item_is_shown_in_queue(keeper, editor_tool, item):
    send_report(keeper, item.target_type, item.target_id).raise_for_status()

    assert MARKER in editor_tool.get("/editor/reports").text


def test_hidden_item_is_gone(keeper, editor, item):
    hide_item(editor, item.target_type, item.target_id, reporter=keeper)

    assert list_paths_with_marker(keeper, item.paths) == []


def test_hidden_item_leaves_no_notification(keeper, breeder, editor, item):
    hide_item(editor, item.target_type, item.target_id, reporter=keeper)

    assert MARKER not in keeper.get("/notifications").text + breeder.get("/notifications").text


def test_unhidden_item_is_back(keeper, editor, editor_tool, item):
    case_id = hide_item(editor, item.target_type, item.target_id, reporter=keeper)

    editor_tool.submit_form(f"/editor/reports/{case_id}/unhide")

    assert list_paths_with_marker(keeper, item.paths) == item.paths


def test_hidden_comment_is_not_counted(keeper, editor):
    parent_post = create_post(keeper)

    hide_item(editor, "comment", create_comment(keeper, parent_post)["id"])

    assert get_post(keeper, parent_post)["commentCount"] == 0


def test_review_of_hidden_user_is_not_counted(keeper, breeder, editor):
    write_review(keeper, breeder)

    hide_item(editor, "user", keeper.user_id)

    assert editor.get(f"/breeders/{breeder.slug}").json()["reviewCount"] == 0


def test_hidden_user_cannot_post(keeper, editor):
    hide_item(editor, "user", keeper.user_id)

    assert get_error(send_post(keeper)) == (403, "posting_suspended")


def test_message_is_not_reportable_outside_its_chat(editor, message):
    assert get_error(send_report(editor, "message", message.target_id)) == (404, "report_target_not_found")
