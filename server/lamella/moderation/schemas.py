from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from lamella.core.schemas import MAX_MESSAGE_LENGTH, ApiModel
from lamella.moderation.models import ReportReason, ReportTargetType


class ReportTarget(ApiModel):
    target_type: ReportTargetType
    target_id: UUID


class ReportCreate(ReportTarget):
    reason: ReportReason
    details: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_MESSAGE_LENGTH)] = ""


class OpenCaseLookup(ApiModel):
    # None unless the item has reports that await a decision.
    case_id: UUID | None
    report_count: int
