from typing import Any, Literal

from pydantic import TypeAdapter, ValidationError

from waypost.core.schemas import ApiModel
from waypost.forms.fields.base import AnswerError, BaseField, ElementId

MAX_ROWS = 200


class RepeatRow(ApiModel):
    row_id: ElementId
    values: dict[str, Any]


ROW_LIST = TypeAdapter(list[RepeatRow])


class SectionField(BaseField):
    """Starts a section, which holds the fields up to the next section."""

    type: Literal["section"]
    is_repeating: bool = False

    def parse_value(self, raw_value: object) -> list[RepeatRow]:
        if isinstance(raw_value, list) and len(raw_value) > MAX_ROWS:
            raise AnswerError("too_many_rows")
        try:
            return ROW_LIST.validate_python(raw_value)
        except ValidationError as error:
            raise AnswerError("invalid_value") from error
