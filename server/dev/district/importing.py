"""Writes the schematic district as an OpenStreetMap file and imports it."""

from collections.abc import Iterable
from itertools import pairwise
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.district import layout
from dev.district.blocks import list_building_outlines, list_facades
from dev.district.grid import GridPoint, build_rectangle, convert_to_position
from murada.common.geometry import Position
from murada.geo.importing.world import import_world, is_world_imported
from murada.geo.models import City
from murada.geo.osm_document import OsmDocument
from murada.geo.services import import_city

CITY_NAME = "Barcelona"
# In blocks: half a street's width.
PARK_INSET = 0.075


def import_sample_district() -> City:
    """Import the world layer and the district, unless they exist: a real Barcelona stays."""
    if not is_world_imported():
        import_world()
    if city := City.objects.filter(name__iexact=CITY_NAME).first():
        return city
    with TemporaryDirectory() as directory:
        path = Path(directory) / "district.osm.pbf"
        build_district().write(path)
        return import_city(path=path, name=CITY_NAME)


def build_district() -> OsmDocument:
    document = OsmDocument()
    _add_streets(document)
    _add_buildings(document)
    _add_parks(document)
    _add_coast(document)
    for name, outline in layout.NEIGHBOURHOODS.items():
        document.add_area(_convert_to_positions(outline), {"place": "quarter", "name": name})
    return document


def _add_streets(document: OsmDocument) -> None:
    for row, names in layout.ROW_NAMES.items():
        for start, end in pairwise(range(layout.FIRST_COLUMN, layout.LAST_COLUMN + 1)):
            points: list[GridPoint] = [(start, row), (start + 0.5, row), (end, row)]
            _add_block_side(document, points, layout.find_street(names, start)[0])
    for column, names in layout.COLUMN_NAMES.items():
        for start, end in pairwise(range(layout.FIRST_ROW, layout.LAST_ROW + 1)):
            points = [(column, start), (column, start + 0.5), (column, end)]
            _add_block_side(document, points, layout.find_street(names, start)[0])
    for name, avenue_points in layout.AVENUES.items():
        document.add_way(_convert_to_positions(avenue_points), {"highway": "primary", "name": name})


def _add_block_side(document: OsmDocument, points: list[GridPoint], name: str) -> None:
    """points holds the midpoint too, where the Diagonal can cross."""
    street_tags = {"highway": layout.HIGHWAY_VALUES.get(name, "residential"), "name": name}
    is_park_path = layout.is_inside_park(points[1])
    document.add_way(
        _convert_to_positions(points), {"highway": "footway"} if is_park_path else street_tags
    )


def _add_buildings(document: OsmDocument) -> None:
    for outline in list_building_outlines():
        document.add_area(_convert_to_positions(outline), {"building": "yes"})
    for facade in list_facades():
        address_tags = {"addr:street": facade.street, "addr:housenumber": str(facade.house_number)}
        document.add_node(convert_to_position(facade.point), address_tags)


def _add_parks(document: OsmDocument) -> None:
    for name, (left, bottom, right, top) in layout.PARKS.items():
        outline = build_rectangle(
            left + PARK_INSET, bottom + PARK_INSET, right - PARK_INSET, top - PARK_INSET
        )
        document.add_area(_convert_to_positions(outline), {"leisure": "park", "name": name})
    document.add_area(_convert_to_positions(layout.LAKE), {"natural": "water"})


def _add_coast(document: OsmDocument) -> None:
    document.add_way(_convert_to_positions(layout.COASTLINE), {"natural": "coastline"})
    promenade = [(column, layout.PROMENADE_ROW) for column in sorted(layout.COLUMN_NAMES)]
    document.add_way(
        _convert_to_positions(promenade), {"highway": "pedestrian", "name": layout.PROMENADE_NAME}
    )
    for column, row in promenade:
        ramp = [(column, layout.FIRST_ROW), (column, row)]
        document.add_way(_convert_to_positions(ramp), {"highway": "footway"})
    beach_start = (layout.BEACH_SHORE[0][0], layout.PROMENADE_ROW)
    beach = [beach_start, *layout.BEACH_SHORE, promenade[-1]]
    document.add_area(_convert_to_positions(beach), {"natural": "beach"})


def _convert_to_positions(points: Iterable[GridPoint]) -> list[Position]:
    return [convert_to_position(point) for point in points]
