"""The text of a single cell, in both directions."""

import re
import unicodedata

# The name and status of an exported row that only keeps a pedigree connected.
DELETED_ANIMAL_NAME = "Deleted animal"
DELETED_STATUS = "Deleted"

# Text that a spreadsheet program would run as a formula (`=1+1`) or convert to a number or a date (`007`, `25-01`).
# Leading apostrophes are part of the pattern, which makes the escape reversible.
CONVERTED_TEXT_PATTERN = re.compile(r"'*(?:[=+\-@].*|0\d+|\d{12,}|\d+(?:[-/.,:eE]\d+)+)", re.DOTALL)
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\u200b\ufeff]")
PLACEHOLDERS = {"", "-", "--", "–", "\N{EM DASH}", "?", "??", "???", "n/a", "na", "none", "null", "unk", "unknown"}


def escape_cell(text: str) -> str:
    return f"'{text}" if CONVERTED_TEXT_PATTERN.fullmatch(text) else text


def clean_cell(text: str) -> str:
    """Remove invisible differences from `text`, and reverse `escape_cell`."""
    text = unicodedata.normalize("NFC", CONTROL_CHARACTER_PATTERN.sub("", text))
    text = text.replace("\N{NO-BREAK SPACE}", " ").strip()
    return text[1:] if text.startswith("'") and CONVERTED_TEXT_PATTERN.fullmatch(text) else text


def fold_cell(text: str) -> str:
    """Return the key by which names, IDs and keywords are compared. It keeps punctuation: `A+` is not `A-`."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().split()).rstrip(". ")


def is_placeholder(text: str) -> bool:
    return fold_cell(text) in PLACEHOLDERS
