"""Runs the Alembic migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config

PYPROJECT_PATH = Path(__file__).parents[2] / "pyproject.toml"


def upgrade_database(database_url: str, *, revision: str = "head") -> None:
    command.upgrade(Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url}), revision)
