"""Locates a widget's fields in every version of its template."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import NamedTuple, cast
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import NotFoundError
from waypost.dashboards.schemas import SCORE_FIELD_ID, WidgetDefinition
from waypost.forms.fields.choice import ChoiceField, YesNoField
from waypost.forms.fields.numeric import NumericField
from waypost.forms.fields.registry import FieldDef
from waypost.forms.layout import FormLayout
from waypost.templates.models import Template
from waypost.templates.version_cache import load_versions

MEASURE_TYPES = (NumericField,)
OPTION_TYPES = (ChoiceField, YesNoField)


class AnswerPath(NamedTuple):
    """Where a field's answers are stored. Publishing keeps this equal across versions."""

    field_id: str
    repeat_id: str | None
    is_list: bool


class Source(NamedTuple):
    """The versions that have all of a widget's fields, and the paths of those fields."""

    versions: list[int]
    measure_path: AnswerPath | None
    option_path: AnswerPath | None


@dataclass(frozen=True)
class TemplateHistory:
    layouts_by_version: Mapping[int, FormLayout]

    def find_fields(self, field_id: str, types: tuple[type, ...]) -> dict[int, FieldDef]:
        """Map each version in which the field can be aggregated to the field, oldest first."""
        return {
            version: field
            for version, layout in self.layouts_by_version.items()
            if (field := layout.fields_by_id.get(field_id))
            and isinstance(field, types)
            and not field.is_personal
        }

    def find_path(self, fields: Mapping[int, FieldDef]) -> AnswerPath:
        version = max(fields)
        field = fields[version]
        repeat_id = self.layouts_by_version[version].get_repeat_id(field.id)
        return AnswerPath(field.id, repeat_id, is_list=field.type == "multiChoice")

    def find_source(self, definition: WidgetDefinition) -> Source | None:
        """Return None if a field of `definition` cannot be aggregated."""
        versions = set(self.layouts_by_version)
        paths: list[AnswerPath | None] = []
        references = [
            (definition.field_id, MEASURE_TYPES),
            (definition.group_field_id, OPTION_TYPES),
        ]

        for field_id, types in references:
            if field_id is None or field_id == SCORE_FIELD_ID:
                paths.append(None)
            elif fields := self.find_fields(field_id, types):
                versions &= fields.keys()
                paths.append(self.find_path(fields))
            else:
                return None
        return Source(sorted(versions), *paths)

    def get_unit(self, field_id: str | None) -> str:
        if field_id is None:
            return ""
        if field_id == SCORE_FIELD_ID:
            return "%"
        *_, latest_field = self.find_fields(field_id, MEASURE_TYPES).values()
        return cast(NumericField, latest_field).unit


async def load_history(
    session: AsyncSession, *, org_id: UUID, template_id: UUID
) -> TemplateHistory:
    latest_version = await session.scalar(
        select(Template.version).where(Template.org_id == org_id, Template.id == template_id)
    )
    if not latest_version:
        raise NotFoundError("published template", template_id)

    numbers = range(1, latest_version + 1)
    versions = await load_versions(session, keys=[(template_id, number) for number in numbers])
    return TemplateHistory({number: versions[template_id, number].layout for number in numbers})
