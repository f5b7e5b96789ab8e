from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from lamella.accounts.dependencies import CurrentUser, require_editor
from lamella.core.dependencies import CurrentTransaction
from lamella.moderation import service
from lamella.moderation.schemas import OpenCaseLookup, ReportCreate, ReportTarget
from lamella.workflows import case_decisions

PathId = Annotated[UUID, Path(alias="id")]

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=204)
def create_report(body: ReportCreate, user: CurrentUser, transaction: CurrentTransaction) -> None:
    service.create_report(transaction, reporter_id=user.id, values=body)


@router.get("/moderation/open-case", dependencies=[Depends(require_editor)])
def find_open_case(target: Annotated[ReportTarget, Query()], transaction: CurrentTransaction) -> OpenCaseLookup:
    return service.find_open_case(transaction.session, target=target)


@router.post("/moderation/cases/{id}/hide", status_code=204, dependencies=[Depends(require_editor)])
def hide_case_target(case_id: PathId, transaction: CurrentTransaction) -> None:
    case_decisions.hide_case_target(transaction, case_id=case_id)
