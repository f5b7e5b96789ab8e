import pytest

from lamella.posts import jobs
from lamella.posts.jobs import send_story_notifications
from lamella.posts.models import PostKind
from tests.support.concurrency import map_concurrently
from tests.support.posts import list_field, publish_story
from tests.support.users import create_keeper


def list_push_texts(push_sender, user):
    return [push.payload["text"] for push in push_sender.sent_pushes if push.user_id == user.user_id]


@pytest.mark.parametrize(("is_on", "expected_texts"), [(True, ["Fired up"]), (False, [])])
def test_story_push_follows_daily_toggle(keeper, editor, runtime, push_sender, is_on, expected_texts):
    keeper.patch("/me/notification-prefs", json={"daily": is_on}).raise_for_status()
    publish_story(editor, title="Fired up")

    send_story_notifications(runtime)

    assert list_push_texts(push_sender, keeper) == expected_texts


def test_story_push_reaches_user_who_blocked_its_editor(keeper, editor, runtime, push_sender):
    keeper.put(f"/blocked-users/{editor.user_id}").raise_for_status()
    publish_story(editor, title="Fired up")

    send_story_notifications(runtime)

    assert list_push_texts(push_sender, keeper) == ["Fired up"]


def test_publish_request_leaves_pushes_to_job(keeper, editor_tool, push_sender):
    editor_tool.save_story()

    assert list_push_texts(push_sender, keeper) == []


def test_column_article_notifies_nobody(keeper, editor, runtime, push_sender):
    publish_story(editor, kind=PostKind.COLUMN)

    send_story_notifications(runtime)

    assert list_push_texts(push_sender, keeper) == []


def test_concurrent_jobs_notify_each_user_once_across_batches(client, editor, runtime, push_sender, monkeypatch):
    monkeypatch.setattr(jobs, "BROADCAST_BATCH_SIZE", 2)
    users = [create_keeper(client) for _ in range(5)]
    publish_story(editor, title="Fired up")

    map_concurrently(send_story_notifications, [runtime] * 4)

    assert [list_push_texts(push_sender, user) for user in users] == [["Fired up"]] * 5


def test_republishing_does_not_notify_again(keeper, editor_tool, runtime, push_sender):
    story_id = editor_tool.save_story(title="Fired up")
    send_story_notifications(runtime)
    editor_tool.save_story(story_id, intent="save_draft")

    editor_tool.save_story(story_id, intent="publish")
    send_story_notifications(runtime)

    assert list_push_texts(push_sender, keeper) == ["Fired up"]


def test_unpublishing_pauses_broadcast(keeper, editor_tool, runtime, push_sender):
    story_id = editor_tool.save_story()

    editor_tool.save_story(story_id, intent="save_draft")
    send_story_notifications(runtime)

    assert list_push_texts(push_sender, keeper) == []


def test_unpublishing_removes_inbox_entries(keeper, editor_tool, runtime):
    story_id = editor_tool.save_story()
    send_story_notifications(runtime)

    editor_tool.save_story(story_id, intent="save_draft")

    assert list_field(keeper, "/notifications", "id") == []
