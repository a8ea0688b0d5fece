"""Field types whose answer is picked from a list."""

from functools import cached_property
from typing import Any, Literal

from pydantic import Field

from waypost.core.schemas import ApiModel, ShortText
from waypost.forms.fields.base import AnswerError, BaseField, ElementId

MAX_OPTIONS = 2000


class Option(ApiModel):
    id: ElementId
    label: ShortText
    score: float | None = Field(default=None, ge=0, le=1_000_000)


class ChoiceField(BaseField):
    options: list[Option] = Field(default=[], max_length=MAX_OPTIONS)

    @cached_property
    def options_by_id(self) -> dict[str, Option]:
        return {option.id: option for option in self.options}

    def parse_option_id(self, raw_value: object) -> str:
        if not isinstance(raw_value, str) or raw_value not in self.options_by_id:
            raise AnswerError("unknown_option")
        return raw_value

    def find_definition_error(self) -> str | None:
        if not self.options:
            return "no_options"
        if not all(option.label for option in self.options):
            return "option_without_label"
        if len(self.options_by_id) < len(self.options):
            return "duplicate_option"
        return None


class SingleChoiceField(ChoiceField):
    type: Literal["singleChoice"]

    @cached_property
    def has_scores(self) -> bool:
        return any(option.score is not None for option in self.options)

    @cached_property
    def max_score(self) -> float:
        return max(option.score or 0 for option in self.options)

    def parse_value(self, raw_value: object) -> str:
        return self.parse_option_id(raw_value)

    def format_value(self, value: Any) -> str:
        return self.options_by_id[value].label


class MultiChoiceField(ChoiceField):
    type: Literal["multiChoice"]

    def parse_value(self, raw_value: object) -> list[str]:
        if not isinstance(raw_value, list):
            raise AnswerError("invalid_value")
        selected_ids = {self.parse_option_id(option_id) for option_id in raw_value}
        return [option.id for option in self.options if option.id in selected_ids]

    def format_value(self, value: Any) -> str:
        return ", ".join([self.options_by_id[option_id].label for option_id in value])


class YesNoField(BaseField):
    type: Literal["yesNo"]

    def parse_value(self, raw_value: object) -> bool:
        if not isinstance(raw_value, bool):
            raise AnswerError("invalid_value")
        return raw_value

    def format_value(self, value: Any) -> str:
        return "Yes" if value else "No"

    def list_search_texts(self, value: Any) -> list[str]:
        # "No" means nothing without its question, and would match most submissions.
        return []
