"""Marks the matches of a search in the text as users wrote it."""

from collections.abc import Iterable, Sequence
from itertools import groupby

from waypost.forms.layout import Answer
from waypost.forms.search_text import iterate_searchable_texts, normalize_for_search
from waypost.search.schemas import AnswerExcerpt, TextSegment
from waypost.search.terms import Term

MAX_EXCERPT_COUNT = 3
LEADING_CONTEXT_LENGTH = 30
EXCERPT_LENGTH = 200


def find_matching_terms(text: str, terms: Iterable[Term]) -> list[Term]:
    normalized_text = normalize_for_search(text)
    return [term for term in terms if term.pattern.search(normalized_text)]


def find_match_indexes(text: str, terms: Sequence[Term]) -> set[int]:
    """Return indexes into `text`. Normalizing changes lengths: it expands "ß" and removes marks."""
    parts = [normalize_for_search(character) for character in text]
    normalized_text = "".join(parts)
    source_indexes = [index for index, part in enumerate(parts) for _ in part] + [len(text)]

    match_indexes: set[int] = set()
    for term in terms:
        for match in term.pattern.finditer(normalized_text):
            end = max(source_indexes[match.end()], source_indexes[match.end() - 1] + 1)
            match_indexes.update(range(source_indexes[match.start()], end))
    return match_indexes


def build_segments(text: str, terms: Sequence[Term]) -> list[TextSegment]:
    match_indexes = find_match_indexes(text, terms)
    runs = groupby(range(len(text)), key=lambda index: index in match_indexes)
    return [
        TextSegment(text="".join(text[index] for index in indexes), is_match=is_match)
        for is_match, indexes in runs
    ]


def truncate_around_match(text: str, terms: Sequence[Term]) -> str:
    match_start = min(find_match_indexes(text, terms), default=0)
    if match_start > LEADING_CONTEXT_LENGTH:
        start = match_start - LEADING_CONTEXT_LENGTH
        next_word_start = text.find(" ", start, match_start) + 1
        text = f"…{text[next_word_start or start :]}"
    return text if len(text) <= EXCERPT_LENGTH else f"{text[:EXCERPT_LENGTH]}…"


def build_excerpts(answers: Iterable[Answer], terms: Sequence[Term]) -> list[AnswerExcerpt]:
    """Return the first answer that matches each term."""
    excerpts: list[AnswerExcerpt] = []
    remaining_terms = set(terms)

    for field, text in iterate_searchable_texts(answers):
        if not remaining_terms or len(excerpts) == MAX_EXCERPT_COUNT:
            break
        if matching_terms := find_matching_terms(text, remaining_terms):
            remaining_terms.difference_update(matching_terms)
            excerpt = truncate_around_match(" ".join(text.split()), matching_terms)
            segments = build_segments(excerpt, terms)
            excerpts.append(AnswerExcerpt(label=field.label, segments=segments))
    return excerpts
