"""The development entry point: the real application with fake services and dev routes."""

from typing import Any

from flask import Flask
from flask_cors import CORS

from dev import panel_routes, provider_routes, routes
from dev.fakes.services import create_fake_services
from dev.settings import create_dev_settings, get_database_url, get_state_directory
from sorella.app import create_app
from sorella.core.logs import configure_logging

PREVIEW_ORIGIN_PATTERN = r"^http://(127\.0\.0\.1|localhost):\d+$"


def create_dev_app(**setting_overrides: Any) -> Flask:
    configure_logging()
    database_url = get_database_url()
    settings = create_dev_settings(database_url, **setting_overrides)
    services = create_fake_services(get_state_directory(database_url), settings.public_url)
    app = create_app(settings, services)
    app.register_blueprint(routes.blueprint)
    app.register_blueprint(provider_routes.blueprint)
    app.register_blueprint(panel_routes.blueprint)
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN], max_age=3600)
    return app
