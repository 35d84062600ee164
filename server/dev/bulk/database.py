"""Replaces a database with a loaded one."""

import os
import shutil
from pathlib import Path

import click
from sqlalchemy import select, text

from dev.bulk.catalogue import generate_catalogue, read_catalogue
from dev.bulk.ids import IdKind, build_id
from dev.bulk.loader import load_catalogue, open_context
from dev.bulk.members import MAIN_MEMBER_NUMBER
from dev.database import drop_database, migrate_database
from dev.settings import get_state_directory
from sorella.accounts.models import SessionToken, User
from sorella.accounts.tokens import issue_token
from sorella.context import Context
from sorella.core.database import Base


def issue_member_token(context: Context, member_number: int) -> str:
    user = context.session.get_one(User, build_id(IdKind.USER, member_number))
    token = issue_token(context, user)
    context.session.commit()
    return token


def is_database_loaded(database_url: str) -> bool:
    """Return whether `rebuild_database` finished. Its last step issues the first token."""
    migrate_database(database_url)
    with open_context(database_url) as context:
        return context.session.scalar(select(SessionToken.token_hash).limit(1)) is not None


def rebuild_database(
    database_url: str, listing_count: int, seed: int, catalogue_path: Path | None = None
) -> str:
    """Replace the database with a loaded one, and return the main member's bearer token."""
    items = generate_catalogue(listing_count, seed)
    if catalogue_path:
        # The first pass also validates every line before anything is dropped.
        listing_count = sum(1 for _ in read_catalogue(catalogue_path))
        if listing_count == 0:
            raise click.ClickException(f"{catalogue_path} has no listings.")
        items = read_catalogue(catalogue_path)
    drop_database(database_url)
    shutil.rmtree(get_state_directory(database_url), ignore_errors=True)
    migrate_database(database_url)
    loaded_count = 0
    for batch_size in load_catalogue(database_url, items, listing_count, os.cpu_count() or 1):
        loaded_count += batch_size
        click.echo(f"Loaded {loaded_count:,} of {listing_count:,} listings.", err=True)
    with open_context(database_url) as context:
        context.session.execute(text(f"ANALYZE TABLE {', '.join(Base.metadata.tables)}"))
        return issue_member_token(context, MAIN_MEMBER_NUMBER)
