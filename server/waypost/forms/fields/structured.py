"""Validation for field types whose answer is an object or a list of objects."""

from typing import Any

from pydantic import TypeAdapter, ValidationError

from waypost.forms.fields.base import AnswerError


def parse_structured_value(value_type: TypeAdapter[Any], raw_value: object) -> Any:
    """Return the validated value as JSON data, without unknown or empty attributes."""
    try:
        value = value_type.validate_python(raw_value, from_attributes=False)
    except ValidationError as error:
        raise AnswerError("invalid_value") from error
    return value_type.dump_python(value, mode="json", exclude_none=True)
