"""Converts text of any script to positioned glyphs with HarfBuzz. Lengths are in em."""

import re
import unicodedata
from collections.abc import Iterator
from functools import lru_cache
from itertools import groupby
from operator import itemgetter
from pathlib import Path
from typing import NamedTuple

import uharfbuzz

from waypost.reports.documents.direction import DirectionRun, reorder_runs, split_by_direction
from waypost.reports.pdf.font_catalog import (
    find_font_path,
    is_combining,
    load_bundled_font,
    load_font,
)

ZERO_WIDTH_JOINER = "\u200d"
VIRAMA_COMBINING_CLASS = 9
MARKER_PREFIX = "[U+"
# Joiners, direction controls, variation selectors and tags, which have no glyph of their own.
INVISIBLE_CHARACTERS = re.compile(
    "[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff\U000e0000-\U000e0fff]"
)
SKIN_TONE_MODIFIERS = frozenset(map(chr, range(0x1F3FB, 0x1F400)))


class Glyph(NamedTuple):
    font_path: Path
    glyph_id: int
    x_offset: float
    y_offset: float
    advance: float


class ShapedText(NamedTuple):
    glyphs: list[Glyph]
    width: float


def is_cluster_boundary(previous: str, character: str) -> bool:
    return not (
        is_combining(character)
        or character in SKIN_TONE_MODIFIERS
        or previous == ZERO_WIDTH_JOINER
        or (unicodedata.combining(previous) == VIRAMA_COMBINING_CLASS and character.isalpha())
    )


def split_clusters(text: str) -> list[str]:
    """Split into the units that need one font and must stay on one line."""
    clusters: list[str] = []
    for character in text:
        if clusters and not is_cluster_boundary(clusters[-1][-1], character):
            clusters[-1] += character
        else:
            clusters.append(character)
    return clusters


def assign_fonts(text: str, is_bold: bool) -> Iterator[tuple[Path, str]]:
    """A character that no font has becomes a visible marker with its code point."""
    for cluster in split_clusters(text):
        visible_characters = INVISIBLE_CHARACTERS.sub("", cluster)
        if path := find_font_path(visible_characters, is_bold):
            yield path, cluster
            continue
        for character in visible_characters:
            if path := find_font_path(character, is_bold):
                yield path, character
            else:
                yield load_bundled_font(is_bold).path, f"{MARKER_PREFIX}{ord(character):04X}]"


@lru_cache(maxsize=10_000)
def shape_run(text: str, font_path: Path, direction: str) -> ShapedText:
    buffer = uharfbuzz.Buffer()
    buffer.add_str(text)
    buffer.guess_segment_properties()
    buffer.direction = direction
    font = load_font(font_path)
    uharfbuzz.shape(font, buffer)

    units_per_em = font.face.upem
    glyphs = [
        Glyph(
            font_path=font_path,
            glyph_id=info.codepoint,
            x_offset=position.x_offset / units_per_em,
            y_offset=position.y_offset / units_per_em,
            advance=position.x_advance / units_per_em,
        )
        for info, position in zip(buffer.glyph_infos, buffer.glyph_positions or [], strict=True)
    ]
    return ShapedText(glyphs, sum(glyph.advance for glyph in glyphs))


def shape_direction_run(run: DirectionRun, is_bold: bool) -> list[ShapedText]:
    """Return the shaped text for each font of `run`, from left to right."""
    shaped_runs = []
    for path, group in groupby(assign_fonts(run.text, is_bold), key=itemgetter(0)):
        text = "".join(cluster for _, cluster in group)
        is_reversed = run.is_right_to_left and MARKER_PREFIX not in text
        shaped_runs.append(shape_run(text, path, "rtl" if is_reversed else "ltr"))
    return shaped_runs[::-1] if run.is_right_to_left else shaped_runs


# Labels and options recur in each submission.
@lru_cache(maxsize=2000)
def shape_text(line: str, *, is_bold: bool, base_level: int = 0) -> ShapedText:
    shaped_runs = [
        shaped_run
        for run in reorder_runs(split_by_direction(line, base_level=base_level))
        for shaped_run in shape_direction_run(run, is_bold)
    ]
    glyphs = [glyph for shaped_run in shaped_runs for glyph in shaped_run.glyphs]
    return ShapedText(glyphs, sum(shaped_run.width for shaped_run in shaped_runs))
