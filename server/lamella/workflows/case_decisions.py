"""An editor's decisions on a reported item. The feature that owns the item does the hiding."""

from uuid import UUID

from lamella.accounts.locking import lock_user
from lamella.chat.hiding import set_message_hidden
from lamella.core.runtime import Transaction
from lamella.listings.service import set_listing_hidden
from lamella.moderation.models import CaseStatus, ModerationCase, ReportTargetType
from lamella.moderation.service import lock_case, set_case_status
from lamella.moderation.targets import find_reportable_item
from lamella.posts.comment_service import set_comment_hidden
from lamella.posts.lounge_service import set_post_hidden
from lamella.reviews.service import apply_author_visibility, set_review_hidden
from lamella.search.indexing import index_breeder_listings


def hide_case_target(transaction: Transaction, *, case_id: UUID) -> None:
    case = lock_case(transaction.session, case_id=case_id)
    _set_target_hidden(transaction, case=case, hidden=True)
    set_case_status(transaction, case=case, status=CaseStatus.HIDDEN)


def unhide_case_target(transaction: Transaction, *, case_id: UUID) -> None:
    case = lock_case(transaction.session, case_id=case_id)
    _set_target_hidden(transaction, case=case, hidden=False)
    set_case_status(transaction, case=case, status=CaseStatus.DISMISSED)


def dismiss_case(transaction: Transaction, *, case_id: UUID) -> None:
    case = lock_case(transaction.session, case_id=case_id)
    # If another editor has hidden the item since the page loaded, it must stay where Unhide is offered.
    if case.status == CaseStatus.OPEN:
        set_case_status(transaction, case=case, status=CaseStatus.DISMISSED)


def _set_target_hidden(transaction: Transaction, *, case: ModerationCase, hidden: bool) -> None:
    if find_reportable_item(transaction.session, target_type=case.target_type, target_id=case.target_id) is None:
        return
    match case.target_type:
        case ReportTargetType.POST:
            set_post_hidden(transaction, post_id=case.target_id, hidden=hidden)
        case ReportTargetType.COMMENT:
            set_comment_hidden(transaction, comment_id=case.target_id, hidden=hidden)
        case ReportTargetType.REVIEW:
            set_review_hidden(transaction, review_id=case.target_id, hidden=hidden)
        case ReportTargetType.LISTING:
            set_listing_hidden(transaction, listing_id=case.target_id, hidden=hidden)
        case ReportTargetType.MESSAGE:
            set_message_hidden(transaction, message_id=case.target_id, hidden=hidden)
        case ReportTargetType.USER:
            set_user_hidden(transaction, user_id=case.target_id, hidden=hidden)


def set_user_hidden(transaction: Transaction, *, user_id: UUID, hidden: bool) -> None:
    user = lock_user(transaction.session, user_id=user_id)
    user.hidden = hidden
    index_breeder_listings(transaction, breeder=user)
    apply_author_visibility(transaction, author=user)
