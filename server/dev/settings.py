"""Settings of the development server."""

from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=(SERVER_DIRECTORY.parent / ".env", SERVER_DIRECTORY / ".env"),
        env_ignore_empty=True,
        extra="ignore",
    )

    database_url: str = "postgresql:///sallang_dev"
    port: int = 8000
    preview_origin: str = "http://localhost:8081"
