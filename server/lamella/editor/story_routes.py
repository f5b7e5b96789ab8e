from functools import partial
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response, UploadFile
from fastapi.concurrency import run_in_threadpool

from lamella.core.database import generate_id
from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import PageParameters
from lamella.editor.authentication import CSRF_CHECK, EDITOR_CHECK, HasCsrfToken, SignedInEditor
from lamella.editor.rendering import EditorRoute, Renderer, create_redirect, render_markdown
from lamella.editor.story_form import StoryForm, StoryFormError, validate_story_form
from lamella.media.conversion_pool import convert_image_in_pool
from lamella.media.schemas import Photo, build_photo
from lamella.media.service import check_upload_limits, store_upload
from lamella.posts import publishing
from lamella.posts.schemas import StoryKind
from lamella.posts.visibility import PostNotFoundError
from lamella.web.templating import create_html_response

router = APIRouter(prefix="/editor", route_class=EditorRoute, dependencies=[EDITOR_CHECK])
# Its route checks the session itself, because a redirect to Sign in would lose the submitted text.
save_router = APIRouter(prefix="/editor", route_class=EditorRoute)


class StoryListParameters(PageParameters):
    section: publishing.StorySection = "story"


@router.get("")
def show_story_list(
    page: Annotated[StoryListParameters, Query()], renderer: Renderer, transaction: CurrentTransaction
) -> Response:
    stories, next_cursor = publishing.list_editable_stories(transaction.session, section=page.section, page=page)
    return renderer.render_page("story_list", section=page.section, stories=stories, next_cursor=next_cursor)


@router.get("/stories/new")
def show_empty_story_form(renderer: Renderer, kind: StoryKind = "story") -> Response:
    return renderer.render_page("story_form", story_id=generate_id(), form=StoryForm(kind=kind))


@router.get("/stories/{story_id}")
def show_story_form(
    story_id: UUID, renderer: Renderer, transaction: CurrentTransaction, notice: Literal["saved"] | None = None
) -> Response:
    story = publishing.find_story(transaction.session, story_id=story_id)
    if story is None:
        raise PostNotFoundError(story_id)
    form = StoryForm.from_story(transaction.session, story)
    return renderer.render_page("story_form", story_id=story_id, form=form, story=story, notice=notice)


@save_router.post("/stories/{story_id}")
def save_story(
    story_id: UUID,
    form: Annotated[StoryForm, Form()],
    renderer: Renderer,
    transaction: CurrentTransaction,
    has_csrf_token: HasCsrfToken,
) -> Response:
    session, editor = transaction.session, renderer.editor
    render_form = partial(renderer.render_page, "story_form", story_id=story_id, form=form)
    if editor is None or not has_csrf_token:
        return render_form(status_code=403, notice="session_expired" if editor is None else "page_expired")

    # The lock keeps the stored cover in use while the form repeats it.
    stored_story = publishing.find_story(session, story_id=story_id, for_update=True)
    try:
        content = validate_story_form(session, form=form, editor=editor, story=stored_story)
    except StoryFormError as error:
        return render_form(status_code=422, story=stored_story, notice="invalid", errors=error.messages_by_field)

    story = publishing.save_story(transaction, story_id=story_id, editor_id=editor.id, content=content)
    if form.intent == "publish":
        publishing.publish_story(transaction, story=story)
    else:
        publishing.unpublish_story(session, story=story)
    return create_redirect(f"/editor/stories/{story_id}?notice=saved")


@router.post("/stories/{story_id}/delete", dependencies=[CSRF_CHECK])
def delete_story(story_id: UUID, transaction: CurrentTransaction) -> Response:
    publishing.delete_story(transaction.session, story_id=story_id)
    return create_redirect("/editor?section=drafts")


@router.post("/preview", dependencies=[CSRF_CHECK])
def render_preview(body: Annotated[str, Form()] = "") -> Response:
    return create_html_response(render_markdown(body))


@router.post("/covers", status_code=201, dependencies=[CSRF_CHECK])
async def upload_cover(file: UploadFile, editor: SignedInEditor, transaction: CurrentTransaction) -> Photo:
    await run_in_threadpool(check_upload_limits, transaction.runtime, owner_id=editor.id, byte_count=file.size or 0)
    image = await convert_image_in_pool(file.file)
    stored_photo = await run_in_threadpool(store_upload, transaction, owner_id=editor.id, image=image)
    return build_photo(stored_photo, public_url="")
