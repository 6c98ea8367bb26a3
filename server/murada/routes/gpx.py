import re

from gpxpy import gpx

from murada.routes.selectors.details import RouteDetail

# XML 1.0 cannot hold these characters, even escaped.
INVALID_XML_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def render_gpx(detail: RouteDetail) -> str:
    """The file can be shared, so it holds public positions and addresses for the owner too."""
    document = gpx.GPX()
    document.creator = "Murada"
    document.name = detail.route.title
    document.description = detail.route.description or None
    document.waypoints = [
        gpx.GPXWaypoint(
            *mural.public_position, name=mural.title, description=mural.public_address or None
        )
        for mural in detail.stops
    ]
    if detail.walk.legs:
        points = [gpx.GPXTrackPoint(lat, lng) for lat, lng in detail.walk.coordinates]
        track = gpx.GPXTrack(name=detail.route.title)
        track.segments = [gpx.GPXTrackSegment(points)]
        document.tracks = [track]
    return INVALID_XML_PATTERN.sub("", document.to_xml(version="1.1"))
