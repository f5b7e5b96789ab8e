from datetime import UTC, datetime

from hypothesis import given, settings, strategies

from lamella.search import alerts
from lamella.search.alerts import send_listing_alerts
from tests.support.concurrency import map_concurrently
from tests.support.listings import create_listing, update_listing
from tests.support.responses import collect_pages
from tests.support.search import collect_alerted_ids, draw_filters, save_search, seed_marketplace
from tests.support.users import create_keeper

TIME_ZONES = ["UTC", "Pacific/Kiritimati", "America/Los_Angeles"]


def test_alerts_equal_discover_results(client, clock):
    # February 29 in Los Angeles, and March 1 in the other time zones.
    clock.now = datetime(2024, 3, 1, 2, tzinfo=UTC)
    searches = []

    @settings(max_examples=40)
    @given(filters=draw_filters(), time_zone=strategies.sampled_from(TIME_ZONES))
    def save_random_searches(filters, time_zone):
        user = create_keeper(client, timeZone=time_zone)
        filters = {"currency": "USD"} | filters
        save_search(user, **filters)
        searches.append((user, filters))

    save_random_searches()
    seed_marketplace(client, listing_count=24)

    for user, filters in searches:
        assert collect_alerted_ids(user) == [item["id"] for item in collect_pages(user, "/listings", **filters)]


def test_alert_is_pushed_with_morphs_and_species(runtime, push_sender, keeper, breeder):
    save_search(keeper, morph=["Flame"])
    create_listing(breeder, morphs=["Flame", "het Axanthic"])

    send_listing_alerts(runtime)

    assert [push.payload["text"] for push in push_sender.sent_pushes] == ["Flame het Axanthic · Crested gecko"]


def test_listing_request_sends_no_alert_itself(push_sender, keeper, breeder):
    save_search(keeper)

    create_listing(breeder)

    assert push_sender.sent_pushes == []


def test_two_matching_searches_alert_once(keeper, breeder):
    save_search(keeper, morph=["Flame"])
    save_search(keeper, query="fern")

    listing = create_listing(breeder, morphs=["Flame"])

    assert collect_alerted_ids(keeper) == [listing["id"]]


def test_concurrent_jobs_alert_once(runtime, keeper, breeder):
    save_search(keeper)
    listing = create_listing(breeder)

    map_concurrently(send_listing_alerts, [runtime] * 4)

    assert collect_alerted_ids(keeper) == [listing["id"]]


def test_listing_that_is_available_again_does_not_alert_again(runtime, keeper, breeder):
    save_search(keeper)
    listing = create_listing(breeder)
    send_listing_alerts(runtime)

    update_listing(breeder, listing, status="reserved")
    update_listing(breeder, listing, status="available")

    assert collect_alerted_ids(keeper) == [listing["id"]]


def test_breeder_gets_no_alert_for_own_listing(breeder):
    save_search(breeder)

    create_listing(breeder)

    assert collect_alerted_ids(breeder) == []


def test_disabled_search_does_not_alert(keeper, breeder):
    keeper.patch(f"/saved-searches/{save_search(keeper)['id']}", json={"isEnabled": False}).raise_for_status()

    create_listing(breeder)

    assert collect_alerted_ids(keeper) == []


def test_listing_older_than_search_does_not_alert(keeper, breeder):
    create_listing(breeder)

    save_search(keeper)

    assert collect_alerted_ids(keeper) == []


def test_listing_withdrawn_before_job_does_not_alert(keeper, breeder):
    save_search(keeper)

    create_listing(breeder, status="withdrawn")

    assert collect_alerted_ids(keeper) == []


def test_listing_withdrawn_during_job_does_not_alert(monkeypatch, keeper, breeder):
    save_search(keeper)
    listing = create_listing(breeder)
    find_recipients = alerts._find_recipients

    def find_recipients_and_withdraw(*arguments, **options):
        recipients = find_recipients(*arguments, **options)
        update_listing(breeder, listing, status="withdrawn")
        return recipients

    monkeypatch.setattr(alerts, "_find_recipients", find_recipients_and_withdraw)

    assert collect_alerted_ids(keeper) == []
