from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from waypost.core.schemas import ApiModel, LongText, Name
from waypost.forms.fields.registry import FieldDef
from waypost.templates.models import TemplateStatus

MAX_FIELDS = 500
MAX_VERSION = 1_000_000


class TemplateCreate(ApiModel):
    name: Name
    fields: list[FieldDef] = Field(default=[], max_length=MAX_FIELDS)
    allowed_group_ids: list[UUID] = Field(
        default=[], max_length=500, description="An empty list allows every group."
    )
    consent_notice: LongText = ""
    retention_days: int | None = Field(
        default=None, ge=1, le=36_500, description="Personal values are erased after this time."
    )

    @field_validator("fields")
    @classmethod
    def renumber_fields(cls, fields: list[FieldDef]) -> list[FieldDef]:
        """Sort by `order`. The sort is stable, so without `order` the list's own order holds."""
        sorted_fields = sorted(fields, key=lambda field: field.order)
        for index, field in enumerate(sorted_fields):
            field.order = index
        return sorted_fields


class TemplatePrecondition(ApiModel):
    base_updated_at: AwareDatetime | None = Field(
        default=None, description="The updatedAt that was edited. A stale one gets 409."
    )


class TemplateUpdate(TemplatePrecondition, TemplateCreate):
    pass


class TemplateSummary(ApiModel):
    id: UUID
    org_id: UUID
    name: str
    version: int
    status: TemplateStatus
    has_unpublished_changes: bool
    allowed_group_ids: list[UUID]
    retention_days: int | None
    updated_at: datetime


class TemplateRead(TemplateSummary):
    fields: list[FieldDef]
    consent_notice: str


class TemplateVersionRead(ApiModel):
    template_id: UUID
    version: int
    name: str
    fields: list[FieldDef]
    consent_notice: str
    published_at: datetime
