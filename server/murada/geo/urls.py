from django.urls import path, re_path

from murada.geo.views import geocoding, map_resources

TILE_PATH = "<slug:version>/<int:z>/<int:x>/<int:y>.mvt"

urlpatterns = [
    path("geocode/reverse", geocoding.ReverseGeocodeView.as_view()),
    path("geocode/search", geocoding.PlaceSearchView.as_view()),
    path("map/styles/<slug:theme>.json", map_resources.serve_style),
    path(f"map/tiles/cities/{TILE_PATH}", map_resources.serve_city_tile),
    path(f"map/tiles/world/{TILE_PATH}", map_resources.serve_world_tile),
    re_path(
        r"^map/glyphs/(?P<font_stack>[^/]{1,100})/(?P<glyph_range>\d{1,5}-\d{1,5})\.pbf$",
        map_resources.serve_glyphs,
    ),
]
