import pytest
from PIL import features

from lamella.web.preview_fonts import TEXT_TYPEFACES, TITLE_TYPEFACES, find_typeface
from lamella.web.preview_text import fit_title, select_drawable_text

COMPLEX_SCRIPT_NAMES = ["بيت الوزغ", "گکو\u200cفروشی", "בית השממיות", "ฟาร์มตุ๊กแก", "छिपकली घर"]


@pytest.fixture
def set_has_raqm(monkeypatch):
    return lambda has_raqm: monkeypatch.setattr(features, "check_feature", lambda _name: has_raqm)


def select_title(text):
    return select_drawable_text(text, fallback="fallback", typefaces=TITLE_TYPEFACES)


@pytest.mark.parametrize(
    ("name", "expected_family"),
    [
        ("Müller’s Geckos", "Solway"),
        ("Gekony z Łodzi", "Roboto Slab"),
        ("Гекконы Поволжья", "Roboto Slab"),
        ("Γκέκο Αθήνας", "Roboto Slab"),
        ("게코 House", "Noto Sans CJK"),
        ("やもり工房", "Noto Sans CJK"),
        ("龙猫守宫", "Noto Sans CJK"),
    ],
)
def test_name_gets_the_first_typeface_with_all_its_letters(name, expected_family):
    family, _ = select_title(name).typeface.load_font(52).getname()

    assert family.startswith(expected_family)


@pytest.mark.parametrize("name", ["გეკოს სახლი", "게코 ตุ๊กแก", "🦎"])
def test_name_that_no_typeface_has_is_replaced(name):
    assert select_title(name).text == "fallback"


def test_emoji_are_removed():
    assert select_title("🦎 Fern ❤️ 1️⃣").text == "Fern 1"


@pytest.mark.parametrize("name", COMPLEX_SCRIPT_NAMES)
def test_complex_script_keeps_its_marks_with_raqm(set_has_raqm, name):
    set_has_raqm(True)

    assert select_title(name).text == name


@pytest.mark.parametrize("name", COMPLEX_SCRIPT_NAMES)
def test_complex_script_is_replaced_without_raqm(set_has_raqm, name):
    set_has_raqm(False)

    assert select_title(name).text == "fallback"


def test_overlong_title_ends_with_an_ellipsis():
    _, lines = fit_title(select_title(" ".join(["Harlequin"] * 20)), max_width=480)

    assert lines[-1] == "Harlequin…"


def test_every_typeface_has_the_ellipsis():
    assert all(find_typeface("…", typefaces=[typeface]) for typeface in TITLE_TYPEFACES + TEXT_TYPEFACES)


def test_line_break_keeps_marks_with_their_letter(set_has_raqm):
    set_has_raqm(True)

    _, lines = fit_title(select_title("ก" + "ที่" * 26), max_width=480)

    assert {line[0] for line in lines} == {"ก", "ท"}
