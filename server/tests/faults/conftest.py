from dataclasses import replace

import pytest
from pydantic import SecretStr

from sorella.app import create_app
from sorella.core.database import parse_database_url
from tests.support.tcp_relay import TcpRelay


@pytest.fixture
def create_test_app(context):
    """Return a function that creates another application on the test's database and fakes."""
    apps = []

    def create_app_with(service_overrides=None, **setting_overrides):
        settings = context.settings.model_copy(update=setting_overrides)
        apps.append(create_app(settings, replace(context.services, **(service_overrides or {}))))
        return apps[-1]

    yield create_app_with
    for app in apps:
        app.extensions["sorella"].engine.dispose()
        app.extensions["sorella"].read_engine.dispose()


@pytest.fixture
def database_relay(database_url):
    url = parse_database_url(database_url)
    relay = TcpRelay((url.host, url.port or 3306))
    yield relay
    relay.stop_relay()


@pytest.fixture
def relayed_database_url(database_url, database_relay):
    url = parse_database_url(database_url).set(host="127.0.0.1", port=database_relay.port)
    return SecretStr(url.render_as_string(hide_password=False))
