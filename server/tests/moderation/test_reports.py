from uuid import uuid4

import pytest

from lamella.moderation.models import ReportTargetType
from tests.support.concurrency import map_concurrently
from tests.support.posts import create_post, find_open_case, hide_item, list_field, send_report
from tests.support.responses import get_error
from tests.support.users import create_keeper


@pytest.fixture
def post_id(breeder):
    return create_post(breeder, body="Wire me the money")["id"]


@pytest.fixture
def case_id(keeper, editor, post_id):
    """The case of the post, which `keeper` has reported as a scam."""
    send_report(keeper, "post", post_id, reason="scam").raise_for_status()
    return find_open_case(editor, "post", post_id)["caseId"]


def test_unreported_item_has_no_open_case(editor, post_id):
    assert find_open_case(editor, "post", post_id) == {"caseId": None, "reportCount": 0}


def test_reported_post_stays_visible(keeper, post_id):
    send_report(keeper, "post", post_id).raise_for_status()

    assert list_field(keeper, "/posts", "id") == [post_id]


def test_concurrent_reports_count_once_for_each_user(client, editor, post_id):
    users = [create_keeper(client) for _ in range(3)]

    map_concurrently(lambda user: send_report(user, "post", post_id).raise_for_status(), users * 4)

    assert find_open_case(editor, "post", post_id)["reportCount"] == 3


@pytest.mark.parametrize("target_type", ReportTargetType)
def test_report_rejects_unknown_target(keeper, target_type):
    assert get_error(send_report(keeper, target_type, str(uuid4()))) == (404, "report_target_not_found")


def test_report_rejects_own_item(breeder, post_id):
    assert get_error(send_report(breeder, "post", post_id)) == (422, "own_content_report")


def test_reports_are_rate_limited(keeper, breeder, post_id, runtime):
    runtime.settings.rate_limits.report = "1/hour"
    send_report(keeper, "post", post_id)

    assert get_error(send_report(keeper, "user", breeder.user_id)) == (429, "rate_limit_exceeded")


def test_queue_shows_content_with_reason_counts(client, editor_tool, post_id):
    for reason in ("scam", "scam", "animal_welfare"):
        send_report(create_keeper(client), "post", post_id, reason=reason)

    html = editor_tool.get("/editor/reports").text

    for expected_text in ("Wire me the money", "3 reports", "Scam or fraud × 2", "Animal welfare × 1"):
        assert expected_text in html


@pytest.mark.usefixtures("case_id")
def test_queue_marks_deleted_item(breeder, editor_tool, post_id):
    breeder.delete(f"/posts/{post_id}").raise_for_status()

    assert "This has been deleted since it was reported." in editor_tool.get("/editor/reports").text


def test_repeated_report_does_not_reopen_dismissed_case(keeper, editor, editor_tool, post_id, case_id):
    editor_tool.submit_form(f"/editor/reports/{case_id}/dismiss")

    send_report(keeper, "post", post_id).raise_for_status()

    assert find_open_case(editor, "post", post_id)["caseId"] is None


def test_new_reporter_reopens_dismissed_case(client, editor, editor_tool, post_id, case_id):
    editor_tool.submit_form(f"/editor/reports/{case_id}/dismiss")

    send_report(create_keeper(client), "post", post_id)

    assert find_open_case(editor, "post", post_id) == {"caseId": case_id, "reportCount": 2}


def test_late_dismissal_keeps_hidden_item_restorable(editor, editor_tool, post_id):
    case_id = hide_item(editor, "post", post_id)

    editor_tool.submit_form(f"/editor/reports/{case_id}/dismiss")

    assert "Unhide" in editor_tool.get("/editor/reports?status=hidden").text


def test_non_editor_cannot_hide(keeper, case_id):
    assert get_error(keeper.post(f"/moderation/cases/{case_id}/hide")) == (403, "editor_required")


def test_non_editor_cannot_look_up_case(keeper, post_id):
    response = keeper.get("/moderation/open-case", params={"targetType": "post", "targetId": post_id})

    assert get_error(response) == (403, "editor_required")
