"""Periodic work. Every process runs every job, so a job claims its rows with SKIP LOCKED."""

import logging
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from apscheduler.schedulers.background import BackgroundScheduler

from lamella.core.runtime import Runtime
from lamella.core.services import get_utc_now


@dataclass(frozen=True)
class Job:
    function: Callable[[Runtime], None]
    interval_seconds: int


@contextmanager
def run_scheduler(runtime: Runtime, jobs: Iterable[Job]) -> Iterator[None]:
    """Run each of `jobs` at once, which catches up after downtime, and then at its interval."""
    # The scheduler warns at each interval that a long job outlasts. The executor's logger reports a job's errors.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    scheduler = BackgroundScheduler(timezone="UTC", job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            job.function, "interval", args=[runtime], seconds=job.interval_seconds, next_run_time=get_utc_now()
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
