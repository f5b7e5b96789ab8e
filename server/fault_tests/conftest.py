"""Each test arranges and reads through an application in this process, and acts on server processes beside it."""

import pytest
from fastapi.testclient import TestClient

from dev.application import create_dev_services, create_dev_settings
from dev.databases import create_database, delete_user_data
from fault_tests.mysql_server import MysqlServer
from lamella.application import create_app
from lamella.core.migrations import upgrade_database
from tests.support.users import create_breeder, create_keeper


@pytest.fixture(scope="session")
def mysql_server(tmp_path_factory):
    server = MysqlServer(tmp_path_factory.mktemp("mysql"))
    server.start_process()
    try:
        create_database(server.database_url)
        upgrade_database(server.database_url)
        yield server
    finally:
        server.kill_process()


@pytest.fixture
def settings(mysql_server, tmp_path):
    settings = create_dev_settings(database_url=mysql_server.database_url, media_directory=tmp_path)
    return settings.model_copy(update={"run_scheduler": False, "redis_url": None}, deep=True)


@pytest.fixture
def client(settings):
    with TestClient(create_app(settings, create_dev_services())) as client:
        delete_user_data(client.app.state.runtime.engine)
        yield client


@pytest.fixture
def keeper(client):
    return create_keeper(client)


@pytest.fixture
def breeder(client):
    return create_breeder(client, tier="pro")
