from collections.abc import Iterable

from waypost.forms.layout import Answer

TITLE_FIELD_TYPES = frozenset({"text", "singleChoice", "multiChoice"})
MAX_TITLE_LENGTH = 80


def find_title(answers: Iterable[Answer]) -> str | None:
    """Return the first text or choice answer that is not personal."""
    for answer in answers:
        if answer.field.type in TITLE_FIELD_TYPES and not answer.field.is_personal:
            return " ".join(answer.field.format_value(answer.value).split())[:MAX_TITLE_LENGTH]
    return None
