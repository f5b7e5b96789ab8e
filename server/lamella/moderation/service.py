from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from lamella.accounts.locking import lock_user_by_email
from lamella.core.errors import ConflictError, InvalidInputError, NotFoundError
from lamella.core.runtime import Transaction
from lamella.moderation.models import CaseStatus, ModerationCase, Report
from lamella.moderation.schemas import OpenCaseLookup, ReportCreate, ReportTarget
from lamella.moderation.targets import find_reportable_item


def create_report(transaction: Transaction, *, reporter_id: UUID, values: ReportCreate) -> None:
    """Add a report to the case of its target. A new reporter reopens a dismissed case; a repeat changes nothing."""
    session, runtime = transaction.session, transaction.runtime
    runtime.rate_limiter.check_rate(runtime.settings.rate_limits.report, action="report", subject=reporter_id)
    item = find_reportable_item(session, target_type=values.target_type, target_id=values.target_id)
    if item is None or not item.is_visible_to(reporter_id):
        raise NotFoundError("report_target_not_found", f"{values.target_type} target_id={values.target_id} not found")
    if item.owner_id == reporter_id:
        raise InvalidInputError("own_content_report", f"reporter_id={reporter_id} owns target_id={values.target_id}")

    case = _lock_or_create_case(transaction, target=values)
    if session.scalar(select(Report.id).filter_by(case_id=case.id, reporter_id=reporter_id)):
        return
    session.add(Report(case_id=case.id, reporter_id=reporter_id, reason=values.reason, details=values.details))
    if case.status == CaseStatus.DISMISSED:
        set_case_status(transaction, case=case, status=CaseStatus.OPEN)
    session.flush()


def find_open_case(session: Session, *, target: ReportTarget) -> OpenCaseLookup:
    case_id = session.scalar(
        select(ModerationCase.id).filter_by(
            target_type=target.target_type, target_id=target.target_id, status=CaseStatus.OPEN
        )
    )
    report_count = session.scalars(select(func.count()).where(Report.case_id == case_id)).one()
    return OpenCaseLookup(case_id=case_id, report_count=report_count)


def lock_case(session: Session, *, case_id: UUID) -> ModerationCase:
    case = session.get(ModerationCase, case_id, with_for_update=True)
    if case is None:
        raise NotFoundError("case_not_found", f"case_id={case_id} does not exist")
    return case


def set_case_status(transaction: Transaction, *, case: ModerationCase, status: CaseStatus) -> None:
    case.status = status
    case.status_changed_at = transaction.now


def grant_editor(session: Session, *, email: str) -> None:
    """Make the account of `email` an editor. Sign-up by password does not prove an address, so it must be verified."""
    user = lock_user_by_email(session, email=email)
    if not user.is_email_verified:
        raise ConflictError("email_not_verified", f"email={email} is not verified; sign in once with a one-time code")
    user.is_editor = True


def _lock_or_create_case(transaction: Transaction, *, target: ReportTarget) -> ModerationCase:
    key = {"target_type": target.target_type, "target_id": target.target_id}
    # The update changes nothing. It locks the existing row, which serializes concurrent reports of one item.
    transaction.session.execute(
        insert(ModerationCase)
        .values(**key, status_changed_at=transaction.now)
        .on_duplicate_key_update(id=ModerationCase.id)
    )
    return transaction.session.scalars(select(ModerationCase).filter_by(**key)).one()
