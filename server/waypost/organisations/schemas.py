from datetime import date
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Base64Bytes, Field

from waypost.core.schemas import ApiModel, Name
from waypost.organisations.colors import HexColor
from waypost.organisations.licence import LicenceStatus
from waypost.organisations.menu import Menu, MenuItem


def validate_time_zone(name: str) -> str:
    if name not in available_timezones():
        raise ValueError(f"time_zone={name!r} is not an IANA time zone name")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class OrganisationRead(ApiModel):
    id: UUID
    name: str
    time_zone: str
    licence_status: LicenceStatus
    licence_ends: date
    logo_url: str | None = Field(description="A path on this API that needs a token.")
    primary_color: str
    secondary_color: str
    menu: list[MenuItem]


class OrganisationUpdate(ApiModel):
    """An absent or null attribute is unchanged, except that a null `logoBase64` removes it."""

    name: Name | None = None
    time_zone: TimeZoneName | None = None
    primary_color: HexColor | None = None
    secondary_color: HexColor | None = None
    menu: Menu | None = None
    logo_base64: Base64Bytes | None = Field(None, description="A JPEG, PNG or WebP image.")


class Logo(ApiModel):
    png_base64: str
    aspect_ratio: float = Field(description="Width divided by height, from 1 to 4.")
    is_light: bool = Field(description="Whether the logo needs a dark background.")


class TimeZoneOption(ApiModel):
    id: str
    city: str
    country: str | None
    offset_minutes: int


class BrandingOptions(ApiModel):
    time_zones: list[TimeZoneOption]
    default_menu: list[MenuItem]
