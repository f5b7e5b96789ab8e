"""The story form. It accepts any text, so that a rejected save can show that text again with its errors."""

from typing import Annotated, Literal, Self

from pydantic import AfterValidator, BaseModel
from sqlalchemy.orm import Session

from lamella.accounts.models import User
from lamella.breeders.slugs import get_breeder_by_slug
from lamella.core.errors import InvalidInputError, NotFoundError
from lamella.core.schemas import MAX_ARTICLE_LENGTH
from lamella.media.models import StoredPhoto
from lamella.media.schemas import build_photo
from lamella.media.service import resolve_optional_photo_url
from lamella.posts.models import MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH, Post, PostKind
from lamella.posts.publishing import StoryContent
from lamella.posts.schemas import StoryKind

MAX_LENGTHS = {"title": MAX_TITLE_LENGTH, "summary": MAX_SUMMARY_LENGTH, "body": MAX_ARTICLE_LENGTH}

# Browsers submit line breaks as CRLF.
FormText = Annotated[str, AfterValidator(lambda text: text.replace("\r\n", "\n").strip())]


class StoryForm(BaseModel):
    intent: Literal["save_draft", "publish"] = "save_draft"
    kind: StoryKind = "story"
    title: FormText = ""
    summary: FormText = ""
    body: FormText = ""
    cover_url: FormText = ""
    # The link or the slug of a magazine page.
    breeder_link: FormText = ""

    @classmethod
    def from_story(cls, session: Session, story: Post) -> Self:
        breeder = session.get(User, story.featured_breeder_id) if story.featured_breeder_id else None
        return cls(
            kind=story.kind.value,
            title=story.title,
            summary=story.summary,
            body=story.body,
            cover_url=_get_cover_url(story) or "",
            breeder_link=breeder.slug if breeder else "",
        )


class StoryFormError(Exception):
    def __init__(self, messages_by_field: dict[str, str]) -> None:
        super().__init__(f"invalid fields={list(messages_by_field)}")
        self.messages_by_field = messages_by_field


def validate_story_form(session: Session, *, form: StoryForm, editor: User, story: Post | None) -> StoryContent:
    """Return the content of `form`, or raise StoryFormError. `story` is the stored version, if there is one."""
    errors = _find_text_errors(form)
    breeder = cover = None
    try:
        breeder = _resolve_breeder(session, link=form.breeder_link)
    except NotFoundError:
        errors["breeder_link"] = "No breeder page has this link."
    try:
        cover = _resolve_cover(session, cover_url=form.cover_url, editor=editor, story=story)
    except InvalidInputError:
        errors["cover_url"] = "This cover is no longer available. Choose it again."
    if errors:
        raise StoryFormError(errors)
    return StoryContent(
        kind=PostKind(form.kind),
        title=form.title,
        summary=form.summary,
        body=form.body,
        cover=cover,
        featured_breeder_id=breeder.id if breeder else None,
    )


def _find_text_errors(form: StoryForm) -> dict[str, str]:
    errors = {
        name: f"Use at most {MAX_LENGTHS[name]:,} characters. This has {len(text):,}."
        for name, text in form
        if name in MAX_LENGTHS and len(text) > MAX_LENGTHS[name]
    }
    if not form.title:
        errors["title"] = "Give it a title."
    if not form.body and form.intent == "publish":
        errors["body"] = "Write the text before you publish."
    return errors


def _resolve_breeder(session: Session, *, link: str) -> User | None:
    slug = link.rstrip("/").rpartition("/")[2]
    return get_breeder_by_slug(session, slug=slug) if link else None


def _resolve_cover(session: Session, *, cover_url: str, editor: User, story: Post | None) -> StoredPhoto | None:
    # The stored cover can be the upload of another editor.
    if story and cover_url == _get_cover_url(story):
        return story.photos[0]
    return resolve_optional_photo_url(session, owner_id=editor.id, photo_url=cover_url or None)


def _get_cover_url(story: Post) -> str | None:
    return build_photo(story.photos[0], public_url="").url if story.photos else None
