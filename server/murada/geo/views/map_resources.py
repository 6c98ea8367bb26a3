"""What MapLibre itself requests. These are plain Django views: no token, no API schema."""

import gzip
from pathlib import Path

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.utils.cache import patch_cache_control, patch_vary_headers
from django.utils.text import slugify
from django.views.decorators.cache import cache_control
from django.views.decorators.http import conditional_page, require_safe

from murada.geo.selectors.tiles import (
    get_city_tile,
    get_city_tiles_version,
    get_world_tile,
    list_city_bounds,
)
from murada.geo.styles.palettes import PALETTES
from murada.geo.styles.style import build_style
from murada.geo.tiles import CITY_MAX_ZOOM, WORLD_MAX_ZOOM, WORLD_TILES_VERSION

GLYPH_DIRECTORY = Path(__file__).resolve().parents[1] / "glyphs"
SHORT_MAX_AGE_S = 5 * 60
LONG_MAX_AGE_S = 365 * 24 * 60 * 60


@require_safe
@conditional_page
@cache_control(public=True, max_age=SHORT_MAX_AGE_S)
def serve_style(request: HttpRequest, theme: str) -> HttpResponse:
    if theme not in PALETTES:
        raise Http404(f"theme must be one of {', '.join(PALETTES)}")
    language = request.GET.get("lang", "")
    style = build_style(
        theme=theme,
        language=language if language in dict(settings.LANGUAGES) else settings.LANGUAGE_CODE,
        # The host that the client used, since a phone reaches the server by another name.
        base_url=request.build_absolute_uri("/map"),
        city_tiles_version=get_city_tiles_version(),
        city_bounds=list_city_bounds(),
    )
    return JsonResponse(style)


@require_safe
def serve_city_tile(request: HttpRequest, version: str, z: int, x: int, y: int) -> HttpResponse:
    _validate_tile_address(z, x, y, max_zoom=CITY_MAX_ZOOM)
    is_current = version == get_city_tiles_version()
    return _build_tile_response(request, get_city_tile(z, x, y), is_immutable=is_current)


@require_safe
def serve_world_tile(request: HttpRequest, version: str, z: int, x: int, y: int) -> HttpResponse:
    _validate_tile_address(z, x, y, max_zoom=WORLD_MAX_ZOOM)
    tile = get_world_tile(z, x, y)
    # Every tile is empty until import_world has run, and clients must not keep that for a year.
    is_immutable = version == WORLD_TILES_VERSION and tile is not None
    return _build_tile_response(request, tile, is_immutable=is_immutable)


@require_safe
@cache_control(public=True, max_age=LONG_MAX_AGE_S)
def serve_glyphs(request: HttpRequest, font_stack: str, glyph_range: str) -> HttpResponse:
    font_directory = GLYPH_DIRECTORY / slugify(font_stack)
    if font_directory not in GLYPH_DIRECTORY.iterdir():
        raise Http404(f"font stack {font_stack!r} is unknown")
    path = font_directory / f"{glyph_range}.pbf"
    # An offline pack requests all 256 ranges. No bytes is a valid message with no glyphs.
    glyphs = path.read_bytes() if path.is_file() else b""
    return HttpResponse(glyphs, content_type="application/x-protobuf")


def _validate_tile_address(z: int, x: int, y: int, *, max_zoom: int) -> None:
    if z > max_zoom or max(x, y) >= 1 << z:
        raise Http404(f"tile {z}/{x}/{y} is outside the grid, whose maximum zoom is {max_zoom}")


def _build_tile_response(
    request: HttpRequest, gzipped_tile: bytes | None, *, is_immutable: bool
) -> HttpResponse:
    """A URL of an earlier version gets the current tile, so a cached style keeps working."""
    response = HttpResponse(content_type="application/vnd.mapbox-vector-tile")
    if gzipped_tile is None:
        response.status_code = 204
    elif "gzip" in request.headers.get("Accept-Encoding", ""):
        response.content = gzipped_tile
        response["Content-Encoding"] = "gzip"
    else:
        response.content = gzip.decompress(gzipped_tile)
    patch_vary_headers(response, ["Accept-Encoding"])
    if is_immutable:
        patch_cache_control(response, public=True, max_age=LONG_MAX_AGE_S, immutable=True)
    else:
        patch_cache_control(response, public=True, max_age=SHORT_MAX_AGE_S)
    return response
