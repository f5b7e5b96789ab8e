import io
import zipfile

import pytest

from tests.support.responses import get_error
from tests.support.spreadsheets import import_sheet, list_problems, list_warnings, post_sheet, preview_sheet

LAYOUTS = {
    "byte-order mark": "\ufeffName,Sex\nZoë,F\nAtlas,M\n",
    "semicolons": "Name;Sex;Morph\nZoë;F;Flame, Tiger, Cream, Olive\nAtlas;M;\n",
    "tabs": "Name\tNotes\tSex\nZoë\t\tF\nAtlas\t\tM\n",
    "Windows line ends": "Name,Sex\r\nZoë,F\r\nAtlas,M",
    "old Mac line ends": "Name,Sex\rZoë,F\rAtlas,M\r",
    "separator line": "sep=;\nName;Sex\nZoë;F\nAtlas;M\n",
    "title": "My geckos, spring 2026\n\nName;Sex\nZoë;F\nAtlas;M\n",
    "empty rows": "Name,Sex\n\nZoë,F\n  \n,\nAtlas,M\n,\n",
    "spaces": 'NAME , sex \n Zoë\u00a0, "F"\nAtlas, M\n',
    "decomposed accent": "Name,Sex\nZoe\u0308,F\nAtlas,M\n",
    "repeated header": "Name,Sex\nZoë,F\nName,Sex\nAtlas,M\n",
    "total row": "Name,Sex,Weight\nZoë,F,40\nAtlas,M,42.5\nTotal,,82.5\n",
    "empty first column": ",Name,Sex,\n,Zoë,F,\n,Atlas,M,\n",
}


@pytest.mark.parametrize("content", LAYOUTS.values(), ids=LAYOUTS)
def test_layout_gives_the_same_animals(breeder, content):
    animals = import_sheet(breeder, content)

    assert {name: animal["sex"] for name, animal in animals.items()} == {"Zoë": "female", "Atlas": "male"}


def test_preview_names_skipped_rows(breeder):
    assert list_warnings(breeder, "My geckos\nName,Sex\nPip,F\nTotal,1") == [("skipped_row", ["My geckos", "Total 1"])]


def test_preview_warns_of_a_first_row_that_may_be_an_animal(breeder):
    warnings = list_warnings(breeder, "Pip,F\nAtlas,M", fields=["name", "sex"])

    assert warnings == [("unknown_header", ["Pip F"])]


def test_preview_warns_of_a_row_that_may_be_a_heading(breeder):
    assert list_warnings(breeder, "Name,Sex\nHoldbacks,\nPip,F") == [("single_cell_row", ["Holdbacks"])]


def test_row_numbers_count_empty_rows_but_not_line_breaks_in_a_cell(breeder):
    assert list_problems(breeder, 'Name,Notes,Sex\nPip,"a\nb",F\n\nAtlas,,X') == [("invalid_sex", 4, 2)]


def test_unclosed_quote_is_a_problem(breeder):
    assert list_problems(breeder, 'Name,Notes\nPip,\nAtlas,"Big\nPearl,') == [("unreadable_row", 3, None)]


def test_row_wider_than_the_header_is_a_problem(breeder):
    assert list_problems(breeder, "Name,Morph,Notes\nPip,Flame,Tiger,Shy") == [("extra_cells", 2, None)]


def test_preview_shows_unmatched_column_with_samples(breeder):
    columns = preview_sheet(breeder, "Name,DOB,Weight\nPip,,4\nAtlas,,42")["columns"]

    assert columns[2] == {"letter": "C", "header": "Weight", "field": "ignored", "samples": ["4", "42"]}


def test_fields_replace_the_matched_columns(breeder):
    animals = import_sheet(breeder, "이름;성별\n모찌;F", fields=["name", "sex"])

    assert animals["모찌"]["sex"] == "female"


def test_column_added_to_the_notes_keeps_its_header(breeder):
    animals = import_sheet(breeder, "Name,Notes,Weight\nPip,Shy,4 g", fields=["name", "notes", "notes"])

    assert animals["Pip"]["notes"] == "Shy\nWeight: 4 g"


@pytest.mark.parametrize("fields", [["name"], ["name", "name"]])
def test_import_rejects_invalid_fields(breeder, fields):
    assert get_error(post_sheet(breeder, "Name,Sex\nPip,F", fields=fields)) == (422, "invalid_input")


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_import_rejects_other_encoding(breeder, encoding):
    assert get_error(post_sheet(breeder, "Name\nZoë\n".encode(encoding))) == (422, "not_utf8_csv")


def test_import_rejects_workbook(breeder):
    workbook = io.BytesIO()
    with zipfile.ZipFile(workbook, "w") as archive:
        archive.writestr(zipfile.ZipInfo("xl/workbook.xml"), "<workbook/>", zipfile.ZIP_DEFLATED)

    assert get_error(post_sheet(breeder, workbook.getvalue())) == (422, "not_utf8_csv")


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param("", (422, "empty_spreadsheet"), id="empty"),
        pytest.param("Name,Sex\n", (422, "empty_spreadsheet"), id="header only"),
        pytest.param("Name\n" + "Pip\n" * 10_001, (422, "too_many_rows"), id="rows"),
        pytest.param("Name,Sex" + ",x" * 199 + "\nPip", (422, "too_many_columns"), id="columns"),
        pytest.param("x" * (5 * 1024 * 1024 + 1), (413, "spreadsheet_too_large"), id="bytes"),
    ],
)
def test_import_rejects_size(breeder, content, expected_error):
    assert get_error(post_sheet(breeder, content)) == expected_error


def test_preview_accepts_10_000_rows(breeder):
    assert preview_sheet(breeder, "Name\n" + "Pip\n" * 10_000)["counts"]["newCount"] == 10_000
