"""Development commands: `python -m dev --help`."""

import json
import logging
import os
import shutil

import click
from alembic import command
from sqlalchemy.exc import OperationalError

from dev.app import create_dev_app
from dev.database import create_alembic_config, drop_database, migrate_database
from dev.demo.command import has_accounts, seed_database
from dev.settings import SERVER_DIRECTORY, get_api_port, get_database_url, get_state_directory
from sorella.core.database import parse_database_url
from sorella.endpoints import build_openapi_document
from sorella.scheduler import run_scheduler

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


@click.group()
def cli() -> None:
    pass


@cli.command("prepare")
@click.option("--reset", is_flag=True, help="Drop the database and its photos first.")
@click.option("--empty", is_flag=True, help="Reset, and leave out the demo content.")
def prepare_database(reset: bool, empty: bool) -> None:
    """Create and migrate the database, and seed it if it has no accounts."""
    database_url = get_database_url()
    try:
        if reset or empty:
            drop_database(database_url)
            shutil.rmtree(get_state_directory(database_url), ignore_errors=True)
        migrate_database(database_url)
    except OperationalError as error:
        raise click.ClickException(
            f"MySQL is not usable at DATABASE_URL={parse_database_url(database_url)}: {error.orig}"
        ) from error
    if not empty and not has_accounts():
        seed_database()


@cli.command("seed")
def seed_empty_database() -> None:
    """Add the demo content to a migrated database that has no accounts.

    The files named <category>-*.jpg in DEMO_PHOTO_DIRECTORY, if it is set, replace the
    listings' pictures.
    """
    if has_accounts():
        raise click.ClickException("The database has accounts: use `prepare --reset`.")
    seed_database()


@cli.command("serve")
@click.option("--reload", is_flag=True, help="Restart when a source file changes.")
def serve_api(reload: bool) -> None:
    """Serve the API on API_HOST and API_PORT."""
    # The application logs each request itself, without its URL.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    host = os.environ.get("API_HOST", "127.0.0.1")
    create_dev_app().run(host, get_api_port(), use_reloader=reload)


@cli.command("work")
def run_worker() -> None:
    """Run the worker."""
    run_scheduler(create_dev_app().extensions["sorella"])


@cli.command("openapi")
@click.option("--check", is_flag=True, help="Fail if the file is stale; do not write it.")
def write_openapi(check: bool) -> None:
    """Write openapi.json from the routes."""
    with create_dev_app().app_context():
        content = json.dumps(build_openapi_document(), indent=2, sort_keys=True) + "\n"
    if not check:
        OPENAPI_PATH.write_text(content)
    elif OPENAPI_PATH.read_text() != content:
        raise click.ClickException("openapi.json is stale: run `npm run generate`.")


@cli.command("check-migrations")
def check_migrations() -> None:
    """Fail if the migrations build a schema that differs from the models."""
    database_url = get_database_url("_migration_check")
    drop_database(database_url)
    migrate_database(database_url)
    command.check(create_alembic_config(database_url))
    drop_database(database_url)


cli()
