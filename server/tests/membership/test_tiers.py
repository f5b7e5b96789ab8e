def test_membership_lists_limits_of_each_tier(keeper):
    tiers = keeper.get("/membership").json()["tiers"]

    assert [(tier["tier"], *tier["limits"].values()) for tier in tiers] == [
        ("free", 30, 5, False, False),
        ("plus", 300, 50, True, False),
        ("pro", None, None, True, True),
    ]


def test_set_tier_grants_tier_for_given_days(run_command, breeder):
    run_command("set-tier", breeder.email.upper(), "pro", "--days", "10")

    account = breeder.get("/me").json()
    assert (account["tier"], account["tierExpiresAt"]) == ("pro", "2026-06-25T12:00:00Z")


def test_set_tier_free_removes_expiry(run_command, breeder):
    run_command("set-tier", breeder.email, "plus")

    run_command("set-tier", breeder.email, "free")

    account = breeder.get("/me").json()
    assert (account["tier"], account["tierExpiresAt"]) == ("free", None)


def test_set_tier_fails_for_unknown_address(run_command):
    result = run_command("set-tier", "nobody@example.com", "plus")

    assert (result.exit_code, result.output) == (1, "email=nobody@example.com has no account\n")
