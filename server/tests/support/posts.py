from uuid import UUID, uuid4

from sqlalchemy import update

from lamella.accounts.models import User
from lamella.posts import publishing
from lamella.posts.models import PostKind
from tests.support.users import create_keeper


def create_editor(client):
    editor = create_keeper(client, displayName="Iris")
    with client.app.state.runtime.open_transaction() as transaction:
        transaction.session.execute(
            update(User).filter_by(email=editor.email).values(is_editor=True, is_email_verified=True)
        )
    return editor


def send_post(author, **fields):
    return author.post("/posts", json={"id": str(uuid4()), "body": "First shed today", **fields})


def create_post(author, **fields):
    return send_post(author, **fields).raise_for_status().json()


def send_comment(author, post, **fields):
    return author.post(f"/posts/{post['id']}/comments", json={"id": str(uuid4()), "body": "Lovely", **fields})


def create_comment(author, post, **fields):
    return send_comment(author, post, **fields).raise_for_status().json()


def get_post(viewer, post):
    return viewer.get(f"/posts/{post['id']}").raise_for_status().json()


def get_story(viewer, story_id):
    return viewer.get(f"/stories/{story_id}").raise_for_status().json()


def list_field(viewer, path, field):
    """Return `field` of each item on the first page of the list at `path`."""
    return [item[field] for item in viewer.get(path).raise_for_status().json()["items"]]


def publish_story(editor, **fields):
    """Publish without the web tool and return the story's id. `fields` are those of StoryContent."""
    story_id = uuid4()
    defaults = {"kind": PostKind.STORY, "title": "Fired up", "summary": "", "body": "After dark."}
    content = publishing.StoryContent(**defaults | fields)
    with editor.app.state.runtime.open_transaction() as transaction:
        story = publishing.save_story(transaction, story_id=story_id, editor_id=UUID(editor.user_id), content=content)
        publishing.publish_story(transaction, story=story)
    return story_id


def send_report(reporter, target_type, target_id, **fields):
    return reporter.post(
        "/reports", json={"targetType": target_type, "targetId": target_id, "reason": "scam", **fields}
    )


def find_open_case(editor, target_type, target_id):
    parameters = {"targetType": target_type, "targetId": target_id}
    return editor.get("/moderation/open-case", params=parameters).raise_for_status().json()


def hide_item(editor, target_type, target_id, *, reporter=None):
    """Report an item, hide it and return the id of its case."""
    send_report(reporter or editor, target_type, target_id).raise_for_status()
    case_id = find_open_case(editor, target_type, target_id)["caseId"]
    editor.post(f"/moderation/cases/{case_id}/hide").raise_for_status()
    return case_id
