import pytest

from waypost.places.coordinates import parse_coordinate


@pytest.mark.parametrize(
    "text",
    [
        "-2.5",
        "-2,5",
        "−2.5",
        "'-2.5",
        "-2.5°",
        "2.5° W",
        "w 2.5",
        "2°30′W",
        "2° 30' 0\" W",
        "-25E-1",
    ],
)
def test_each_notation_gives_the_same_longitude(text):
    assert parse_coordinate(text, hemispheres="EW") == -2.5


@pytest.mark.parametrize(
    "text", ["", "nan", "inf", "#N/A", "2.597.850", "2.5 N", "-2.5 W", "2°61'W", "51.4, -2.5"]
)
def test_invalid_longitude_is_none(text):
    assert parse_coordinate(text, hemispheres="EW") is None
