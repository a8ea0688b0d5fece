"""Field types whose answer is a number."""

from decimal import Decimal
from typing import Any, Literal

from pydantic import Field

from waypost.core.schemas import LongText, ShortText
from waypost.forms.fields.base import AnswerError, BaseField
from waypost.forms.numbers import MAX_MAGNITUDE, format_number, parse_number


class NumericField(BaseField):
    """A field that formulas and aggregates can use."""

    unit: ShortText = ""

    def format_value(self, value: Any) -> str:
        separator = "" if self.unit in {"", "%"} else " "
        return f"{format_number(value)}{separator}{self.unit}"


class RangedField(NumericField):
    min: float | None = None
    max: float | None = None

    def parse_value(self, raw_value: object) -> int | float:
        number = parse_number(raw_value)
        is_below_min = self.min is not None and number < self.min
        is_above_max = self.max is not None and number > self.max
        if is_below_min or is_above_max:
            raise AnswerError("out_of_range")
        return number

    def find_definition_error(self) -> str | None:
        if self.min is not None and self.max is not None and self.min > self.max:
            return "min_above_max"
        return None


class IntegerField(RangedField):
    def parse_value(self, raw_value: object) -> int:
        number = super().parse_value(raw_value)
        # "1.000" is one thousand in German, so it must not be stored as 1.
        has_separator = isinstance(raw_value, str) and any(sign in raw_value for sign in ".,")
        if has_separator or not isinstance(number, int):
            raise AnswerError("not_integer")
        return number


class NumberField(IntegerField):
    type: Literal["number"]


class DecimalField(RangedField):
    type: Literal["decimal"]


class RatingField(IntegerField):
    type: Literal["rating"]
    min: int = Field(default=1, ge=1, le=1)
    max: int = Field(default=5, ge=2, le=10)

    def format_value(self, value: Any) -> str:
        return f"{value} / {self.max}"

    def list_search_texts(self, value: Any) -> list[str]:
        # "4 / 5" means nothing without its question, and would match most submissions.
        return []


class SliderField(RangedField):
    type: Literal["slider"]
    min: float = Field(default=0, ge=-MAX_MAGNITUDE, le=MAX_MAGNITUDE)
    max: float = Field(default=100, ge=-MAX_MAGNITUDE, le=MAX_MAGNITUDE)
    step: float = Field(default=1, gt=0, le=MAX_MAGNITUDE)

    def find_definition_error(self) -> str | None:
        if self.min >= self.max:
            return "min_above_max"
        if Decimal(str(self.step)) > Decimal(str(self.max)) - Decimal(str(self.min)):
            return "step_too_large"
        return None


class CalculatedField(NumericField):
    type: Literal["calculated"]
    formula: LongText = Field(default="", examples=["{quantity} * {unitPrice}"])
