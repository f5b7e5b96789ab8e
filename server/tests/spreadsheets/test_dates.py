import pytest

from tests.support.responses import get_error
from tests.support.spreadsheets import import_sheet, list_problems, list_warnings, post_sheet, preview_sheet


def build_sheet(*dates):
    return "Name;DOB\n" + "\n".join(f"Gecko {number};{text}" for number, text in enumerate(dates, start=1))


@pytest.mark.parametrize(
    "text",
    [
        *("2025-08-28", "2025/8/28", "2025. 8. 28.", "2025-08-28T23:30:00-06:00", "8/28/2025", "8/28/25 0:00"),
        *("28.08.2025", "28 Aug 2025", "28-Aug-25", "August 28th, 2025"),
    ],
)
def test_import_reads_date(breeder, text):
    assert import_sheet(breeder, build_sheet(text))["Gecko 1"]["hatchDate"] == "2025-08-28"


def test_preview_asks_for_an_ambiguous_order(breeder):
    assert preview_sheet(breeder, build_sheet("1/1/2025", "3/4/2025"))["dateQuestion"] == {
        "text": "3/4/2025",
        "readings": [{"order": "day_first", "date": "2025-04-03"}, {"order": "month_first", "date": "2025-03-04"}],
        "order": None,
    }


@pytest.mark.parametrize(
    "dates", [["3/4/2025"], ["24.03.15"], ["15/03/24", "25/12/27"], ["3/4/2025", "28/8/2025", "8/28/2025"]]
)
def test_import_never_guesses_the_order(breeder, dates):
    assert get_error(post_sheet(breeder, build_sheet(*dates))) == (422, "import_has_problems")


@pytest.mark.parametrize(("order", "expected_date"), [("day_first", "2025-04-03"), ("month_first", "2025-03-04")])
def test_import_applies_the_chosen_order(breeder, order, expected_date):
    assert import_sheet(breeder, build_sheet("3/4/2025"), dateOrder=order)["Gecko 1"]["hatchDate"] == expected_date


def test_another_row_settles_the_order(breeder):
    assert import_sheet(breeder, build_sheet("10/3/2024", "8/28/2025"))["Gecko 1"]["hatchDate"] == "2024-10-03"


def test_date_against_the_chosen_order_is_a_problem(breeder):
    problems = list_problems(breeder, build_sheet("3/4/2025", "8/28/2025"), dateOrder="day_first")

    assert problems == [("invalid_date", 3, 1)]


@pytest.mark.parametrize("text", ["2024", "7/2024", "2024-07", "July 2024"])
def test_partial_date_sets_the_season_and_stays_in_the_notes(breeder, text):
    animal = import_sheet(breeder, build_sheet(text))["Gecko 1"]

    assert (animal["hatchDate"], animal["season"], animal["notes"]) == (None, 2024, f"DOB: {text}")


def test_preview_warns_of_partial_dates(breeder):
    assert list_warnings(breeder, build_sheet("2024", "7/2025")) == [("partial_date", ["2024", "7/2025"])]


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("2025-02-30", "invalid_date"),
        ("1900-01-01", "invalid_date"),
        ("last spring", "invalid_date"),
        ("Jul-25", "invalid_date"),
        ("45897", "serial_date"),
        ("2026-06-17", "future_date"),
    ],
)
def test_unusable_date_is_a_problem(breeder, text, expected_code):
    assert list_problems(breeder, build_sheet(text)) == [(expected_code, 2, 1)]
