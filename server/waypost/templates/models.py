from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.clock import get_now
from waypost.core.database import Base
from waypost.organisations.models import Organisation


class TemplateStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    ARCHIVED = "archived"


class TemplateContent:
    """The columns that publishing copies from the working copy into a version."""

    name: Mapped[str]
    fields: Mapped[list[dict[str, Any]]]
    consent_notice: Mapped[str]


class Template(TemplateContent, Base):
    """The editor's working copy, and the settings that apply to all versions."""

    __tablename__ = "templates"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), index=True)
    status: Mapped[str] = mapped_column(default=TemplateStatus.DRAFT)
    # The latest published version, or 0 before the first.
    version: Mapped[int] = mapped_column(default=0)
    has_unpublished_changes: Mapped[bool] = mapped_column(default=True)
    allowed_group_ids: Mapped[list[UUID]]
    retention_days: Mapped[int | None]
    # Set while the submissions' derived columns predate a change of a field's personal mark.
    reclassification_due_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now)


class TemplateVersion(TemplateContent, Base):
    """Never updated or deleted, so phones cache it indefinitely."""

    __tablename__ = "template_versions"

    template_id: Mapped[UUID] = mapped_column(ForeignKey(Template.id), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    published_at: Mapped[datetime] = mapped_column(default=get_now)
