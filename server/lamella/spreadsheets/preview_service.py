from uuid import UUID

from lamella.accounts.models import User
from lamella.core.runtime import Transaction
from lamella.membership.tiers import TIER_LIMITS
from lamella.membership.usage import count_active_animals
from lamella.spreadsheets.animal_rows import AnimalRow
from lamella.spreadsheets.cell_text import DELETED_ANIMAL_NAME
from lamella.spreadsheets.columns import format_column_letter
from lamella.spreadsheets.diagnostics import take_samples, truncate_sample
from lamella.spreadsheets.import_plan import ImportPlan, plan_import
from lamella.spreadsheets.schemas import ImportColumn, ImportField, ImportOptions, ImportPreview, PreviewAnimal

MAX_PREVIEW_ANIMAL_COUNT = 50
MAX_PREVIEW_PROBLEM_COUNT = 100


def preview_import(transaction: Transaction, *, owner: User, content: bytes, options: ImportOptions) -> ImportPreview:
    plan = plan_import(transaction, owner_id=owner.id, content=content, options=options)
    new_rows = [row for row in plan.rows if row.is_new and not row.is_deleted]
    problems = plan.diagnostics.list_problems()
    return ImportPreview(
        row_count=len(plan.rows),
        columns=[_build_column(plan, index) for index in range(len(plan.fields))],
        date_question=plan.date_question,
        needs_default_species=any(not row.reader.get_text(ImportField.SPECIES) for row in plan.rows),
        counts=plan.count_animals(),
        remaining_quota=_calculate_remaining_quota(transaction, owner=owner),
        animals=[_build_animal(plan, row) for row in new_rows[:MAX_PREVIEW_ANIMAL_COUNT]],
        problem_count=len(problems),
        problems=problems[:MAX_PREVIEW_PROBLEM_COUNT],
        warnings=plan.diagnostics.summarize_warnings(),
    )


def _calculate_remaining_quota(transaction: Transaction, *, owner: User) -> int | None:
    limit = TIER_LIMITS[owner.get_tier(transaction.now)].max_animals
    return None if limit is None else max(0, limit - count_active_animals(transaction.session, owner_id=owner.id))


def _build_column(plan: ImportPlan, index: int) -> ImportColumn:
    texts = filter(None, (row.get_cell(index) for row in plan.table.rows))
    return ImportColumn(
        letter=format_column_letter(index),
        header=truncate_sample(plan.table.headers[index]),
        field=plan.fields[index],
        samples=[truncate_sample(text) for text in take_samples(texts)],
    )


def _build_animal(plan: ImportPlan, row: AnimalRow) -> PreviewAnimal:
    def get_parent_name(parent_id: UUID) -> str:
        return plan.index.animals_by_id[parent_id].name or DELETED_ANIMAL_NAME

    return PreviewAnimal(
        row_number=row.reader.row.number,
        name=row.name,
        species=row.species,
        sex=row.sex,
        morphs=row.morphs,
        status=row.status,
        hatch_date=row.hatch_date,
        season=row.season,
        sire_name=get_parent_name(row.sire_id) if row.sire_id else row.external_sire,
        dam_name=get_parent_name(row.dam_id) if row.dam_id else row.external_dam,
    )
