"""An account is deleted while another transaction, which already holds locks, is about to refer to it."""

import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from lamella.chat import conversations
from lamella.search import alerts
from tests.support.chats import create_message, list_message_texts
from tests.support.listings import create_listing
from tests.support.posts import list_field

LOCK_WAIT_COUNT = text(
    "SELECT COUNT(*) FROM information_schema.innodb_trx JOIN information_schema.processlist"
    " ON id = trx_mysql_thread_id WHERE trx_state = 'LOCK WAIT' AND db = DATABASE()"
)
# InnoDB refreshes innodb_trx only if it was not read for 0.1 seconds.
POLL_INTERVAL_SECONDS = 0.3


@pytest.fixture
def delete_account_before(runtime, monkeypatch):
    """Return a function that makes `module.function_name` start the deletion of `user` and continue once it waits."""

    def is_waiting_for_lock():
        with runtime.engine.connect() as connection:
            return connection.scalar(LOCK_WAIT_COUNT) > 0

    def patch_function(module, function_name, *, user):
        function = getattr(module, function_name)

        def call_during_deletion(*arguments, **keyword_arguments):
            deletions.append(executor.submit(user.delete, "/me"))
            while not deletions[0].done() and not is_waiting_for_lock():
                time.sleep(POLL_INTERVAL_SECONDS)
            return function(*arguments, **keyword_arguments)

        deletions = []
        monkeypatch.setattr(module, function_name, call_during_deletion)
        return lambda: deletions[0].result()

    with ThreadPoolExecutor() as executor:
        yield patch_function


def test_deletion_waits_for_incoming_message(keeper, breeder, delete_account_before):
    listing = create_listing(breeder)
    wait_for_deletion = delete_account_before(conversations, "record_last_message", user=breeder)

    create_message(keeper, breeder, "Hello", listingId=listing["id"])

    assert wait_for_deletion().status_code == 204
    assert list_message_texts(keeper, breeder) == ["Hello"]


def test_deletion_waits_for_alert_of_own_listing(runtime, keeper, breeder, delete_account_before):
    keeper.post("/saved-searches", json={"filters": {"species": "crested_gecko"}}).raise_for_status()
    create_listing(breeder)
    wait_for_deletion = delete_account_before(alerts, "_notify_recipients", user=breeder)

    alerts.send_listing_alerts(runtime)

    assert wait_for_deletion().status_code == 204
    assert list_field(keeper, "/notifications", "id") == []
