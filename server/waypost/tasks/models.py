from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.clock import get_now
from waypost.core.database import Base
from waypost.organisations.models import Organisation
from waypost.places.models import Place
from waypost.templates.models import Template
from waypost.users.models import User


class TaskStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "inProgress"
    DONE = "done"
    CANCELLED = "cancelled"


OPEN_STATUSES = (TaskStatus.PLANNED, TaskStatus.IN_PROGRESS)


class Task(Base):
    """Each occurrence of a series is its own row."""

    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "org_id", "start", "id"),
        Index(None, "org_id", "status", "start"),
        Index(None, "assignee_ids", postgresql_using="gin"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    title: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    assignee_ids: Mapped[list[UUID]]
    template_id: Mapped[UUID | None] = mapped_column(ForeignKey(Template.id))
    place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Place.id, ondelete="SET NULL"), index=True
    )
    start: Mapped[datetime]
    end: Mapped[datetime]
    series_id: Mapped[UUID | None] = mapped_column(index=True)
    # Defines "following", which must not change when one occurrence is moved past another.
    series_index: Mapped[int] = mapped_column(default=0)
    recurrence: Mapped[dict[str, Any] | None]
    status: Mapped[str] = mapped_column(default=TaskStatus.PLANNED)
    completed_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    # No foreign key, because the submissions package depends on this one.
    submission_id: Mapped[UUID | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # Only edits set these, so a status change never competes with an edit.
    updated_by: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    updated_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_columns: Mapped[list[str]] = mapped_column(default=list)
