"""Stories and column articles as editors manage them. Any editor can change any of them."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session, defer

from lamella.core.pagination import PageParameters, split_page
from lamella.core.runtime import Transaction
from lamella.media.models import StoredPhoto
from lamella.notifications.service import clear_notification_photos, delete_notifications
from lamella.posts.feed_page import select_feed_page
from lamella.posts.models import STORY_KINDS, Post, PostKind, StoryBroadcast
from lamella.posts.visibility import PostNotFoundError

WORDS_PER_MINUTE = 200

StorySection = Literal["story", "column", "drafts"]


@dataclass(frozen=True)
class StoryContent:
    kind: PostKind
    title: str
    summary: str
    body: str
    cover: StoredPhoto | None = None
    featured_breeder_id: UUID | None = None


def save_story(transaction: Transaction, *, story_id: UUID, editor_id: UUID, content: StoryContent) -> Post:
    """Store `content` under `story_id`, as a draft if the id is new, and return the locked row."""
    session = transaction.session
    empty_draft = insert(Post).values(
        id=story_id,
        author_id=editor_id,
        kind=content.kind,
        body="",
        published_at=transaction.now,
        is_draft=True,
        was_ever_published=False,
    )
    session.execute(empty_draft.on_duplicate_key_update(id=Post.id))
    story = _lock_story(session, story_id=story_id)
    story.kind = content.kind
    story.title = content.title
    story.summary = content.summary
    story.body = content.body
    story.reading_minutes = math.ceil(len(content.body.split()) / WORDS_PER_MINUTE)
    story.featured_breeder_id = content.featured_breeder_id
    story.photos = [content.cover] if content.cover else []
    session.flush()
    return story


def _lock_story(session: Session, *, story_id: UUID) -> Post:
    story = find_story(session, story_id=story_id, for_update=True)
    if story is None:
        raise PostNotFoundError(story_id)
    return story


def publish_story(transaction: Transaction, *, story: Post) -> None:
    """Show the locked `story` in the app. Only its first publication dates it and queues its notifications."""
    story.is_draft = False
    if story.was_ever_published:
        return
    story.was_ever_published = True
    story.published_at = transaction.now
    if story.kind == PostKind.STORY:
        transaction.session.add(StoryBroadcast(post_id=story.id))


def unpublish_story(session: Session, *, story: Post) -> None:
    story.is_draft = True
    delete_notifications(session, subject_id=story.id)


def delete_story(session: Session, *, story_id: UUID) -> None:
    session.delete(_lock_story(session, story_id=story_id))
    delete_notifications(session, subject_id=story_id)


def detach_editor(session: Session, *, editor_id: UUID, photo_keys: Sequence[str]) -> None:
    """Keep published stories through the deletion of `editor_id`, without that author and the covers `photo_keys`."""
    stories = update(Post).where(Post.kind.in_(STORY_KINDS))
    session.execute(stories.filter_by(author_id=editor_id, was_ever_published=True).values(author_id=None))
    session.execute(stories.where(Post.photos[0, "key"].as_string().in_(photo_keys)).values(photos=[]))
    clear_notification_photos(session, photo_keys=photo_keys)


def list_editable_stories(
    session: Session, *, section: StorySection, page: PageParameters
) -> tuple[Sequence[Post], str | None]:
    """Return a page of the drafts of both kinds or the published posts of one kind, and its next cursor."""
    kinds = STORY_KINDS if section == "drafts" else [PostKind(section)]
    stories = select(Post).where(Post.kind.in_(kinds), Post.is_draft == (section == "drafts")).options(defer(Post.body))
    rows = session.scalars(select_feed_page(stories, page)).all()
    return split_page(rows, limit=page.limit, get_sort_key=lambda story: (story.published_at, story.id))


def find_story(session: Session, *, story_id: UUID, for_update: bool = False) -> Post | None:
    post = session.get(Post, story_id, with_for_update=for_update, populate_existing=True)
    return post if post and post.kind in STORY_KINDS else None
