"""The text by which a search finds a submission."""

import re
import unicodedata
from collections.abc import Iterable, Iterator

from waypost.forms.fields.media import MEDIA_FIELD_TYPES
from waypost.forms.fields.registry import FieldDef
from waypost.forms.layout import Answer

ALPHANUMERIC = r"[^\W_]"
# Accents, Hebrew and Arabic vowel marks, and the selectors of an emoji's style.
IGNORED_MARKS = re.compile("[\u0300-\u036f\u05b0-\u05bc\u064b-\u0652\ufe0e\ufe0f]")
SYMBOL_BEFORE_WORD = re.compile(rf"[\W_](?<! )(?={ALPHANUMERIC})")
# Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute.
REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "ħ": "h", "\u0131": "i"}
    | dict.fromkeys("\u2018\u2019", "'")
    | dict.fromkeys("\u201c\u201d", '"')
    | dict.fromkeys("\u2010\u2013\u2014", "-")
)
MEDIA_TEXT_KEYS = ("caption", "fileName", "signerName")
# "No" or "4 / 5" means nothing without its question, and would match most submissions.
UNSEARCHABLE_TYPES = frozenset({"yesNo", "rating"})


def normalize_for_search(text: str) -> str:
    if text.isascii():
        return text.lower()
    decomposed_text = unicodedata.normalize("NFKD", text)
    return IGNORED_MARKS.sub("", decomposed_text).casefold().translate(REPLACEMENTS)


def separate_words(text: str) -> str:
    """Turn "l-12" into "l- 12", so that a space precedes every word but the first."""
    return SYMBOL_BEFORE_WORD.sub(lambda symbol: f"{symbol[0]} ", " ".join(text.split()))


def list_answer_texts(answer: Answer) -> list[str | None]:
    if answer.field.type == "location":
        return [answer.value.get("placeName")]
    if answer.field.type in MEDIA_FIELD_TYPES:
        return [item.get(key) for item in answer.value for key in MEDIA_TEXT_KEYS]
    return [answer.field.format_value(answer.value)]


def iterate_searchable_texts(answers: Iterable[Answer]) -> Iterator[tuple[FieldDef, str]]:
    """Personal answers are excluded, so no search can reveal them."""
    for answer in answers:
        if not answer.field.is_personal and answer.field.type not in UNSEARCHABLE_TYPES:
            for text in filter(None, list_answer_texts(answer)):
                yield answer.field, text


def build_search_text(answers: Iterable[Answer]) -> str:
    """A space precedes every word, so that LIKE can match a word's start."""
    texts = [normalize_for_search(text) for _, text in iterate_searchable_texts(answers)]
    return " " + separate_words(" ".join(texts))
