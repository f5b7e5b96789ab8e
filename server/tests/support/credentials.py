import re

from tests.support.users import PASSWORD, UserClient


def post_sign_in(client, email, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def request_code(client, email):
    """Request a code for `email`, and return it as read from the mail."""
    client.post("/auth/codes", json={"email": email}).raise_for_status()
    return re.search(r"\d{6}", client.app.state.runtime.services.mailer.sent_mails[-1].text)[0]


def post_code(client, email, code):
    return client.post("/auth/code-sign-in", json={"email": email, "code": code})


def sign_in_with_password(client, email):
    return UserClient(client, token=post_sign_in(client, email).json()["token"], profile={})


def sign_in_with_code(client, email):
    return UserClient(client, token=post_code(client, email, request_code(client, email)).json()["token"], profile={})
