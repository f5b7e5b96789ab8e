"""Fits text to the fonts and the width of a preview image."""

import re
import textwrap
import unicodedata

from PIL import ImageFont

from lamella.web.static_routes import STATIC_DIRECTORY

# The characters that both Latin font subsets have.
DRAWABLE_TEXT_PATTERN = re.compile(r"[ -~\xa0-\xffŒœ–—’“”…€]+")
# Emoji, their skin tones, joiners and variation selectors.
DECORATION_CATEGORIES = {"So", "Sk", "Cf", "Mn"}
TITLE_FONT_SIZES = (92, 76, 62, 52)
MAX_TITLE_HEIGHT = 230


def load_title_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(STATIC_DIRECTORY / "solway-latin-800-normal.woff2", size)


def load_text_font(size: int) -> ImageFont.FreeTypeFont:
    font = ImageFont.truetype(STATIC_DIRECTORY / "figtree-latin-wght-normal.woff2", size)
    font.set_variation_by_axes([600])
    return font


def select_drawable_text(text: str, *, fallback: str) -> str:
    """Return `text` without emoji, or `fallback` if the fonts lack one of its letters."""
    characters = (
        character
        for character in unicodedata.normalize("NFC", text)
        if unicodedata.category(character) not in DECORATION_CATEGORIES
    )
    plain_text = " ".join("".join(characters).split())
    return plain_text if DRAWABLE_TEXT_PATTERN.fullmatch(plain_text) else fallback


def wrap_text(text: str, *, font: ImageFont.FreeTypeFont, max_width: int, max_lines: int) -> list[str]:
    """Return the lines of `text`. The last one ends with an ellipsis if `text` is too long."""
    for character_count in range(len(text), 0, -1):
        lines = textwrap.wrap(text, character_count, max_lines=max_lines, placeholder="…")
        if all(font.getlength(line) <= max_width for line in lines):
            return lines
    return []


def fit_title(title: str, *, max_width: int) -> tuple[ImageFont.FreeTypeFont, list[str]]:
    """Return the largest font in which `title` fits without a split word, and its lines."""
    for size in TITLE_FONT_SIZES:
        font = load_title_font(size)
        lines = wrap_text(title, font=font, max_width=max_width, max_lines=MAX_TITLE_HEIGHT // size)
        if " ".join(lines) == title:
            break
    return font, lines
