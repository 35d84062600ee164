"""Settings for development and tests. Environment variables override the defaults."""

import os
from pathlib import Path
from typing import Any

from sorella.core.database import parse_database_url
from sorella.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/sorella_dev"


def get_database_url(suffix: str = "") -> str:
    """Return DATABASE_URL with `suffix` appended to the database name."""
    url = parse_database_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{suffix}").render_as_string(hide_password=False)


def get_api_port() -> int:
    return int(os.environ.get("API_PORT", "8000"))


def get_state_directory(database_url: str) -> Path:
    """Return the directory of the photos and fake providers' records for one database."""
    url = parse_database_url(database_url)
    return SERVER_DIRECTORY / ".state" / f"{url.database}-{url.port or 3306}"


def create_dev_settings(database_url: str, **overrides: Any) -> Settings:
    defaults = {
        "public_url": f"http://127.0.0.1:{get_api_port()}",
        "media_directory": get_state_directory(database_url) / "media",
        "secret_key": "development-only-secret-key-0123456789",
        "courier_webhook_secret": "development-only-webhook-secret-0123456789",
        "support_email": "help@sorella.example",
        "currency": "USD",
        "shipping_minor": 500,
        "phone_region": "US",
        "time_zone": "UTC",
    }
    values = {name: os.environ.get(name.upper(), value) for name, value in defaults.items()}
    return Settings(**{**values, "database_url": database_url, **overrides})
