from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.clock import get_now
from waypost.core.database import Base
from waypost.organisations.models import Organisation
from waypost.users.models import User


class NotificationKind(StrEnum):
    TASK_ASSIGNED = "taskAssigned"
    TASK_RESCHEDULED = "taskRescheduled"
    TASK_CANCELLED = "taskCancelled"
    TASK_EDIT_REPLACED = "taskEditReplaced"
    REPORT_READY = "reportReady"
    REPORT_FAILED = "reportFailed"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    kind: Mapped[str]
    title: Mapped[str]
    # A task or report id. No foreign key: the notification outlives a deleted subject.
    subject_id: Mapped[UUID]
    details: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    read_at: Mapped[datetime | None]
