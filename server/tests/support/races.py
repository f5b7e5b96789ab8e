"""Starts a second transaction at a chosen step of the first one."""

from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager
from pkgutil import resolve_name

import pytest
from sqlalchemy import text

LOCK_WAIT_COUNT = text(
    "SELECT COUNT(*) FROM information_schema.innodb_trx JOIN information_schema.processlist"
    " ON id = trx_mysql_thread_id WHERE trx_state = 'LOCK WAIT' AND db = DATABASE()"
)
# InnoDB refreshes innodb_trx only if it was not read for 0.1 seconds.
POLL_INTERVAL_SECONDS = 0.3


@contextmanager
def interleave_call(runtime, concurrent_function, *, before):
    """Delay the function at the dotted path `before` until `concurrent_function` has returned or waits for a lock.

    Yield a function that waits for the result of `concurrent_function`.
    """

    def is_waiting_for_lock():
        with runtime.engine.connect() as connection:
            return connection.scalar(LOCK_WAIT_COUNT) > 0

    def call_delayed_function(*arguments, **keyword_arguments):
        # `concurrent_function` can call the same function.
        monkeypatch.undo()
        futures.append(executor.submit(concurrent_function))
        while wait(futures, timeout=POLL_INTERVAL_SECONDS).not_done:
            if is_waiting_for_lock():
                break
        return delayed_function(*arguments, **keyword_arguments)

    futures = []
    delayed_function = resolve_name(before)
    with ThreadPoolExecutor() as executor, pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(before, call_delayed_function)
        yield lambda: futures[0].result()
