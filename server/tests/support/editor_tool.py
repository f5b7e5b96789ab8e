from uuid import uuid4

from fastapi.testclient import TestClient

from tests.support.photos import encode_image
from tests.support.users import PASSWORD


class EditorBrowser(TestClient):
    """A client of the web tool with its own cookies. It does not follow redirects."""

    def __init__(self, client):
        super().__init__(client.app, follow_redirects=False)
        self.portal = client.portal
        self.get("/editor/sign-in")

    def submit_form(self, path, *, files=None, **fields):
        return self.post(path, data={"csrf_token": self.cookies["lamella_csrf"], **fields}, files=files)

    def sign_in(self, user, password=PASSWORD):
        return self.submit_form("/editor/sign-in/password", email=user.email, password=password)

    def upload_cover(self):
        """Upload an image and return its URL."""
        return self.submit_form("/editor/covers", files={"file": encode_image()}).raise_for_status().json()["url"]

    def submit_story(self, story_id=None, **fields):
        defaults = {"intent": "publish", "title": "Fired up", "body": "After dark."}
        return self.submit_form(f"/editor/stories/{story_id or uuid4()}", **defaults | fields)

    def save_story(self, story_id=None, **fields):
        """Submit a story that must be accepted, and return its id."""
        story_id = story_id or uuid4()
        assert self.submit_story(story_id, **fields).status_code == 303
        return story_id


def open_editor_tool(client, editor):
    browser = EditorBrowser(client)
    assert browser.sign_in(editor).status_code == 303
    return browser
