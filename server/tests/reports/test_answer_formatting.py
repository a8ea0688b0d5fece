from zoneinfo import ZoneInfo

import pytest
from pydantic import TypeAdapter

from tests.builders import build_field
from waypost.forms.fields.registry import FieldDef
from waypost.reports.documents.formatting import format_answer


def format_in_london(field_type, value, **attributes):
    field = TypeAdapter(FieldDef).validate_python(build_field("answer", field_type, **attributes))
    return format_answer(field, value, ZoneInfo("Europe/London"))


@pytest.mark.parametrize(
    ("number", "unit", "expected_text"),
    [
        (-1234.5, "GBP", "-1,234.50 GBP"),
        (1.459, "EUR", "1.459 EUR"),
        (18.5, "PSI", "18.5 PSI"),
        (1000, "per 1000", "1,000 per 1000"),
        (1e-7, "%", "0.0000001%"),
    ],
)
def test_groups_and_pads_a_number_without_rounding(number, unit, expected_text):
    assert format_in_london("decimal", number, unit=unit) == expected_text


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        ("2027-07-01T06:00+01:00", "1 Jul 2027, 06:00"),
        ("2027-03-01T06:00+13:00", "1 Mar 2027, 06:00 (UTC+13:00)"),
        ("9999-12-31T23:59-12:00", "31 Dec 9999, 23:59 (UTC-12:00)"),
    ],
)
def test_shows_an_offset_only_if_it_is_not_the_organisations(value, expected_text):
    assert format_in_london("dateTime", value) == expected_text


@pytest.mark.parametrize(
    ("attributes", "expected_note"),
    [
        ({"isMocked": True}, "Simulated location"),
        ({"captureSource": "place"}, "Chosen without GPS"),
    ],
)
def test_marks_a_location_that_was_not_measured(attributes, expected_note):
    text = format_in_london("location", {"lat": 51.45, "lng": -2.6} | attributes)

    assert text == f"51.45000, -2.60000 · {expected_note}"
