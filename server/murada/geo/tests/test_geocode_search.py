import pytest

from murada.geo.tests.factories import create_world_city
from murada.geo.tests.grid import build_grid, get_grid_position, import_document, import_grid

pytestmark = pytest.mark.django_db

MADRID = (40.42, -3.7)


@pytest.fixture
def search_places(guest_client):
    def request_places(query, **parameters):
        response = guest_client.get("/geocode/search", {"q": query, **parameters})
        assert response.status_code == 200
        return response.json()["results"]

    return request_places


def list_names(results):
    return [result["name"] for result in results]


def import_street(name, **tags):
    document = build_grid(size=2)
    positions = [get_grid_position(0, 0), get_grid_position(1, 1)]
    document.add_way(positions, {"highway": "residential", "name": name, **tags})
    import_document(document)


def test_street_result_has_context_position_and_zoom(search_places):
    import_street("Carrer de Pallars")
    lat, lng = get_grid_position(0.5, 0.5)

    assert search_places("pall") == [
        {
            "name": "Carrer de Pallars",
            "kind": "street",
            "context": "el Poblenou, Barcelona",
            "lat": pytest.approx(lat, abs=1e-5),
            "lng": pytest.approx(lng, abs=1e-5),
            "zoom": 16,
        }
    ]


@pytest.mark.parametrize(
    ("name", "queries"),
    [
        ("Carrer del Col·legi", ["col·legi", "coŀlegi", "col.legi", "COLLEGI"]),
        ("Passatge de l'Eixample", ["l’Eixample", "l'Eixample", "eixample"]),
        ("Carrer d'Àvila", ["avila", " ÀVILA ", "avila 52", "avila barcelona", "carrer d'avlia"]),
    ],
)
def test_every_spelling_finds_the_street(search_places, name, queries):
    import_street(name)

    assert [list_names(search_places(query))[:1] for query in queries] == [[name]] * len(queries)


@pytest.mark.parametrize(
    "query",
    [
        "Pallars nº 122",
        "Pallars 122B",
        "C/ Pallars",
        "calle Pallars, núm. 122",
        "Pallars Street",
        "Carrer de Pallars, 122, 08018 Barcelona, España",
        "Carrer de Pallars, 122, Sant Martí, 08018 Barcelona, Spain",
    ],
)
def test_typed_or_pasted_address_finds_the_street(search_places, query):
    import_street("Carrer de Pallars")

    assert list_names(search_places(query)) == ["Carrer de Pallars"]


def test_translated_street_type_ranks_that_type_first(search_places):
    document = build_grid()
    for name, end in [("Rambla de Catalunya", (4, 4)), ("Plaça de Catalunya", (0.5, 0.2))]:
        positions = [get_grid_position(0, 0), get_grid_position(*end)]
        document.add_way(positions, {"highway": "residential", "name": name})
    import_document(document)

    assert list_names(search_places("Plaza Catalunya")) == [
        "Plaça de Catalunya",
        "Rambla de Catalunya",
    ]


def test_leading_english_type_is_no_street_type(search_places):
    import_street("Carrer de l'Art")

    assert search_places("street art") == []


def test_namesakes_in_one_context_give_only_the_longest_street(search_places):
    document = build_grid(size=2)
    for row, length in [(20, 1), (40, 3)]:
        positions = [get_grid_position(0, row), get_grid_position(length, row)]
        document.add_way(positions, {"highway": "residential", "name": "Carrer de Mallorca"})
    import_document(document)

    [result] = search_places("mallorca")

    assert result["lat"] == pytest.approx(get_grid_position(0, 40)[0], abs=1e-5)


def test_name_typed_as_two_words_finds_the_neighbourhood(search_places):
    import_grid(size=2)

    assert list_names(search_places("Poble Nou")) == ["el Poblenou"]


def test_translated_name_finds_the_street(search_places):
    import_street("Carrer Nou", **{"name:es": "Calle Nueva"})

    assert list_names(search_places("nueva")) == ["Carrer Nou"]


def test_neighbourhood_precedes_a_street_with_its_name(search_places):
    import_street("Rambla del Poblenou")

    assert list_names(search_places("poblenou")) == ["el Poblenou", "Rambla del Poblenou"]


