import base64
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.concurrency import map_concurrently
from tests.support.photos import upload_photo
from tests.support.posts import create_post, list_field, publish_story, send_post
from tests.support.responses import collect_pages, get_error


def test_feed_lists_newest_post_first(keeper, clock):
    create_post(keeper, body="older")
    clock.advance_time(timedelta(minutes=1))
    create_post(keeper, body="newer")

    assert list_field(keeper, "/posts", "body") == ["newer", "older"]


def test_feed_pages_list_simultaneous_posts_once(keeper):
    for body in "abcde":
        create_post(keeper, body=body)

    posts = collect_pages(keeper, "/posts", limit=2)

    assert sorted(post["body"] for post in posts) == ["a", "b", "c", "d", "e"]


def test_feed_rejects_cursor_outside_datetime_range(keeper):
    cursor = base64.urlsafe_b64encode(f'["0001-01-01T00:00:00+14:00","{uuid4()}"]'.encode()).decode()

    assert get_error(keeper.get("/posts", params={"cursor": cursor})) == (422, "invalid_cursor")


def test_feed_omits_stories(keeper, editor):
    publish_story(editor)

    assert list_field(keeper, "/posts", "id") == []


def test_feed_omits_blocked_author(keeper, breeder):
    create_post(breeder)

    keeper.put(f"/blocked-users/{breeder.user_id}").raise_for_status()

    assert list_field(keeper, "/posts", "id") == []


def test_post_accepts_photos_without_text(keeper):
    photos = [upload_photo(keeper), upload_photo(keeper)]

    post = create_post(keeper, body="", photoUrls=[photo["url"] for photo in photos])

    assert post["photos"] == photos


@pytest.mark.parametrize(
    "fields", [{"body": " "}, {"body": "x" * 5_001}, {"photoUrls": ["url"] * 7}], ids=["empty", "long", "seven_photos"]
)
def test_post_rejects_invalid_content(keeper, fields):
    assert get_error(send_post(keeper, **fields)) == (422, "invalid_input")


def test_post_rejects_photo_of_another_user(keeper, breeder):
    assert get_error(send_post(keeper, photoUrls=[upload_photo(breeder)["url"]])) == (422, "unknown_photo")


def test_concurrent_retries_store_one_post(keeper):
    post_id = str(uuid4())

    map_concurrently(lambda _: create_post(keeper, id=post_id), range(8))

    assert list_field(keeper, "/posts", "id") == [post_id]


def test_post_rejects_id_of_another_users_post(keeper, breeder):
    assert get_error(send_post(keeper, id=create_post(breeder)["id"])) == (409, "id_taken")


def test_posts_are_rate_limited(keeper, runtime):
    runtime.settings.rate_limits.post = "1/hour"
    create_post(keeper)

    assert get_error(send_post(keeper)) == (429, "rate_limit_exceeded")


def test_author_deletes_post(keeper):
    post = create_post(keeper)

    keeper.delete(f"/posts/{post['id']}").raise_for_status()

    assert get_error(keeper.get(f"/posts/{post['id']}")) == (404, "post_not_found")


def test_another_user_cannot_delete_post(keeper, breeder):
    assert get_error(breeder.delete(f"/posts/{create_post(keeper)['id']}")) == (404, "post_not_found")


def test_account_deletion_removes_posts(keeper, breeder):
    create_post(breeder)

    breeder.delete("/me").raise_for_status()

    assert list_field(keeper, "/posts", "id") == []
