"""Reads and writes numbers as people type them."""

import re
from decimal import Decimal

from waypost.forms.fields.base import AnswerError

# Integers up to this magnitude are exact in JavaScript and in spreadsheets.
MAX_MAGNITUDE = 999_999_999_999_999
# Arabic-Indic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width digits.
ZERO_CODE_POINTS = [0x0660, 0x06F0, 0x0966, 0x09E6, 0x0E50, 0x1040, 0xFF10]
DIGIT_TABLE = {zero + digit: str(digit) for zero in ZERO_CODE_POINTS for digit in range(10)}
SIGN_TABLE = str.maketrans({"\u066b": ".", "\u2212": "-"})

NUMBER_PATTERN = re.compile(r"[+-]?([0-9]+([.,][0-9]*)?|[.,][0-9]+)")
# "1,234" is 1234 in English and 1.234 in French.
AMBIGUOUS_PATTERN = re.compile(r"[+-]?[1-9][0-9]{0,2},[0-9]{3}")


def normalize_digits(text: str) -> str:
    return text if text.isascii() else text.translate(DIGIT_TABLE)


def parse_number_text(text: str) -> float:
    text = normalize_digits(text).translate(SIGN_TABLE)
    if not NUMBER_PATTERN.fullmatch(text):
        raise AnswerError("invalid_number")
    if AMBIGUOUS_PATTERN.fullmatch(text):
        raise AnswerError("ambiguous_number")
    return float(text.replace(",", "."))


def parse_number(raw_value: object) -> int | float:
    number = parse_number_text(raw_value) if isinstance(raw_value, str) else raw_value
    if isinstance(number, bool) or not isinstance(number, (int, float)):
        raise AnswerError("invalid_number")
    # The negated comparison also rejects NaN.
    if not abs(number) <= MAX_MAGNITUDE:
        raise AnswerError("number_too_large")
    return int(number) if number == int(number) else number


def format_number(number: float) -> str:
    if isinstance(number, int):
        return str(number)
    return f"{Decimal(str(number)).normalize():f}"
