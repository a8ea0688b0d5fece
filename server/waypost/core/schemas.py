"""Base classes and shared types of the API's request and response bodies."""

from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from waypost.core.text import sanitize_text


def sanitize_input(value: object) -> object:
    return sanitize_text(value) if isinstance(value, str) else value


# Every free-text input needs this validator, because PostgreSQL rejects U+0000.
Sanitized = BeforeValidator(sanitize_input)

Name = Annotated[str, StringConstraints(min_length=1, max_length=120), Sanitized]
ShortText = Annotated[str, StringConstraints(max_length=300), Sanitized]
LongText = Annotated[str, StringConstraints(max_length=4000), Sanitized]


def describe_binary_content(*content_types: str) -> dict[str, Any]:
    """Return the OpenAPI description of a request or response whose body is a file."""
    schema = {"type": "string", "format": "binary"}
    return {"content": {content_type: {"schema": schema} for content_type in content_types}}


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )
