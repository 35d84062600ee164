"""The settings and services of a production process. Nothing here falls back to a fake."""

from collections.abc import Callable

from pydantic import ImportString
from pydantic_settings import BaseSettings

from sorella.accounts.mail_code_sender import MailCodeSender
from sorella.context import Services
from sorella.core.clock import SystemClock
from sorella.core.settings import Settings
from sorella.mail.smtp import SmtpMailSender, SmtpSettings
from sorella.payments.gateway import PaymentGateway
from sorella.shipping.courier import Courier

DEV_SECRET_PREFIX = "development-only"


class AdapterSettings(BaseSettings):
    """Each is the `module:callable` path of a function that takes no arguments."""

    payment_gateway_factory: ImportString[Callable[[], PaymentGateway]]
    courier_factory: ImportString[Callable[[], Courier]]


def load_settings() -> Settings:
    settings = Settings()
    for name in ("secret_key", "courier_webhook_secret"):
        if getattr(settings, name).get_secret_value().startswith(DEV_SECRET_PREFIX):
            raise ValueError(f"{name.upper()} is a published development secret")
    return settings


def create_services() -> Services:
    adapters = AdapterSettings()
    mail_sender = SmtpMailSender(SmtpSettings())
    return Services(
        clock=SystemClock(),
        payment_gateway=adapters.payment_gateway_factory(),
        courier=adapters.courier_factory(),
        mail_sender=mail_sender,
        code_sender=MailCodeSender(mail_sender),
    )
