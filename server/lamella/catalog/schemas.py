from typing import Literal

from pydantic import ConfigDict

from lamella.core.schemas import ApiModel

Inheritance = Literal["recessive", "incomplete_dominant", "dominant", "polygenic", "locality", "clonal_line", "unknown"]
WelfareWarningId = Literal[
    "super_lilly_white",
    "super_cappuccino",
    "super_highway",
    "enigma_syndrome",
    "lemon_frost_tumors",
    "mixed_albino_strains",
    "super_whiteout",
    "female_infertility",
]


class CatalogModel(ApiModel):
    # catalog.toml may omit a field that has a default; a response never does.
    model_config = ConfigDict(extra="forbid", json_schema_serialization_defaults_required=True)


class Trait(CatalogModel):
    """`name` identifies a trait within its species."""

    name: str
    inheritance: Inheritance
    # The name of the homozygous form of an incomplete dominant trait.
    super_name: str | None = None
    aliases: tuple[str, ...] = ()
    # True for a single-locus trait on whose inheritance the sources agree.
    is_predictable: bool = False


class Combo(CatalogModel):
    """A trade name for a set of traits."""

    name: str
    aliases: tuple[str, ...] = ()
    visual_traits: tuple[str, ...] = ()
    super_traits: tuple[str, ...] = ()


class IncubationRange(CatalogModel):
    """A range without temperatures holds at any temperature."""

    min_temp_c: float | None = None
    max_temp_c: float | None = None
    min_days: int
    max_days: int


class WelfareWarning(CatalogModel):
    """In `condition`, to carry a trait is to have its het, visual or super form."""

    id: WelfareWarningId
    condition: Literal["both_parents_carry", "either_parent_carries", "pair_carries_multiple", "dam_is_visual"]
    severity: Literal["lethal", "health", "lineage", "advisory"]
    traits: tuple[str, ...]


class Species(CatalogModel):
    id: str
    name: str
    short_name: str
    scientific_name: str
    aliases: tuple[str, ...]
    # Each group lists the traits that are alleles of one locus.
    allelic_groups: tuple[tuple[str, ...], ...] = ()
    incubation_ranges: tuple[IncubationRange, ...] = ()
    traits: tuple[Trait, ...]
    combos: tuple[Combo, ...] = ()
    welfare_warnings: tuple[WelfareWarning, ...] = ()


class Catalog(CatalogModel):
    species: tuple[Species, ...]
