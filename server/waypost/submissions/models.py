from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.database import Base
from waypost.organisations.models import Organisation
from waypost.templates.models import TemplateVersion
from waypost.users.models import User


class Submission(Base):
    """The current revision of a submission, with the columns derived from its values."""

    __tablename__ = "submissions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["template_id", "template_version"],
            [TemplateVersion.template_id, TemplateVersion.version],
        ),
        Index(None, "org_id", "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
        # The included columns let the data views' counts and clusters use an index-only scan.
        Index(
            None,
            "template_id",
            "created_at",
            "id",
            postgresql_include=["org_id", "author_id", "deleted_at", "lat", "lng"],
        ),
        Index(
            "ix_submissions_retention",
            "template_id",
            "created_at",
            postgresql_where=text("has_personal_values"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    template_id: Mapped[UUID]
    template_version: Mapped[int]
    # No foreign key: a task that was deleted meanwhile must not reject its submission.
    task_id: Mapped[UUID | None]
    revision_id: Mapped[UUID]
    # The API calls this `values`, which is a method name on SQLAlchemy's column collections.
    answers: Mapped[dict[str, Any]]
    title: Mapped[str]
    score: Mapped[float | None]
    media_ids: Mapped[list[UUID]]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    place_id: Mapped[UUID | None]
    place_name: Mapped[str | None]
    search_text: Mapped[str]
    # True while any revision holds a personal answer.
    has_personal_values: Mapped[bool]
    consented_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    received_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]


class SubmissionRevision(Base):
    __tablename__ = "submission_revisions"

    submission_id: Mapped[UUID] = mapped_column(ForeignKey(Submission.id), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    answers: Mapped[dict[str, Any]]
    updated_at: Mapped[datetime]
    received_at: Mapped[datetime]
    # True for a revision that lost against a concurrent edit.
    is_conflict: Mapped[bool] = mapped_column(server_default="false")


class SubmissionChange(Base):
    """A submission's position in its organisation's change feed."""

    __tablename__ = "submission_changes"
    __table_args__ = (Index(None, "org_id", "sequence_number"),)

    submission_id: Mapped[UUID] = mapped_column(ForeignKey(Submission.id), primary_key=True)
    org_id: Mapped[UUID]
    # None from each write until the feed is next read.
    sequence_number: Mapped[int | None] = mapped_column(BigInteger)
