"""Parses a latitude or longitude as it is written in a spreadsheet cell."""

import re
import unicodedata

NUMBER = r"(?:\d+(?:\.\d*)?|\.\d+)"
DECIMAL_DEGREES = re.compile(rf"[+-]?{NUMBER}(?:E[+-]?\d{{1,2}})?")
SEXAGESIMAL_DEGREES = re.compile(
    rf"(?P<prefix>[NSEW+-]?) ?(?P<degrees>{NUMBER})"
    rf"(?: ?°(?: ?(?P<minutes>{NUMBER}) ?'(?: ?(?P<seconds>{NUMBER}) ?(?:\"|''))?)?)?"
    r" ?(?P<suffix>[NSEW]?)"
)
SYMBOLS = str.maketrans(",٫−–‑º′’″”", "..---°''\"\"")


def parse_coordinate(text: str, *, hemispheres: str) -> float | None:
    """Return decimal degrees, or None. `hemispheres` is "NS" or "EW", the positive one first.

    A comma is always a decimal mark, because no coordinate reaches 1,000.
    """
    normalized_text = unicodedata.normalize("NFKC", text.translate(SYMBOLS)).upper()
    # A leading apostrophe is how spreadsheets mark a number as text.
    normalized_text = " ".join(normalized_text.removeprefix("'").split())
    if DECIMAL_DEGREES.fullmatch(normalized_text):
        return float(normalized_text)

    match = SEXAGESIMAL_DEGREES.fullmatch(normalized_text)
    if match is None:
        return None

    signs = {"": 1, "+": 1, "-": -1, hemispheres[0]: 1, hemispheres[1]: -1}
    sign = signs.get(match["prefix"] + match["suffix"])
    minutes, seconds = float(match["minutes"] or 0), float(match["seconds"] or 0)
    if sign is None or minutes >= 60 or seconds >= 60:
        return None
    return sign * (float(match["degrees"]) + minutes / 60 + seconds / 3600)
