"""Reminds breeders of each clutch three days before its expected hatch and on that day."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, aliased

from lamella.accounts.models import User
from lamella.breeding.models import Animal, Clutch, Egg, EggStatus, Pairing
from lamella.core.runtime import Runtime, Transaction
from lamella.notifications.models import NotificationKind, SentEggReminder
from lamella.notifications.schemas import EggReminderDetails
from lamella.notifications.service import notify_users

REMINDER_TIME = time(9)
EARLY_LEAD_DAYS = 3
# After this many days the egg tray flags the eggs as overdue, and a missed reminder is dropped.
MAX_LATE_DAYS = 14


@dataclass(frozen=True)
class DueReminder:
    owner_id: UUID
    clutch_id: UUID
    details: EggReminderDetails


def send_egg_reminders(runtime: Runtime) -> None:
    with runtime.open_transaction() as transaction:
        owner_ids = {reminder.owner_id for reminder in _find_due_reminders(transaction)}
    for owner_id in owner_ids:
        with runtime.open_transaction() as transaction:
            # Edits of eggs lock the same row, so none resolves an egg between the second read and the commit.
            claim = select(User.id).where(User.id == owner_id).with_for_update(skip_locked=True)
            if transaction.session.scalar(claim) is not None:
                for reminder in _find_due_reminders(transaction, Egg.owner_id == owner_id):
                    _send_reminder(transaction, reminder)


def _get_due_lead_days(expected_hatch: date, local_now: datetime) -> int | None:
    """Return the lead of the reminder that applies at `local_now`. The hatch day supersedes a missed early one."""
    remaining_days = (expected_hatch - local_now.date()).days
    lead_days = EARLY_LEAD_DAYS if remaining_days > 0 else 0
    due_at = datetime.combine(expected_hatch - timedelta(days=lead_days), REMINDER_TIME, local_now.tzinfo)
    return lead_days if due_at <= local_now and remaining_days >= -MAX_LATE_DAYS else None


def _find_due_reminders(transaction: Transaction, *conditions: ColumnElement[bool]) -> list[DueReminder]:
    # A local date is within one day of the UTC date.
    first_date = transaction.now.date() - timedelta(days=MAX_LATE_DAYS + 1)
    last_date = transaction.now.date() + timedelta(days=EARLY_LEAD_DAYS + 1)
    sent_lead_days = select(func.min(SentEggReminder.lead_days)).where(
        SentEggReminder.clutch_id == Egg.clutch_id, SentEggReminder.expected_hatch == Egg.expected_hatch
    )
    group_columns = (Egg.owner_id, Egg.clutch_id, Egg.expected_hatch, User.time_zone)
    statement = (
        select(*group_columns, func.count().label("egg_count"), sent_lead_days.label("sent_lead_days"))
        .join(User, User.id == Egg.owner_id)
        .where(Egg.status == EggStatus.INCUBATING, Egg.expected_hatch.between(first_date, last_date))
        .where(~Egg.is_deleted, User.is_breeder, *conditions)
        .group_by(*group_columns)
    )
    reminders = []
    for row in transaction.session.execute(statement):
        lead_days = _get_due_lead_days(row.expected_hatch, transaction.now.astimezone(ZoneInfo(row.time_zone)))
        if lead_days is not None and (row.sent_lead_days is None or lead_days < row.sent_lead_days):
            details = EggReminderDetails(
                expected_hatch=row.expected_hatch, lead_days=lead_days, egg_count=row.egg_count
            )
            reminders.append(DueReminder(owner_id=row.owner_id, clutch_id=row.clutch_id, details=details))
    return reminders


def _send_reminder(transaction: Transaction, reminder: DueReminder) -> None:
    transaction.session.add(
        SentEggReminder(
            clutch_id=reminder.clutch_id,
            expected_hatch=reminder.details.expected_hatch,
            lead_days=reminder.details.lead_days,
            owner_id=reminder.owner_id,
        )
    )
    notify_users(
        transaction,
        user_ids=[reminder.owner_id],
        kind=NotificationKind.EGG_REMINDER,
        subject_id=reminder.clutch_id,
        text=_format_parent_names(transaction.session, clutch_id=reminder.clutch_id),
        egg_reminder=reminder.details,
    )


def _format_parent_names(session: Session, *, clutch_id: UUID) -> str:
    """Return `Sire × Dam`. A deleted parent has no name and is left out."""
    sire, dam = aliased(Animal), aliased(Animal)
    statement = (
        select(sire.name, dam.name)
        .select_from(Clutch)
        .join(Pairing, Pairing.id == Clutch.pairing_id)
        .outerjoin(sire, sire.id == Pairing.male_id)
        .outerjoin(dam, dam.id == Pairing.female_id)
        .where(Clutch.id == clutch_id)
    )
    return " × ".join(name for name in session.execute(statement).one() if name)
