import pytest

from tests.support.concurrency import map_concurrently
from tests.support.records import create_animal, create_animals, patch_animal
from tests.support.responses import get_error
from tests.support.spreadsheets import import_sheet, list_live_animals, list_warnings, post_sheet, preview_sheet
from tests.support.users import create_breeder

SHEET_WITH_IDS = "ID,Name,DOB\n1,Baby,2025-08-28\n2,Baby,2025-08-28"
SHEET_WITHOUT_IDS = "Name,DOB\nBaby,2025-08-28\nBaby,2025-08-28"


def test_preview_stores_nothing(breeder):
    preview_sheet(breeder, SHEET_WITH_IDS)

    assert list_live_animals(breeder) == []


def test_one_problem_blocks_every_row(breeder):
    response = post_sheet(breeder, "Name,Sex\nPip,F\nAtlas,X")

    assert get_error(response) == (422, "import_has_problems")
    assert list_live_animals(breeder) == []


def test_import_over_the_tier_limit_adds_nothing(breeder):
    create_animals(breeder, 29)

    assert get_error(post_sheet(breeder, SHEET_WITH_IDS)) == (403, "animal_limit_exceeded")
    assert len(list_live_animals(breeder)) == 29


def test_preview_has_the_remaining_quota(breeder):
    create_animals(breeder, 29)

    assert preview_sheet(breeder, SHEET_WITH_IDS)["remainingQuota"] == 1


def test_sold_animals_do_not_count_toward_the_tier_limit(breeder):
    create_animals(breeder, 29)

    response = post_sheet(breeder, "Name,Status\nPip,\nAtlas,Sold")

    assert response.json() == {"newCount": 2, "newActiveCount": 1, "existingCount": 0}


@pytest.mark.parametrize("path", ["/imports", "/imports/preview"])
def test_import_requires_breeder(keeper, path):
    assert get_error(post_sheet(keeper, SHEET_WITH_IDS, path)) == (403, "breeder_required")


def test_import_is_rate_limited(breeder, runtime):
    runtime.settings.rate_limits.upload = "1/hour"
    preview_sheet(breeder, SHEET_WITH_IDS)

    assert get_error(post_sheet(breeder, SHEET_WITH_IDS)) == (429, "rate_limit_exceeded")


def test_import_publishes_no_listing(breeder):
    import_sheet(breeder, "Title*,Price,State,Visibility\nPip,300.0,For Sale,Public")

    assert breeder.get("/me/listings").json()["items"] == []


@pytest.mark.parametrize("content", [SHEET_WITH_IDS, SHEET_WITHOUT_IDS])
def test_second_import_adds_nothing(breeder, content):
    import_sheet(breeder, content)

    assert post_sheet(breeder, content).json() == {"newCount": 0, "newActiveCount": 0, "existingCount": 2}


def test_concurrent_imports_add_each_animal_once(breeder):
    map_concurrently(lambda content: post_sheet(breeder, content).raise_for_status(), [SHEET_WITH_IDS] * 4)

    assert len(list_live_animals(breeder)) == 2


def test_id_matches_a_renamed_animal_with_a_warning(breeder):
    animal = import_sheet(breeder, "ID,Name\n1,Pip")["Pip"]
    patch_animal(breeder, animal["id"], name="Juniper")

    assert list_warnings(breeder, "ID,Name\n1,Pip") == [("id_of_other_name", ["Pip → Juniper"])]


def test_new_id_adds_a_namesake(breeder):
    import_sheet(breeder, SHEET_WITH_IDS)

    assert post_sheet(breeder, "ID,Name,DOB\n3,Baby,2025-08-28").json()["newCount"] == 1


def test_row_with_id_matches_an_animal_entered_by_hand(breeder):
    create_animal(breeder, name="Baby", hatchDate="2025-08-28")

    assert post_sheet(breeder, SHEET_WITH_IDS).json()["existingCount"] == 1


def test_import_does_not_change_a_matched_animal(breeder):
    create_animal(breeder, name="Pip", notes="Shy")

    assert import_sheet(breeder, "Name,Notes\nPip,Bold")["Pip"]["notes"] == "Shy"


def test_deleted_animal_is_imported_again_once(breeder):
    animal = import_sheet(breeder, "ID,Name\n1,Pip")["Pip"]
    breeder.delete(f"/animals/{animal['id']}").raise_for_status()

    new_counts = [post_sheet(breeder, "ID,Name\n1,Pip").json()["newCount"] for _ in range(2)]

    assert new_counts == [1, 0]


def test_ids_of_another_user_do_not_match(client, breeder):
    import_sheet(create_breeder(client), SHEET_WITH_IDS)

    assert post_sheet(breeder, SHEET_WITH_IDS).json()["newCount"] == 2


def test_repeated_id_is_a_problem(breeder):
    problems = preview_sheet(breeder, "ID,Name\na1,Pip\nA1,Atlas")["problems"]

    assert problems == [{"code": "duplicate_id", "rowNumber": 3, "columnIndex": 0, "value": "A1"}]


def test_preview_warns_of_repeated_animal(breeder):
    assert list_warnings(breeder, SHEET_WITHOUT_IDS) == [("repeated_animal", ["Baby"])]
