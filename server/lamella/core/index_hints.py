from lamella.core.database import Base
from lamella.core.pagination import SelectT


def force_index(statement: SelectT, model: type[Base], index_name: str) -> SelectT:
    """Make a descending keyset query seek to its cursor.

    Without the hint, MariaDB uses only the equality prefix of the index and scans from the newest row to the cursor.
    """
    return statement.with_hint(model, f"FORCE INDEX ({index_name})")
