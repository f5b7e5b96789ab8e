"""The server of one Playwright worker: a scratch database, a free port, and `/testing` routes to arrange a test."""

import signal
import socket
import sys
from contextlib import ExitStack
from dataclasses import replace
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

import typer
import uvicorn
from fastapi import APIRouter
from sqlalchemy import update

from dev.application import create_dev_app, create_dev_services, create_dev_settings
from dev.databases import delete_user_data, open_scratch_database
from dev.demo.seed import seed_demo_data
from dev.e2e_process_routes import create_process_router
from dev.fakes import SentMail, TerminalMailer
from dev.server_process import UNREACHED_RATE_LIMITS
from lamella.accounts.models import User
from lamella.core.dependencies import CurrentRuntime, CurrentTransaction
from lamella.membership.service import set_tier_by_email
from lamella.membership.tiers import Tier
from lamella.workflows.database_setup import prepare_database

# Keeps the import short, and includes the demo users' Portland.
MIN_CITY_POPULATION = 600_000

mailer = TerminalMailer()
router = APIRouter(prefix="/testing")


@router.post("/reset")
def reset_database(runtime: CurrentRuntime) -> None:
    delete_user_data(runtime.engine)
    mailer.sent_mails.clear()


@router.get("/mails")
def list_sent_mails() -> list[SentMail]:
    return mailer.sent_mails


@router.post("/set-tier")
def set_tier(email: str, tier: Tier, transaction: CurrentTransaction) -> None:
    set_tier_by_email(transaction.session, email=email, tier=tier, expires_at=transaction.now + timedelta(days=31))


@router.post("/grant-editor")
def grant_editor(email: str, transaction: CurrentTransaction) -> None:
    transaction.session.execute(update(User).where(User.email == email).values(is_editor=True, is_email_verified=True))


def main(demo: bool = False) -> None:
    # The default handler would end the process before the scratch database is dropped.
    signal.signal(signal.SIGTERM, lambda _signal, _frame: sys.exit())
    with (
        open_scratch_database() as database_url,
        TemporaryDirectory() as media_directory,
        socket.create_server(("127.0.0.1", 0)) as listener,
        ExitStack() as process_stack,
    ):
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        port = listener.getsockname()[1]
        prepare_database(database_url, min_city_population=MIN_CITY_POPULATION)
        settings = create_dev_settings(database_url=database_url, media_directory=Path(media_directory), port=port)
        settings.rate_limits = UNREACHED_RATE_LIMITS
        if demo:
            seed_demo_data(settings)
        app = create_dev_app(settings, replace(create_dev_services(), mailer=mailer))
        app.include_router(router)
        app.include_router(create_process_router(process_stack))
        print(f"api_url=http://127.0.0.1:{port}", flush=True)
        uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=2)).run([listener])


if __name__ == "__main__":
    typer.run(main)
