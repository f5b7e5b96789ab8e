import re
from uuid import UUID

import pytest

from lamella.editor import report_routes, sign_in_routes, story_routes
from tests.support.editor_tool import EditorBrowser
from tests.support.posts import list_field


def list_requests(*routers):
    routes = [route for router in routers for route in router.routes]
    return [(method, re.sub(r"{\w+}", str(UUID(int=1)), route.path)) for route in routes for method in route.methods]


REDIRECTING_REQUESTS = list_requests(story_routes.router, report_routes.router)
ALL_REQUESTS = REDIRECTING_REQUESTS + list_requests(story_routes.save_router, sign_in_routes.router)


@pytest.fixture
def browser(client):
    return EditorBrowser(client)


def is_signed_in(browser):
    return browser.get("/editor").status_code == 200


def request_code(browser, mailer, user):
    browser.submit_form("/editor/sign-in/email", email=user.email).raise_for_status()
    return re.search(r"\d{6}", mailer.sent_mails[-1].text)[0]


@pytest.mark.parametrize(("method", "path"), REDIRECTING_REQUESTS)
def test_route_redirects_non_editor_to_sign_in(browser, keeper, method, path):
    browser.cookies["lamella_editor"] = keeper.token

    response = browser.get(path) if method == "GET" else browser.submit_form(path)

    assert response.headers["Location"] == "/editor/sign-in"


def test_non_editor_cannot_publish(browser, keeper):
    browser.cookies["lamella_editor"] = keeper.token

    assert browser.submit_story().status_code == 403
    assert list_field(keeper, "/stories", "id") == []


def test_rejected_save_does_not_reveal_draft(browser, editor_tool):
    draft_id = editor_tool.save_story(intent="save_draft", title="Secret", body="Secret")

    assert "Secret" not in browser.submit_story(draft_id).text


@pytest.mark.parametrize("path", [path for method, path in ALL_REQUESTS if method == "POST"])
def test_post_route_rejects_wrong_csrf_token(editor_tool, path):
    assert editor_tool.submit_form(path, csrf_token="wrong").status_code == 403


def test_empty_csrf_token_does_not_match_missing_cookie(editor_tool):
    del editor_tool.cookies["lamella_csrf"]

    assert editor_tool.post("/editor/preview", data={"csrf_token": ""}).status_code == 403


def test_request_from_sibling_subdomain_is_rejected(editor_tool):
    editor_tool.headers["Sec-Fetch-Site"] = "same-site"

    assert editor_tool.submit_story().status_code == 403


def test_session_cookie_is_restricted_on_https(browser, editor, runtime):
    runtime.settings.public_url = "https://lamella.example"

    attributes = browser.sign_in(editor).headers["Set-Cookie"].split("; ")[1:]

    assert attributes == ["HttpOnly", "Path=/editor", "SameSite=lax", "Secure"]


def test_sign_in_rejects_non_editor(browser, keeper):
    assert "This account isn’t an editor." in browser.sign_in(keeper).text


def test_sign_in_rejects_wrong_password(browser, editor):
    assert "That e-mail and password don’t match." in browser.sign_in(editor, password="wrong").text


def test_sign_in_shares_rate_limit_with_api(client, browser, editor, runtime):
    runtime.settings.rate_limits.sign_in_by_email = "1/hour"
    client.post("/auth/sign-in", json={"email": editor.email, "password": "wrong"})

    assert browser.sign_in(editor).status_code == 429


def test_code_signs_editor_in(browser, editor, mailer):
    code = request_code(browser, mailer, editor)

    browser.submit_form("/editor/sign-in/code", email=editor.email, code=code)

    assert is_signed_in(browser)


def test_code_is_void_after_five_wrong_attempts(browser, editor, mailer):
    code = request_code(browser, mailer, editor)

    for attempt in ["wrong"] * 5 + [code]:
        browser.submit_form("/editor/sign-in/code", email=editor.email, code=attempt)

    assert not is_signed_in(browser)


def test_sign_out_revokes_copy_of_cookie(browser, editor_tool):
    browser.cookies["lamella_editor"] = editor_tool.cookies["lamella_editor"]

    editor_tool.submit_form("/editor/sign-out")

    assert not is_signed_in(browser)
