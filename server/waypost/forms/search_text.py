"""The text by which a search finds a submission."""

import re
import unicodedata
from collections.abc import Iterable, Iterator

from waypost.forms.fields.registry import FieldDef
from waypost.forms.layout import Answer

ALPHANUMERIC = r"[^\W_]"
# Accents, Hebrew and Arabic vowel marks, and the selectors of an emoji's style.
IGNORED_MARKS = re.compile("[\u0300-\u036f\u05b0-\u05bc\u064b-\u0652\ufe0e\ufe0f]")
# The first class rejects most characters without a Unicode look-up.
SYMBOL_BEFORE_WORD = re.compile(rf"[^ a-z0-9](?<!{ALPHANUMERIC})(?={ALPHANUMERIC})")
# Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute.
REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "ħ": "h", "\u0131": "i"}
    | dict.fromkeys("\u2018\u2019", "'")
    | dict.fromkeys("\u201c\u201d", '"')
    | dict.fromkeys("\u2010\u2013\u2014", "-")
)


def normalize_for_search(text: str) -> str:
    if text.isascii():
        return text.lower()
    decomposed_text = unicodedata.normalize("NFKD", text)
    return IGNORED_MARKS.sub("", decomposed_text).casefold().translate(REPLACEMENTS)


def separate_words(text: str) -> str:
    """Turn "l-12" into "l- 12", so that a space precedes every word but the first."""
    return SYMBOL_BEFORE_WORD.sub(lambda symbol: f"{symbol[0]} ", " ".join(text.split()))


def iterate_searchable_texts(answers: Iterable[Answer]) -> Iterator[tuple[FieldDef, str]]:
    """Personal answers are excluded, so no search can reveal them."""
    for answer in answers:
        if not answer.field.is_personal:
            for text in answer.field.list_search_texts(answer.value):
                yield answer.field, text


def build_search_text(answers: Iterable[Answer]) -> str:
    """A space precedes every word, so that LIKE can match a word's start."""
    texts = [normalize_for_search(text) for _, text in iterate_searchable_texts(answers)]
    return " " + separate_words(" ".join(texts))
