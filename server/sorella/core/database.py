"""The declarative base, column types, engine and row locks."""

import enum
import uuid
from contextlib import suppress
from datetime import UTC, datetime
from typing import Annotated, Any, TypeVar

from pydantic_core import from_json
from sqlalchemy import (
    JSON,
    URL,
    BigInteger,
    Dialect,
    Engine,
    Enum,
    MetaData,
    String,
    Table,
    TypeDecorator,
    create_engine,
    make_url,
    select,
)
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column

from sorella.core.settings import Settings

# The database ends a session that is idle for longer, which frees the locks of a vanished host.
IDLE_SESSION_TIMEOUT_SECONDS = 300
# Connections are opened only as they are needed.
TRANSACTION_POOL_SIZE = 20
# Reads are bound by Python, so more threads at once would only contend for the GIL.
READ_POOL_SIZE = 4
POOL_RECYCLE_SECONDS = 240

# Column types of `Base.type_annotation_map`. The numbers are the width in characters and bits.
Id = Annotated[str, 36]
AmountMinor = Annotated[int, 64]


class UtcDateTime(TypeDecorator[datetime]):
    """Stores an aware datetime as UTC with microsecond precision."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.astimezone(UTC).replace(tzinfo=None) if value else None

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value.replace(tzinfo=UTC) if value else None


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        Id: String(36),
        AmountMinor: BigInteger,
        datetime: UtcDateTime,
        list[str]: JSON,
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=list_enum_values),
    }

    @classmethod
    def __table_cls__(cls, *arguments: Any, **options: Any) -> Table:
        # A binary collation makes comparisons identical on MySQL and MariaDB.
        return Table(*arguments, **options, mysql_charset="utf8mb4", mysql_collate="utf8mb4_bin")


def generate_id() -> str:
    return str(uuid.uuid4())


class Entity(Base):
    """A row identified by a UUID, which is assigned at flush unless `id` is passed."""

    __abstract__ = True

    id: Mapped[Id] = mapped_column(primary_key=True, default=generate_id, sort_order=-1)


EntityT = TypeVar("EntityT", bound=Entity)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="mysql+pymysql")


def create_database_engine(
    database_url: str, *, is_autocommit: bool = False, **connect_arguments: object
) -> Engine:
    """Return an engine that sets no limit on a statement's duration, as migrations need."""
    return create_engine(
        parse_database_url(database_url),
        isolation_level="AUTOCOMMIT" if is_autocommit else "READ COMMITTED",
        skip_autocommit_rollback=is_autocommit,
        connect_args={"charset": "utf8mb4", "connect_timeout": 5, **connect_arguments},
        json_deserializer=from_json,
        pool_size=READ_POOL_SIZE if is_autocommit else TRANSACTION_POOL_SIZE,
        # An overflow connection is closed after one use, and opening one costs 40 ms of CPU.
        max_overflow=0,
        # Closing a session or a connection has already rolled its transaction back.
        pool_reset_on_return=None,
        pool_timeout=5,
        pool_recycle=POOL_RECYCLE_SECONDS,
        # Statement parameters hold members' data and must not reach the logs.
        hide_parameters=True,
    )


def create_runtime_engine(settings: Settings, *, is_autocommit: bool) -> Engine:
    """Return an engine of the API and the worker, on which every wait has a timeout."""
    return create_database_engine(
        settings.database_url.get_secret_value(),
        is_autocommit=is_autocommit,
        read_timeout=settings.database_timeout_seconds,
        write_timeout=settings.database_timeout_seconds,
        init_command=(
            f"SET innodb_lock_wait_timeout = {settings.lock_timeout_seconds}, "
            f"lock_wait_timeout = {settings.lock_timeout_seconds}, "
            f"wait_timeout = {IDLE_SESSION_TIMEOUT_SECONDS}"
        ),
    )


def close_session(session: Session) -> None:
    """Roll back and close. A lost connection fails the rollback, which the database then does."""
    with suppress(DBAPIError):
        session.close()


def lock_row(
    session: Session, model: type[EntityT], row_id: str, *, skip_locked: bool = False
) -> EntityT | None:
    """Lock the row and refresh its ORM object.

    Returns None if the row is missing, or if `skip_locked` is set and another transaction
    holds it. Lock rows in one order: users, order, listing, then the rest.
    """
    return session.scalar(
        select(model)
        .where(model.id == row_id)
        .with_for_update(skip_locked=skip_locked)
        .execution_options(populate_existing=True)
    )


def lock_entity(session: Session, entity: Entity) -> None:
    """Lock the row of an already loaded `entity` and refresh the object in place."""
    lock_row(session, type(entity), entity.id)
