"""A tiny street grid that goes through the real importer, for tests of any app.

Junction (column, row) is at get_grid_position(column, row), BLOCK_SIZE_M from its neighbours.
Streets run east as "Carrer Horitzontal <row>" and north as "Carrer Vertical <column>". Each block
has one address, 10 m north of the middle of its southern side, numbered column + 1.
"""

import math
from pathlib import Path
from tempfile import TemporaryDirectory

from murada.geo.osm_document import OsmDocument
from murada.geo.services import import_city

BLOCK_SIZE_M = 100
GRID_ORIGIN = (41.4, 2.19)
METRES_PER_DEGREE = 111_195


def get_grid_position(column, row, origin=GRID_ORIGIN):
    """Return (lat, lng); column and row can be fractions."""
    lat, lng = origin
    block_degrees = BLOCK_SIZE_M / METRES_PER_DEGREE
    return (
        round(lat + row * block_degrees, 6),
        round(lng + column * block_degrees / math.cos(math.radians(lat)), 6),
    )


def build_grid(size=5, origin=GRID_ORIGIN):
    """Return an OsmDocument of size by size junctions, in the neighbourhood "el Poblenou"."""
    document = OsmDocument()
    for index in range(size):
        row_positions = [get_grid_position(column, index, origin) for column in range(size)]
        column_positions = [get_grid_position(index, row, origin) for row in range(size)]
        street = f"Carrer Horitzontal {index}"
        document.add_way(row_positions, {"highway": "residential", "name": street})
        document.add_way(
            column_positions, {"highway": "residential", "name": f"Carrer Vertical {index}"}
        )
        for column in range(size - 1):
            document.add_node(
                get_grid_position(column + 0.5, index + 0.1, origin),
                {"addr:street": street, "addr:housenumber": str(column + 1)},
            )
    centre = get_grid_position(size / 2, size / 2, origin)
    document.add_node(centre, {"place": "quarter", "name": "el Poblenou"})
    return document


def import_document(document, name="Barcelona"):
    with TemporaryDirectory() as directory:
        path = Path(directory) / "city.osm.pbf"
        document.write(path)
        return import_city(path=path, name=name)


def import_grid(size=5, origin=GRID_ORIGIN, name="Barcelona"):
    return import_document(build_grid(size, origin), name)


def get_grid_rectangle(left, bottom, right, top):
    corners = [(left, bottom), (right, bottom), (right, top), (left, top)]
    return [get_grid_position(*corner) for corner in corners]
