"""Creates the development database and scratch databases on the server at DATABASE_URL."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, NullPool, create_engine, make_url
from sqlalchemy.exc import OperationalError

from lamella.core.database import Base

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/lamella_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, *, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4")


@contextmanager
def open_scratch_database() -> Iterator[str]:
    """Yield the URL of a new empty database, and drop it afterwards."""
    database_url = replace_database_name(get_database_url(), name=f"lamella_scratch_{secrets.token_hex(6)}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        _execute_on_server(database_url, "DROP DATABASE {name}")


def delete_user_data(engine: Engine) -> None:
    """Empty every table, except those with `info={"is_reference_data": True}`."""
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if not table.info.get("is_reference_data"):
                connection.execute(table.delete())


def _execute_on_server(database_url: str, statement_template: str) -> None:
    url = make_url(database_url)
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    try:
        with engine.connect() as connection:
            connection.exec_driver_sql(statement_template.format(name=quoted_name))
    except OperationalError as error:
        raise SystemExit(f"Cannot use MySQL at {url}; start it or set DATABASE_URL. {error.orig}") from None
