"""The application with development settings and stand-ins."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.fakes import TerminalMailer
from lamella.application import create_app
from lamella.core.services import Services
from lamella.core.settings import Settings
from lamella.notifications.socket_push_sender import SocketPushSender


def create_dev_settings(*, database_url: str, media_directory: Path, port: int = 8000) -> Settings:
    return Settings(
        _env_file=None,
        database_url=database_url,
        jwt_secret=SecretStr("development-secret-never-used-in-production"),
        public_url=f"http://localhost:{port}",
        media_directory=media_directory,
        smtp_url=SecretStr("smtp://localhost"),
        mail_from="Lamella <hello@lamella.example>",
    )


def get_requested_public_url(settings: Settings, host_header: str | None) -> str:
    """Return the origin that the client used, so that photo URLs work on a phone and in the browser."""
    return f"http://{host_header}" if host_header else settings.public_url


def create_dev_services() -> Services:
    return Services(
        mailer=TerminalMailer(),
        receipt_verifier=FakeReceiptVerifier(),
        push_sender=SocketPushSender(),
        get_public_url=get_requested_public_url,
    )


def create_dev_app(settings: Settings, services: Services) -> FastAPI:
    app = create_app(settings, services)
    # The browser preview is served from Metro's port.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    return app
