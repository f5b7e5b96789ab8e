import re


def test_grant_editor_promotes_verified_account(client, keeper, mailer, run_command):
    client.post("/auth/codes", json={"email": keeper.email})
    code = re.search(r"\d{6}", mailer.sent_mails[-1].text)[0]
    token = client.post("/auth/code-sign-in", json={"email": keeper.email, "code": code}).json()["token"]

    run_command("grant-editor", keeper.email.upper())

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["isEditor"] is True


def test_grant_editor_rejects_unverified_address(keeper, run_command):
    result = run_command("grant-editor", keeper.email)

    assert "is not verified" in result.output
    assert keeper.get("/me").json()["isEditor"] is False


def test_grant_editor_rejects_unknown_address(run_command):
    assert "email=nobody@example.com has no account" in run_command("grant-editor", "nobody@example.com").output
