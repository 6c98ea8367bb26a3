from typing import Self

from django.contrib.gis.db.models import PointField
from django.contrib.postgres.indexes import GinIndex, GistIndex, HashIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.db.models import Case, F, Func, Q, Value, When
from django.db.models.functions import Cast, Lower, Round

from murada.accounts.models import User
from murada.accounts.models.content import (
    IS_LIVE,
    Content,
    ContentQuerySet,
    ContentStatus,
    Visibility,
)
from murada.common.geometry import WGS84_SRID, Position
from murada.common.spatial import build_geography
from murada.murals.models.categories import Style, Theme
from murada.murals.models.ranking import (
    ARTIST_WEIGHT,
    ENGAGEMENT,
    TAG_WEIGHT,
    build_grid_x,
    build_grid_y,
    build_popularity_rank,
    build_weighted_vector,
    build_work_date,
)

HIDDEN_LOCATION_DECIMALS = 3
# Combining accents, white space and the punctuation that varies between spellings of one name.
ARTIST_KEY_IGNORED_PATTERN = r"[\u0300-\u036f\s.·'’_@-]"
IS_PURGEABLE = Q(status=ContentStatus.DELETED) | Q(published_at__isnull=True)


def build_public_coordinate(field_name: str) -> Case:
    rounded_coordinate = Cast(Round(field_name, HIDDEN_LOCATION_DECIMALS), models.FloatField())
    return Case(When(is_location_hidden=True, then=rounded_coordinate), default=F(field_name))


def build_public_point() -> Func:
    coordinates = (build_public_coordinate("lng"), build_public_coordinate("lat"))
    point = Func(*coordinates, function="ST_MakePoint", output_field=PointField())
    return Func(point, Value(WGS84_SRID), function="ST_SetSRID", output_field=PointField())


def build_artist_key(name: F | Value) -> Func:
    """Returns the SQL form of an artist name that ignores case, accents and spacing."""
    text_field: models.TextField = models.TextField()
    decomposed_name = Func(name, template="normalize(%(expressions)s, NFKD)")
    arguments = (decomposed_name, Value(ARTIST_KEY_IGNORED_PATTERN), Value(""), Value("g"))
    return Lower(Func(*arguments, function="regexp_replace", output_field=text_field))


class MuralQuerySet(ContentQuerySet["Mural"]):
    def filter_artist_name(self, artist_name: str) -> Self:
        """Keeps the murals whose free-text credit is any spelling of `artist_name`."""
        return self.exclude(artist_key="").filter(artist_key=build_artist_key(Value(artist_name)))


