import pytest

from murada.accounts.services.users import update_user
from murada.accounts.tests.factories import UserFactory
from murada.murals.models import Mural, Tag
from murada.murals.signals import murals_changed
from murada.murals.tests.factories import MuralFactory
from murada.routes.models import Route
from murada.routes.signals import routes_changed
from murada.routes.tests.factories import RouteFactory
from murada.search.models import Term
from murada.search.tasks import purge_unused_terms

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("field", ["description", "artist_name", "address", "neighbourhood"])
def test_matches_each_text_field(search_titles, field):
    MuralFactory(title="Match", **{field: "Pallars"})
    MuralFactory(title="Other")

    assert search_titles(q="pallars") == ["Match"]


def test_matches_a_tag_with_its_hash_sign(search_titles):
    mural = MuralFactory(title="Match")
    mural.tags.add(Tag.objects.create(name="gràcia"))
    murals_changed.send(Mural, mural_ids=[mural.id])

    assert search_titles(q="#Gracia") == ["Match"]


@pytest.mark.parametrize("q", ["col·legi", "coŀlegi", "col.legi", "COLLEGI", "  colleg"])
def test_geminated_l_spellings_find_the_same_mural(search_titles, q):
    MuralFactory(title="El col·legi")

    assert search_titles(q=q) == ["El col·legi"]


@pytest.mark.parametrize("q", ["l’Eixample", "l'Eixample", "eixample"])
def test_apostrophe_forms_find_the_same_murals(search_titles, q):
    MuralFactory(title="Cor de l’Eixample")
    MuralFactory(title="Eixample")

    assert search_titles(q=q) == ["Eixample", "Cor de l’Eixample"]


@pytest.mark.parametrize("q", ["portrait", "retrato", "retrat", "stencil", "estarcido", "estergit"])
def test_style_and_theme_match_in_three_languages(search_titles, q):
    MuralFactory(title="Match", style="stencil", theme="portrait")

    assert search_titles(q=q) == ["Match"]


@pytest.mark.parametrize("q", ["gorila", "gorlila", "gorillas"])
def test_typo_finds_the_mural(search_titles, q):
    MuralFactory(title="Gorilla")

    assert search_titles(q=q) == ["Gorilla"]


def test_known_word_is_not_corrected(search_titles):
    MuralFactory(title="Roses")
    MuralFactory(title="Noses")

    assert search_titles(q="roses") == ["Roses"]


def test_every_word_must_match(search_titles):
    MuralFactory(title="Blue fox")
    MuralFactory(title="Blue whale")

    assert search_titles(q="fox blue") == ["Blue fox"]


@pytest.mark.parametrize("q", ["%", "_", "&", ":*", "'", "\\", "zz:* | !(", "🎨"])
def test_query_syntax_is_treated_as_text(search_titles, q):
    MuralFactory()

    assert search_titles(q=q) == []


def test_hidden_house_number_is_not_searchable(search_titles):
    MuralFactory(address="Pallars, 987", address_without_number="Pallars", is_location_hidden=True)

    assert search_titles(q="pallars 987") == []


def test_artists_tab_matches_only_the_credit(search_titles):
    MuralFactory(title="Credited", artist=UserFactory(display_name="Lluna", is_artist=True))
    MuralFactory(title="Lluna plena")

    assert search_titles(q="lluna", tab="artists") == ["Credited"]


def test_routes_tab_finds_the_stops_of_matching_routes(search_titles):
    stops = [MuralFactory(title="First"), MuralFactory(title="Second")]
    MuralFactory(title="Faces")
    routes_changed.send(Route, route_ids=[RouteFactory(title="Faces", murals=stops).id])

    assert search_titles(q="faces", tab="routes") == ["Second", "First"]


def test_renamed_artist_is_found_by_the_new_name(search_titles):
    artist = UserFactory(is_artist=True)
    MuralFactory(title="Match", artist=artist)

    update_user(user=artist, display_name="Kobalt")

    assert search_titles(q="kobalt") == ["Match"]


def test_private_words_stay_out_of_the_typo_dictionary():
    MuralFactory(title="Secret", visibility="private")

    assert not Term.objects.filter(word="secret").exists()


def test_purge_deletes_only_the_words_of_removed_murals():
    MuralFactory(title="Standing")
    Mural.objects.filter(id=MuralFactory(title="Erased").id).update(status="deleted")

    purge_unused_terms()

    assert list(Term.objects.values_list("word", flat=True)) == ["standing"]
