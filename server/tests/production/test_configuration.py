"""Production refuses incomplete settings, names the variable and prints no secret."""

import os
import re
import traceback
from unittest.mock import patch

import pytest

from dev.settings import SERVER_DIRECTORY, create_dev_settings
from sorella.mail.smtp import SmtpSettings
from sorella.production import (
    AdapterSettings,
    ConfigurationError,
    ProductionSettings,
    create_services,
    load_settings,
)
from tests.support.production_process import (
    GUNICORN_ARGUMENTS,
    WORKER_ARGUMENTS,
    build_required_environment,
)

DATABASE_PASSWORD = "database-password"
DEV_SETTINGS = create_dev_settings(f"mysql://sorella:{DATABASE_PASSWORD}@127.0.0.1/sorella")
ENVIRONMENT = build_required_environment(DEV_SETTINGS)
SECRETS = [DATABASE_PASSWORD, "smtp-password", "test-secret-key", "test-webhook-secret"]


@pytest.fixture
def environment(tmp_path):
    optional_variables = {"SMTP_PASSWORD": "smtp-password", "TEST_STATE_DIRECTORY": str(tmp_path)}
    with patch.dict(os.environ, {**ENVIRONMENT, **optional_variables}, clear=True):
        yield os.environ


def load_configuration():
    return load_settings(), create_services()


def assert_refusal_names(variable_name):
    with pytest.raises(ConfigurationError, match=f"^Invalid settings: {variable_name} ") as refusal:
        load_configuration()
    output = "".join(traceback.format_exception(refusal.value))
    assert [secret for secret in SECRETS if secret in output] == []


def test_required_variables_are_enough(environment):
    settings, services = load_configuration()

    assert settings.public_url == environment["PUBLIC_URL"]
    assert type(services.payment_gateway).__name__ == "BlockingGateway"


def test_trusted_proxies_are_read_from_json(environment):
    environment["TRUSTED_PROXIES"] = '["127.0.0.1", "10.0.0.0/8"]'

    assert [str(proxy) for proxy in load_settings().trusted_proxies] == [
        "127.0.0.1/32",
        "10.0.0.0/8",
    ]


@pytest.mark.parametrize("variable_name", ENVIRONMENT)
def test_missing_variable_is_refused(environment, variable_name):
    del environment[variable_name]

    assert_refusal_names(variable_name)


@pytest.mark.parametrize("variable_name", ENVIRONMENT)
def test_empty_variable_is_refused(environment, variable_name):
    environment[variable_name] = ""

    assert_refusal_names(variable_name)


@pytest.mark.parametrize(
    ("variable_name", "value"),
    [
        ("SECRET_KEY", "test-secret-key"),
        ("SECRET_KEY", DEV_SETTINGS.secret_key.get_secret_value()),
        ("COURIER_WEBHOOK_SECRET", DEV_SETTINGS.courier_webhook_secret.get_secret_value()),
        ("DATABASE_URL", f"sorella:{DATABASE_PASSWORD}@127.0.0.1/sorella"),
        ("DATABASE_URL", f"mysql://sorella:{DATABASE_PASSWORD}/sorella"),
        ("DATABASE_URL", f"mysql://sorella:a@{DATABASE_PASSWORD}@127.0.0.1/sorella"),
        ("DATABASE_URL", f"mysql://sorella:{DATABASE_PASSWORD}@127.0.0.1"),
        ("PUBLIC_URL", "api.sorella.example"),
        ("CURRENCY", "JPY"),
        ("PHONE_REGION", "UK"),
        ("TIME_ZONE", "London"),
        ("TRUSTED_PROXIES", "127.0.0.1"),
        ("TRUSTED_PROXIES", '["localhost"]'),
        ("PAYMENT_GATEWAY_FACTORY", "missing_module:create_gateway"),
        ("COURIER_FACTORY", "tests.support.blocking_adapters:missing_function"),
        ("SMTP_SECURITY", "ssl"),
    ],
)
def test_invalid_variable_is_refused(environment, variable_name, value):
    environment[variable_name] = value

    assert_refusal_names(variable_name)


@pytest.mark.parametrize("arguments", [GUNICORN_ARGUMENTS, WORKER_ARGUMENTS], ids=["api", "worker"])
def test_process_exits_and_logs_the_missing_variable(start_production, arguments):
    process = start_production(arguments, COURIER_FACTORY="")

    assert process.wait_for_exit() != 0
    assert "Invalid settings: COURIER_FACTORY (Field required)" in process.read_output()
    assert ENVIRONMENT["SECRET_KEY"] not in process.read_output()


def test_operations_page_lists_every_variable():
    page = (SERVER_DIRECTORY.parent / "docs" / "operations.md").read_text()
    expected_names = {
        f"{settings_class.model_config['env_prefix']}{field_name}".upper()
        for settings_class in (ProductionSettings, AdapterSettings, SmtpSettings)
        for field_name in settings_class.model_fields
    }

    assert set(re.findall(r"^\| `([A-Z_]+)`", page, re.MULTILINE)) >= expected_names
