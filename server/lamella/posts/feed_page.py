from lamella.core.pagination import PageParameters, SelectT
from lamella.core.time_pagination import select_latest_page
from lamella.posts.models import Post


def select_feed_page(statement: SelectT, page: PageParameters) -> SelectT:
    # Without the hint MariaDB reads the index from the newest post instead of seeking to the cursor.
    hinted_statement = statement.with_hint(Post, "FORCE INDEX (ix_post_feed)")
    return select_latest_page(hinted_statement, Post.published_at, Post.id, page)
