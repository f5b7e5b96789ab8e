from lamella.core.index_hints import force_index
from lamella.core.pagination import PageParameters, SelectT
from lamella.core.time_pagination import select_latest_page
from lamella.posts.models import Post


def select_feed_page(statement: SelectT, page: PageParameters) -> SelectT:
    return select_latest_page(force_index(statement, Post, "ix_post_feed"), Post.published_at, Post.id, page)
