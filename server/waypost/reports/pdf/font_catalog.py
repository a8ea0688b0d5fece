"""The bundled Inter fonts, and the system's Noto fonts for the characters that Inter lacks."""

import unicodedata
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

import uharfbuzz
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

BUNDLED_FONT_DIRECTORY = Path(__file__).parent / "fonts"
SYSTEM_FONT_DIRECTORIES = ["/usr/share/fonts", "/usr/local/share/fonts", "/System/Library/Fonts"]
# In order of preference. Droid Sans Fallback is the predecessor of Noto Sans CJK.
FALLBACK_FONT_PATTERNS = [
    "NotoSans-Regular.ttf",
    "NotoColorEmoji.ttf",
    "NotoSansArabic-Regular.ttf",
    "NotoSansCJK*-Regular.*",
    "DroidSansFallback*.ttf",
    "NotoSans*-Regular.[ot]tf",
    "NotoSerif*-Regular.[ot]tf",
]
SHAPED_CATEGORIES = {"Mn", "Mc", "Me", "Cf"}
MAX_BASIC_PLANE_CODE_POINT = 0xFFFF


@dataclass(frozen=True)
class BundledFont:
    """`plain_widths` has the advance, in em, of each character that needs no shaping."""

    name: str
    path: Path
    plain_widths: dict[str, float]

    def is_plain_text(self, text: str) -> bool:
        return self.plain_widths.keys() >= set(text)


@cache
def load_font(path: Path) -> uharfbuzz.Font:
    return uharfbuzz.Font(uharfbuzz.Face(uharfbuzz.Blob.from_file_path(str(path))))


@cache
def load_bundled_font(is_bold: bool) -> BundledFont:
    name = "Inter-SemiBold" if is_bold else "Inter-Regular"
    path = BUNDLED_FONT_DIRECTORY / f"{name}.ttf"
    pdfmetrics.registerFont(TTFont(name, str(path)))

    font = load_font(path)
    plain_widths = {
        chr(code_point): font.get_glyph_h_advance(font.get_nominal_glyph(code_point))
        / font.face.upem
        for code_point in font.face.unicodes
        if code_point <= MAX_BASIC_PLANE_CODE_POINT and not is_combining(chr(code_point))
    }
    return BundledFont(name, path, plain_widths)


@cache
def list_fallback_paths() -> list[Path]:
    return [
        path
        for pattern in FALLBACK_FONT_PATTERNS
        for directory in SYSTEM_FONT_DIRECTORIES
        for path in sorted(Path(directory).rglob(pattern))
    ]


def is_combining(character: str) -> bool:
    return unicodedata.category(character) in SHAPED_CATEGORIES


def has_glyph(path: Path, character: str) -> bool:
    return bool(load_font(path).get_nominal_glyph(ord(character)))


@lru_cache(maxsize=20_000)
def find_font_path(characters: str, is_bold: bool) -> Path | None:
    """Return the first font that has all of `characters`."""
    for path in [load_bundled_font(is_bold).path, *list_fallback_paths()]:
        if all(has_glyph(path, character) for character in characters):
            bold_path = path.with_name(path.name.replace("-Regular", "-Bold"))
            has_bold = bold_path.exists() and all(has_glyph(bold_path, item) for item in characters)
            return bold_path if is_bold and has_bold else path
    return None
