"""Names and orders the categories of a chart, and folds the smallest into "other"."""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.dashboards.aggregation import Subtotal
from waypost.dashboards.periods import INTERVAL_FORMATS, DayRange
from waypost.dashboards.schemas import ChartPoint, PointKind, WidgetDefinition
from waypost.forms.fields.choice import ChoiceField
from waypost.forms.fields.registry import FieldDef
from waypost.places.models import Place
from waypost.users.models import User

MAX_PIE_CATEGORIES = 6
MAX_CATEGORIES = 8


class Category(NamedTuple):
    kind: PointKind
    key: str
    label: str | None
    subtotal: Subtotal
    first_day: date | None = None
    last_day: date | None = None


def list_interval_categories(
    intervals: Sequence[DayRange], subtotals: Mapping[Any, Subtotal]
) -> list[Category]:
    return [
        Category("interval", str(days.first_day), None, subtotals.get(number, Subtotal()), *days)
        for number, days in enumerate(intervals, start=1)
    ]


def get_option_labels(field: FieldDef) -> dict[str, str]:
    if isinstance(field, ChoiceField):
        return {option.id: option.label for option in field.options}
    return {"true": field.format_value(True), "false": field.format_value(False)}


def list_option_categories(
    fields: Sequence[FieldDef], subtotals: Mapping[Any, Subtotal]
) -> list[Category]:
    """List the current options in form order, then the removed ones that have answers.

    `fields` holds the field's definitions, oldest first. An option gets its latest label.
    """
    labels = {key: label for field in fields for key, label in get_option_labels(field).items()}
    current_ids = get_option_labels(fields[-1]).keys()
    removed_ids = [key for key in labels if key in subtotals and key not in current_ids]
    return [
        Category("category", key, labels[key], subtotals.get(key, Subtotal()))
        for key in [*current_ids, *removed_ids]
    ]


async def list_author_categories(
    session: AsyncSession, *, subtotals: Mapping[Any, Subtotal]
) -> list[Category]:
    authors = await session.execute(
        select(User.id, User.display_name).where(User.id == build_id_list(subtotals))
    )
    return [Category("category", str(key), name, subtotals[key]) for key, name in authors]


async def list_place_categories(
    session: AsyncSession, *, org_id: UUID, subtotals: Mapping[Any, Subtotal]
) -> list[Category]:
    """A place id comes from the phone, so one outside the organisation counts as no place."""
    places = await session.execute(
        select(Place.id, Place.name).where(
            Place.org_id == org_id, Place.id == build_id_list(subtotals)
        )
    )
    names = {place.id: place.name for place in places}
    categories = [
        Category("category", str(key), name, subtotals[key]) for key, name in names.items()
    ]

    if unplaced := [subtotal for key, subtotal in subtotals.items() if key not in names]:
        categories.append(Category("noPlace", "$noPlace", None, sum(unplaced, Subtotal())))
    return categories


def build_id_list(subtotals: Mapping[Any, Subtotal]) -> ColumnElement[Any]:
    """One array parameter, because there can be more ids than a statement has parameters."""
    return any_(literal(list(subtotals), ARRAY(Uuid)))


def arrange_categories(categories: list[Category], definition: WidgetDefinition) -> list[Category]:
    is_pie = definition.chart == "pie"
    max_count = MAX_PIE_CATEGORIES if is_pie else MAX_CATEGORIES
    has_time_axis = definition.group_by in INTERVAL_FORMATS and not is_pie
    has_own_order = definition.group_by not in {"author", "place"}
    if has_time_axis or (has_own_order and len(categories) <= max_count):
        return categories

    ranked = sorted(
        (category for category in categories if category.subtotal.count),
        key=lambda item: (-abs(item.subtotal.get_value(definition.metric) or 0), item.key),
    )
    if len(ranked) <= max_count:
        return ranked

    # The lowest averages matter as much as the highest, so a chart of averages folds the middle.
    lowest_count = (max_count - 1) // 2 if definition.metric == "avg" and not is_pie else 0
    start_index, end_index = max_count - 1 - lowest_count, len(ranked) - lowest_count
    remainder = sum((category.subtotal for category in ranked[start_index:end_index]), Subtotal())
    other = Category("other", "$other", None, remainder)
    return [*ranked[:start_index], other, *ranked[end_index:]]


def build_points(categories: list[Category], definition: WidgetDefinition) -> list[ChartPoint]:
    return [
        ChartPoint(**category._asdict(), value=category.subtotal.get_value(definition.metric))
        for category in arrange_categories(categories, definition)
    ]
