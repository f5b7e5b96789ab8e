import pytest

from tests.support.posts import create_comment, create_post, send_report

MARKUP = '"></textarea><script>alert(1)</script>'
ESCAPED_SCRIPT = "&lt;script&gt;alert(1)&lt;/script&gt;"


def assert_markup_is_escaped(html):
    assert ESCAPED_SCRIPT in html
    assert "<script>alert" not in html


def render_preview(editor_tool, body):
    return editor_tool.submit_form("/editor/preview", body=body).raise_for_status().text


def test_preview_renders_web_link(editor_tool):
    assert (
        render_preview(editor_tool, "[Care](https://example.com)") == '<p><a href="https://example.com">Care</a></p>\n'
    )


@pytest.mark.parametrize(
    "body",
    [
        "[a](javascript:alert(1))",
        "[a](JaVa&#83;cript:alert(1))",
        "<javascript:alert(1)>",
        "[a](tel:123)",
        "[a](/editor)",
    ],
)
def test_preview_does_not_link_other_schemes(editor_tool, body):
    assert "<a" not in render_preview(editor_tool, body)


def test_preview_does_not_embed_images(editor_tool):
    assert "<img" not in render_preview(editor_tool, "![a](https://example.com/a.png)")


def test_preview_escapes_html(editor_tool):
    assert_markup_is_escaped(render_preview(editor_tool, MARKUP))


@pytest.mark.parametrize("field", ["title", "summary", "body"])
def test_story_form_escapes_field(editor_tool, field):
    story_id = editor_tool.save_story(**{field: MARKUP})

    assert_markup_is_escaped(editor_tool.get(f"/editor/stories/{story_id}").text)


def test_queue_escapes_post(keeper, breeder, editor_tool):
    send_report(keeper, "post", create_post(breeder, body=MARKUP)["id"])

    assert_markup_is_escaped(editor_tool.get("/editor/reports").text)


def test_queue_escapes_comment(keeper, breeder, editor_tool):
    send_report(keeper, "comment", create_comment(breeder, create_post(keeper), body=MARKUP)["id"])

    assert_markup_is_escaped(editor_tool.get("/editor/reports").text)


def test_queue_escapes_report_details(keeper, breeder, editor_tool):
    send_report(keeper, "user", breeder.user_id, details=MARKUP)

    assert_markup_is_escaped(editor_tool.get("/editor/reports").text)
