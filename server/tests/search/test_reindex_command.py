from sqlalchemy import delete

from lamella.search.models import SearchMorph
from tests.support.listings import create_listing
from tests.support.search import search_names


def test_reindex_restores_missing_rows(runtime, run_command, keeper, breeder):
    create_listing(breeder, name="Juniper", morphs=["Flame"])
    with runtime.open_transaction() as transaction:
        transaction.session.execute(delete(SearchMorph))

    run_command("reindex-listings")

    assert search_names(keeper, morph="Flame") == ["Juniper"]
