"""Runs the seed on the development database, for `python -m dev`."""

import logging
import os
import shutil
from pathlib import Path

import click
import structlog
from sqlalchemy import select

from dev.app import create_dev_app
from dev.database import delete_all_rows
from dev.demo.content import load_content
from dev.demo.seed import seed_marketplace
from sorella.accounts.models import User

# The seed waits this long for the refund that the fake gateway leaves unconfirmed.
PROVIDER_TIMEOUT_SECONDS = 2
FEATURED_MEMBERS = {"Buyer": "amira", "Seller": "noor", "Staff": "maya"}


def has_accounts() -> bool:
    with create_dev_app().extensions["sorella"].create_context().session as session:
        return session.scalar(select(User.id).limit(1)) is not None


def get_photo_directory() -> Path | None:
    value = os.environ.get("DEMO_PHOTO_DIRECTORY")
    if value and not Path(value).is_dir():
        raise click.ClickException(f"DEMO_PHOTO_DIRECTORY={value} is not a directory.")
    return Path(value) if value else None


def seed_database() -> None:
    """Seed the database. A failed or interrupted run leaves it empty, so the next one retries."""
    photo_directory = get_photo_directory()
    app = create_dev_app(provider_timeout_seconds=PROVIDER_TIMEOUT_SECONDS)
    runtime = app.extensions["sorella"]
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.ERROR))
    click.echo("Drawing and loading the demo content...")
    runtime.services.state.clear()
    try:
        seed_marketplace(app, photo_directory=photo_directory)
    except BaseException:
        with runtime.create_context().session as session:
            delete_all_rows(session)
        runtime.services.state.clear()
        shutil.rmtree(runtime.settings.media_directory, ignore_errors=True)
        raise
    members = load_content().members
    for label, key in FEATURED_MEMBERS.items():
        click.echo(f"  {label:<8} {members[key].phone}  {members[key].name}")
