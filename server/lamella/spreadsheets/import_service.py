from uuid import UUID

from sqlalchemy import delete, insert

from lamella.breeding.animal_service import add_animals, build_animal
from lamella.breeding.edits import RecordEdit, begin_edit
from lamella.breeding.models import Animal
from lamella.breeding.schemas import AnimalValues
from lamella.core.errors import InvalidInputError
from lamella.core.runtime import Transaction
from lamella.spreadsheets.animal_rows import AnimalRow
from lamella.spreadsheets.import_plan import plan_import
from lamella.spreadsheets.models import AnimalSource
from lamella.spreadsheets.schemas import ImportCounts, ImportOptions


def import_animals(transaction: Transaction, *, owner_id: UUID, content: bytes, options: ImportOptions) -> ImportCounts:
    """Add every new animal of the file, or none."""
    # The lock precedes the plan, so that a concurrent retry finds the animals of the first request.
    edit = begin_edit(transaction, owner_id=owner_id)
    plan = plan_import(transaction, owner_id=owner_id, content=content, options=options)
    if problems := plan.diagnostics.list_problems():
        message = f"file has problem_count={len(problems)}, starting with {problems[0].model_dump_json()}"
        raise InvalidInputError("import_has_problems", message)
    if animals := [_build_row_animal(edit, row) for row in plan.rows if row.is_new]:
        add_animals(edit, animals=animals)
        _store_source_ids(edit, [row for row in plan.rows if row.source_id not in {"", str(row.id)}])
    return plan.count_animals()


def _build_row_animal(edit: RecordEdit, row: AnimalRow) -> Animal:
    animal = build_animal(edit, animal_id=row.id, values=AnimalValues.model_validate(row))
    animal.is_deleted = row.is_deleted
    if row.is_deleted:
        animal.name = ""
    return animal


def _store_source_ids(edit: RecordEdit, rows: list[AnimalRow]) -> None:
    if not rows:
        return
    is_replaced = AnimalSource.source_id.in_([row.source_id for row in rows])
    edit.session.execute(delete(AnimalSource).where(AnimalSource.owner_id == edit.owner.id, is_replaced))
    sources = [{"owner_id": edit.owner.id, "source_id": row.source_id, "animal_id": row.id} for row in rows]
    edit.session.execute(insert(AnimalSource), sources)
