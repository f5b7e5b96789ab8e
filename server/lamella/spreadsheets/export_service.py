import csv
import io
from uuid import UUID

from lamella.accounts.locking import lock_user
from lamella.core.errors import ForbiddenError
from lamella.core.runtime import Transaction
from lamella.membership.tiers import TIER_LIMITS
from lamella.spreadsheets import export_tables
from lamella.spreadsheets.cell_text import escape_cell
from lamella.spreadsheets.schemas import ExportKind

TABLE_ITERATORS_BY_KIND = {
    ExportKind.ANIMALS: export_tables.iterate_animal_table,
    ExportKind.PAIRINGS: export_tables.iterate_pairing_table,
    ExportKind.CLUTCHES: export_tables.iterate_clutch_table,
    ExportKind.EGGS: export_tables.iterate_egg_table,
}


def export_records(transaction: Transaction, *, owner_id: UUID, kind: ExportKind) -> bytes:
    # Under READ COMMITTED, a write between two queries could add an egg whose clutch is missing.
    tier = lock_user(transaction.session, user_id=owner_id).get_tier(transaction.now)
    if not TIER_LIMITS[tier].has_csv_export:
        raise ForbiddenError("tier_required", f"tier={tier} has has_csv_export=false")
    output = io.StringIO()
    writer = csv.writer(output)
    for row in TABLE_ITERATORS_BY_KIND[kind](export_tables.OwnerRecords(transaction.session, owner_id)):
        writer.writerow(escape_cell(value) if isinstance(value, str) else value for value in row)
    # Without a byte-order mark, Excel reads the file in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")
