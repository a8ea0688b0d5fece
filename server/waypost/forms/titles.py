from collections.abc import Sequence
from typing import Any

from waypost.forms.fields.registry import FieldDef
from waypost.forms.layout import Answer

TITLE_FIELD_TYPES = frozenset({"text", "singleChoice", "multiChoice"})
MAX_TITLE_LENGTH = 80


def find_location(answers: Sequence[Answer]) -> dict[str, Any] | None:
    """Return the first location that is not personal. It is the submission's position."""
    locations = (answer for answer in answers if answer.field.type == "location")
    return next((answer.value for answer in locations if not answer.field.is_personal), None)


def is_title_field(field: FieldDef) -> bool:
    # A scored answer such as "Pass" does not identify a submission.
    is_scored = field.type == "singleChoice" and field.has_scores
    return field.type in TITLE_FIELD_TYPES and not field.is_personal and not is_scored


def find_title_text(answers: Sequence[Answer]) -> str | None:
    location = find_location(answers)
    if location and location.get("placeName"):
        return str(location["placeName"])
    for answer in answers:
        if is_title_field(answer.field):
            return answer.field.format_value(answer.value)
    return None


def find_title(answers: Sequence[Answer]) -> str | None:
    """Return the place's name, else the first text or unscored choice that is not personal."""
    text = find_title_text(answers)
    return text and " ".join(text.split())[:MAX_TITLE_LENGTH]
