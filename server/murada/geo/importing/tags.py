"""Classification of OpenStreetMap tags into the layers and kinds of the Protomaps schema."""

from collections.abc import Mapping
from typing import NamedTuple

Tags = Mapping[str, str]


class FeatureClass(NamedTuple):
    layer: str
    kind: str
    kind_detail: str | None
    min_zoom: int


NAME_KEYS = ("name", "name:ca", "name:en", "name:es")

# highway value: (kind, min_zoom)
ROAD_CLASSES = {
    "motorway": ("highway", 8),
    "motorway_link": ("highway", 12),
    "trunk": ("major_road", 8),
    "primary": ("major_road", 9),
    "secondary": ("major_road", 10),
    "tertiary": ("major_road", 11),
    **dict.fromkeys(
        ("trunk_link", "primary_link", "secondary_link", "tertiary_link"), ("major_road", 13)
    ),
    **dict.fromkeys(("residential", "unclassified", "living_street", "road"), ("minor_road", 12)),
    "service": ("minor_road", 14),
    "pedestrian": ("path", 12),
    **dict.fromkeys(("footway", "path", "track", "steps", "cycleway", "bridleway"), ("path", 14)),
}
RAILWAY_VALUES = {"rail", "light_rail", "narrow_gauge", "tram", "funicular"}
WATERWAY_MIN_ZOOMS = {"river": 10, "canal": 12, "stream": 14}
LANDUSE_VALUES = {
    "leisure": {"park", "garden", "pitch", "playground", "golf_course"},
    "landuse": {"forest", "grass", "meadow", "cemetery", "recreation_ground", "allotments"},
    "natural": {"wood", "scrub", "grassland", "beach", "sand"},
    "highway": {"pedestrian"},
}
# place value: (kind, min_zoom)
PLACE_CLASSES = {
    "city": ("locality", 8),
    "town": ("locality", 9),
    "village": ("locality", 11),
    "borough": ("macrohood", 11),
    "suburb": ("neighbourhood", 12),
    "quarter": ("neighbourhood", 12),
    "neighbourhood": ("neighbourhood", 13),
}
# Most countries map municipalities to admin_level 8 and their subdivisions to 9 and 10.
ADMIN_LEVEL_PLACES = {"8": "town", "9": "borough", "10": "quarter"}


def get_names(tags: Tags) -> dict[str, str]:
    """Return name, and the translations that differ from it."""
    name = tags.get("name")
    if not name:
        return {}
    return {"name": name} | {key: tags[key] for key in NAME_KEYS if tags.get(key, name) != name}


def classify_line(tags: Tags) -> FeatureClass | None:
    is_underground = tags.get("tunnel", "no") not in ("no", "building_passage")
    if is_underground or tags.get("area") == "yes" or tags.get("indoor") == "yes":
        return None
    if (highway := tags.get("highway")) in ROAD_CLASSES:
        kind, min_zoom = ROAD_CLASSES[highway]
        if tags.get("footway") in ("sidewalk", "crossing"):
            return FeatureClass("roads", kind, tags["footway"], 15)
        return FeatureClass("roads", kind, highway, min_zoom)
    if (railway := tags.get("railway")) in RAILWAY_VALUES:
        return FeatureClass("roads", "rail", railway, 14 if "service" in tags else 12)
    if (waterway := tags.get("waterway")) in WATERWAY_MIN_ZOOMS:
        return FeatureClass("water", waterway, None, WATERWAY_MIN_ZOOMS[waterway])
    return None


def classify_area(tags: Tags) -> FeatureClass | None:
    if tags.get("building", "no") != "no" and tags.get("location") != "underground":
        return FeatureClass("buildings", "building", None, 13)
    if tags.get("natural") == "water" or tags.get("waterway") == "riverbank":
        return FeatureClass("water", "water", None, 8)
    # A closed pedestrian way is a loop, not a square, unless it is tagged as an area.
    if "highway" in tags and tags.get("area") != "yes" and tags.get("type") != "multipolygon":
        return None
    for key, values in LANDUSE_VALUES.items():
        if tags.get(key) in values:
            return FeatureClass("landuse", tags[key], None, 9)
    return None


def classify_place(tags: Tags) -> FeatureClass | None:
    place = tags.get("place")
    if place not in PLACE_CLASSES and tags.get("boundary") == "administrative":
        place = ADMIN_LEVEL_PLACES.get(tags.get("admin_level", ""))
    if place not in PLACE_CLASSES or not tags.get("name"):
        return None
    kind, min_zoom = PLACE_CLASSES[place]
    return FeatureClass("places", kind, place, min_zoom)


def get_address(tags: Tags) -> dict[str, str] | None:
    street = tags.get("addr:street") or tags.get("addr:place")
    house_number = tags.get("addr:housenumber")
    return {"street": street, "house_number": house_number} if street and house_number else None


def is_named_street(tags: Tags) -> bool:
    """Exclude ways whose name is that of a cycle route, a tunnel or an indoor corridor."""
    highway = tags.get("highway")
    is_at_street_level = tags.get("tunnel") != "yes" and tags.get("indoor") != "yes"
    return (
        "name" in tags and highway in ROAD_CLASSES and highway != "cycleway" and is_at_street_level
    )
