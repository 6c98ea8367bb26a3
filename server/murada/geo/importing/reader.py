"""One streaming pass over an OpenStreetMap file, which yields rows for the staging table."""

from collections.abc import Iterator
from itertools import groupby
from pathlib import Path
from typing import NamedTuple

import osmium
from django.contrib.gis.geos import Polygon
from osmium.osm import Area, Node, NodeRef, Way

from murada.geo.importing import tags as osm_tags
from murada.geo.importing.walk_graph import is_walkable
from murada.geo.projection import MERCATOR_SRID, project_point

RELEVANT_KEYS = (
    *("addr:housenumber", "boundary", "building", "highway", "landuse"),
    *("leisure", "natural", "place", "railway", "waterway"),
)


class OsmImportError(Exception):
    """The file cannot be imported; the message names the cause."""


class StagedRow(NamedTuple):
    """role is a tile layer, or one of address, coastline, street and walkway."""

    role: str
    wkt: str
    properties: dict[str, str]
    min_zoom: int | None = None
    node_ids: list[int] | None = None


def read_header_bounds(path: Path) -> Polygon | None:
    """Return the bounding box that the file declares, in Mercator."""
    try:
        box = osmium.FileProcessor(path).header.box()
    except RuntimeError as error:
        raise _describe_read_error(path, error) from error
    if not box.valid():
        return None
    south_west = project_point(lat=box.bottom_left.lat, lng=box.bottom_left.lon)
    north_east = project_point(lat=box.top_right.lat, lng=box.top_right.lon)
    bounds = Polygon.from_bbox((south_west.x, south_west.y, north_east.x, north_east.y))
    bounds.srid = MERCATOR_SRID
    return bounds


def read_rows(path: Path) -> Iterator[StagedRow]:
    key_filter = osmium.filter.KeyFilter(*RELEVANT_KEYS)
    try:
        for element in osmium.FileProcessor(path).with_areas(key_filter).with_filter(key_filter):
            if isinstance(element, Node):
                yield from _read_node(element)
            elif isinstance(element, Way):
                yield from _read_way(element)
            elif isinstance(element, Area):
                yield from _read_area(element)
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise _describe_read_error(path, error) from error


def _describe_read_error(path: Path, error: Exception) -> OsmImportError:
    return OsmImportError(f"{path} is not a readable .osm.pbf, .osm.gz or .osm file: {error}")


def _read_node(node: Node) -> Iterator[StagedRow]:
    tags = dict(node.tags)
    wkt = f"POINT({node.lon} {node.lat})"
    if address := osm_tags.get_address(tags):
        yield StagedRow("address", wkt, address)
    if place_class := osm_tags.classify_place(tags):
        yield _build_feature_row(place_class, wkt, tags)


def _read_way(way: Way) -> Iterator[StagedRow]:
    if not any(key in way.tags for key in ("highway", "railway", "waterway", "natural")):
        return
    tags = dict(way.tags)
    for nodes in _split_at_missing_nodes(way):
        wkt = f"LINESTRING({','.join(f'{node.lon} {node.lat}' for node in nodes)})"
        if line_class := osm_tags.classify_line(tags):
            yield _build_feature_row(line_class, wkt, tags)
        if osm_tags.is_named_street(tags):
            yield StagedRow("street", wkt, osm_tags.get_names(tags))
        if is_walkable(tags):
            yield StagedRow("walkway", wkt, {}, node_ids=[node.ref for node in nodes])
        if tags.get("natural") == "coastline":
            yield StagedRow("coastline", wkt, {})


def _split_at_missing_nodes(way: Way) -> Iterator[list[NodeRef]]:
    """Yield the runs of located nodes: a clipped extract omits the nodes outside its bounds."""
    for is_located, run in groupby(way.nodes, key=lambda node: node.location.valid()):
        nodes = list(run)
        if is_located and len(nodes) > 1:
            yield nodes


def _read_area(area: Area) -> Iterator[StagedRow]:
    outer_ring_count, _ = area.num_rings()
    if outer_ring_count == 0:
        return
    # The assembler removes the relation's type tag, which classify_area reads.
    tags = dict(area.tags) | ({} if area.from_way() else {"type": "multipolygon"})
    wkt = osmium.geom.WKTFactory().create_multipolygon(area)
    if address := osm_tags.get_address(tags):
        yield StagedRow("address", wkt, address)
    for feature_class in (osm_tags.classify_area(tags), osm_tags.classify_place(tags)):
        if feature_class:
            yield _build_feature_row(feature_class, wkt, tags)


def _build_feature_row(
    feature_class: osm_tags.FeatureClass, wkt: str, tags: osm_tags.Tags
) -> StagedRow:
    properties = {"kind": feature_class.kind}
    if feature_class.kind_detail:
        properties["kind_detail"] = feature_class.kind_detail
    if feature_class.layer in ("roads", "places"):
        properties |= osm_tags.get_names(tags)
    return StagedRow(feature_class.layer, wkt, properties, feature_class.min_zoom)
