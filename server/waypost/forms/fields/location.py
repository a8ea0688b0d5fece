from typing import Any, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter

from waypost.core.geography import Latitude, Longitude, Meters
from waypost.core.schemas import ApiModel, ShortText
from waypost.forms.fields.base import BaseField
from waypost.forms.fields.structured import parse_structured_value


class LocationValue(ApiModel):
    """With captureSource "place" there was no fix, and lat and lng are the place's."""

    lat: Latitude
    lng: Longitude
    accuracy_meters: Meters | None = None
    captured_at: AwareDatetime | None = None
    capture_source: Literal["gps", "place"] | None = None
    is_mocked: bool | None = None
    place_id: UUID | None = None
    place_name: ShortText | None = None
    place_distance_meters: Meters | None = None


LOCATION_VALUE = TypeAdapter(LocationValue)


class LocationField(BaseField):
    type: Literal["location"]
    target_accuracy_meters: int = Field(default=20, ge=1, le=10_000)
    offers_places: bool = True

    def parse_value(self, raw_value: object) -> Any:
        return parse_structured_value(LOCATION_VALUE, raw_value)

    def format_value(self, value: Any) -> str:
        coordinates = f"{value['lat']:.5f}, {value['lng']:.5f}"
        return f"{value['placeName']} ({coordinates})" if value.get("placeName") else coordinates

    def list_search_texts(self, value: Any) -> list[str]:
        return [value["placeName"]] if value.get("placeName") else []
