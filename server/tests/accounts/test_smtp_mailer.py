import re
import socket
from dataclasses import replace
from mailbox import Maildir

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from aiosmtpd.smtp import AuthResult

from dev.server_process import find_free_port
from lamella.accounts.smtp_mailer import SmtpMailer
from tests.support.credentials import post_code
from tests.support.responses import get_error

EMAIL = "mina@example.com"


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"lamella", b"p@ss"), handled=False)


@pytest.fixture
def inbox(tmp_path):
    return Maildir(tmp_path / "inbox")


@pytest.fixture
def smtp_port(tmp_path):
    controller = Controller(
        Mailbox(tmp_path / "inbox"),
        hostname="127.0.0.1",
        port=find_free_port(),
        authenticator=authenticate_login,
        auth_require_tls=False,
    )
    controller.start()
    yield controller.port
    controller.stop()


def request_code_over_smtp(client, smtp_url):
    runtime = client.app.state.runtime
    mailer = SmtpMailer(smtp_url=smtp_url, sender="Lamella <hello@lamella.example>")
    runtime.services = replace(runtime.services, mailer=mailer)
    return client.post("/auth/codes", json={"email": EMAIL})


def test_code_delivered_over_smtp_signs_in(client, smtp_port, inbox):
    request_code_over_smtp(client, f"smtp://127.0.0.1:{smtp_port}")

    [message] = inbox
    assert post_code(client, EMAIL, re.search(r"\d{6}", message.get_payload())[0]).status_code == 200


def test_envelope_has_configured_sender_and_requested_recipient(client, smtp_port, inbox):
    request_code_over_smtp(client, f"smtp://127.0.0.1:{smtp_port}")

    assert [(message["X-MailFrom"], message["X-RcptTo"]) for message in inbox] == [("hello@lamella.example", EMAIL)]


def test_mailer_decodes_credentials_of_smtp_url(client, smtp_port):
    assert request_code_over_smtp(client, f"smtp://lamella:p%40ss@127.0.0.1:{smtp_port}").status_code == 204


def test_refused_smtp_login_reports_mail_unavailable(client, smtp_port):
    response = request_code_over_smtp(client, f"smtp://lamella:wrong@127.0.0.1:{smtp_port}")

    assert get_error(response) == (503, "mail_unavailable")


def test_smtp_outage_reports_mail_unavailable(client):
    # A socket that is bound but does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        response = request_code_over_smtp(client, f"smtp://127.0.0.1:{closed_socket.getsockname()[1]}")

    assert get_error(response) == (503, "mail_unavailable")
