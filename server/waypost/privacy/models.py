from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.clock import get_now
from waypost.core.database import Base
from waypost.organisations.models import Organisation


class PrivacyLogEntry(Base):
    """The audit entry of an export, an erasure or a retention run. It holds no personal value."""

    __tablename__ = "privacy_log_entries"
    __table_args__ = (Index(None, "org_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    action: Mapped[str]
    # A user or an API key. None for a retention run.
    actor_id: Mapped[UUID | None]
    # The masked contact, or the template's name for a retention run.
    subject: Mapped[str]
    submission_count: Mapped[int]
    # Maps each submission id to its RowIds.
    row_ids_by_submission_id: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
