from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Response

from lamella.core.dependencies import CurrentTransaction
from lamella.core.pagination import PageParameters
from lamella.editor.authentication import CSRF_CHECK, EDITOR_CHECK
from lamella.editor.rendering import EditorRoute, Renderer, create_redirect
from lamella.moderation.models import CaseStatus
from lamella.moderation.queue import list_queue
from lamella.workflows import case_decisions

router = APIRouter(prefix="/editor/reports", route_class=EditorRoute, dependencies=[EDITOR_CHECK])


class QueueParameters(PageParameters):
    status: CaseStatus = CaseStatus.OPEN
    notice: Literal["hidden", "dismissed", "unhidden"] | None = None


@router.get("")
def show_report_queue(
    page: Annotated[QueueParameters, Query()], renderer: Renderer, transaction: CurrentTransaction
) -> Response:
    entries, next_cursor = list_queue(transaction.session, status=page.status, page=page)
    return renderer.render_page(
        "report_queue", status=page.status, notice=page.notice, entries=entries, next_cursor=next_cursor
    )


@router.post("/{case_id}/hide", dependencies=[CSRF_CHECK])
def hide_item(case_id: UUID, transaction: CurrentTransaction) -> Response:
    case_decisions.hide_case_target(transaction, case_id=case_id)
    return create_redirect("/editor/reports?notice=hidden")


@router.post("/{case_id}/dismiss", dependencies=[CSRF_CHECK])
def dismiss_reports(case_id: UUID, transaction: CurrentTransaction) -> Response:
    case_decisions.dismiss_case(transaction, case_id=case_id)
    return create_redirect("/editor/reports?notice=dismissed")


@router.post("/{case_id}/unhide", dependencies=[CSRF_CHECK])
def unhide_item(case_id: UUID, transaction: CurrentTransaction) -> Response:
    case_decisions.unhide_case_target(transaction, case_id=case_id)
    return create_redirect("/editor/reports?status=hidden&notice=unhidden")
