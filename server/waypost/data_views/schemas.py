from datetime import date
from typing import Literal

from pydantic import Field

from waypost.core.schemas import ApiModel
from waypost.data_views.filters import Bounds, ViewFilters
from waypost.forms.fields.base import ElementId
from waypost.submissions.filters import Day
from waypost.submissions.reading import Paging

WORLD_BOUNDS = Bounds(south=-90, north=90, west=-180, east=180)


class RowQuery(Paging, ViewFilters):
    sort_by: Literal["$createdAt", "$title", "$author", "$score"] | ElementId = Field(
        default="$createdAt", description="A built-in column or a field id."
    )


class ClusterQuery(ViewFilters):
    viewport: Bounds = WORLD_BOUNDS


class DayCountQuery(ViewFilters):
    month: Day = Field(description="Any day of the month to count.")


class SubmissionCount(ApiModel):
    count: int


class DayCount(SubmissionCount):
    day: date


class Cluster(SubmissionCount):
    """The submissions in one grid cell: their mean position and their extent."""

    lat: float
    lng: float
    bounds: Bounds
