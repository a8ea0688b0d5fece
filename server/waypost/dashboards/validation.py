"""Checks a widget's definition against its template."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.dashboards.periods import INTERVAL_FORMATS
from waypost.dashboards.schemas import SCORE_FIELD_ID, WidgetDefinition
from waypost.dashboards.sources import MEASURE_TYPES, OPTION_TYPES, TemplateHistory, load_history


def find_measure_error(definition: WidgetDefinition, history: TemplateHistory) -> str | None:
    field_id = definition.field_id
    if definition.metric == "count":
        return "not_applicable" if field_id else None
    if field_id is None:
        return "required"
    if field_id == SCORE_FIELD_ID and definition.metric == "avg":
        return None
    return None if history.find_fields(field_id, MEASURE_TYPES) else "unusable_field"


def find_option_error(definition: WidgetDefinition, history: TemplateHistory) -> str | None:
    field_id = definition.group_field_id
    if definition.group_by != "option":
        return "not_applicable" if field_id else None
    if field_id is None:
        return "required"
    return None if history.find_fields(field_id, OPTION_TYPES) else "unusable_field"


def find_grouping_error(definition: WidgetDefinition) -> str | None:
    if definition.chart == "number":
        return "not_applicable" if definition.group_by else None
    return None if definition.group_by else "required"


def find_target_error(definition: WidgetDefinition) -> str | None:
    grows_with_period = definition.metric != "avg" and definition.group_by not in INTERVAL_FORMATS
    return "not_applicable" if definition.target_days and not grows_with_period else None


async def validate_definition(
    session: AsyncSession, *, org_id: UUID, definition: WidgetDefinition
) -> None:
    """`unusable_field` means that the field is unknown, personal or of the wrong type."""
    history = await load_history(session, org_id=org_id, template_id=definition.template_id)
    codes = {
        "fieldId": find_measure_error(definition, history),
        "groupBy": find_grouping_error(definition),
        "groupFieldId": find_option_error(definition, history),
        "targetDays": find_target_error(definition),
    }
    if errors := {path: code for path, code in codes.items() if code}:
        message = "; ".join(f"{path}: {code}" for path, code in errors.items())
        raise ApiError(422, "invalid_widget", message, errors)
