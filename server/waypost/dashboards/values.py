"""Calculates what a widget shows."""

from collections.abc import Mapping
from math import ceil, floor
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.dashboards.aggregation import Aggregation, Subtotal
from waypost.dashboards.categories import (
    Category,
    build_points,
    list_author_categories,
    list_interval_categories,
    list_option_categories,
    list_place_categories,
)
from waypost.dashboards.periods import DayRange, Period, resolve_period
from waypost.dashboards.schemas import WidgetDefinition, WidgetValues
from waypost.dashboards.sources import OPTION_TYPES, TemplateHistory, load_history
from waypost.users.rights import Principal


def scale_target(definition: WidgetDefinition, day_range: DayRange) -> float | None:
    if definition.target is None or definition.target_days is None:
        return definition.target

    target = definition.target * day_range.day_count / definition.target_days
    if definition.metric != "count":
        return target
    return ceil(target) if definition.target_direction == "atLeast" else floor(target)


async def list_categories(
    session: AsyncSession,
    *,
    org_id: UUID,
    aggregation: Aggregation,
    history: TemplateHistory,
    subtotals: Mapping[Any, Subtotal],
) -> list[Category]:
    definition = aggregation.definition
    if definition.group_field_id:
        fields = history.find_fields(definition.group_field_id, OPTION_TYPES)
        return list_option_categories(list(fields.values()), subtotals)
    if definition.group_by == "author":
        return await list_author_categories(session, subtotals=subtotals)
    if definition.group_by == "place":
        return await list_place_categories(session, org_id=org_id, subtotals=subtotals)
    return list_interval_categories(aggregation.intervals, subtotals)


async def calculate_values(
    session: AsyncSession, *, principal: Principal, definition: WidgetDefinition, period: Period
) -> WidgetValues:
    org_id = principal.org_id
    today = get_now().astimezone(ZoneInfo(principal.time_zone)).date()
    day_range = resolve_period(definition.period or period, today)

    history = await load_history(session, org_id=org_id, template_id=definition.template_id)
    source = history.find_source(definition)
    if source is None:
        return WidgetValues(**day_range._asdict(), is_available=False)

    aggregation = Aggregation(definition, day_range, principal.time_zone)
    subtotals = await aggregation.fetch_subtotals(session, source)
    categories = await list_categories(
        session, org_id=org_id, aggregation=aggregation, history=history, subtotals=subtotals
    )

    total = sum(subtotals.values(), Subtotal())
    return WidgetValues(
        **day_range._asdict(),
        value=None if definition.group_by == "option" else total.get_value(definition.metric),
        points=build_points(categories, definition),
        unit=history.get_unit(definition.field_id),
        target=scale_target(definition, day_range),
    )
