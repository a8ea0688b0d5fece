"""Splits a query into terms, and matches a term in SQL and in Python."""

import re
from dataclasses import dataclass
from functools import cached_property

from sqlalchemy import ColumnElement, Index, Text, func, literal_column, null
from sqlalchemy.dialects.postgresql import ARRAY

from waypost.forms.search_text import ALPHANUMERIC, normalize_for_search, separate_words
from waypost.submissions.visibility import submissions

TRIGRAM = re.compile(f"{ALPHANUMERIC}{{3}}")
BASIC_CHARACTERS = "[ a-z0-9]+"
# Every search reads a GIN index's whole pending list, which holds 4 MB by default.
GIN_PARAMETERS = {"gin_pending_list_limit": 512}

# The constants are inlined, because the planner matches an index expression literally.
SPECIAL_CHARACTERS = func.string_to_array(
    func.regexp_replace(
        submissions.c.search_text, literal_column(f"'{BASIC_CHARACTERS}', '', 'g'")
    ),
    null(),
    type_=ARRAY(Text),
)

Index(
    "ix_submissions_search_trigrams",
    submissions.c.org_id,
    submissions.c.search_text,
    postgresql_using="gin",
    postgresql_ops={"search_text": "gin_trgm_ops"},
    postgresql_with=GIN_PARAMETERS,
)
# Serves the terms that have no trigram, such as "%", an emoji or two Chinese characters.
Index(
    "ix_submissions_search_characters",
    submissions.c.org_id,
    SPECIAL_CHARACTERS,
    postgresql_using="gin",
    postgresql_with=GIN_PARAMETERS,
)


@dataclass(frozen=True)
class Term:
    """`text` is normalized and contains no whitespace."""

    text: str

    @property
    def has_trigram(self) -> bool:
        return TRIGRAM.search(self.text) is not None

    @property
    def is_word_prefix(self) -> bool:
        """One or two letters occur inside most answers, so they match only at a word's start.

        Scripts without case are exempt, because several of them do not separate words.
        """
        is_cased = all(character.islower() or character.isdigit() for character in self.text)
        return is_cased and not self.has_trigram

    @cached_property
    def pattern(self) -> re.Pattern[str]:
        """Finds the term in normalized text."""
        word_start = f"(?<!{ALPHANUMERIC})" if self.is_word_prefix else ""
        return re.compile(word_start + re.escape(self.text))

    def build_condition(self) -> ColumnElement[bool]:
        # pg_trgm pads each word's start, so the index also serves a space and one letter.
        substring = f" {self.text}" if self.is_word_prefix else separate_words(self.text)
        escaped_substring = re.sub(r"[\\%_]", r"\\\g<0>", substring)
        condition = submissions.c.search_text.like(f"%{escaped_substring}%")
        if self.is_word_prefix or self.has_trigram:
            return condition
        characters = list(re.sub(BASIC_CHARACTERS, "", self.text))
        return condition & SPECIAL_CHARACTERS.contains(characters)


def parse_terms(query: str) -> list[Term]:
    return [Term(text) for text in dict.fromkeys(normalize_for_search(query).split())]
