"""Fits text to the fonts and the width of a preview image."""

import re
import textwrap
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, field

from PIL import ImageFont

from lamella.web.preview_fonts import TEXT_TYPEFACES, Typeface, find_typeface

# Emoji, their skin tones and keycaps, and invisible format characters.
DECORATION_CATEGORIES = {"So", "Sk", "Me", "Cf"}
VARIATION_SELECTOR_PATTERN = re.compile(r"[\ufe00-\ufe0f\U000e0100-\U000e01ef]")
# A format character that is part of Persian spelling.
ZERO_WIDTH_NON_JOINER = "\u200c"
TITLE_FONT_SIZES = (92, 76, 62, 52)
MAX_TITLE_HEIGHT = 230
MAX_LINE_LENGTH = 100


@dataclass(frozen=True)
class DrawableText:
    text: str
    # Not in the repr, whose digest must be the same on every machine.
    typeface: Typeface = field(repr=False)


def select_drawable_text(
    text: str, *, fallback: str = "", typefaces: Sequence[Typeface] = TEXT_TYPEFACES
) -> DrawableText:
    """Return `text` without emoji, or the Latin-1 `fallback` if none of `typefaces` can draw it."""
    plain_text = _remove_decorations(text)
    typeface = find_typeface(plain_text, typefaces=typefaces)
    return DrawableText(plain_text, typeface) if plain_text and typeface else DrawableText(fallback, typefaces[0])


def wrap_text(text: str, *, font: ImageFont.FreeTypeFont, max_width: int, max_lines: int) -> list[str]:
    """Return the lines of `text`. The last one ends with an ellipsis if `text` is too long."""
    for character_count in range(min(len(text), MAX_LINE_LENGTH), 0, -1):
        lines = textwrap.wrap(text, character_count, max_lines=max_lines, placeholder="…")
        has_detached_mark = any(unicodedata.category(line[0]).startswith("M") for line in lines[1:])
        if not has_detached_mark and all(font.getlength(line) <= max_width for line in lines):
            return lines
    return []


def fit_title(title: DrawableText, *, max_width: int) -> tuple[ImageFont.FreeTypeFont, list[str]]:
    """Return the largest font in which `title` fits without a split word, and its lines."""
    for size in TITLE_FONT_SIZES:
        font = title.typeface.load_font(size)
        lines = wrap_text(title.text, font=font, max_width=max_width, max_lines=MAX_TITLE_HEIGHT // size)
        if " ".join(lines) == title.text:
            break
    return font, lines


def _remove_decorations(text: str) -> str:
    characters = (
        character
        for character in VARIATION_SELECTOR_PATTERN.sub("", unicodedata.normalize("NFC", text))
        if character == ZERO_WIDTH_NON_JOINER or unicodedata.category(character) not in DECORATION_CATEGORIES
    )
    return " ".join("".join(characters).split())
