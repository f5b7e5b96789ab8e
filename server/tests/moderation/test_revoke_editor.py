import pytest

from lamella.chat.connection_service import close_expired_sockets
from tests.support.credentials import sign_in_with_password
from tests.support.editor_tool import EditorBrowser
from tests.support.photos import run_photo_cleanup
from tests.support.posts import get_story
from tests.support.responses import get_error


@pytest.fixture
def revoke_editor(editor, run_command):
    return lambda: run_command("revoke-editor", editor.email)


def test_revoke_editor_keeps_the_account_without_the_role(client, editor, revoke_editor):
    revoke_editor()

    assert sign_in_with_password(client, editor.email).get("/me").json()["isEditor"] is False


def test_revoke_editor_ends_the_session_of_the_tool(editor_tool, revoke_editor):
    revoke_editor()

    assert editor_tool.submit_story().status_code == 403


def test_revoke_editor_ends_the_session_of_the_app(editor, revoke_editor):
    revoke_editor()

    assert get_error(editor.get("/me")) == (401, "invalid_token")


def test_job_closes_socket_of_former_editor(runtime, editor, open_socket, revoke_editor):
    socket = open_socket(editor.token)
    revoke_editor()

    close_expired_sockets(runtime)

    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_later_grant_revives_no_session(editor, editor_tool, revoke_editor, run_command):
    revoke_editor()

    run_command("grant-editor", editor.email)

    assert editor_tool.get("/editor").headers["location"] == "/editor/sign-in"


def test_former_editor_cannot_sign_in_to_the_tool(client, editor, revoke_editor):
    revoke_editor()

    assert EditorBrowser(client).sign_in(editor).status_code == 403


def test_cover_of_former_editor_stays(runtime, clock, keeper, editor_tool, revoke_editor):
    story_id = editor_tool.save_story(cover_url=editor_tool.upload_cover())
    revoke_editor()

    run_photo_cleanup(runtime, clock)

    assert keeper.get(get_story(keeper, story_id)["cover"]["url"]).status_code == 200


def test_story_stays_after_former_editor_deletes_the_account(client, keeper, editor, editor_tool, revoke_editor):
    story_id = editor_tool.save_story(title="Fired up", cover_url=editor_tool.upload_cover())
    revoke_editor()

    sign_in_with_password(client, editor.email).delete("/me").raise_for_status()

    story = get_story(keeper, story_id)
    assert (story["title"], story["author"], story["cover"]) == ("Fired up", None, None)


def test_revoke_editor_rejects_account_without_the_role(keeper, run_command):
    result = run_command("revoke-editor", keeper.email)

    assert "is not an editor" in result.output
    assert keeper.get("/me").status_code == 200
