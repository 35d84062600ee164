"""Compares the database's own description of each table, which `alembic check` does not.

That covers check constraints, collations, defaults and foreign key actions.
"""

import pytest
from sqlalchemy import func, inspect, select, text

from dev.database import create_database, drop_database, migrate_database
from dev.settings import get_database_url
from sorella.core.database import Base, create_database_engine


@pytest.fixture(scope="module")
def connections(worker_id):
    """Connections to a database built by the migrations, and to one built from the models."""
    urls = [get_database_url(f"_{source}_{worker_id}") for source in ("migrations", "models")]
    for url in urls:
        drop_database(url)
        create_database(url)
    engines = [create_database_engine(url) for url in urls]
    migrate_database(urls[0])
    Base.metadata.create_all(engines[1])
    with engines[0].connect() as migrated, engines[1].connect() as declared:
        yield migrated, declared
    for url, engine in zip(urls, engines, strict=True):
        engine.dispose()
        drop_database(url)


def describe_tables(connection):
    """Return each table's definition as sorted lines, since creation order carries no meaning."""
    table_names = set(inspect(connection).get_table_names()) - {"alembic_version"}
    definitions = {
        name: connection.execute(text(f"SHOW CREATE TABLE `{name}`")).one()[1]
        for name in table_names
    }
    return {
        name: sorted(line.strip(" ,") for line in definition.splitlines())
        for name, definition in definitions.items()
    }


def test_migrations_build_the_schema_of_the_models(connections):
    migrated, declared = map(describe_tables, connections)

    assert migrated == declared
    assert any("`ck_listings_stock` CHECK" in line for line in migrated["listings"])


def test_every_text_column_has_the_binary_collation(connections):
    collations = connections[0].scalars(
        text(
            "SELECT DISTINCT collation_name FROM information_schema.columns "
            "WHERE table_schema = DATABASE() AND table_name != 'alembic_version' "
            "AND collation_name IS NOT NULL"
        )
    )

    assert collations.all() == ["utf8mb4_bin"]


def test_migrations_create_no_account_or_other_row(connections):
    row_counts = {
        connections[0].scalar(select(func.count()).select_from(table))
        for table in Base.metadata.sorted_tables
    }

    assert row_counts == {0}
