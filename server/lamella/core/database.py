"""The declarative base, column types that MySQL and MariaDB treat alike, and the engine."""

import enum
from datetime import UTC, datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BINARY, Dialect, Double, Engine, Enum, MetaData, String, TypeDecorator, create_engine
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase
from uuid_utils.compat import uuid7

REQUEST_CONNECTION_COUNT = 15
JOB_CONNECTION_COUNT = 10
# The default charset of a server can be latin1 or utf8mb3, so each table declares its own.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_unicode_520_ci"}


class BinaryUuid(TypeDecorator[UUID]):
    impl = BINARY(16)
    cache_ok = True

    def process_bind_param(self, value: UUID | None, dialect: Dialect) -> bytes | None:
        return None if value is None else value.bytes

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> UUID | None:
        return None if value is None else UUID(bytes=value)


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored as UTC because DATETIME discards the offset."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


def create_exact_string_type(length: int) -> String:
    """Return a VARCHAR that compares code points; the table collation equates `josé` and `Jose`."""
    return String(length, collation="utf8mb4_bin")


def generate_id() -> UUID:
    """Return a UUIDv7, whose order is creation order."""
    return uuid7()


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        UUID: BinaryUuid,
        datetime: UtcDateTime,
        float: Double,
        # VARCHAR instead of ENUM: a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=24, values_callable=lambda members: [str(m) for m in members]
        ),
    }


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        database_url,
        # Under REPEATABLE READ, a count after a row lock reads a stale snapshot and tier limits fail.
        isolation_level="READ COMMITTED",
        pool_size=REQUEST_CONNECTION_COUNT,
        max_overflow=JOB_CONNECTION_COUNT,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"charset": "utf8mb4"},
    )
