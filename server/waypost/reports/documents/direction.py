"""Resolves the direction of text with the Unicode bidirectional algorithm."""

import unicodedata
from functools import lru_cache
from itertools import groupby
from typing import NamedTuple

from bidi import algorithm

# The algorithm deletes these controls, but shaping needs the joiners among them.
CONTROL_CLASSES = {"BN", "LRE", "RLE", "LRO", "RLO", "PDF", "LRI", "RLI", "FSI", "PDI"}
COMBINING_MARK = "\u0300"


class DirectionRun(NamedTuple):
    text: str
    level: int

    @property
    def is_right_to_left(self) -> bool:
        return self.level % 2 == 1


def is_right_to_left(paragraph: str) -> bool:
    return not paragraph.isascii() and algorithm.get_base_level(paragraph) == 1


def substitute_character(character: str) -> str:
    """A control becomes a mark, which inherits its level. An unassigned character is neutral."""
    bidi_class = unicodedata.bidirectional(character)
    if bidi_class in CONTROL_CLASSES:
        return COMBINING_MARK
    return " " if bidi_class in {"", "B", "S"} else character


@lru_cache(maxsize=2000)
def split_by_direction(line: str, *, base_level: int) -> list[DirectionRun]:
    """Return the runs of `line` in logical order. `base_level` is 1 for right to left."""
    if not line or (line.isascii() and base_level == 0):
        return [DirectionRun(line, base_level)]

    storage = algorithm.get_empty_storage()
    storage.update(base_level=base_level, base_dir="LR"[base_level])
    algorithm.get_embedding_levels("".join(map(substitute_character, line)), storage)
    algorithm.explicit_embed_and_overrides(storage, debug=False)
    algorithm.resolve_weak_types(storage, debug=False)
    algorithm.resolve_neutral_types(storage, debug=False)
    algorithm.resolve_implicit_levels(storage, debug=False)

    pairs = zip(line, storage["chars"], strict=True)
    return [
        DirectionRun("".join(character for character, _ in group), level)
        for level, group in groupby(pairs, key=lambda pair: pair[1]["level"])
    ]


def reorder_runs(runs: list[DirectionRun]) -> list[DirectionRun]:
    """Return `runs` from left to right, by rule L2 of the algorithm."""
    for level in range(max(run.level for run in runs), 0, -1):
        flagged_runs = [(run.level >= level, run) for run in runs]
        runs = []
        for is_reversed, pairs in groupby(flagged_runs, key=lambda pair: pair[0]):
            group = [run for _, run in pairs]
            runs.extend(reversed(group) if is_reversed else group)
    return runs
