"""Keyset pagination."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC
from typing import Any, Generic, TypeVar

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, and_, or_
from sqlalchemy.orm import InstrumentedAttribute, Session

from sorella.core import limits
from sorella.core.database import UtcDateTime
from sorella.core.errors import InvalidFieldsError
from sorella.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
CursorT = TypeVar("CursorT")
CURSOR_VALUES = TypeAdapter(list[int | str])
CURSOR_TIME = TypeAdapter(AwareDatetime)


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=500)
    limit: int = Field(default=limits.DEFAULT_PAGE_SIZE, ge=1, le=limits.MAX_PAGE_SIZE)


class Page(ApiModel, Generic[ItemT]):
    """Subclass it to name the schema, as in `class OrderPage(Page[OrderSummary])`."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage(Generic[ItemT]):
    rows: Sequence[ItemT]
    next_cursor: str | None


class InvalidCursorError(InvalidFieldsError):
    def __init__(self) -> None:
        super().__init__({"cursor": "This list has changed. Refresh it and try again."})


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def parse_cursor(cursor: str, adapter: TypeAdapter[CursorT]) -> CursorT:
    """Return the values given to `encode_cursor`, validated by `adapter`."""
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidCursorError from error


def decode_cursor(cursor: str, columns: Sequence[InstrumentedAttribute[Any]]) -> list[object]:
    """Return one value for each of `columns`."""
    values = parse_cursor(cursor, CURSOR_VALUES)
    try:
        return [
            CURSOR_TIME.validate_python(value).astimezone(UTC)
            if isinstance(column.type, UtcDateTime)
            else value
            for column, value in zip(columns, values, strict=True)
        ]
    except (ValueError, OverflowError) as error:
        raise InvalidCursorError from error


def build_keyset_condition(
    columns: Sequence[InstrumentedAttribute[Any]], values: Sequence[object], is_descending: bool
) -> ColumnElement[bool]:
    # MySQL does not use an index range for a row comparison, so it is expanded.
    column, value = columns[0], values[0]
    is_after_cursor: ColumnElement[bool] = column < value if is_descending else column > value
    if len(columns) == 1:
        return is_after_cursor
    tie_break = build_keyset_condition(columns[1:], values[1:], is_descending)
    return or_(is_after_cursor, and_(column == value, tie_break))


def fetch_page(
    session: Session,
    statement: Select[ItemT],
    query: PageQuery,
    order_by: Sequence[InstrumentedAttribute[Any]],
    *,
    is_descending: bool = True,
) -> RowPage[ItemT]:
    """Fetch one page of the entities in `statement`.

    `order_by` lists non-null columns of that entity which are unique together.
    """
    if query.cursor:
        values = decode_cursor(query.cursor, order_by)
        statement = statement.where(build_keyset_condition(order_by, values, is_descending))
    ordering = [column.desc() if is_descending else column.asc() for column in order_by]
    rows = session.scalars(statement.order_by(*ordering).limit(query.limit + 1)).all()
    if len(rows) <= query.limit:
        return RowPage(rows, None)
    last_row = rows[query.limit - 1]
    next_cursor = encode_cursor([getattr(last_row, column.key) for column in order_by])
    return RowPage(rows[: query.limit], next_cursor)
