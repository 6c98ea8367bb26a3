"""Projects a route's line and stops into the share page's SVG view box."""

import math
from typing import NamedTuple

import polyline

from murada.common.geometry import Position

VIEW_WIDTH = 640
VIEW_HEIGHT = 360
VIEW_PADDING = 36
# About 100 m: limits the zoom when the points coincide.
MIN_SPAN_DEGREES = 0.001

ViewPoint = tuple[int, int]


class RouteDrawing(NamedTuple):
    line: list[ViewPoint]
    stops: list[ViewPoint]
    width: int = VIEW_WIDTH
    height: int = VIEW_HEIGHT


def draw_route(geometry: str, stops: list[Position]) -> RouteDrawing | None:
    line = [Position(*point) for point in polyline.decode(geometry)]
    if not line:
        return None
    lats, lngs = zip(*line, *stops, strict=True)
    center = Position((min(lats) + max(lats)) / 2, (min(lngs) + max(lngs)) / 2)
    lng_ratio = math.cos(math.radians(center.lat))
    x_span = max((max(lngs) - min(lngs)) * lng_ratio, MIN_SPAN_DEGREES)
    y_span = max(max(lats) - min(lats), MIN_SPAN_DEGREES)
    scale = min((VIEW_WIDTH - 2 * VIEW_PADDING) / x_span, (VIEW_HEIGHT - 2 * VIEW_PADDING) / y_span)

    def project_position(position: Position) -> ViewPoint:
        x = VIEW_WIDTH / 2 + (position.lng - center.lng) * lng_ratio * scale
        y = VIEW_HEIGHT / 2 - (position.lat - center.lat) * scale
        return round(x), round(y)

    return RouteDrawing([*map(project_position, line)], [*map(project_position, stops)])
