from datetime import datetime

import pytest

from lamella.notifications.egg_reminders import send_egg_reminders
from tests.support.concurrency import map_concurrently
from tests.support.records import create_clutch, patch_clutch, patch_egg


@pytest.fixture(autouse=True)
def clutch(breeder):
    """Two eggs that are expected to hatch on 2026-06-30."""
    return create_clutch(breeder, laidOn="2026-05-01")


@pytest.fixture
def run_job_at(runtime, clock, push_sender):
    def run_job(timestamp):
        """Return the details of the reminders that this run pushed."""
        clock.now = datetime.fromisoformat(timestamp)
        push_sender.sent_pushes.clear()
        send_egg_reminders(runtime)
        return [push.payload["eggReminder"] for push in push_sender.sent_pushes]

    return run_job


@pytest.mark.parametrize(
    ("time_zone", "minute_before", "due_time", "lead_days"),
    [
        ("Asia/Seoul", "2026-06-26T23:59Z", "2026-06-27T00:00Z", 3),
        ("Asia/Seoul", "2026-06-29T23:59Z", "2026-06-30T00:00Z", 0),
        ("America/Los_Angeles", "2026-06-27T15:59Z", "2026-06-27T16:00Z", 3),
        ("America/Los_Angeles", "2026-06-30T15:59Z", "2026-06-30T16:00Z", 0),
        ("Pacific/Auckland", "2026-06-26T20:59Z", "2026-06-26T21:00Z", 3),
    ],
)
def test_reminder_comes_at_nine_local_time(run_job_at, breeder, time_zone, minute_before, due_time, lead_days):
    breeder.patch("/me", json={"timeZone": time_zone})

    assert run_job_at(minute_before) == []
    assert run_job_at(due_time) == [{"expectedHatch": "2026-06-30", "leadDays": lead_days, "eggCount": 2}]


def test_daily_runs_send_two_reminders(run_job_at):
    reminded_days = [day for day in range(25, 31) if run_job_at(f"2026-06-{day}T09:00Z")]

    assert reminded_days == [27, 30]


def test_reminder_names_parents(run_job_at, breeder):
    run_job_at("2026-06-27T09:00Z")

    assert breeder.get("/notifications").json()["items"][0]["text"] == "Atlas × Pearl"


def test_concurrent_jobs_send_one_reminder(runtime, clock, push_sender):
    clock.now = datetime.fromisoformat("2026-06-30T09:00Z")

    map_concurrently(send_egg_reminders, [runtime] * 4)

    assert len(push_sender.sent_pushes) == 1


def test_missed_early_reminder_is_sent_late(run_job_at):
    assert [reminder["leadDays"] for reminder in run_job_at("2026-06-29T14:00Z")] == [3]


def test_only_latest_of_two_missed_reminders_is_sent(run_job_at):
    assert [reminder["leadDays"] for reminder in run_job_at("2026-07-02T14:00Z")] == [0]


def test_reminder_is_dropped_once_eggs_are_overdue(run_job_at):
    assert run_job_at("2026-07-15T09:00Z") == []


def test_toggle_off_suppresses_reminder(run_job_at, breeder):
    breeder.patch("/me/notification-prefs", json={"eggs": False})

    assert run_job_at("2026-06-30T09:00Z") == []


@pytest.mark.parametrize("status", ["hatched", "infertile", "failed"])
def test_resolved_eggs_get_no_reminder(run_job_at, breeder, clutch, status):
    for egg_id in clutch["eggIds"]:
        patch_egg(breeder, egg_id, status=status).raise_for_status()

    assert run_job_at("2026-06-30T09:00Z") == []


def test_reminder_counts_incubating_eggs_only(run_job_at, breeder, clutch):
    patch_egg(breeder, clutch["eggIds"][0], status="infertile")

    assert [reminder["eggCount"] for reminder in run_job_at("2026-06-30T09:00Z")] == [1]


def test_deleted_clutch_gets_no_reminder(run_job_at, breeder, clutch):
    breeder.delete(f"/clutches/{clutch['id']}").raise_for_status()

    assert run_job_at("2026-06-30T09:00Z") == []


def test_rescheduled_clutch_is_reminded_of_new_date(run_job_at, breeder, clutch):
    run_job_at("2026-06-27T09:00Z")

    patch_clutch(breeder, clutch["id"], incubationDays=70)

    assert run_job_at("2026-06-30T09:00Z") == []
    assert [reminder["expectedHatch"] for reminder in run_job_at("2026-07-07T09:00Z")] == ["2026-07-10"]
