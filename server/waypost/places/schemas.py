from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from waypost.core.geography import Latitude, Longitude
from waypost.core.schemas import ApiModel, Name, ShortText

MAX_PAGE_SIZE = 5000


class PlaceWrite(ApiModel):
    name: Name
    address: ShortText = ""
    lat: Latitude
    lng: Longitude


class PlaceRead(ApiModel):
    id: UUID
    name: str
    address: str
    lat: float
    lng: float
    is_archived: bool


class PlaceQuery(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None
    include_archived: bool = False
    limit: int = Field(default=100, ge=1, le=MAX_PAGE_SIZE)
    cursor: str | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class PlaceListRevision(ApiModel):
    revision: int
