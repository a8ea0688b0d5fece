"""The time zones that an admin picks from. Hermes cannot list them on the phone."""

from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from waypost.core.clock import get_now
from waypost.organisations.schemas import TimeZoneOption

# tzdata's own name is "Britain (UK)".
COUNTRY_NAME_OVERRIDES = {"GB": "United Kingdom"}


def read_tzdata_table(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text("utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]


@cache
def get_countries_by_zone() -> dict[str, str]:
    names = {row[0]: row[1] for row in read_tzdata_table("iso3166.tab")} | COUNTRY_NAME_OVERRIDES
    return {zone: names[code] for code, _, zone, *_ in read_tzdata_table("zone.tab")}


def build_time_zone_option(zone: str) -> TimeZoneOption:
    offset = get_now().astimezone(ZoneInfo(zone)).utcoffset()
    return TimeZoneOption(
        id=zone,
        city=zone.rpartition("/")[2].replace("_", " "),
        country=get_countries_by_zone().get(zone),
        offset_minutes=int(offset.total_seconds()) // 60 if offset else 0,
    )


def list_time_zones(*, current_zone: str) -> list[TimeZoneOption]:
    """`current_zone` is included even when it is an alias that tzdata's table omits."""
    options = map(build_time_zone_option, {*get_countries_by_zone(), "UTC", current_zone})
    return sorted(options, key=lambda option: (option.id != current_zone, option.city))
