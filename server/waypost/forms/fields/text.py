"""Field types whose answer is typed text."""

import re
from typing import Literal

from pydantic import Field

from waypost.forms.fields.base import AnswerError, BaseField
from waypost.forms.numbers import normalize_digits

DEFAULT_MAX_LENGTH = 500
DEFAULT_LONG_MAX_LENGTH = 5000
EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s]+")
PHONE_PATTERN = re.compile(r"(\(?\+?[0-9 ().\-/\u00a0\u2010-\u2015]+)((x|ext\.?|#) ?[0-9]{1,6})?")
DIRECTION_MARKS = re.compile("[\u200e\u200f\u202a-\u202e\u2066-\u2069]")
PHONE_DIGIT_COUNTS = range(3, 18)


class BaseTextField(BaseField):
    max_length: int | None = Field(default=None, ge=1, le=20_000)

    def get_max_length(self) -> int:
        return self.max_length or DEFAULT_MAX_LENGTH

    def parse_value(self, raw_value: object) -> str:
        if not isinstance(raw_value, str):
            raise AnswerError("invalid_value")
        if len(raw_value) > self.get_max_length():
            raise AnswerError("too_long")
        return raw_value


class TextField(BaseTextField):
    type: Literal["text"]


class LongTextField(BaseTextField):
    type: Literal["longText"]

    def get_max_length(self) -> int:
        return self.max_length or DEFAULT_LONG_MAX_LENGTH


class EmailField(BaseTextField):
    type: Literal["email"]
    is_personal: bool = True

    def parse_value(self, raw_value: object) -> str:
        email = super().parse_value(raw_value)
        if not EMAIL_PATTERN.fullmatch(email):
            raise AnswerError("invalid_email")
        return email


class PhoneField(BaseTextField):
    type: Literal["phone"]
    is_personal: bool = True

    def parse_value(self, raw_value: object) -> str:
        # Contacts apps wrap a copied number in invisible direction marks.
        phone = DIRECTION_MARKS.sub("", normalize_digits(super().parse_value(raw_value)))
        match = PHONE_PATTERN.fullmatch(phone.lower())
        if not match or sum(map(str.isdigit, match[1])) not in PHONE_DIGIT_COUNTS:
            raise AnswerError("invalid_phone")
        return phone


class BarcodeField(BaseTextField):
    type: Literal["barcode"]

    def get_max_length(self) -> int:
        return self.max_length or DEFAULT_LONG_MAX_LENGTH
