from datetime import date
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from waypost.core.schemas import ApiModel
from waypost.organisations.licence import LicenceStatus
from waypost.organisations.menu import MenuItem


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
    primary_color: str
    secondary_color: str
    menu: list[MenuItem]
