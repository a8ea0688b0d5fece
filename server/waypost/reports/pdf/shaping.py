"""Converts text of any script to positioned glyphs with HarfBuzz. Lengths are in em."""

import re
import unicodedata
from collections.abc import Iterator
from itertools import groupby
from pathlib import Path
from typing import NamedTuple

import uharfbuzz

from waypost.reports.documents.direction import reorder_runs, split_by_direction
from waypost.reports.pdf.font_catalog import (
    find_font_path,
    is_combining,
    load_bundled_font,
    load_font,
)

ZERO_WIDTH_JOINER = "\u200d"
VIRAMA_COMBINING_CLASS = 9
# Joiners, direction controls, variation selectors and tags, which have no glyph of their own.
INVISIBLE_CHARACTERS = re.compile(
    "[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff\U000e0000-\U000e0fff]"
)
SKIN_TONE_MODIFIERS = frozenset(map(chr, range(0x1F3FB, 0x1F400)))


class Glyph(NamedTuple):
    font_path: Path
    glyph_id: int
    x: float
    y: float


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
                yield load_bundled_font(is_bold).path, f"[U+{ord(character):04X}]"


def iterate_buffers(
    line: str, is_bold: bool, base_level: int
) -> Iterator[tuple[Path, uharfbuzz.Buffer]]:
    """Yield a shaped buffer for each run of one font and direction, from left to right."""
    for run in reorder_runs(split_by_direction(line, base_level=base_level)):
        font_runs = [
            (path, "".join(text for _, text in group))
            for path, group in groupby(assign_fonts(run.text, is_bold), key=lambda pair: pair[0])
        ]
        for path, text in reversed(font_runs) if run.is_right_to_left else font_runs:
            buffer = uharfbuzz.Buffer()
            buffer.add_str(text)
            buffer.guess_segment_properties()
            buffer.direction = "rtl" if run.is_right_to_left and "[U+" not in text else "ltr"
            uharfbuzz.shape(load_font(path), buffer)
            yield path, buffer


def shape_text(line: str, *, is_bold: bool, base_level: int = 0) -> ShapedText:
    glyphs = []
    x = 0.0
    for path, buffer in iterate_buffers(line, is_bold, base_level):
        scale = 1 / load_font(path).face.upem
        for info, position in zip(buffer.glyph_infos, buffer.glyph_positions or [], strict=True):
            x_offset, y_offset = position.x_offset * scale, position.y_offset * scale
            glyphs.append(Glyph(path, info.codepoint, x + x_offset, y_offset))
            x += position.x_advance * scale
    return ShapedText(glyphs, x)
