"""The words and notations that breeders use for a sex and a status."""

import re

from lamella.breeding.models import AnimalStatus, Sex
from lamella.spreadsheets.cell_text import PLACEHOLDERS, fold_cell

# `1.0.0` counts males, females and unsexed animals. A spreadsheet program saves `1.0` as `1` or `1,0`.
KEYWORDS_BY_SEX = {
    Sex.MALE: {"m", "male", "boy", "♂", "1.0", "1.0.0", "1", "1,0"},
    Sex.FEMALE: {"f", "female", "girl", "♀", "0.1", "0.1.0", ".1", "0,1"},
    Sex.UNSEXED: {"u", "unsexed", "not sexed", "undetermined", "tbd", "0.0.1", *PLACEHOLDERS},
}
KEYWORDS_BY_STATUS = {
    AnimalStatus.ACTIVE: {
        *("active", "alive", "available", "for sale", "not for sale", "nfs", "on hold", "reserved"),
        *("breeder", "breeding", "holdback", "grow out", "pet", "retired", *PLACEHOLDERS),
    },
    AnimalStatus.SOLD: {"sold", "sold out", "rehomed", "traded", "gifted"},
    AnimalStatus.DECEASED: {"deceased", "dead", "died", "passed", "passed away", "rip"},
}
# `F?`, `prob. male`, and `TSF` for temperature-sexed female.
UNCERTAIN_SEX_PATTERN = re.compile(r"(?:prob|pos|likely|maybe|temp|ts).*|(?:m|f|male|female) ?\(?\?+\)?")


def find_sex(text: str) -> Sex | None:
    keyword = fold_cell(text).removesuffix("\N{VARIATION SELECTOR-16}")
    return next((sex for sex, keywords in KEYWORDS_BY_SEX.items() if keyword in keywords), None)


def is_uncertain_sex(text: str) -> bool:
    return UNCERTAIN_SEX_PATTERN.fullmatch(fold_cell(text)) is not None


def find_status(text: str) -> AnimalStatus | None:
    keyword = fold_cell(text)
    return next((status for status, keywords in KEYWORDS_BY_STATUS.items() if keyword in keywords), None)
