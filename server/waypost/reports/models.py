from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.clock import get_now
from waypost.core.database import Base
from waypost.organisations.models import Organisation
from waypost.templates.models import Template
from waypost.users.models import User


class ReportFormat(StrEnum):
    XLSX = "xlsx"
    PDF = "pdf"
    DOCX = "docx"


class ReportStatus(StrEnum):
    PENDING = "pending"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"


class ReportFrequency(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class ReportLayout(Base):
    """A selection, order and naming of a template's columns, shared in the organisation."""

    __tablename__ = "report_layouts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), index=True)
    template_id: Mapped[UUID] = mapped_column(ForeignKey(Template.id))
    name: Mapped[str]
    columns: Mapped[list[dict[str, Any]]]


class ReportSchedule(Base):
    __tablename__ = "report_schedules"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    created_by: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    template_id: Mapped[UUID] = mapped_column(ForeignKey(Template.id))
    layout_id: Mapped[UUID | None] = mapped_column(ForeignKey(ReportLayout.id))
    format: Mapped[str]
    frequency: Mapped[str]
    is_active: Mapped[bool]
    # The first day of the period that the next run covers.
    next_first_day: Mapped[date]
    next_run_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class ReportJob(Base):
    __tablename__ = "report_jobs"
    __table_args__ = (
        Index(None, "requested_by", "created_at", "id"),
        Index(None, "claimable_at", postgresql_where=text("claimable_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    requested_by: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    template_id: Mapped[UUID] = mapped_column(ForeignKey(Template.id), index=True)
    template_name: Mapped[str]
    first_day: Mapped[date]
    last_day: Mapped[date]
    # The time zone and the layout are copied, so that later edits do not change the job.
    time_zone: Mapped[str]
    layout_name: Mapped[str | None]
    layout_columns: Mapped[list[dict[str, Any]]]
    format: Mapped[str]
    is_scheduled: Mapped[bool] = mapped_column(default=False)
    status: Mapped[str] = mapped_column(default=ReportStatus.PENDING)
    error_code: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    lease_id: Mapped[UUID | None]
    # The next attempt of a pending job, or the lease expiry of a running one. Otherwise None.
    claimable_at: Mapped[datetime | None] = mapped_column(default=get_now)
    # The rights that the stored file's content needed.
    required_rights: Mapped[list[str]] = mapped_column(default=list)
    submission_count: Mapped[int | None]
    bytes: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    finished_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def file_key(self) -> str:
        return f"reports/{self.org_id}/{self.id}"

    def mark_pending(self, claimable_at: datetime) -> None:
        self.status = ReportStatus.PENDING
        self.claimable_at = claimable_at
        self.lease_id = self.error_code = self.finished_at = None

    def mark_finished(self, error_code: str | None = None) -> None:
        self.status = ReportStatus.FAILED if error_code else ReportStatus.READY
        self.error_code = error_code
        self.finished_at = get_now()
        self.lease_id = self.claimable_at = None
