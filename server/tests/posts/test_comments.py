from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.concurrency import map_concurrently
from tests.support.posts import create_comment, create_post, get_post, list_field, send_comment
from tests.support.responses import collect_pages, get_error


@pytest.fixture
def post(breeder):
    return create_post(breeder)


def list_comment_bodies(viewer, post):
    return [comment["body"] for comment in collect_pages(viewer, f"/posts/{post['id']}/comments", limit=2)]


def test_comments_are_paged_newest_first(keeper, post, clock):
    for body in ("first", "second", "third"):
        clock.advance_time(timedelta(minutes=1))
        create_comment(keeper, post, body=body)

    assert list_comment_bodies(keeper, post) == ["third", "second", "first"]


def test_concurrent_retries_store_one_comment(keeper, post):
    comment_id = str(uuid4())

    map_concurrently(lambda _: create_comment(keeper, post, id=comment_id), range(8))

    assert get_post(keeper, post)["commentCount"] == 1


def test_comment_rejects_id_of_another_users_comment(keeper, breeder, post):
    assert get_error(send_comment(keeper, post, id=create_comment(breeder, post)["id"])) == (409, "id_taken")


def test_comment_rejects_unknown_post(keeper):
    assert get_error(send_comment(keeper, {"id": uuid4()})) == (404, "post_not_found")


def test_comments_are_rate_limited(keeper, post, runtime):
    runtime.settings.rate_limits.post = "1/hour"
    create_comment(keeper, post)

    assert get_error(send_comment(keeper, post)) == (429, "rate_limit_exceeded")


def test_comment_notifies_post_author(keeper, breeder, post, push_sender):
    create_comment(keeper, post, body="Lovely")

    assert [(push.user_id, push.payload["text"]) for push in push_sender.sent_pushes] == [(breeder.user_id, "Lovely")]


def test_retried_comment_notifies_once(keeper, post, push_sender):
    comment = create_comment(keeper, post)

    create_comment(keeper, post, id=comment["id"])

    assert len(push_sender.sent_pushes) == 1


def test_comment_respects_lounge_toggle(keeper, breeder, post, push_sender):
    breeder.patch("/me/notification-prefs", json={"lounge": False}).raise_for_status()

    create_comment(keeper, post)

    assert push_sender.sent_pushes == []


def test_comments_omit_blocked_author(keeper, breeder, post):
    create_comment(keeper, post)

    breeder.put(f"/blocked-users/{keeper.user_id}").raise_for_status()

    assert (list_comment_bodies(breeder, post), get_post(breeder, post)["commentCount"]) == ([], 0)


def test_comments_omit_deleted_account(keeper, breeder, post):
    create_comment(keeper, post)

    keeper.delete("/me").raise_for_status()

    assert (list_comment_bodies(breeder, post), get_post(breeder, post)["commentCount"]) == ([], 0)


def test_author_deletes_comment(keeper, post):
    comment = create_comment(keeper, post)

    keeper.delete(f"/comments/{comment['id']}").raise_for_status()

    assert list_comment_bodies(keeper, post) == []


def test_another_user_cannot_delete_comment(keeper, breeder, post):
    assert get_error(breeder.delete(f"/comments/{create_comment(keeper, post)['id']}")) == (404, "comment_not_found")


def test_deleting_comment_removes_its_notification(keeper, breeder, post):
    comment = create_comment(keeper, post)

    keeper.delete(f"/comments/{comment['id']}").raise_for_status()

    assert list_field(breeder, "/notifications", "id") == []


def test_deleting_post_removes_notifications_of_its_comments(keeper, breeder, post):
    create_comment(keeper, post)

    breeder.delete(f"/posts/{post['id']}").raise_for_status()

    assert list_field(breeder, "/notifications", "id") == []
