"""Imported map data. Only the importer writes these tables, and it writes them in SQL."""

from django.contrib.gis.db import models
from django.contrib.postgres.indexes import GinIndex
from django.db.models.functions import Lower

from murada.geo.projection import MERCATOR_SRID


class City(models.Model):
    """One imported OpenStreetMap extract."""

    name = models.CharField(max_length=100)
    bounds = models.PolygonField(srid=MERCATOR_SRID)
    imported_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        verbose_name_plural = "cities"
        constraints = [models.UniqueConstraint(Lower("name"), name="geo_city_unique_name")]

    def __str__(self) -> str:
        return self.name


class TileFeature(models.Model):
    """A geometry of one vector tile layer, with its properties in the Protomaps schema."""

    layer = models.CharField(max_length=16)
    min_zoom = models.PositiveSmallIntegerField()
    properties = models.JSONField()
    geometry = models.GeometryField(srid=MERCATOR_SRID)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"{self.layer} feature {self.pk}"


class MapFeature(TileFeature):
    city = models.ForeignKey(City, models.CASCADE, related_name="+")


class WorldFeature(TileFeature):
    """Land, lakes, borders and city names, in several resolutions with a zoom range each."""

    max_zoom = models.PositiveSmallIntegerField()


class Tile(models.Model):
    """A gzipped vector tile. It belongs to no city, since several imports can share it."""

    z = models.PositiveSmallIntegerField()
    x = models.PositiveIntegerField()
    y = models.PositiveIntegerField()
    data = models.BinaryField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["z", "x", "y"], name="geo_tile_unique_zxy")]

    def __str__(self) -> str:
        return f"{self.z}/{self.x}/{self.y}"


class Address(models.Model):
    """An address node, or the outline of an addressed building."""

    city = models.ForeignKey(City, models.CASCADE, related_name="+")
    street = models.TextField()
    house_number = models.TextField()
    geometry = models.GeometryField(srid=MERCATOR_SRID)

    class Meta:
        verbose_name_plural = "addresses"

    def __str__(self) -> str:
        return f"{self.street}, {self.house_number}"


class Street(models.Model):
    """One continuous line of a named street."""

    city = models.ForeignKey(City, models.CASCADE, related_name="+")
    name = models.TextField()
    geometry = models.LineStringField(srid=MERCATOR_SRID)

    def __str__(self) -> str:
        return self.name


class PlaceKind(models.TextChoices):
    STREET = "street"
    NEIGHBOURHOOD = "neighbourhood"
    CITY = "city"


class Place(models.Model):
    """A result of place search. World cities have no city."""

    city = models.ForeignKey(City, models.CASCADE, null=True, related_name="+")
    kind = models.CharField(max_length=16, choices=PlaceKind)
    name = models.TextField()
    context = models.TextField(blank=True, db_default="")
    country_code = models.CharField(max_length=2, blank=True, db_default="")
    importance = models.PositiveIntegerField(help_text="Population, or street length in metres.")
    zoom = models.PositiveSmallIntegerField()
    location = models.PointField(srid=MERCATOR_SRID)
    boundary = models.GeometryField(srid=MERCATOR_SRID, null=True)
    search_name = models.TextField(help_text="The normalised name.")
    search_aliases = models.TextField(help_text="Every normalised name, between '|' separators.")
    search_context = models.TextField(help_text="The normalised context and country names.")

    class Meta:
        indexes = [
            GinIndex(
                fields=["search_aliases", "search_name"],
                opclasses=["gin_trgm_ops", "gin_trgm_ops"],
                name="geo_place_aliases",
            )
        ]

    def __str__(self) -> str:
        return self.name


class WalkEdge(models.Model):
    """An undirected edge of the walking graph; source and target are OpenStreetMap node ids."""

    city = models.ForeignKey(City, models.CASCADE, related_name="+")
    source = models.BigIntegerField()
    target = models.BigIntegerField()
    length_m = models.FloatField()
    geometry = models.LineStringField(srid=MERCATOR_SRID)

    def __str__(self) -> str:
        return f"{self.source}-{self.target}"
