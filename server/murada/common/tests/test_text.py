import pytest

from murada.common.text import normalize_search_text


@pytest.mark.parametrize("text", ["col·legi", "coŀlegi", "col.legi", "COLLEGI", "COĿLEGI"])
def test_geminated_l_spellings_are_equal(text):
    assert normalize_search_text(text) == "collegi"


@pytest.mark.parametrize("text", ["l’Eixample", "l'Eixample", "lʼEixample", " L´EIXAMPLE "])
def test_apostrophe_forms_separate_words(text):
    assert normalize_search_text(text) == "l eixample"


def test_accents_and_punctuation_are_dropped():
    assert normalize_search_text("#Gràcia_%&:*\0 Veïna") == "gracia veina"
