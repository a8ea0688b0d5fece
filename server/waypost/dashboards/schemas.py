from datetime import date
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from waypost.core.schemas import ApiModel, Name
from waypost.dashboards.periods import Period
from waypost.forms.fields.base import ElementId
from waypost.forms.numbers import MAX_MAGNITUDE

MAX_WIDGET_COUNT = 50
# No field id starts with "$".
SCORE_FIELD_ID = "$score"

Metric = Literal["count", "sum", "avg"]
PointKind = Literal["interval", "category", "noPlace", "other"]


class WidgetDefinition(ApiModel):
    template_id: UUID
    metric: Metric
    field_id: ElementId | Literal["$score"] | None = Field(
        default=None, description="The numeric field of a sum or average. `$score` averages scores."
    )
    chart: Literal["number", "bar", "line", "pie"]
    group_by: Literal["day", "week", "month", "author", "place", "option"] | None = None
    group_field_id: ElementId | None = Field(
        default=None,
        description="The choice or yesNo field of groupBy=option. A count may name it in fieldId.",
    )
    period: Period | None = Field(default=None, description="Overrides the request's period.")
    target: float | None = Field(default=None, ge=-MAX_MAGNITUDE, le=MAX_MAGNITUDE)
    target_days: int | None = Field(
        default=None,
        ge=1,
        le=366,
        description="Makes the target of a count or sum a rate, which is scaled to the period.",
    )
    target_direction: Literal["atLeast", "atMost"] = "atLeast"

    @model_validator(mode="after")
    def move_option_field(self) -> Self:
        if self.metric == "count" and self.group_by == "option" and not self.group_field_id:
            self.group_field_id, self.field_id = self.field_id, None
        return self


class WidgetWrite(WidgetDefinition):
    title: Name


class WidgetRead(WidgetWrite):
    id: UUID
    org_id: UUID


class WidgetOrder(ApiModel):
    ids: list[UUID] = Field(max_length=MAX_WIDGET_COUNT)


class ChartPoint(ApiModel):
    kind: PointKind
    key: str
    label: str | None = Field(default=None, description="The name of a category.")
    first_day: date | None = Field(default=None, alias="from")
    last_day: date | None = Field(default=None, alias="to")
    value: float | None = Field(description="Null for an average of no answers.")


class WidgetValues(ApiModel):
    first_day: date = Field(alias="from")
    last_day: date = Field(alias="to")
    is_available: bool = Field(default=True, description="False once a field has become personal.")
    value: float | None = Field(
        default=None,
        description="Over the whole period. Null for groupBy=option, whose categories can overlap.",
    )
    points: list[ChartPoint] = Field(default=[], description="Empty without groupBy.")
    unit: str = ""
    target: float | None = Field(default=None, description="For each point, or else for `value`.")


class WidgetWithValues(ApiModel):
    widget: WidgetRead
    values: WidgetValues
