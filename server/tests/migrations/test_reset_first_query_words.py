import json
from uuid import uuid4

from sqlalchemy import select

from lamella.core.migrations import upgrade_database
from lamella.search.models import SavedSearch
from tests.support.migrations import CREATED_AT, insert_row, insert_user, open_runtime_at_revision


def insert_saved_search(runtime, *, user_id, query):
    values = {"filters": json.dumps({"query": query}), "first_query_word": query.split()[0], "is_enabled": True}
    insert_row(runtime, "saved_search", id=uuid4().bytes, user_id=user_id, created_at=CREATED_AT, **values)


def test_only_words_that_search_rewrites_are_reset(runtime):
    with open_runtime_at_revision(runtime, "0004") as old_runtime:
        user_id = insert_user(old_runtime)
        for query in ("cresties", "100 het axanthic", "for sale", "lilly whites"):
            insert_saved_search(old_runtime, user_id=user_id, query=query)

        upgrade_database(old_runtime.settings.database_url)

        with old_runtime.open_transaction() as transaction:
            searches = transaction.session.scalars(select(SavedSearch)).all()
    assert {search.filters["query"]: search.first_query_word for search in searches} == {
        "cresties": None,
        "100 het axanthic": None,
        "for sale": None,
        "lilly whites": "lilly",
    }