@pytest.mark.parametrize("query", ["poble", "poblenou"])
def test_name_that_starts_with_the_query_after_its_article_ranks_first(search_places, query):
    document = build_grid(size=2)
    name = "el Parc i la Llacuna del Poblenou"
    document.add_node(get_grid_position(0, 0), {"place": "quarter", "name": name})
    import_document(document)
    lat, lng = get_grid_position(0, 0)

    assert list_names(search_places(query, lat=lat, lng=lng)) == ["el Poblenou", name]


@pytest.mark.parametrize(
    ("query", "expected_names"), [("failing", []), ("house", []), ("casablanka", ["Casablanca"])]
)
def test_world_city_matches_a_typo_but_no_ordinary_word(search_places, query, expected_names):
    create_world_city("King Faisal Military City", lat=18.3, lng=42.7, country_code="SA")
    create_world_city("Casablanca", lat=33.6, lng=-7.6, country_code="MA", aliases=["White House"])
    create_world_city("Houston", lat=29.8, lng=-95.4, country_code="US")

    assert list_names(search_places(query)) == expected_names


def test_world_city_is_found_by_an_alias_with_its_country_in_the_language(search_places):
    create_world_city("London", lat=51.5, lng=-0.1, country_code="GB", aliases=["Londres"])

    [result] = search_places("londres", lang="ca")

    assert (result["name"], result["context"]) == ("London", "Regne Unit")


def test_country_defaults_to_the_accept_language_header(guest_client):
    create_world_city("Madrid", lat=MADRID[0], lng=MADRID[1])

    response = guest_client.get("/geocode/search?q=madrid", headers={"Accept-Language": "es"})

    assert response.json()["results"][0]["context"] == "España"


def test_imported_city_is_listed_once_and_before_its_namesake(search_places):
    create_world_city("Barcelona", lat=41.39, lng=2.16)
    create_world_city("Barcelona", lat=10.1, lng=-64.7, country_code="VE", population=9_000_000)
    import_grid(size=2)

    assert [result["context"] for result in search_places("barcelona")] == ["Spain", "Venezuela"]


def test_prefix_ranks_an_imported_city_before_its_streets(search_places):
    import_street("Carrer del Bar")

    assert list_names(search_places("bar")) == ["Barcelona", "Carrer del Bar"]


def test_position_ranks_a_near_city_before_a_larger_namesake(search_places):
    create_world_city("Valencia", lat=39.5, lng=-0.4, population=800_000)
    create_world_city("Valencia", lat=10.2, lng=-68, country_code="VE", population=1_600_000)

    assert search_places("valencia", lat=MADRID[0], lng=MADRID[1])[0]["context"] == "Spain"


def test_kind_limits_results_to_cities(search_places):
    create_world_city("Valencia", lat=39.5, lng=-0.4)
    import_street("Carrer de València")

    assert list_names(search_places("valencia", kind="city")) == ["Valencia"]


def test_position_ranks_the_nearer_of_two_streets_first(search_places):
    import_grid(size=3)
    import_grid(size=2, origin=MADRID, name="Madrid")

    results = search_places("carrer vertical 1", lat=MADRID[0], lng=MADRID[1])

    assert results[0]["context"] == "el Poblenou, Madrid"


@pytest.mark.parametrize("query", ["", "%", "_", "&", ":*", "|", "\\", "123", ",,", "nº 1"])
def test_query_without_a_word_to_match_returns_no_results(search_places, query):
    create_world_city("Madrid", lat=MADRID[0], lng=MADRID[1])

    assert search_places(query) == []


@pytest.mark.parametrize("query", ["a\0b", "a" * 101])
def test_invalid_query_returns_400_that_names_the_parameter(guest_client, query):
    response = guest_client.get("/geocode/search", {"q": query})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["q"]


def test_query_count_does_not_grow_with_results(guest_client, count_queries):
    import_grid()

    one_result_count = count_queries(guest_client, "/geocode/search", {"q": "poblenou"})

    assert count_queries(guest_client, "/geocode/search", {"q": "carrer"}) == one_result_count
