"""Published stories and column articles, as the app reads them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased, defer, load_only

from lamella.accounts.models import HAS_PUBLIC_SHOP, User
from lamella.accounts.user_summary import USER_SUMMARY_COLUMNS, build_user_summary
from lamella.core.pagination import Page, split_page
from lamella.core.runtime import Transaction
from lamella.media.schemas import build_first_photo
from lamella.posts.feed_page import select_feed_page
from lamella.posts.models import Post, PostKind
from lamella.posts.schemas import Story, StoryPageParameters, StorySummary
from lamella.posts.visibility import PostNotFoundError

_Author = aliased(User)
_STORIES_WITH_BREEDER = (
    select(Post, User)
    .prefix_with("STRAIGHT_JOIN")
    .outerjoin_from(Post, _Author, (_Author.id == Post.author_id) & ~_Author.hidden)
    .outerjoin(User, (User.id == Post.featured_breeder_id) & HAS_PUBLIC_SHOP)
    .where(Post.kind != PostKind.LOUNGE, ~Post.is_draft)
    .options(load_only(*USER_SUMMARY_COLUMNS))
)


def list_stories(transaction: Transaction, *, page: StoryPageParameters) -> Page[StorySummary]:
    stories = _STORIES_WITH_BREEDER.where(Post.kind == page.kind).options(defer(Post.body, raiseload=True))
    rows = transaction.session.execute(select_feed_page(stories, page)).all()
    page_rows, next_cursor = split_page(
        rows, limit=page.limit, get_sort_key=lambda row: (row.Post.published_at, row.Post.id)
    )
    items = [_build_summary(transaction, post, breeder) for post, breeder in page_rows]
    return Page(items=items, next_cursor=next_cursor)


def load_story(transaction: Transaction, *, story_id: UUID) -> Story:
    row = transaction.session.execute(_STORIES_WITH_BREEDER.add_columns(_Author).where(Post.id == story_id)).first()
    if row is None:
        raise PostNotFoundError(story_id)
    post, breeder, author = row
    return Story(
        **dict(_build_summary(transaction, post, breeder)),
        body=post.body,
        author=author and build_user_summary(author, public_url=transaction.public_url),
    )


def _build_summary(transaction: Transaction, post: Post, breeder: User | None) -> StorySummary:
    return StorySummary(
        id=post.id,
        kind=post.kind.value,
        title=post.title,
        summary=post.summary,
        cover=build_first_photo(post.photos, public_url=transaction.public_url),
        reading_minutes=post.reading_minutes,
        published_at=post.published_at,
        featured_breeder=breeder and build_user_summary(breeder, public_url=transaction.public_url),
    )
