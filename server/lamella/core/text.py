"""Text normalization for search."""

import unicodedata


def fold_search_text(text: str) -> str:
    """Return `text` without case, accents and punctuation: `São-Paulo ` becomes `sao paulo`."""
    characters = (
        character if unicodedata.category(character)[0] in "LNM" else " "
        for character in unicodedata.normalize("NFKD", text).casefold()
        if not unicodedata.combining(character)
    )
    # NFC recomposes the Hangul syllables that NFKD split.
    return unicodedata.normalize("NFC", " ".join("".join(characters).split()))
