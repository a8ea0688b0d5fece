"""Decides what each row of a spreadsheet does to an organisation's places."""

from typing import NamedTuple
from uuid import UUID, uuid4

from pydantic import ValidationError

from waypost.imports.schemas import ImportAction, ImportResult
from waypost.imports.spreadsheets import Spreadsheet, SpreadsheetColumn, SpreadsheetRow
from waypost.places.coordinates import parse_coordinate
from waypost.places.schemas import PlaceWrite

COLUMNS = [
    SpreadsheetColumn(
        "name",
        ("name", "place name", "site name", "store name", "place", "site", "store", "building"),
    ),
    SpreadsheetColumn(
        "address", ("address", "full address", "street address", "street"), is_required=False
    ),
    SpreadsheetColumn("lat", ("latitude", "lat")),
    SpreadsheetColumn("lng", ("longitude", "lng", "lon", "long")),
]
ERROR_CODES = {
    "name": "too_long",
    "address": "too_long",
    "lat": "invalid_latitude",
    "lng": "invalid_longitude",
}
# About 10 cm.
COORDINATE_DECIMALS = 6
# Phones and spreadsheet programs substitute these while the user types.
TYPOGRAPHIC_PUNCTUATION = str.maketrans("‘’“”–—", "''\"\"--")


def normalize_for_matching(text: str) -> str:
    return " ".join(text.translate(TYPOGRAPHIC_PUNCTUATION).lower().split())


class PlaceRow(NamedTuple):
    id: UUID
    name: str
    address: str
    lat: float
    lng: float

    def get_address_key(self) -> tuple[str, str]:
        return normalize_for_matching(self.name), normalize_for_matching(self.address)

    def get_position_key(self) -> tuple[str, float, float]:
        lat, lng = round(self.lat, COORDINATE_DECIMALS), round(self.lng, COORDINATE_DECIMALS)
        return normalize_for_matching(self.name), lat, lng


class ImportPlan(NamedTuple):
    result: ImportResult
    changed_places: list[PlaceRow]


def parse_row(row: SpreadsheetRow, result: ImportResult) -> PlaceRow | None:
    """Return None after adding the row's errors to `result`."""
    coordinates = {
        "lat": parse_coordinate(row.cells["lat"], hemispheres="NS"),
        "lng": parse_coordinate(row.cells["lng"], hemispheres="EW"),
    }
    try:
        body = PlaceWrite.model_validate(row.cells | coordinates)
    except ValidationError as error:
        for detail in error.errors():
            column = str(detail["loc"][0])
            code = ERROR_CODES[column] if row.cells[column] else "required"
            result.add_error(row, column=column, code=code)
        return None

    # Geocoders and exports write 0, 0 for an unknown position.
    if body.lat == 0 and body.lng == 0:
        result.add_error(row, code="zero_position")
        return None
    return PlaceRow(uuid4(), body.name, body.address, body.lat, body.lng)


def parse_rows(rows: list[SpreadsheetRow], result: ImportResult) -> dict[int, PlaceRow]:
    """Return the valid places by row number."""
    places = {}
    row_numbers_by_key: dict[tuple[str, str], int] = {}
    for row in rows:
        place = parse_row(row, result)
        if place is None:
            continue
        first_row_number = row_numbers_by_key.setdefault(place.get_address_key(), row.number)
        if first_row_number == row.number:
            places[row.number] = place
        else:
            result.add_error(
                row, column="name", code="duplicate_place", other_row_number=first_row_number
            )
    return places


def match_places(places: list[PlaceRow], stored_places: list[PlaceRow]) -> dict[UUID, PlaceRow]:
    """Map ids of `places` to the stored place with that name and address, else name and position.

    Each stored place matches at most once.
    """
    matches = {}
    by_address = {stored.get_address_key(): stored for stored in stored_places}
    for place in places:
        if stored := by_address.pop(place.get_address_key(), None):
            matches[place.id] = stored

    by_position = {unmatched.get_position_key(): unmatched for unmatched in by_address.values()}
    for place in places:
        if place.id not in matches and (stored := by_position.pop(place.get_position_key(), None)):
            matches[place.id] = stored
    return matches


def plan_import(spreadsheet: Spreadsheet, stored_places: list[PlaceRow]) -> ImportPlan:
    result = ImportResult.from_spreadsheet(spreadsheet)
    places = parse_rows(spreadsheet.rows, result)
    matches = match_places(list(places.values()), stored_places)

    changed_places = []
    for row_number, place in places.items():
        action = ImportAction.CREATE
        if stored := matches.get(place.id):
            place = place._replace(id=stored.id, address=place.address or stored.address)
            action = ImportAction.KEEP if place == stored else ImportAction.UPDATE
        if action != ImportAction.KEEP:
            changed_places.append(place)

        position = f"{place.lat:.5f}, {place.lng:.5f}"
        result.add_row(row_number, action, title=place.name, details=[place.address, position])
    return ImportPlan(result, changed_places)
