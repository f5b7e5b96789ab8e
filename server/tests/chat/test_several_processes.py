"""Two production processes that share the database and Redis."""

import os

import httpx2
import pytest

from dev.server_process import run_server_process
from lamella.core.services import get_utc_now
from tests.support.users import create_keeper

REDIS_URL = os.environ.get("REDIS_URL")

pytestmark = pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set")


@pytest.fixture(scope="module")
def process_urls(session_client):
    settings = session_client.app.state.runtime.settings.model_copy(update={"redis_url": REDIS_URL})
    with run_server_process(settings) as first_server, run_server_process(settings) as second_server:
        yield first_server.url, second_server.url


@pytest.fixture(autouse=True)
def use_real_time(clock):
    clock.now = get_utc_now()


def test_message_reaches_socket_in_other_process(open_socket, client, process_urls):
    sender, recipient = create_keeper(client), create_keeper(client)
    recipient_socket = open_socket(recipient.token, process_urls[0])

    open_socket(sender.token, process_urls[1]).send_message(recipient, "Hello")

    assert recipient_socket.wait_for_event("message:new")["text"] == "Hello"


def test_sign_out_closes_socket_in_other_process(open_socket, keeper, process_urls):
    socket = open_socket(keeper.token, process_urls[0])

    httpx2.post(f"{process_urls[1]}/auth/sign-out", headers=keeper.headers).raise_for_status()

    assert socket.wait_for_event("disconnect") == "server disconnect"
