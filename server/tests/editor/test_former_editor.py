"""Published stories belong to Lamella, so they outlive the account that wrote them."""

import pytest

from lamella.posts.jobs import send_story_notifications
from tests.support.editor_tool import open_editor_tool
from tests.support.posts import create_editor, get_story, hide_item, list_field


@pytest.fixture
def other_editor_tool(client):
    return open_editor_tool(client, create_editor(client))


@pytest.mark.parametrize("kind", ["story", "column"])
def test_published_story_stays_in_feed(keeper, editor, editor_tool, kind):
    editor_tool.save_story(kind=kind, title="Fired up")

    editor.delete("/me").raise_for_status()

    assert list_field(keeper, f"/stories?kind={kind}", "title") == ["Fired up"]


def test_story_of_deleted_editor_has_no_author(keeper, editor, editor_tool):
    story_id = editor_tool.save_story()

    editor.delete("/me").raise_for_status()

    assert get_story(keeper, story_id)["author"] is None


def test_story_of_hidden_editor_has_no_author(keeper, editor, editor_tool):
    story_id = editor_tool.save_story()

    hide_item(editor, "user", editor.user_id, reporter=keeper)

    assert get_story(keeper, story_id)["author"] is None


def test_draft_is_deleted_with_its_author(editor, editor_tool, other_editor_tool):
    draft_id = editor_tool.save_story(intent="save_draft")

    editor.delete("/me").raise_for_status()

    assert other_editor_tool.get(f"/editor/stories/{draft_id}").status_code == 404


def test_cover_is_removed_with_its_uploader(keeper, editor, editor_tool, other_editor_tool):
    story_id = editor_tool.save_story(other_editor_tool.save_story(), cover_url=editor_tool.upload_cover())

    editor.delete("/me").raise_for_status()

    assert get_story(keeper, story_id)["cover"] is None


def test_cover_of_another_uploader_stays(keeper, editor, editor_tool, other_editor_tool):
    story_id = other_editor_tool.save_story(editor_tool.save_story(), cover_url=other_editor_tool.upload_cover())

    editor.delete("/me").raise_for_status()

    assert keeper.get(get_story(keeper, story_id)["cover"]["url"]).status_code == 200


def test_inbox_entry_stays_without_the_removed_cover(runtime, keeper, editor, editor_tool):
    editor_tool.save_story(cover_url=editor_tool.upload_cover())
    send_story_notifications(runtime)

    editor.delete("/me").raise_for_status()

    assert list_field(keeper, "/notifications", "photo") == [None]


def test_queued_broadcast_is_still_sent(runtime, keeper, editor, editor_tool):
    editor_tool.save_story(title="Fired up")
    editor.delete("/me").raise_for_status()

    send_story_notifications(runtime)

    assert list_field(keeper, "/notifications", "text") == ["Fired up"]
