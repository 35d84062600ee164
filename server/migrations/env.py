"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of the Alembic config."""

import os
from typing import Literal

from alembic import context

import sorella.app
import sorella.scheduler  # noqa: F401
from sorella.core.database import Base, UtcDateTime, create_database_engine


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render `UtcDateTime` as its SQL type, so that a migration imports no application code."""
    return "mysql.DATETIME(fsp=6)" if kind == "type" and isinstance(item, UtcDateTime) else False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
