"""Sample street art: SVG drawings rendered as photographs of painted walls."""

from dev.artworks.camera import VIEWS, View
from dev.artworks.catalogue import ARTWORKS, Artwork, Variant
from dev.artworks.renderer import render_artwork

__all__ = ["ARTWORKS", "VIEWS", "Artwork", "Variant", "View", "render_artwork"]
