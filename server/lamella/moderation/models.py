from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lamella.core.database import TABLE_OPTIONS, Base, generate_id


class ReportTargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    REVIEW = "review"
    LISTING = "listing"
    MESSAGE = "message"
    USER = "user"


class ReportReason(StrEnum):
    SCAM = "scam"
    ANIMAL_WELFARE = "animal_welfare"
    HARASSMENT = "harassment"
    MISLEADING = "misleading"
    SPAM = "spam"
    OTHER = "other"


class CaseStatus(StrEnum):
    OPEN = "open"
    HIDDEN = "hidden"
    DISMISSED = "dismissed"


class ModerationCase(Base):
    """A reported item, which is one entry of the editors' queue however many reports it has."""

    __tablename__ = "moderation_case"
    __table_args__ = (
        UniqueConstraint("target_type", "target_id"),
        Index("ix_moderation_case_queue", "status", "status_changed_at", "id"),
        TABLE_OPTIONS,
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    target_type: Mapped[ReportTargetType]
    # No foreign key, because the table depends on `target_type`. A case outlives its item.
    target_id: Mapped[UUID]
    status: Mapped[CaseStatus] = mapped_column(default=CaseStatus.OPEN)
    status_changed_at: Mapped[datetime]


class Report(Base):
    __tablename__ = "report"
    __table_args__ = (UniqueConstraint("case_id", "reporter_id"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id)
    case_id: Mapped[UUID] = mapped_column(ForeignKey("moderation_case.id", ondelete="CASCADE"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(Text)
