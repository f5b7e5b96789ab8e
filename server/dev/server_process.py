"""Runs the production entry point in a child process, for benchmarks and fault tests."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from lamella.core.settings import RateLimits, Settings

POLL_INTERVAL_SECONDS = 0.05
UNREACHED_RATE_LIMITS = RateLimits(**dict.fromkeys(RateLimits.model_fields, "1000000/minute"))


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition: Callable[[], object], *, timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was false for timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_server_process(settings: Settings, *, port: int | None = None) -> Iterator[ServerProcess]:
    listening_port = port or find_free_port()
    url = f"http://127.0.0.1:{listening_port}"
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_URL": settings.smtp_url.get_secret_value(),
        "MAIL_FROM": settings.mail_from,
        "REDIS_URL": settings.redis_url or "",
        "RUN_SCHEDULER": str(settings.run_scheduler),
        "RATE_LIMITS": settings.rate_limits.model_dump_json(),
    }
    command = [sys.executable, "-m", "uvicorn", "lamella.main:app", f"--port={listening_port}", "--log-level=warning"]
    with subprocess.Popen(command, env=environment) as process:
        try:
            wait_until(lambda: is_port_open(listening_port))
            yield ServerProcess(url=url, process=process)
        finally:
            process.terminate()
