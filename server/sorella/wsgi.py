"""The production entry point of the API and of the operator commands."""

from sorella.app import create_app
from sorella.core.logs import configure_logging
from sorella.production import create_services, load_settings

configure_logging()
app = create_app(load_settings(), create_services())
