"""Settings, read from the environment. `.env.example` describes each one."""

from pathlib import Path

from pydantic import BaseModel, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class RateLimits(BaseModel):
    """Rates in the notation of the `limits` package. `RATE_LIMITS__UPLOAD` overrides `upload`."""

    sign_in_by_email: str = "20/15 minutes"
    sign_in_by_client: str = "300/15 minutes"
    code_by_email: str = "6/15 minutes"
    code_by_client: str = "60/15 minutes"
    upload: str = "1000/hour"
    message: str = "300/minute"
    post: str = "120/hour"
    report: str = "60/hour"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_nested_delimiter="__", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")
    media_directory: Path
    smtp_url: SecretStr
    mail_from: str
    redis_url: str | None = None
    run_scheduler: bool = True
    rate_limits: RateLimits = RateLimits()
    apple_app_id: str | None = None
    android_package: str = "app.lamella"
    android_certificate_fingerprints: list[str] = []

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
