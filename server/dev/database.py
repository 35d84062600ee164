"""Creates, migrates and empties development and test databases."""

from alembic import command
from alembic.config import Config
from sqlalchemy import create_engine, text
from sqlalchemy.orm import Session
from sqlalchemy.pool import NullPool

from dev.settings import SERVER_DIRECTORY
from sorella.core.database import Base, parse_database_url


def execute_on_server(database_url: str, statement_template: str) -> None:
    """Execute a statement in which `{}` stands for the quoted database name."""
    url = parse_database_url(database_url)
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    database_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.connect() as connection:
        connection.execute(text(statement_template.format(database_name)))


def create_database(database_url: str) -> None:
    execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {} CHARACTER SET utf8mb4")


def drop_database(database_url: str) -> None:
    execute_on_server(database_url, "DROP DATABASE IF EXISTS {}")


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    create_database(database_url)
    command.upgrade(create_alembic_config(database_url), "head")


def delete_all_rows(session: Session) -> None:
    for table in reversed(Base.metadata.sorted_tables):
        session.execute(table.delete())
    session.commit()
