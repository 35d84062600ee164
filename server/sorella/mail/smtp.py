"""Mail delivery over SMTP."""

import smtplib
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from email.header import Header
from email.mime.text import MIMEText
from email.utils import formataddr, formatdate, make_msgid
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SENDER_NAME = "Sorella"


class SmtpSettings(BaseSettings):
    """Read from the environment variables SMTP_HOST, SMTP_FROM_ADDRESS and so on."""

    model_config = SettingsConfigDict(env_prefix="SMTP_", frozen=True, hide_input_in_errors=True)

    host: str
    from_address: str = Field(pattern=r"^\S+@\S+$")
    port: int = 587
    # "tls" is implicit TLS, normally on port 465. "none" is for a relay on the same host.
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    timeout_seconds: float = Field(default=20, gt=0)


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def build_message(self, recipient: str, subject: str, body: str) -> MIMEText:
        from_address = self.settings.from_address
        message = MIMEText(body, "plain", "utf-8")
        message["From"] = formataddr((SENDER_NAME, from_address))
        message["To"] = recipient
        # `Header` always encodes `subject`, whereas `EmailMessage` would decode any RFC 2047
        # encoded word in it.
        message["Subject"] = Header(
            " ".join(subject.split()), "utf-8", header_name="Subject"
        ).encode()
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=from_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        return message

    def open_connection(self) -> smtplib.SMTP:
        host, port, timeout = self.settings.host, self.settings.port, self.settings.timeout_seconds
        if self.settings.security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=timeout, context=ssl.create_default_context()
            )
        return smtplib.SMTP(host, port, timeout=timeout)

    @contextmanager
    def open_session(self) -> Iterator[smtplib.SMTP]:
        """Connect, secure the connection and log in, as the settings require."""
        with self.open_connection() as connection:
            if self.settings.security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.settings.username:
                connection.login(self.settings.username, self.settings.password.get_secret_value())
            yield connection

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = self.build_message(recipient, subject, body)
        with self.open_session() as connection:
            connection.send_message(message, self.settings.from_address, [recipient])
