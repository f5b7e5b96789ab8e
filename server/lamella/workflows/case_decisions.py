"""An editor's decisions on a reported item. The feature that owns the item does the hiding."""

from uuid import UUID

from lamella.core.runtime import Transaction
from lamella.moderation.models import CaseStatus
from lamella.moderation.service import lock_case, set_case_status


def hide_case_target(transaction: Transaction, *, case_id: UUID) -> None:
    case = lock_case(transaction.session, case_id=case_id)
    set_case_status(transaction, case=case, status=CaseStatus.HIDDEN)
