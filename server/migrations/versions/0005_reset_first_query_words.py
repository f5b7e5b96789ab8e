"""Reset the first query words that search now singularizes or ignores"""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    # NULL makes the search a candidate for every listing, after which its whole query is compared.
    op.execute(
        "UPDATE saved_search SET first_query_word = NULL"
        " WHERE first_query_word REGEXP '^([0-9]|pos|het)|s$|^(and|for|sale)$'"
    )
