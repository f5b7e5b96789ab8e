"""Assembles the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Literal

import socketio
from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from lamella.chat.socket_documentation import socket_events
from lamella.chat.socket_handlers import register_socket_handlers
from lamella.core.body_limit import MAX_JSON_BYTES, BodyLimitMiddleware
from lamella.core.error_handlers import register_error_handlers
from lamella.core.errors import ErrorBody
from lamella.core.jobs import run_scheduler
from lamella.core.runtime import Runtime
from lamella.core.schemas import ApiModel
from lamella.core.services import Services
from lamella.core.settings import Settings
from lamella.features import JOBS, ROUTERS
from lamella.media.service import MAX_UPLOAD_BYTES
from lamella.media.static_files import ImmutableStaticFiles
from lamella.spreadsheets.table import MAX_SPREADSHEET_BYTES

# Each limit is the size of the file plus room for the other form fields.
MAX_BODY_BYTES_BY_PREFIX = {
    "/media": MAX_UPLOAD_BYTES + MAX_JSON_BYTES,
    "/editor": MAX_UPLOAD_BYTES + MAX_JSON_BYTES,
    "/imports": MAX_SPREADSHEET_BYTES + MAX_JSON_BYTES,
}


class Health(ApiModel):
    status: Literal["ok"]


async def get_health() -> Health:
    return Health(status="ok")


def create_app(settings: Settings, services: Services) -> FastAPI:
    runtime = Runtime(settings, services)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        settings.media_directory.mkdir(parents=True, exist_ok=True)
        runtime.realtime.event_loop = asyncio.get_running_loop()
        with run_scheduler(runtime, JOBS if settings.run_scheduler else []):
            yield
        await runtime.realtime.server.shutdown()
        runtime.engine.dispose()

    app = FastAPI(
        title="Lamella",
        version=version("lamella"),
        lifespan=lifespan,
        # The documentation pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        webhooks=socket_events,
    )
    app.state.runtime = runtime
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_prefix=MAX_BODY_BYTES_BY_PREFIX)
    app.add_middleware(GZipMiddleware, compresslevel=3)

    app.add_api_route("/health", get_health)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/media", ImmutableStaticFiles(directory=settings.media_directory, check_dir=False))
    register_socket_handlers(runtime)
    app.mount("/socket.io", socketio.ASGIApp(runtime.realtime.server))
    return app
