"""Builds an OpenStreetMap file from positions, for generated input to the importer."""

from collections.abc import Iterable
from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Way

Position = tuple[float, float]
Tags = dict[str, str]


class OsmDocument:
    """Positions are (lat, lng). Ways that pass through one position share its node."""

    def __init__(self) -> None:
        self._node_tags: dict[Position, Tags] = {}
        self._ways: list[tuple[list[Position], Tags]] = []

    def add_node(self, position: Position, tags: Tags) -> None:
        self._node_tags.setdefault(position, {}).update(tags)

    def add_way(self, positions: Iterable[Position], tags: Tags) -> None:
        way_positions = list(positions)
        for position in way_positions:
            self.add_node(position, {})
        self._ways.append((way_positions, tags))

    def add_area(self, positions: Iterable[Position], tags: Tags) -> None:
        ring = list(positions)
        self.add_way([*ring, ring[0]], tags)

    def write(self, path: Path) -> None:
        """Write the format that the extension of path names."""
        node_ids = {position: _derive_node_id(position) for position in self._node_tags}
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for position in sorted(node_ids, key=node_ids.__getitem__):
                lat, lng = position
                tags = self._node_tags[position]
                writer.add_node(Node(id=node_ids[position], location=(lng, lat), tags=tags))
            for way_id, (positions, tags) in enumerate(self._ways, start=1):
                way_node_ids = [node_ids[position] for position in positions]
                writer.add_way(Way(id=way_id, nodes=way_node_ids, tags=tags))


def _derive_node_id(position: Position) -> int:
    """Walking graphs join at equal node ids, so ids must not collide with another import's."""
    lat, lng = position
    return round((lat + 90) * 1e6) * 360_000_000 + round((lng + 180) * 1e6)