class Mural(Content):
    artist = models.ForeignKey(
        User, models.SET_NULL, null=True, blank=True, related_name="credited_murals", db_index=False
    )
    artist_name = models.CharField(max_length=80, blank=True)
    artist_key = models.GeneratedField(
        expression=build_artist_key(F("artist_name")),
        output_field=models.TextField(),
        db_persist=True,
    )
    style = models.CharField(max_length=16, choices=Style, default=Style.OTHER)
    theme = models.CharField(max_length=16, choices=Theme, default=Theme.OTHER)
    tags = models.ManyToManyField("Tag", through="MuralTag", related_name="murals")
    # The calendar date on which the artwork was made.
    created_date = models.DateField(null=True, blank=True)
    cover_photo = models.OneToOneField(
        "Photo", models.SET_NULL, null=True, blank=True, related_name="+"
    )

    # The exact position and address, which only the owner receives.
    lat = models.FloatField()
    lng = models.FloatField()
    address = models.CharField(max_length=250, blank=True)
    address_without_number = models.CharField(max_length=250, blank=True)
    neighbourhood = models.CharField(max_length=120, blank=True)
    # The inverse of the owner's show_location.
    is_location_hidden = models.BooleanField(default=False)
    # What everyone else receives, and what every filter, sort and route line uses.
    public_lat = models.GeneratedField(
        expression=build_public_coordinate("lat"), output_field=models.FloatField(), db_persist=True
    )
    public_lng = models.GeneratedField(
        expression=build_public_coordinate("lng"), output_field=models.FloatField(), db_persist=True
    )
    public_location = models.GeneratedField(
        expression=build_public_point(),
        output_field=PointField(spatial_index=False),
        db_persist=True,
    )
    grid_x = models.GeneratedField(
        expression=build_grid_x(build_public_coordinate("lng")),
        output_field=models.BigIntegerField(),
        db_persist=True,
    )
    grid_y = models.GeneratedField(
        expression=build_grid_y(build_public_coordinate("lat")),
        output_field=models.BigIntegerField(),
        db_persist=True,
    )

    # Set while the work is painted over or removed.
    gone_at = models.DateTimeField(null=True, blank=True)
    confirmed_at = models.DateTimeField(null=True, blank=True)

    photo_count = models.PositiveSmallIntegerField(default=0)
    like_count = models.PositiveIntegerField(default=0)
    comment_count = models.PositiveIntegerField(default=0)
    save_count = models.PositiveIntegerField(default=0)
    popularity_rank = models.GeneratedField(
        expression=build_popularity_rank(),
        output_field=models.FloatField(null=True),
        db_persist=True,
    )
    # The search app writes it.
    search_vector = SearchVectorField(default="", editable=False)

    objects = MuralQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(lat__range=(-90, 90), lng__range=(-180, 180)),
                name="mural_position_range",
            ),
            models.CheckConstraint(
                condition=Q(artist__isnull=True) | Q(artist_name=""), name="mural_one_credit"
            ),
        ]
        indexes = [
            # Serves a box, in the order of distance, popularity or date.
            GistIndex(
                fields=["public_location", "popularity_rank", "published_at"],
                name="mural_ranked_location",
            ),
            GistIndex(
                build_geography("public_location"), condition=IS_LIVE, name="mural_geography"
            ),
            GistIndex(F("public_location"), ENGAGEMENT, name="mural_engaging_location"),
            GinIndex(fields=["search_vector"], condition=IS_LIVE, name="mural_search_vector"),
            GinIndex(build_weighted_vector(ARTIST_WEIGHT), name="mural_artist_words"),
            GinIndex(build_weighted_vector(TAG_WEIGHT), name="mural_tag_words"),
            models.Index(fields=["-published_at", "-id"], name="mural_newest"),
            models.Index(fields=["-popularity_rank", "-id"], name="mural_popular"),
            models.Index(build_work_date(), name="mural_work_date"),
            # Finds a cell's only mural. The planner would misuse a B-tree for boxes.
            HashIndex(fields=["grid_x"], name="mural_grid_x"),
            models.Index(
                fields=["style", "-popularity_rank"], condition=IS_LIVE, name="mural_style_popular"
            ),
            # Covers the murals by which a viewer's map differs from the stored cell counts.
            models.Index(
                fields=["owner", "visibility", "grid_x", "grid_y"],
                include=["style"],
                condition=IS_LIVE & Q(gone_at__isnull=True),
                name="mural_owner_grid",
            ),
            models.Index(fields=["owner", "-published_at", "-id"], name="mural_owner_newest"),
            models.Index(
                fields=["artist", "-published_at", "-id"],
                condition=Q(artist__isnull=False),
                name="mural_artist_newest",
            ),
            models.Index(
                fields=["artist_key", "-published_at", "-id"],
                condition=~Q(artist_key=""),
                name="mural_artist_name_newest",
            ),
            models.Index(fields=["updated_at"], condition=IS_PURGEABLE, name="mural_purgeable"),
        ]

    @property
    def is_gone(self) -> bool:
        return self.gone_at is not None

    @property
    def is_visible_to_guests(self) -> bool:
        is_live = self.status == ContentStatus.ACTIVE and self.published_at is not None
        return is_live and self.visibility == Visibility.PUBLIC

    @property
    def public_position(self) -> Position:
        return Position(self.public_lat, self.public_lng)

    @property
    def public_address(self) -> str:
        return self.address_without_number if self.is_location_hidden else self.address

    def get_position(self, viewer: User | None) -> Position:
        return Position(self.lat, self.lng) if self.is_owned_by(viewer) else self.public_position

    def get_address(self, viewer: User | None) -> str:
        return self.address if self.is_owned_by(viewer) else self.public_address

    def is_credited_to(self, viewer: User | None) -> bool:
        return viewer is not None and self.artist_id == viewer.id
