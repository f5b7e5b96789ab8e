from tests.support.credentials import sign_in_with_code


def test_grant_editor_promotes_verified_account(client, run_command):
    user = sign_in_with_code(client, "iris@example.com")

    run_command("grant-editor", "Iris@Example.com")

    assert user.get("/me").json()["isEditor"] is True


def test_grant_editor_rejects_unverified_address(keeper, run_command):
    result = run_command("grant-editor", keeper.email)

    assert "is not verified" in result.output
    assert keeper.get("/me").json()["isEditor"] is False


def test_grant_editor_rejects_unknown_address(run_command):
    assert "email=nobody@example.com has no account" in run_command("grant-editor", "nobody@example.com").output
