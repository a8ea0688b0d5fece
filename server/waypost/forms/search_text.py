import re
import unicodedata
from collections.abc import Iterable

from waypost.forms.layout import Answer

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
SEARCHABLE_TYPES = frozenset(
    {"barcode", "email", "longText", "multiChoice", "phone", "singleChoice", "text"}
)


def normalize_for_search(text: str) -> str:
    return COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text)).lower()


def build_search_text(answers: Iterable[Answer]) -> str:
    """Personal answers are excluded, so no search can reveal them."""
    texts = (
        answer.field.format_value(answer.value)
        for answer in answers
        if answer.field.type in SEARCHABLE_TYPES and not answer.field.is_personal
    )
    return normalize_for_search("\n".join(texts))
