"""The walking graph: which ways pedestrians may use, split into edges at junctions."""

from murada.geo.importing.tags import ROAD_CLASSES, Tags
from murada.geo.models import City
from murada.geo.sql import execute_sql

MOTORWAY_VALUES = {"motorway", "motorway_link"}
WALKABLE_HIGHWAY_VALUES = (ROAD_CLASSES.keys() - MOTORWAY_VALUES) | {"corridor", "platform"}
ALLOWED_ACCESS_VALUES = {"yes", "designated", "permissive", "destination"}
DENIED_ACCESS_VALUES = {"no", "private"}
UNBUILT_HIGHWAY_VALUES = {"construction", "proposed", "abandoned"}

# A stop that snaps to a courtyard path or a clipped fragment would be unreachable.
MIN_COMPONENT_LENGTH_M = 2000


def is_walkable(tags: Tags) -> bool:
    """Apply pedestrian access rules: foot overrides access, and oneway does not apply."""
    highway = tags.get("highway")
    if highway is None or highway in UNBUILT_HIGHWAY_VALUES:
        return False
    # The outline of a square follows its facades; it is not a path across the square.
    if tags.get("area") == "yes":
        return False
    if tags.get("foot") in ALLOWED_ACCESS_VALUES:
        return True
    if tags.get("foot") in DENIED_ACCESS_VALUES or tags.get("access") in DENIED_ACCESS_VALUES:
        return False
    # A stop above a delivery tunnel or an underground car park would snap to it.
    if highway == "service" and tags.get("tunnel") == "yes":
        return False
    return highway in WALKABLE_HIGHWAY_VALUES and tags.get("motorroad") != "yes"


def build_walk_graph(city: City) -> None:
    """Insert the edges of the staged walkable ways, without small disconnected components."""
    execute_sql("insert_walk_edges", city_id=city.pk, min_component_length_m=MIN_COMPONENT_LENGTH_M)
