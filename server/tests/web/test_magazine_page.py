from unittest.mock import Mock

import pytest
from sqlalchemy import event

from tests.support.breeders import set_user_hidden, update_shop
from tests.support.listings import create_listing
from tests.support.reviews import write_review, write_reviews
from tests.support.users import set_tier
from tests.support.web_pages import ParsedPage, get_page

MARKUP = '"><script>alert(1)</script>'


def test_page_shows_the_story(client, breeder):
    update_shop(breeder, story="One crestie.\n\nThen forty.\n\nAnd a cat.")

    assert "One crestie. Then forty. Read more And a cat." in get_page(client, "/b/fern-hollow").text


def test_page_links_to_each_available_listing(client, breeder):
    listing = create_listing(breeder)
    create_listing(breeder, status="sold")

    assert get_page(client, "/b/fern-hollow").list_link_urls("/l/") == [f"/l/{listing['id']}"]


def test_page_names_a_deleted_author_former_member(client, keeper, breeder):
    write_review(keeper, breeder, text="Calm and healthy.")
    keeper.delete("/me")

    assert "Former member" in get_page(client, "/b/fern-hollow").text


def test_page_links_to_the_same_route_in_the_app(client, breeder):
    assert "lamella://b/fern-hollow" in get_page(client, "/b/fern-hollow").list_link_urls()


def test_former_slug_has_the_current_canonical_url(client, breeder):
    update_shop(breeder, shopName="Moss Garden")

    [link] = get_page(client, "/b/fern-hollow?utm_source=profile").find_tags("link", rel="canonical")

    assert link["href"] == "http://testserver/b/moss-garden"


def test_ninth_listing_adds_a_link_to_all_listings(client, breeder):
    set_tier(breeder, "plus")
    for _ in range(9):
        create_listing(breeder)

    assert "/b/fern-hollow/listings" in get_page(client, "/b/fern-hollow").list_link_urls()


def test_next_link_leads_to_the_older_listings(client, breeder):
    older_listing = create_listing(breeder)
    create_listing(breeder)
    [next_link] = get_page(client, "/b/fern-hollow/listings?limit=1").find_tags("a", rel="next")

    assert get_page(client, next_link["href"]).list_link_urls("/l/") == [f"/l/{older_listing['id']}"]


def test_next_link_leads_to_the_older_reviews(client, keeper, breeder):
    write_review(keeper, breeder, text="The oldest review.")
    write_reviews(client, breeder, [5])
    [next_link] = get_page(client, "/b/fern-hollow/reviews?limit=1").find_tags("a", rel="next")

    assert "The oldest review." in get_page(client, next_link["href"]).text


def test_markup_in_user_text_creates_no_element(client, keeper, breeder):
    update_shop(breeder, shopName=MARKUP, story=MARKUP, policy=MARKUP, city=MARKUP)
    create_listing(breeder, species=MARKUP, morphs=[MARKUP])
    write_review(keeper, breeder, text=MARKUP)

    page = get_page(client, "/b/fern-hollow")

    assert MARKUP in page.text
    assert page.find_tags("script") == []


def test_javascript_url_never_becomes_a_link(client, breeder):
    update_shop(breeder, story='[shop](javascript:alert(1)) <a href="javascript:alert(1)">shop</a>')
    breeder.patch("/me", json={"links": ["javascript:alert(1)"]})

    assert get_page(client, "/b/fern-hollow").list_link_urls("javascript:") == []


def test_content_security_policy_allows_no_script(client, breeder):
    policy = client.get("/b/fern-hollow").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none';")
    assert "script-src" not in policy


def test_page_takes_five_statements(client, runtime, keeper, breeder):
    create_listing(breeder)
    write_review(keeper, breeder)
    record_statement = Mock()

    event.listen(runtime.engine, "after_cursor_execute", record_statement)
    client.get("/b/fern-hollow")
    event.remove(runtime.engine, "after_cursor_execute", record_statement)

    assert record_statement.call_count == 5


def test_page_answers_head_requests(client, breeder):
    assert client.head("/b/fern-hollow").status_code == 200


@pytest.mark.parametrize(
    "path", ["/b/unknown", "/b/🦎", "/b/fern-hollow/unknown", "/b/fern-hollow/listings?cursor=x", "/l/truncated"]
)
def test_broken_link_gets_the_not_found_page(client, breeder, path):
    response = client.get(path)

    assert response.status_code == 404
    assert "This page has wandered off" in ParsedPage(response.text).text


@pytest.mark.parametrize("path", ["/b/fern-hollow", "/previews/b/fern-hollow.jpg"])
def test_hidden_breeder_is_not_found(client, runtime, breeder, path):
    client.get(path).raise_for_status()

    set_user_hidden(runtime, breeder, hidden=True)

    assert client.get(path).status_code == 404
