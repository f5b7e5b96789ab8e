"""Every place that keeps an upload in use. Hidden rows and drafts count, because they can be shown again."""

import re
from collections.abc import Collection, Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from lamella.accounts.models import User
from lamella.breeding.models import Animal
from lamella.chat.models import Message
from lamella.posts.models import STORY_KINDS, Post

# (photo column, column with the uploader's id). The photos of a column that is missing here would be deleted.
PHOTO_COLUMNS: list[tuple[InstrumentedAttribute[Any], InstrumentedAttribute[Any]]] = [
    (User.avatar, User.id),
    (User.cover, User.id),
    (Animal.photos, Animal.owner_id),
    (Post.photos, Post.author_id),
    (Message.photo, Message.sender_id),
]
# The file name of a photo, or of an image derived from it.
FILE_NAME_PATTERN = re.compile(r"(?P<key>[0-9a-f]{32})(?:-[a-z]+)?\.webp")


def find_used_keys(session: Session, *, owner_ids: Collection[UUID]) -> set[str]:
    """Return a set that contains the key of an upload of `owner_ids` if, and only if, that upload is in use."""
    keys = set(_read_story_keys(session))
    for photo_column, owner_column in PHOTO_COLUMNS:
        keys.update(_read_column_keys(session, photo_column, condition=owner_column.in_(owner_ids)))
    return keys


def _read_story_keys(session: Session) -> Iterator[str]:
    """Yield the keys in all stories, whose cover and Markdown links need not be uploads of their author."""
    is_story = Post.kind.in_(STORY_KINDS)
    yield from _read_column_keys(session, Post.photos, condition=is_story)
    for body in session.scalars(select(Post.body).where(is_story, Post.body.contains(".webp"))):
        yield from FILE_NAME_PATTERN.findall(body)


def _read_column_keys(
    session: Session, photo_column: InstrumentedAttribute[Any], *, condition: ColumnElement[bool]
) -> Iterator[str]:
    for value in session.scalars(select(photo_column).where(condition, photo_column.is_not(None))):
        photos = value if isinstance(value, list) else [value]
        yield from (photo["key"] for photo in photos)
