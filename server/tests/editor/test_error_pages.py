from uuid import uuid4

import pytest

from tests.support.web_pages import ParsedPage


def test_wrong_csrf_token_gets_a_page(editor_tool):
    response = editor_tool.submit_form("/editor/sign-out", csrf_token="wrong")

    assert "This page had expired" in ParsedPage(response.text).text


@pytest.mark.parametrize(
    ("path", "expected_title"),
    [
        ("/editor/stories/{}/delete", "This story was deleted"),
        ("/editor/reports/{}/hide", "This report no longer exists"),
    ],
)
def test_action_on_missing_item_gets_a_page(editor_tool, path, expected_title):
    response = editor_tool.submit_form(path.format(uuid4()))

    assert response.status_code == 404
    assert expected_title in ParsedPage(response.text).text


@pytest.mark.parametrize("path", ["/editor/stories/not-an-id", "/editor?cursor=x", "/editor/sign-in?step=x"])
def test_malformed_link_gets_a_page(editor_tool, path):
    assert "That didn’t work" in ParsedPage(editor_tool.get(path).text).text
