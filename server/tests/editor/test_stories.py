from datetime import timedelta

import pytest

from tests.support.editor_tool import open_editor_tool
from tests.support.photos import upload_photo
from tests.support.posts import create_editor, create_post, get_story, hide_item, list_field, send_post, send_report
from tests.support.responses import get_error


def test_each_kind_has_its_own_feed(keeper, editor_tool):
    editor_tool.save_story(kind="story", title="Daily")
    editor_tool.save_story(kind="column", title="Care")

    assert list_field(keeper, "/stories?kind=story", "title") == ["Daily"]
    assert list_field(keeper, "/stories?kind=column", "title") == ["Care"]


def test_draft_is_not_in_feed(keeper, editor_tool):
    editor_tool.save_story(intent="save_draft")

    assert list_field(keeper, "/stories", "id") == []


@pytest.mark.parametrize("path", ["/stories/{}", "/posts/{}", "/posts/{}/comments"])
def test_draft_is_not_readable_by_id(keeper, editor_tool, path):
    draft_id = editor_tool.save_story(intent="save_draft")

    assert get_error(keeper.get(path.format(draft_id))) == (404, "post_not_found")


def test_draft_is_not_deletable_as_lounge_post(keeper, editor_tool):
    draft_id = editor_tool.save_story(intent="save_draft")

    assert get_error(keeper.delete(f"/posts/{draft_id}")) == (404, "post_not_found")


def test_lounge_post_cannot_take_id_of_draft(keeper, editor_tool):
    draft_id = editor_tool.save_story(intent="save_draft")

    assert get_error(send_post(keeper, id=str(draft_id))) == (409, "id_taken")


def test_draft_is_not_reportable(keeper, editor_tool):
    draft_id = editor_tool.save_story(intent="save_draft")

    assert get_error(send_report(keeper, "post", str(draft_id))) == (404, "report_target_not_found")


def test_draft_is_listed_for_editors(editor_tool):
    editor_tool.save_story(intent="save_draft", title="Half an idea", body="")

    assert "Half an idea" in editor_tool.get("/editor?section=drafts").text


def test_second_save_edits_story(keeper, editor_tool):
    story_id = editor_tool.save_story(title="Typo")

    editor_tool.save_story(story_id, title="Fixed")

    assert list_field(keeper, "/stories", "title") == ["Fixed"]


def test_unpublished_story_leaves_feed(keeper, editor_tool):
    story_id = editor_tool.save_story()

    editor_tool.save_story(story_id, intent="save_draft")

    assert list_field(keeper, "/stories", "id") == []


def test_story_is_dated_by_first_publication(keeper, editor_tool, clock):
    story_id = editor_tool.save_story(intent="save_draft")

    for _ in range(2):
        clock.advance_time(timedelta(hours=1))
        editor_tool.save_story(story_id, intent="publish")

    assert get_story(keeper, story_id)["publishedAt"] == "2026-06-15T13:00:00Z"


def test_deleted_draft_is_not_found(editor_tool):
    draft_id = editor_tool.save_story(intent="save_draft")

    editor_tool.submit_form(f"/editor/stories/{draft_id}/delete")

    assert editor_tool.get(f"/editor/stories/{draft_id}").status_code == 404


def test_lounge_post_is_not_editable(keeper, editor_tool):
    assert editor_tool.submit_story(create_post(keeper)["id"]).status_code == 404


def test_reading_time_rounds_up(keeper, editor_tool):
    story_id = editor_tool.save_story(body="word " * 401)

    assert get_story(keeper, story_id)["readingMinutes"] == 3


def test_breeder_news_names_linked_breeder(keeper, breeder, editor_tool):
    story_id = editor_tool.save_story(breeder_link=f"https://lamella.example/b/{breeder.slug}")

    assert get_story(keeper, story_id)["featuredBreeder"]["breederSlug"] == breeder.slug


def test_breeder_news_omits_hidden_breeder(keeper, breeder, editor, editor_tool):
    story_id = editor_tool.save_story(breeder_link=breeder.slug)

    hide_item(editor, "user", breeder.user_id)

    assert get_story(keeper, story_id)["featuredBreeder"] is None


def test_cover_cannot_be_upload_of_another_user(keeper, editor_tool):
    response = editor_tool.submit_story(cover_url=upload_photo(keeper)["url"])

    assert "This cover is no longer available." in response.text


def test_save_by_another_editor_keeps_cover(client, keeper, editor_tool):
    cover_url = editor_tool.upload_cover()
    story_id = editor_tool.save_story(cover_url=cover_url)

    open_editor_tool(client, create_editor(client)).save_story(story_id, cover_url=cover_url)

    assert get_story(keeper, story_id)["cover"]["url"] == f"http://testserver{cover_url}"


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"title": " "}, "Give it a title."),
        ({"title": "x" * 121}, "Use at most 120 characters. This has 121."),
        ({"body": ""}, "Write the text before you publish."),
        ({"body": "x" * 50_001}, "Use at most 50,000 characters."),
        ({"breeder_link": "nobody"}, "No breeder page has this link."),
        ({"cover_url": "/media/none"}, "This cover is no longer available."),
    ],
)
def test_invalid_save_names_problem(editor_tool, fields, expected_message):
    response = editor_tool.submit_story(**fields)

    assert response.status_code == 422
    assert expected_message in response.text


def test_invalid_save_keeps_text(editor_tool):
    assert ">An hour of work</textarea>" in editor_tool.submit_story(title="", body="An hour of work").text


def test_save_with_expired_session_keeps_text(editor_tool, clock):
    clock.advance_time(timedelta(hours=12))

    response = editor_tool.submit_story(body="An hour of work")

    assert response.status_code == 403
    assert ">An hour of work</textarea>" in response.text
