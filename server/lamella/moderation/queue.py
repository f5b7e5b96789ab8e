"""The editors' report queue."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, load_only

from lamella.accounts.models import User
from lamella.accounts.user_summary import USER_SUMMARY_COLUMNS
from lamella.core.index_hints import force_index
from lamella.core.pagination import PageParameters, split_page
from lamella.core.time_pagination import select_latest_page
from lamella.moderation.models import CaseStatus, ModerationCase, Report, ReportReason, ReportTargetType
from lamella.moderation.targets import ReportableItem, load_reportable_items

MAX_COUNTED_OPEN_CASES = 100


@dataclass(frozen=True)
class QueueEntry:
    case: ModerationCase
    # None if the item has been deleted.
    item: ReportableItem | None
    owner: User | None
    reports: list[Report]

    def count_reasons(self) -> list[tuple[ReportReason, int]]:
        return Counter(report.reason for report in self.reports).most_common()


def count_open_cases(session: Session) -> int:
    """Count up to MAX_COUNTED_OPEN_CASES."""
    open_cases = select(ModerationCase.id).filter_by(status=CaseStatus.OPEN).limit(MAX_COUNTED_OPEN_CASES)
    return session.scalars(select(func.count()).select_from(open_cases.subquery())).one()


def list_queue(session: Session, *, status: CaseStatus, page: PageParameters) -> tuple[list[QueueEntry], str | None]:
    """Return a page of the cases with `status`, and its next cursor."""
    statement = force_index(select(ModerationCase).filter_by(status=status), ModerationCase, "ix_moderation_case_queue")
    rows = session.scalars(select_latest_page(statement, ModerationCase.status_changed_at, ModerationCase.id, page))
    cases, next_cursor = split_page(
        rows.all(), limit=page.limit, get_sort_key=lambda case: (case.status_changed_at, case.id)
    )
    items_by_target = _load_items(session, cases)
    owners_by_id = _load_users(session, [item.owner_id for item in items_by_target.values()])
    reports_by_case_id = _load_reports(session, cases)

    entries = []
    for case in cases:
        item = items_by_target.get((case.target_type, case.target_id))
        owner = owners_by_id.get(item.owner_id) if item and item.owner_id else None
        entries.append(QueueEntry(case=case, item=item, owner=owner, reports=reports_by_case_id[case.id]))
    return entries, next_cursor


def _load_items(
    session: Session, cases: Sequence[ModerationCase]
) -> dict[tuple[ReportTargetType, UUID], ReportableItem]:
    ids_by_type = defaultdict(list)
    for case in cases:
        ids_by_type[case.target_type].append(case.target_id)
    return {
        (target_type, item.id): item
        for target_type, ids in ids_by_type.items()
        for item in load_reportable_items(session, target_type=target_type, ids=ids)
    }


def _load_users(session: Session, user_ids: list[UUID | None]) -> dict[UUID, User]:
    statement = select(User).where(User.id.in_(user_ids)).options(load_only(*USER_SUMMARY_COLUMNS))
    return {user.id: user for user in session.scalars(statement)}


def _load_reports(session: Session, cases: Sequence[ModerationCase]) -> defaultdict[UUID, list[Report]]:
    reports_by_case_id = defaultdict(list)
    statement = select(Report).where(Report.case_id.in_([case.id for case in cases])).order_by(Report.id.desc())
    for report in session.scalars(statement):
        reports_by_case_id[report.case_id].append(report)
    return reports_by_case_id
