"""The filters that apply to every data view."""

from typing import Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlalchemy import ColumnElement

from waypost.core.geography import Latitude, Longitude
from waypost.core.schemas import ApiModel
from waypost.submissions.filters import SubmissionFilters, build_conditions
from waypost.submissions.visibility import submissions
from waypost.users.rights import Principal


class Bounds(ApiModel):
    """Includes its edges. `west` exceeds `east` when the area crosses the antimeridian."""

    south: Latitude
    north: Latitude
    west: Longitude
    east: Longitude

    @model_validator(mode="after")
    def require_ordered_latitudes(self) -> Self:
        if self.south > self.north:
            raise ValueError(f"south={self.south} exceeds north={self.north}")
        return self

    @property
    def span_degrees(self) -> float:
        lng_span = self.east - self.west
        return max(self.north - self.south, lng_span if lng_span >= 0 else lng_span + 360)


class ViewFilters(SubmissionFilters):
    template_id: UUID
    bounds: Bounds | None = Field(default=None, description="Selects submissions by position.")


def build_bounds_condition(bounds: Bounds) -> ColumnElement[bool]:
    lat, lng = submissions.c.lat, submissions.c.lng
    in_latitude_range = lat.between(bounds.south, bounds.north)
    if bounds.west > bounds.east:
        return in_latitude_range & ((lng >= bounds.west) | (lng <= bounds.east))
    return in_latitude_range & lng.between(bounds.west, bounds.east)


def build_view_conditions(principal: Principal, filters: ViewFilters) -> list[ColumnElement[bool]]:
    conditions = build_conditions(principal, filters)
    if filters.bounds:
        conditions.append(build_bounds_condition(filters.bounds))
    return conditions
