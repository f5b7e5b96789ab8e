"""The crested geckos, pairings and clutches of the demo breeder `fern`. Times count back from today."""

from dataclasses import dataclass
from typing import Literal


@dataclass(frozen=True)
class DemoAnimal:
    name: str
    sex: Literal["male", "female"]
    morphs: tuple[str, ...]
    image: str
    age_days: int
    # The names of the sire and the dam. A name that is not in ANIMALS is an external parent.
    parents: tuple[str, str] | None = None
    status: Literal["active", "sold", "deceased"] = "active"
    notes: str = ""


@dataclass(frozen=True)
class DemoHatch:
    incubated_days: int
    morphs: tuple[str, ...]
    image: str


@dataclass(frozen=True)
class DemoClutch:
    laid_days_ago: int
    eggs: tuple[DemoHatch | Literal["incubating", "infertile", "failed"], ...] = ("incubating", "incubating")


@dataclass(frozen=True)
class DemoPairing:
    partners: tuple[str, str]
    paired_days_ago: int
    incubation_temp_c: float = 23
    incubation_days: int = 75
    clutches: tuple[DemoClutch, ...] = ()
    seasons_ago: int = 0
    notes: str = ""


LILLY_HET = ("Lilly White", "het Axanthic")
HARLEQUIN_HET = ("Harlequin", "het Axanthic")

# Parents precede their offspring.
ANIMALS = (
    DemoAnimal("Flint", "male", ("Axanthic",), "axanthic-1", 2900, status="deceased"),
    DemoAnimal("Willow", "female", HARLEQUIN_HET, "harlequin-1", 2750),
    DemoAnimal("Rowan", "male", ("Tricolor",), "tricolor-2", 2600, ("Duke (Canopy Cresties)", "Ivy (Canopy Cresties)")),
    DemoAnimal("Opal", "female", ("Lilly White", "Tricolor"), "tricolor-1", 2550, status="sold"),
    DemoAnimal(
        "Atlas", "male", ("Axanthic",), "axanthic-2", 1700, ("Flint", "Willow"), notes="48 g. Calm in the hand."
    ),
    DemoAnimal("Pearl", "female", ("Lilly White",), "lilly-white-2", 1580, ("Rowan", "Opal"), notes="52 g. Lays deep."),
    DemoAnimal("Birch", "male", ("Pinstripe", "het Axanthic"), "pinstripe-2", 800, ("Atlas", "Pearl")),
    DemoAnimal("Juniper", "female", LILLY_HET, "lilly-white-1", 798, ("Atlas", "Pearl")),
    DemoAnimal("Sol", "male", ("Super Dalmatian", "Yellow Base"), "dalmatian-2", 1400),
    DemoAnimal("Maple", "female", ("Red Base", "Phantom"), "red-phantom-2", 1320),
    DemoAnimal("Onyx", "male", ("Cappuccino", "het Axanthic"), "cappuccino-2", 1250),
    DemoAnimal("Clementine", "female", ("Flame", "het Axanthic"), "flame-2", 1340, ("Flint", "Willow")),
)

PAIRINGS = (
    DemoPairing(
        ("Atlas", "Pearl"),
        paired_days_ago=610,
        seasons_ago=1,
        clutches=(
            DemoClutch(570, (DemoHatch(78, LILLY_HET, "lilly-white-1"), DemoHatch(79, HARLEQUIN_HET, "harlequin-1"))),
            DemoClutch(535, (DemoHatch(76, HARLEQUIN_HET, "harlequin-2"), "infertile")),
        ),
    ),
    DemoPairing(
        ("Rowan", "Maple"),
        paired_days_ago=590,
        seasons_ago=1,
        clutches=(DemoClutch(548, (DemoHatch(72, ("Tricolor",), "tricolor-1"), "failed")),),
    ),
    DemoPairing(
        ("Atlas", "Pearl"),
        paired_days_ago=265,
        notes="Second season together. Pearl lays about every 32 days, so check her lay box from day 28.",
        clutches=(
            DemoClutch(230, (DemoHatch(77, HARLEQUIN_HET, "harlequin-1"), "infertile")),
            DemoClutch(198, (DemoHatch(74, LILLY_HET, "tricolor-1"), DemoHatch(75, HARLEQUIN_HET, "harlequin-2"))),
            DemoClutch(167, ("failed", DemoHatch(76, LILLY_HET, "lilly-white-2"))),
            DemoClutch(135, (DemoHatch(74, LILLY_HET, "tricolor-2"), DemoHatch(77, HARLEQUIN_HET, "pinstripe-2"))),
            DemoClutch(102, (DemoHatch(76, LILLY_HET, "lilly-white-1"), DemoHatch(78, HARLEQUIN_HET, "harlequin-1"))),
            DemoClutch(72),
            DemoClutch(34),
        ),
    ),
    DemoPairing(
        ("Sol", "Maple"),
        paired_days_ago=185,
        incubation_temp_c=25,
        incubation_days=60,
        clutches=(
            DemoClutch(
                146, (DemoHatch(66, ("Dalmatian",), "dalmatian-1"), DemoHatch(68, ("Red Base",), "red-phantom-2"))
            ),
            DemoClutch(112, (DemoHatch(65, ("Super Dalmatian",), "dalmatian-2"), "infertile")),
            DemoClutch(77, ("incubating", DemoHatch(67, ("Dalmatian", "Yellow Base"), "dalmatian-1"))),
            DemoClutch(12),
        ),
    ),
    DemoPairing(
        ("Onyx", "Clementine"),
        paired_days_ago=140,
        incubation_temp_c=24.5,
        incubation_days=68,
        clutches=(
            DemoClutch(
                95,
                (
                    DemoHatch(69, ("Cappuccino", "Axanthic"), "axanthic-1"),
                    DemoHatch(70, ("Flame", "66% het Axanthic"), "flame-1"),
                ),
            ),
            DemoClutch(42),
            DemoClutch(9),
        ),
    ),
)
