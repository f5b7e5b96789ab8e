import os
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from dev.server_process import run_server_process, wait_until
from fault_tests.http_client import create_http_client
from tests.support.concurrency import map_concurrently
from tests.support.records import create_clutch, create_pairing
from tests.support.responses import collect_pages
from tests.support.sockets import SocketClient


@pytest.fixture
def shared_settings(settings):
    return settings.model_copy(update={"redis_url": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")}, deep=True)


@contextmanager
def run_two_servers(settings):
    with run_server_process(settings) as first_server, run_server_process(settings) as second_server:
        yield first_server, second_server


def test_message_reaches_a_socket_in_another_process(shared_settings, keeper, breeder):
    with run_two_servers(shared_settings) as (first_server, second_server):
        breeder_socket = SocketClient(second_server.url, breeder.token)

        SocketClient(first_server.url, keeper.token).send_message(breeder, "Is she available?")

        assert breeder_socket.wait_for_event("message:new")["text"] == "Is she available?"


def test_sign_out_closes_a_socket_in_another_process(shared_settings, keeper):
    with run_two_servers(shared_settings) as (first_server, second_server):
        keeper_socket = SocketClient(second_server.url, keeper.token)

        create_http_client(first_server, keeper).post("/auth/sign-out").raise_for_status()

        assert keeper_socket.wait_for_event("disconnect") == "server disconnect"


def test_processes_share_rate_limits(shared_settings):
    shared_settings.rate_limits.sign_in_by_email = "1/minute"
    credentials = {"email": f"{uuid4().hex}@example.com", "password": "wrong password"}

    with run_two_servers(shared_settings) as servers:
        responses = [create_http_client(server).post("/auth/sign-in", json=credentials) for server in servers]

    assert [response.status_code for response in responses] == [401, 429]


def test_processes_that_start_together_send_each_reminder_once(shared_settings, breeder):
    shared_settings.run_scheduler = True
    laid_on = (datetime.now(UTC) - timedelta(days=62)).date().isoformat()
    pairing_id = create_pairing(breeder)["id"]
    clutch_ids = [create_clutch(breeder, pairingId=pairing_id, laidOn=laid_on)["id"] for _ in range(30)]

    def run_until_reminded(_process_index):
        with run_server_process(shared_settings):
            wait_until(lambda: collect_pages(breeder, "/notifications"))

    map_concurrently(run_until_reminded, range(2))

    assert sorted(entry["subjectId"] for entry in collect_pages(breeder, "/notifications")) == sorted(clutch_ids)
