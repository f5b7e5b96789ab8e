import resource

import pytest
from PIL import Image
from pydantic import SecretStr

from dev.server_process import find_free_port, run_server_process
from fault_tests.http_client import create_http_client
from tests.support.photos import encode_image, post_photo
from tests.support.responses import get_error
from tests.support.users import PASSWORD

MAX_FILE_BYTES = 100_000


def test_smtp_outage_gives_a_clear_error(settings):
    settings.smtp_url = SecretStr(f"smtp://127.0.0.1:{find_free_port()}")

    with run_server_process(settings) as server:
        response = create_http_client(server).post("/auth/codes", json={"email": "mina@example.com"})

    assert get_error(response) == (503, "mail_unavailable")


def test_database_outage_gives_a_clear_error(request, settings, mysql_server, keeper):
    mysql_server.kill_process()
    request.addfinalizer(mysql_server.start_process)

    with run_server_process(settings) as server:
        response = create_http_client(server, keeper).get("/me")

    assert get_error(response) == (503, "database_unavailable")


def test_sign_in_works_during_a_redis_outage(settings, keeper):
    settings.redis_url = f"redis://127.0.0.1:{find_free_port()}"

    with run_server_process(settings) as server:
        response = create_http_client(server).post("/auth/sign-in", json={"email": keeper.email, "password": PASSWORD})

    assert response.status_code == 200


@pytest.fixture
def full_volume_response(settings, keeper):
    """The response to an upload whose write fails partway. A file size limit does that without mounting a volume."""
    with run_server_process(settings) as server:
        resource.prlimit(server.process.pid, resource.RLIMIT_FSIZE, (MAX_FILE_BYTES, MAX_FILE_BYTES))
        return post_photo(create_http_client(server, keeper), encode_image(Image.effect_noise((800, 800), 80)))


def test_full_media_volume_gives_a_clear_error(full_volume_response):
    assert get_error(full_volume_response) == (503, "media_storage_unavailable")


@pytest.mark.usefixtures("full_volume_response")
def test_full_media_volume_leaves_no_partial_file(settings):
    assert list(settings.media_directory.rglob("*.webp")) == []
