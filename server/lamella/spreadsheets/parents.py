"""Resolves the parent cells of new rows against the file and the collection."""

import re
from collections import defaultdict
from dataclasses import dataclass
from graphlib import CycleError, TopologicalSorter
from uuid import UUID

from lamella.breeding.models import Sex
from lamella.core.schemas import MAX_NAME_LENGTH
from lamella.spreadsheets.animal_rows import AnimalRow
from lamella.spreadsheets.cell_text import fold_cell
from lamella.spreadsheets.matching import Collection, StoredAnimal
from lamella.spreadsheets.schemas import ImportField, ImportProblemCode, ImportWarningCode

# What follows the title in MorphMarket's `Title (M)(#animal-id)`.
MORPHMARKET_SUFFIX_PATTERN = re.compile(r"\([MF?]\)(?: ?\(#([^()]*)\))?", re.IGNORECASE)

Candidate = AnimalRow | StoredAnimal


@dataclass(frozen=True)
class ParentFields:
    sex: Sex
    name_field: ImportField
    id_field: ImportField
    external_field: ImportField

    def get_deciding_field(self, row: AnimalRow) -> ImportField:
        return self.id_field if row.reader.get_value(self.id_field) else self.name_field


SIRE_FIELDS = ParentFields(Sex.MALE, ImportField.SIRE, ImportField.SIRE_ID, ImportField.EXTERNAL_SIRE)
DAM_FIELDS = ParentFields(Sex.FEMALE, ImportField.DAM, ImportField.DAM_ID, ImportField.EXTERNAL_DAM)


class CandidateIndex:
    """The animals that the collection has after the import."""

    def __init__(self, rows: list[AnimalRow], collection: Collection) -> None:
        self.animals_by_id: dict[UUID, Candidate] = {**{row.id: row for row in rows}, **collection.animals_by_id}
        row_animals = {row.source_id: self.animals_by_id[row.id] for row in rows if row.source_id}
        self._animals_by_source_id: dict[str, Candidate] = {**collection.index_by_source_id(), **row_animals}
        self._ids_with_source = {row.id for row in rows if row.source_id}
        self._ids_with_source.update(collection.animal_ids_by_source_id.values())
        self._animals_by_name = defaultdict[tuple[str, str, Sex], list[Candidate]](list)
        for animal in self.animals_by_id.values():
            if not animal.is_deleted:
                self._animals_by_name[fold_cell(animal.name), fold_cell(animal.species), animal.sex].append(animal)

    def find_candidates(self, child: AnimalRow, *, name: str, source_id: str) -> list[Candidate]:
        """A known `source_id` decides. Without one, `name` can be an ID, or a name within the species of `child`."""
        if animal := self._animals_by_source_id.get(fold_cell(source_id)):
            return [animal]
        name, species = fold_cell(name), fold_cell(child.species)
        # Three namesakes prove an ambiguity even if `child` is one of them.
        namesakes = (animal for sex in Sex for animal in self._animals_by_name.get((name, species, sex), [])[:3])
        candidates_by_id = {animal.id: animal for animal in namesakes if animal is not child}
        if source_id:
            has_other_source = not self._ids_with_source.isdisjoint(candidates_by_id)
            return [] if has_other_source else list(candidates_by_id.values())
        if animal := self._animals_by_source_id.get(name):
            candidates_by_id[animal.id] = animal
        return list(candidates_by_id.values())


def link_parents(new_rows: list[AnimalRow], index: CandidateIndex) -> None:
    for row in new_rows:
        row.sire_id, row.external_sire = _resolve_parent(row, SIRE_FIELDS, index)
        row.dam_id, row.external_dam = _resolve_parent(row, DAM_FIELDS, index)
    _check_no_cycle(new_rows)


def _resolve_parent(row: AnimalRow, fields: ParentFields, index: CandidateIndex) -> tuple[UUID | None, str | None]:
    """Return the id of the linked parent and the name of the external one, of which at most one is set."""
    name_text, id_text = row.reader.get_value(fields.name_field), row.reader.get_value(fields.id_field)
    external_name = row.reader.get_text(fields.external_field)
    if not name_text and not id_text:
        return None, _check_external_name(row, fields.external_field, external_name)
    if external_name:
        row.reader.add_warning(ImportWarningCode.OVERRIDDEN_PARENT, external_name)
    suffix_ids = MORPHMARKET_SUFFIX_PATTERN.findall(name_text)
    if len(suffix_ids) > 1 and not id_text:
        row.copy_to_notes(fields.name_field, ImportWarningCode.SEVERAL_PARENTS)
        return None, None

    name = MORPHMARKET_SUFFIX_PATTERN.sub("", name_text).strip()
    source_id = id_text or "".join(suffix_ids).strip()
    if candidates := index.find_candidates(row, name=name, source_id=source_id):
        return _select_parent_id(row, fields, candidates, name=name), None
    row.reader.add_warning(ImportWarningCode.EXTERNAL_PARENT, name or source_id)
    return None, _check_external_name(row, fields.get_deciding_field(row), name or source_id)


def _select_parent_id(row: AnimalRow, fields: ParentFields, candidates: list[Candidate], *, name: str) -> UUID | None:
    parents = [candidate for candidate in candidates if candidate.sex == fields.sex]
    field = fields.get_deciding_field(row)
    if len(parents) != 1:
        code = ImportProblemCode.AMBIGUOUS_PARENT if parents else ImportProblemCode.PARENT_SEX_MISMATCH
        row.reader.add_problem(code, field)
        return None
    parent = parents[0]
    if field == fields.id_field and name and not parent.is_deleted and fold_cell(name) != fold_cell(parent.name):
        row.reader.add_warning(ImportWarningCode.OVERRIDDEN_PARENT, name)
    return parent.id


def _check_external_name(row: AnimalRow, field: ImportField, name: str) -> str | None:
    if len(name) > MAX_NAME_LENGTH:
        row.reader.add_problem(ImportProblemCode.TOO_LONG, field)
    return name or None


def _check_no_cycle(new_rows: list[AnimalRow]) -> None:
    try:
        TopologicalSorter({row.id: filter(None, (row.sire_id, row.dam_id)) for row in new_rows}).prepare()
    except CycleError as error:
        cycle_ids = set(error.args[1])
        for row in new_rows:
            if row.id in cycle_ids:
                fields = SIRE_FIELDS if row.sire_id in cycle_ids else DAM_FIELDS
                row.reader.add_problem(ImportProblemCode.LINEAGE_CYCLE, fields.get_deciding_field(row))
