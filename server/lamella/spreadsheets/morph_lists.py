"""Several morphs in one cell, in three notations: our export's, MorphMarket's and a person's."""

import re
from collections.abc import Iterator
from itertools import groupby

from lamella.breeding.schemas import MAX_MORPH_COUNT
from lamella.catalog.morphs import HET_PATTERN, MATCHING_NAMES_BY_SPECIES
from lamella.core.schemas import MAX_NAME_LENGTH
from lamella.core.text import fold_search_text

MAX_TRAIT_WORD_COUNT = 4
EXPORTED_MORPH_PATTERN = re.compile(r"(?:\\.|[^,])+")
SEPARATOR_PATTERN = re.compile(r"[,;|\n]")
WORD_PATTERN = re.compile(r"[^\s/+]+")
HET_PREFIX_PATTERN = re.compile(
    r"(?<!\S)(?:\d{1,3} ?% ?)?(?:pos(?:s|sible)?\.? ?)?(?:double |triple )?het(?:erozygous)?\.? ", re.IGNORECASE
)
# These change the meaning of the next trait: `pos axanthic` is not Axanthic.
QUALIFIERS = {"pos", "poss", "possible", "ph", "no", "non", "not", "partial", "reverse", "super", "low", "high"}


def is_too_long(text: str) -> bool:
    """Return whether `text` exceeds MAX_MORPH_COUNT morphs, without the cost of looking its words up."""
    word_count = len(WORD_PATTERN.findall(SEPARATOR_PATTERN.sub(" ", text)))
    return len(text) > MAX_MORPH_COUNT * MAX_NAME_LENGTH or word_count > MAX_MORPH_COUNT * MAX_TRAIT_WORD_COUNT


def join_exported_morphs(morphs: list[str]) -> str:
    return ", ".join(re.sub(r"[\\,]", r"\\\g<0>", morph) for morph in morphs)


def split_exported_morphs(text: str) -> list[str]:
    return [re.sub(r"\\(.)", r"\1", morph) for morph in EXPORTED_MORPH_PATTERN.findall(text)]


def split_morphmarket_traits(text: str, *, species: str) -> list[str]:
    """Split `lilly white het axanthic harlequin`. A het covers one trait; adjacent unknown words stay together."""
    morphs = []
    for phrase in _split_phrases(text):
        het_match = HET_PATTERN.fullmatch(phrase)
        prefix_length = het_match.start("name") if het_match else 0
        traits = _scan_traits(phrase[prefix_length:].split(), species=species, starts_with_het=het_match is not None)
        names: list[str] = []
        for is_known, group in groupby(traits, key=lambda trait: _is_in_catalog(trait, species)):
            adjacent_traits = list(group)
            names += adjacent_traits if is_known else [" ".join(adjacent_traits)]
        morphs += [phrase[:prefix_length] + names[0], *names[1:]]
    return morphs


def split_typed_morphs(text: str, *, species: str) -> list[str]:
    """Split `Red Harlequin, het Axanthic`. `Dark Harlequin` and `het Tremper Eclipse` are unclear and stay whole."""
    morphs = []
    for phrase in _split_phrases(text):
        traits = list(_scan_traits(WORD_PATTERN.findall(phrase), species=species))
        is_known = traits and all(_is_in_catalog(trait, species) for trait in traits)
        morphs += traits if is_known else [phrase]
    return morphs


def _split_phrases(text: str) -> list[str]:
    """Split `text` at separators and before each het prefix."""
    parts = (" ".join(part.split()) for part in SEPARATOR_PATTERN.split(text))
    phrases = (phrase for part in parts for phrase in HET_PREFIX_PATTERN.sub(r",\g<0>", part).split(","))
    return [phrase.strip() for phrase in phrases if phrase]


def _scan_traits(words: list[str], *, species: str, starts_with_het: bool = False) -> Iterator[str]:
    """Yield the longest catalogue name at each position of `words`, or else one word."""
    folded_words = [fold_search_text(word) for word in words]
    start = end = 0
    while end < len(words):
        next_words = folded_words[end : end + MAX_TRAIT_WORD_COUNT]
        word_count = _count_name_words(next_words, species=species, is_het=starts_with_het and end == 0)
        is_qualifier = word_count == 0 and next_words[0] in QUALIFIERS
        end += word_count or 1
        if not is_qualifier or end == len(words):
            yield " ".join(words[start:end])
            start = end


def _count_name_words(folded_words: list[str], *, species: str, is_het: bool) -> int:
    """Return the length of the longest catalogue name that `folded_words` start with, or 0."""
    catalog_names = MATCHING_NAMES_BY_SPECIES.get(species, {})
    names_by_word_count = {
        word_count: names
        for word_count in range(1, len(folded_words) + 1)
        if (names := catalog_names.get(" ".join(filter(None, folded_words[:word_count]))))
    }
    # `het axanthic lilly white` is a Lilly White, not a het of the combo Axanthic Lilly White.
    single_trait_counts = [word_count for word_count, names in names_by_word_count.items() if len(names) == 1]
    return max(single_trait_counts if is_het and single_trait_counts else names_by_word_count, default=0)


def _is_in_catalog(name: str, species: str) -> bool:
    return fold_search_text(name) in MATCHING_NAMES_BY_SPECIES.get(species, {})
