from tests.support.web_pages import get_page


def test_home_page_says_what_lamella_is(client):
    assert "Find your next gecko Browse by morph, sex and age" in get_page(client, "/").text


def test_home_page_links_to_the_app(client):
    assert set(get_page(client, "/").list_link_urls("lamella:")) == {"lamella://"}


def test_home_page_allows_indexing(client):
    assert get_page(client, "/").find_tags("meta", name="robots") == []


def test_home_page_answers_head_request(client):
    assert client.head("/").status_code == 200
