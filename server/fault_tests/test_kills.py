"""A client sends its writes in order, and resends from the first one that was not acknowledged, as the app does."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from uuid import uuid4

import httpx2
from socketio.exceptions import SocketIOError

from dev.server_process import run_server_process, wait_until
from fault_tests.http_client import create_http_client
from tests.support.chats import list_message_texts
from tests.support.records import ANIMAL_FIELDS, build_edit_body, get_records
from tests.support.sockets import SocketClient, build_message

WRITE_COUNT = 150
WRITE_COUNT_BEFORE_KILL = 20
ACK_TIMEOUT_SECONDS = 5


class WriteQueue:
    def __init__(self):
        self.write_ids = [str(uuid4()) for _ in range(WRITE_COUNT)]
        self.acknowledged_count = 0

    def send_writes(self, send_write):
        """Send until `send_write` returns false or the connection fails."""
        with suppress(httpx2.TransportError, SocketIOError):
            while self.acknowledged_count < WRITE_COUNT and send_write(self.write_ids[self.acknowledged_count]):
                self.acknowledged_count += 1

    def send_writes_until_killed(self, send_write, kill_process):
        with ThreadPoolExecutor() as executor:
            sending = executor.submit(self.send_writes, send_write)
            wait_until(lambda: self.acknowledged_count >= WRITE_COUNT_BEFORE_KILL)
            kill_process()
            sending.result()
        assert self.acknowledged_count < WRITE_COUNT, "the kill came after the last write"


def create_animal_sender(server, breeder):
    client = create_http_client(server, breeder)
    body = build_edit_body(breeder, **ANIMAL_FIELDS)
    return lambda write_id: client.put(f"/animals/{write_id}", json=body).is_success


def create_message_sender(server, sender, recipient):
    connection = SocketClient(server.url, sender.token).connection

    def send_message(write_id):
        message = build_message(recipient, write_id, id=write_id)
        return "error" not in connection.call("message:send", message, timeout=ACK_TIMEOUT_SECONDS)

    return send_message


def list_animal_ids(breeder):
    return [animal["id"] for animal in get_records(breeder)["animals"]]


def test_each_record_exists_once_after_a_server_kill(settings, breeder):
    queue = WriteQueue()
    with run_server_process(settings) as server:
        queue.send_writes_until_killed(create_animal_sender(server, breeder), server.process.kill)

    with run_server_process(settings) as server:
        queue.send_writes(create_animal_sender(server, breeder))

    assert list_animal_ids(breeder) == queue.write_ids


def test_each_message_exists_once_after_a_server_kill(settings, keeper, breeder):
    queue = WriteQueue()
    with run_server_process(settings) as server:
        queue.send_writes_until_killed(create_message_sender(server, keeper, breeder), server.process.kill)

    with run_server_process(settings) as server:
        queue.send_writes(create_message_sender(server, keeper, breeder))

    assert list_message_texts(breeder, keeper) == queue.write_ids[::-1]


def test_each_record_exists_once_after_a_database_kill(settings, mysql_server, breeder):
    queue = WriteQueue()
    with run_server_process(settings) as server:
        send_animal = create_animal_sender(server, breeder)
        queue.send_writes_until_killed(send_animal, mysql_server.kill_process)

        mysql_server.start_process()
        queue.send_writes(send_animal)

    assert list_animal_ids(breeder) == queue.write_ids


def test_each_message_exists_once_after_a_database_kill(settings, mysql_server, keeper, breeder):
    queue = WriteQueue()
    with run_server_process(settings) as server:
        send_message = create_message_sender(server, keeper, breeder)
        queue.send_writes_until_killed(send_message, mysql_server.kill_process)

        mysql_server.start_process()
        queue.send_writes(send_message)

    assert list_message_texts(breeder, keeper) == queue.write_ids[::-1]
