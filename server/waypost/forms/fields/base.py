"""What all field types share."""

from typing import Annotated, Any, Literal

from pydantic import Field, StringConstraints

from waypost.core.schemas import ApiModel, LongText, ShortText

# Ids are segments of dot-separated answer paths, so they cannot contain a dot.
ElementId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$")]


class AnswerError(ValueError):
    """An invalid answer. `code` is the same on the phone and the server."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


class ConditionRule(ApiModel):
    field_id: ElementId
    operator: Literal["equals", "notEquals", "greaterThan", "lessThan", "isAnswered", "isEmpty"]
    value: bool | int | float | ShortText | None = None


class VisibilityCondition(ApiModel):
    match: Literal["all", "any"] = "all"
    rules: list[ConditionRule] = Field(min_length=1, max_length=20)


class BaseField(ApiModel):
    id: ElementId
    label: ShortText = ""
    hint: LongText = ""
    required: bool = False
    is_personal: bool = False
    order: int = Field(default=0, ge=0, le=100_000)
    visibility_condition: VisibilityCondition | None = None

    def parse_value(self, raw_value: object) -> Any:
        """Return the stored form of a non-empty input, or raise AnswerError."""
        raise NotImplementedError

    def format_value(self, value: Any) -> str:
        """Return a stored value as users read it."""
        return str(value)

    def list_search_texts(self, value: Any) -> list[str]:
        """Return the texts by which a search finds a stored value."""
        return [self.format_value(value)]

    def find_definition_error(self) -> str | None:
        """Return the code of a setting that prevents publishing."""
        return None
