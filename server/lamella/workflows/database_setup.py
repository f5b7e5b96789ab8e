from lamella.core.migrations import upgrade_database


def prepare_database(database_url: str) -> None:
    """Apply the migrations and load the reference data. A second call changes nothing."""
    upgrade_database(database_url)
