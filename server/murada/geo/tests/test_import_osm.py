import gzip
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from murada.geo.models import City, MapFeature, Street, Tile, WalkEdge
from murada.geo.osm_document import OsmDocument
from murada.geo.projection import project_point
from murada.geo.tests.factories import create_world_city
from murada.geo.tests.grid import (
    build_grid,
    get_grid_position,
    get_grid_rectangle,
    import_document,
    import_grid,
)

pytestmark = pytest.mark.django_db

CLIPPED_WAY_XML = """<osm version="0.6">
  <node id="1" lat="41.400" lon="2.19"/><node id="2" lat="41.401" lon="2.19"/>
  <node id="4" lat="41.403" lon="2.19"/><node id="5" lat="41.404" lon="2.19"/>
  <way id="1">
    <nd ref="1"/><nd ref="2"/><nd ref="3"/><nd ref="4"/><nd ref="5"/>
    <tag k="highway" v="residential"/><tag k="name" v="Carrer Tallat"/>
  </way>
</osm>"""


@pytest.fixture(autouse=True)
def create_world():
    """The command skips the slow world import when a world feature exists."""
    create_world_city("Lisbon", lat=38.7, lng=-9.1, country_code="PT")


def run_import(path, name="Barcelona"):
    output = StringIO()
    call_command("import_osm", path, name=name, stdout=output, stderr=output)
    return output.getvalue()


def find_surface_kind(column, row):
    lat, lng = get_grid_position(column, row)
    point = project_point(lat=lat, lng=lng)
    surfaces = MapFeature.objects.filter(layer__in=["earth", "water"], geometry__contains=point)
    return surfaces.get().properties["kind"]


@pytest.mark.parametrize("file_name", ["city.osm.pbf", "city.osm.gz", "city.osm"])
def test_every_format_imports(tmp_path, file_name):
    build_grid(size=2).write(tmp_path / file_name)

    output = run_import(tmp_path / file_name)

    assert Street.objects.count() == 4
    assert "Imported Barcelona" in output


def test_import_replaces_the_city_whatever_the_case_and_spacing_of_its_name(tmp_path):
    import_grid(size=3)
    build_grid(size=2).write(tmp_path / "city.osm.pbf")

    run_import(tmp_path / "city.osm.pbf", name=" barcelona ")

    assert (City.objects.count(), Street.objects.count(), WalkEdge.objects.count()) == (1, 4, 4)


@pytest.mark.parametrize("file_name", ["city.osm.pbf", "city.osm.gz"])
def test_truncated_file_fails_and_leaves_the_earlier_import(tmp_path, file_name):
    city = import_grid(size=2)
    tiles = list(Tile.objects.values_list())
    path = tmp_path / file_name
    build_grid().write(path)
    path.write_bytes(path.read_bytes()[:-60])

    with pytest.raises(CommandError, match=f"{file_name} is not a readable"):
        run_import(path)

    assert City.objects.get() == city
    assert Street.objects.count() == 4
    assert list(Tile.objects.values_list()) == tiles


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        ("empty.osm.pbf", b""),
        ("page.osm.pbf", b"<html>Not found</html>"),
        ("page.osm.gz", gzip.compress(b"<html>Not found</html>")),
        ("city.zip", b"PK"),
        ("city.osm", CLIPPED_WAY_XML.replace("41.400", "north").encode()),
    ],
    ids=["empty", "html", "gzipped html", "unknown extension", "invalid coordinate"],
)
def test_file_that_is_not_osm_data_fails_with_its_name(tmp_path, file_name, content):
    (tmp_path / file_name).write_bytes(content)

    with pytest.raises(CommandError, match=f"{file_name} is not a readable"):
        run_import(tmp_path / file_name)


def test_missing_file_fails_with_its_name(tmp_path):
    with pytest.raises(CommandError, match=r"city\.osm\.pbf is not a file"):
        run_import(tmp_path / "city.osm.pbf")


def test_file_without_streets_fails(tmp_path):
    OsmDocument().write(tmp_path / "city.osm.pbf")

    with pytest.raises(CommandError, match="holds no street"):
        run_import(tmp_path / "city.osm.pbf")


def test_file_that_spans_a_continent_fails(tmp_path):
    document = OsmDocument()
    document.add_way([(41.4, 2.19), (60.2, 24.9)], {"highway": "primary"})
    document.write(tmp_path / "europe.osm.pbf")

    with pytest.raises(CommandError, match="covers more than a region"):
        run_import(tmp_path / "europe.osm.pbf")


def test_file_without_neighbourhoods_gets_a_warning(tmp_path):
    (tmp_path / "city.osm").write_text(CLIPPED_WAY_XML)

    assert "get no place tag" in run_import(tmp_path / "city.osm")


def test_file_with_a_neighbourhood_gets_no_warning(tmp_path):
    build_grid(size=2).write(tmp_path / "city.osm")

    assert "get no place tag" not in run_import(tmp_path / "city.osm")


def test_way_with_a_missing_node_is_split_rather_than_bridged(tmp_path):
    (tmp_path / "city.osm").write_text(CLIPPED_WAY_XML)

    run_import(tmp_path / "city.osm")

    assert Street.objects.filter(name="Carrer Tallat").count() == 2


@pytest.mark.parametrize(
    "coastline",
    [[(-9, -0.5), (9, -0.5)], [(-1, -0.5), (5, -0.5)]],
    ids=["crosses the bounds", "ends short of the bounds"],
)
def test_sea_lies_right_of_the_coastline(coastline):
    document = build_grid()
    document.add_way([get_grid_position(*point) for point in coastline], {"natural": "coastline"})

    import_document(document)

    assert (find_surface_kind(2, -0.8), find_surface_kind(2, 2)) == ("ocean", "earth")


def test_closed_coastline_is_an_island():
    document = build_grid()
    document.add_area(get_grid_rectangle(-0.5, -0.5, 4.5, 4.5), {"natural": "coastline"})

    import_document(document)

    assert (find_surface_kind(2, -0.8), find_surface_kind(2, 2)) == ("ocean", "earth")


def test_remove_city_deletes_its_rows_and_tiles():
    import_grid(size=2)

    call_command("remove_city", "barcelona", stdout=StringIO())

    assert (City.objects.count(), Street.objects.count(), Tile.objects.count()) == (0, 0, 0)


def test_remove_city_with_an_unknown_name_fails():
    with pytest.raises(CommandError, match="No imported city is named 'Girona'"):
        call_command("remove_city", "Girona")
