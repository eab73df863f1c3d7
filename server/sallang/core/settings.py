"""Server settings, read from the environment and from `.env`."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    media_directory: Path
    trusted_proxy_count: int = Field(default=0, ge=0)


class ProductionSettings(Settings):
    """Adds the addresses of the services behind the production adapters."""

    redis_url: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str
    sms_gateway_url: str | None = None
    sms_gateway_token: SecretStr | None = None
    push_gateway_url: str | None = None
    ios_bundle_id: str = "kr.sallang.app"
