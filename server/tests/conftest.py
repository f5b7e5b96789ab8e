from contextlib import ExitStack, closing
from datetime import UTC, datetime

import hypothesis
import pytest
from fastapi.testclient import TestClient
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from typer.testing import CliRunner

from dev.application import create_dev_settings
from dev.databases import delete_user_data, open_scratch_database
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.fakes import FakeClock, RecordingPushSender, TerminalMailer
from lamella import production
from lamella.accounts import password_service
from lamella.application import create_app
from lamella.cli import cli
from lamella.core.migrations import upgrade_database
from lamella.core.rate_limiter import RateLimiter
from lamella.core.services import Services
from tests.support.editor_tool import open_editor_tool
from tests.support.posts import create_editor
from tests.support.sockets import SocketClient, serve_on_free_port
from tests.support.users import create_breeder, create_keeper

START_TIME = datetime(2026, 6, 15, 12, tzinfo=UTC)

hypothesis.settings.register_profile(
    "seeded", derandomize=True, deadline=None, database=None, suppress_health_check=list(hypothesis.HealthCheck)
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def minimal_hash_cost(monkeypatch):
    """Most tests sign up users, and the production parameters are slow on purpose."""
    hasher = PasswordHash([Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1)])
    monkeypatch.setattr(password_service, "password_hasher", hasher)


@pytest.fixture(scope="session")
def session_client(tmp_path_factory):
    """One application for the whole run, because building one takes longer than most tests."""
    with open_scratch_database() as database_url:
        upgrade_database(database_url)
        settings = create_dev_settings(database_url=database_url, media_directory=tmp_path_factory.mktemp("media"))
        overrides = {"public_url": "http://testserver", "run_scheduler": False, "redis_url": None}
        with TestClient(create_app(settings.model_copy(update=overrides), create_services())) as client:
            yield client


def create_services(**overrides):
    fakes = {
        "mailer": TerminalMailer(),
        "receipt_verifier": FakeReceiptVerifier(),
        "push_sender": RecordingPushSender(),
    }
    return Services(**fakes | overrides)


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def mailer():
    return TerminalMailer()


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
def runtime(session_client, monkeypatch, clock, mailer, push_sender):
    """The runtime with an empty database and new fakes. A test may change its settings and services."""
    runtime = session_client.app.state.runtime
    delete_user_data(runtime.engine)
    services = create_services(mailer=mailer, push_sender=push_sender, get_now=clock.get_now)
    monkeypatch.setattr(runtime, "services", services)
    monkeypatch.setattr(runtime, "settings", runtime.settings.model_copy(deep=True))
    monkeypatch.setattr(runtime, "rate_limiter", RateLimiter(None))
    return runtime


@pytest.fixture
def client(session_client, runtime):
    """A client without a token."""
    session_client.cookies.clear()
    return session_client


@pytest.fixture
def keeper(client):
    return create_keeper(client)


@pytest.fixture
def breeder(client):
    return create_breeder(client)


@pytest.fixture
def editor(client):
    return create_editor(client)


@pytest.fixture
def editor_tool(client, editor):
    """The web tool, with `editor` signed in."""
    return open_editor_tool(client, editor)


@pytest.fixture
def run_command(runtime, monkeypatch):
    """Run `lamella` with the test's database and clock."""
    monkeypatch.setattr(production, "load_settings", lambda: runtime.settings)
    monkeypatch.setattr(production, "create_production_services", lambda _settings: runtime.services)
    return lambda *arguments: CliRunner().invoke(cli, arguments)


@pytest.fixture(scope="session")
def live_url(session_client):
    with serve_on_free_port(session_client) as url:
        yield url


@pytest.fixture
def open_socket(live_url, runtime):
    """Return the function that connects a SocketClient with a token. The sockets close when the test ends."""
    with ExitStack() as stack:
        yield lambda token: stack.enter_context(closing(SocketClient(live_url, token)))
