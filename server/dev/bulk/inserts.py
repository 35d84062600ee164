"""Multi-row inserts that bypass the session's unit of work."""

from collections import defaultdict
from collections.abc import Iterable
from operator import itemgetter
from typing import Any

from sqlalchemy import insert
from sqlalchemy.orm import Session

from sorella.core.database import Base
from sorella.listings.models import Listing, SearchToken
from sorella.listings.search_index import build_index_rows

INDEX_COLUMNS = SearchToken.__table__.columns.keys()
# The index has most of the rows, so they skip SQLAlchemy's processing of each value.
INSERT_INDEX_ROW = (
    f"INSERT INTO {SearchToken.__tablename__} (`{'`, `'.join(INDEX_COLUMNS)}`) "
    f"VALUES ({', '.join('%s' for _ in INDEX_COLUMNS)})"
)


def insert_entities(session: Session, entities: Iterable[Base]) -> None:
    """Insert `entities` in foreign-key order, with one statement for each set of columns."""
    batches: dict[str, dict[frozenset[str], list[dict[str, Any]]]] = defaultdict(
        lambda: defaultdict(list)
    )
    # A builder can still change an entity after yielding it.
    for entity in list(entities):
        columns = entity.__table__.columns
        row = {name: value for name, value in vars(entity).items() if name in columns}
        batches[entity.__tablename__][frozenset(row)].append(row)
    for table in Base.metadata.sorted_tables:
        for rows in batches[table.name].values():
            session.execute(insert(table), rows)


def insert_index_rows(session: Session, listings: Iterable[Listing]) -> None:
    """Index `listings`, in primary-key order so that InnoDB visits each page once."""
    get_values = itemgetter(*INDEX_COLUMNS)
    rows = [get_values(row) for listing in listings for row in build_index_rows(listing)]
    session.connection().exec_driver_sql(INSERT_INDEX_ROW, sorted(rows))
