"""The typefaces of a preview image. Pillow has no font fallback, so one typeface draws a whole text."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import fontpkg
import noto_cjk_sans_jp_bold
from fontTools.ttLib import TTFont
from PIL import ImageFont, features

from lamella.web.static_routes import STATIC_DIRECTORY

# Hebrew, Arabic, Devanagari and Thai. Only Pillow's Raqm layout orders, joins and stacks their letters.
COMPLEX_SCRIPT_PATTERN = re.compile(r"[\u0590-\u0e7f\ufb1d-\ufdff\ufe70-\ufefc]")


@dataclass(frozen=True)
class Typeface:
    path: Path
    # The value of a variable font's first axis. None for a static font.
    weight: int | None = None
    # The distance between baselines, as a multiple of the font size.
    line_height: float = 1.3

    def load_font(self, size: int) -> ImageFont.FreeTypeFont:
        font = ImageFont.truetype(self.path, size)
        if self.weight is not None:
            font.set_variation_by_axes([self.weight])
        return font


_FALLBACK_TYPEFACES = (
    Typeface(fontpkg.path("Noto Sans"), weight=700),
    # Also has Hangul, and simplified and traditional Chinese.
    Typeface(Path(str(noto_cjk_sans_jp_bold.FONT_PATH))),
    Typeface(fontpkg.path("Noto Sans Thai"), weight=700, line_height=1.45),
    Typeface(fontpkg.path("Noto Sans Arabic"), weight=700, line_height=1.45),
    Typeface(fontpkg.path("Heebo"), weight=700),
)
BRAND_TYPEFACE = Typeface(STATIC_DIRECTORY / "solway-latin-800-normal.woff2", line_height=1.08)
# In order of preference. Roboto Slab resembles Solway, and adds Cyrillic, Greek and more Latin letters.
TITLE_TYPEFACES = (
    BRAND_TYPEFACE,
    Typeface(fontpkg.path("Roboto Slab"), weight=800, line_height=1.2),
    *_FALLBACK_TYPEFACES,
)
TEXT_TYPEFACES = (Typeface(STATIC_DIRECTORY / "figtree-latin-wght-normal.woff2", weight=600), *_FALLBACK_TYPEFACES)


def find_typeface(text: str, *, typefaces: Sequence[Typeface]) -> Typeface | None:
    """Return the first of `typefaces` that draws all of `text` correctly."""
    if COMPLEX_SCRIPT_PATTERN.search(text) and not features.check_feature("raqm"):
        return None
    return next((typeface for typeface in typefaces if _load_characters(typeface.path).issuperset(text)), None)


@cache
def _load_characters(font_path: Path) -> frozenset[str]:
    with TTFont(font_path, lazy=True) as font:
        return frozenset(map(chr, font.getBestCmap()))
