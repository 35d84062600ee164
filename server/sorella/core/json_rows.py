"""Rows selected as one JSON object, for the statements that most requests run.

PyMySQL decodes each column's metadata and each value in Python, which costs more than the query.
One JSON value per row is decoded by compiled code instead.
"""

from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any

from sqlalchemy import JSON, ColumnElement, Label, Select, func, literal_column, select
from sqlalchemy.orm import QueryableAttribute, Session

JsonRow = dict[str, Any]
NamedColumn = QueryableAttribute[Any] | Label[Any] | ColumnElement[Any]


def select_json_rows(*columns: NamedColumn) -> Select[JsonRow]:
    """Select one object per row, keyed by the names of `columns`.

    Values have JSON's types: an enum or a time is a string, and a condition can be 0 or 1.
    """
    arguments = (part for column in columns for part in (literal_column(f"'{column.key}'"), column))
    return select(func.json_object(*arguments, type_=JSON))


def fetch_json_rows(
    session: Session, statement: Select[JsonRow], parameters: Mapping[str, object]
) -> list[JsonRow]:
    """Run a statement of `select_json_rows` without the ORM's result handling or autoflush."""
    return list(session.connection().scalars(statement, parameters))


def parse_json_time(value: str) -> datetime:
    """Return the time that a `UtcDateTime` column has in a JSON row."""
    return datetime.fromisoformat(value).replace(tzinfo=UTC)
