"""Deployment settings, read from environment variables."""

from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import Field, IPvAnyNetwork, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Settings of every process. Secrets and addresses have no default."""

    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True)

    database_url: SecretStr
    public_url: str
    media_directory: Path
    secret_key: SecretStr = Field(min_length=32)
    courier_webhook_secret: SecretStr = Field(min_length=32)
    support_email: str

    currency: str = Field(pattern=r"^[A-Z]{3}$")
    shipping_minor: int = Field(ge=0)
    phone_region: str = Field(pattern=r"^[A-Z]{2}$")
    time_zone: ZoneInfo

    # The peers whose X-Forwarded-For header counts, as a JSON list of addresses or networks.
    trusted_proxies: tuple[IPvAnyNetwork, ...] = ()
    # Each of these waits ends before the app's own timeout of 15 seconds.
    database_timeout_seconds: float = Field(default=10, gt=0)
    lock_timeout_seconds: int = Field(default=8, ge=1)
    provider_timeout_seconds: float = Field(default=10, gt=0, le=10)

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
