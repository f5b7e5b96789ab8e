"""Each kind of use keeps a photo through the cleanup."""

import inspect
from pathlib import Path

import pytest

from lamella.core.database import Base
from lamella.media.references import PHOTO_COLUMNS
from tests.support.breeders import set_user_hidden, update_shop
from tests.support.chats import create_message
from tests.support.editor_tool import open_editor_tool
from tests.support.photos import run_photo_cleanup, upload_photo
from tests.support.posts import create_editor, create_post, hide_item
from tests.support.records import create_animal


@pytest.fixture
def is_kept(runtime, clock, client):
    def check_photo(photo_url):
        run_photo_cleanup(runtime, clock)
        return client.get(photo_url).status_code == 200

    return check_photo


def list_stored_photo_attributes():
    return {
        f"{mapper.class_.__name__}.{name}"
        for mapper in Base.registry.mappers
        for model_class in mapper.class_.__mro__
        for name, annotation in inspect.get_annotations(model_class).items()
        if "StoredPhoto" in str(annotation)
    }


def test_photo_columns_lists_every_column_that_stores_a_photo():
    listed_attributes = {str(photo_column) for photo_column, _ in PHOTO_COLUMNS}

    # The cleanup clears a notification's copy instead.
    assert list_stored_photo_attributes() - listed_attributes == {"Notification.photo"}


@pytest.mark.parametrize("field", ["avatarUrl", "coverUrl"])
def test_profile_photo_of_hidden_user_is_kept(runtime, breeder, is_kept, field):
    account = update_shop(breeder, **{field: upload_photo(breeder)["url"]})
    set_user_hidden(runtime, breeder, hidden=True)

    assert is_kept(account[field])


def test_photo_of_deceased_animal_is_kept(breeder, is_kept):
    animal = create_animal(breeder, status="deceased", photoUrls=[upload_photo(breeder)["url"]])

    assert is_kept(animal["photos"][0]["url"])


def test_photo_of_hidden_post_is_kept(keeper, editor, is_kept):
    post = create_post(keeper, photoUrls=[upload_photo(keeper)["url"]])
    hide_item(editor, "post", post["id"])

    assert is_kept(post["photos"][0]["url"])


def test_photo_of_hidden_message_is_kept(keeper, breeder, editor, is_kept):
    message = create_message(keeper, breeder, photoUrl=upload_photo(keeper)["url"])
    hide_item(editor, "message", message["id"], reporter=breeder)

    assert is_kept(message["photo"]["url"])


def test_photo_sent_to_deleted_account_is_kept(keeper, breeder, is_kept):
    message = create_message(keeper, breeder, photoUrl=upload_photo(keeper)["url"])
    breeder.delete("/me").raise_for_status()

    assert is_kept(message["photo"]["url"])


def test_photo_is_kept_while_one_of_two_uses_remains(breeder, is_kept):
    photo_url = upload_photo(breeder)["url"]
    create_animal(breeder, photoUrls=[photo_url])
    post = create_post(breeder, photoUrls=[photo_url])
    breeder.delete(f"/posts/{post['id']}").raise_for_status()

    assert is_kept(photo_url)


def test_cover_of_story_draft_is_kept(editor_tool, is_kept):
    cover_url = editor_tool.upload_cover()
    editor_tool.save_story(intent="save_draft", cover_url=cover_url)

    assert is_kept(cover_url)


def test_cover_on_story_of_deleted_editor_is_kept(client, editor, editor_tool, is_kept):
    other_editor_tool = open_editor_tool(client, create_editor(client))
    cover_url = other_editor_tool.upload_cover()
    other_editor_tool.save_story(editor_tool.save_story(), cover_url=cover_url)
    editor.delete("/me").raise_for_status()

    assert is_kept(cover_url)


@pytest.mark.parametrize(
    "markdown", ["![Juniper]({url})", "[Juniper]({thumbnailUrl})", "<http://testserver/images/{key}.webp>"]
)
def test_photo_linked_in_story_text_is_kept(breeder, editor_tool, is_kept, markdown):
    photo = upload_photo(breeder)
    editor_tool.save_story(kind="column", body=markdown.format(**photo, key=Path(photo["url"]).stem))

    assert is_kept(photo["url"])
