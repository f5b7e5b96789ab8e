import logging
from threading import Event

from dev.server_process import wait_until
from lamella.core.jobs import Job, run_scheduler


def test_job_that_outlasts_its_interval_logs_no_warning(runtime, caplog):
    is_released = Event()
    short_job_runs = []
    jobs = [
        Job(lambda _: is_released.wait(), interval_seconds=1),
        Job(lambda _: short_job_runs.append(None), interval_seconds=1),
    ]

    with run_scheduler(runtime, jobs):
        try:
            wait_until(lambda: len(short_job_runs) >= 2)
        finally:
            is_released.set()

    assert caplog.records == []


def test_job_error_is_logged(runtime, caplog):
    with run_scheduler(runtime, [Job(lambda _: 1 / 0, interval_seconds=60)]):
        wait_until(lambda: caplog.records)

    assert caplog.records[0].levelno == logging.ERROR
