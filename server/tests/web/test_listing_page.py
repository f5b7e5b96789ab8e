from uuid import uuid4

from tests.support.listings import create_listing, hide_listing
from tests.support.records import create_animal
from tests.support.web_pages import get_page


def get_label_html(client, animal_id):
    """Return the label page without `animal_id`, which its link into the app repeats."""
    return client.get(f"/a/{animal_id}").raise_for_status().text.replace(str(animal_id), "")


def test_title_names_the_morphs_species_and_price(client, breeder):
    listing = create_listing(breeder, morphs=["Lilly White", "het Axanthic"], price="480")

    page = get_page(client, f"/l/{listing['id']}")

    assert page.get_open_graph_value("title") == "Lilly White · Crested gecko · $480"


def test_page_shows_the_parents(client, breeder):
    sire = create_animal(breeder, name="Atlas", sex="male")
    listing = create_listing(breeder, sireId=sire["id"], externalDam="Pearl")

    assert "Sire Atlas Dam Pearl" in get_page(client, f"/l/{listing['id']}").text


def test_page_omits_private_notes(client, breeder):
    sire = create_animal(breeder, sex="male", notes="Bites.")
    listing = create_listing(breeder, sireId=sire["id"], notes="Bites.")

    assert "Bites" not in get_page(client, f"/l/{listing['id']}").text


def test_markup_in_a_listing_creates_no_element(client, breeder):
    markup = '"><script>alert(1)</script>'
    listing = create_listing(breeder, name=markup, description=markup, morphs=[markup], externalSire=markup)

    assert get_page(client, f"/l/{listing['id']}").find_tags("script") == []


def test_sold_listing_opens_marked_sold(client, breeder):
    listing = create_listing(breeder, status="sold")

    assert "$480 Sold" in get_page(client, f"/l/{listing['id']}").text


def test_withdrawn_listing_shows_nothing_of_the_animal(client, breeder):
    listing = create_listing(breeder, morphs=["Lilly White"], status="withdrawn")

    response = client.get(f"/l/{listing['id']}")

    assert response.status_code == 410
    assert "Lilly White" not in response.text


def test_hidden_listing_is_not_found(client, runtime, breeder):
    listing = create_listing(breeder)
    hide_listing(runtime, listing)

    assert client.get(f"/l/{listing['id']}").status_code == 404


def test_label_of_a_listed_animal_shows_the_listing(client, breeder):
    listing = create_listing(breeder)

    page = get_page(client, f"/a/{listing['animalId']}")

    assert page.get_open_graph_value("url") == f"http://testserver/l/{listing['id']}"


def test_label_links_to_the_record_in_the_app(client, breeder):
    animal = create_animal(breeder)

    assert f"lamella://a/{animal['id']}" in get_page(client, f"/a/{animal['id']}").list_link_urls()


def test_label_of_an_unlisted_animal_equals_that_of_an_unknown_id(client, breeder):
    animal = create_animal(breeder)

    assert get_label_html(client, animal["id"]) == get_label_html(client, uuid4())


def test_label_of_a_withdrawn_listing_equals_that_of_an_unknown_id(client, breeder):
    listing = create_listing(breeder, status="withdrawn")

    assert get_label_html(client, listing["animalId"]) == get_label_html(client, uuid4())
