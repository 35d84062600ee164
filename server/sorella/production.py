"""The settings and services of a production process. Nothing here falls back to a fake."""

from collections.abc import Callable
from typing import Annotated, TypeVar

from babel.numbers import get_currency_precision, is_currency
from phonenumbers import SUPPORTED_REGIONS
from pydantic import (
    Field,
    ImportString,
    IPvAnyNetwork,
    Json,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode
from sqlalchemy.exc import ArgumentError

from sorella.accounts.mail_code_sender import MailCodeSender
from sorella.context import Services
from sorella.core.clock import SystemClock
from sorella.core.database import parse_database_url
from sorella.core.settings import Settings
from sorella.mail.smtp import SmtpMailSender, SmtpSettings
from sorella.payments.gateway import PaymentGateway
from sorella.shipping.courier import Courier

DEV_SECRET_PREFIX = "development-only"

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ConfigurationError(Exception):
    """Names each invalid environment variable, and never quotes a secret."""


class ProductionSettings(Settings):
    # Decoded by Pydantic, because pydantic-settings reports bad JSON outside its ValidationError.
    trusted_proxies: Annotated[Json[tuple[IPvAnyNetwork, ...]], NoDecode] = "[]"  # type: ignore[assignment]
    public_url: str = Field(pattern=r"^https?://\S+$")
    support_email: str = Field(pattern=r"^\S+@\S+$")

    @field_validator("secret_key", "courier_webhook_secret")
    @classmethod
    def reject_dev_secret(cls, secret: SecretStr) -> SecretStr:
        if secret.get_secret_value().startswith(DEV_SECRET_PREFIX):
            raise ValueError("this is a published development secret")
        return secret

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: SecretStr) -> SecretStr:
        message = "expected mysql://USER:PASSWORD@HOST:PORT/DATABASE, percent-encoded"
        try:
            url = parse_database_url(database_url.get_secret_value())
        except (ArgumentError, ValueError):
            # The parser's own message can quote part of the password.
            raise ValueError(message) from None
        if not url.database or "@" in (url.host or ""):
            raise ValueError(message)
        return database_url

    @field_validator("currency")
    @classmethod
    def validate_currency(cls, currency: str) -> str:
        if not is_currency(currency) or get_currency_precision(currency) != 2:
            raise ValueError("expected the ISO 4217 code of a currency with two decimal places")
        return currency

    @field_validator("phone_region")
    @classmethod
    def validate_phone_region(cls, phone_region: str) -> str:
        if phone_region not in SUPPORTED_REGIONS:
            raise ValueError("expected an ISO 3166-1 alpha-2 code, such as GB")
        return phone_region


class AdapterSettings(BaseSettings):
    """Each is the `module:callable` path of a function that takes no arguments."""

    payment_gateway_factory: ImportString[Callable[[], PaymentGateway]]
    courier_factory: ImportString[Callable[[], Courier]]


def read_environment(settings_class: type[SettingsT]) -> SettingsT:
    """Return the settings, or raise ConfigurationError. An empty variable counts as unset."""
    try:
        return settings_class(_env_ignore_empty=True)
    except ValidationError as validation_error:
        prefix = settings_class.model_config.get("env_prefix", "")
        problems = [
            f"{prefix}{str(error['loc'][0]).upper()} ({error['msg']})"
            for error in validation_error.errors()
        ]
        raise ConfigurationError(f"Invalid settings: {'; '.join(problems)}") from None


def load_settings() -> Settings:
    return read_environment(ProductionSettings)


def create_services() -> Services:
    adapters = read_environment(AdapterSettings)
    mail_sender = SmtpMailSender(read_environment(SmtpSettings))
    return Services(
        clock=SystemClock(),
        payment_gateway=adapters.payment_gateway_factory(),
        courier=adapters.courier_factory(),
        mail_sender=mail_sender,
        code_sender=MailCodeSender(mail_sender),
    )
