"""The indexed expressions by which searches filter and rank murals, and the map groups them."""

from django.contrib.postgres.search import SearchVectorField
from django.db.models import BigIntegerField, Expression, F, FloatField, Func, Value
from django.db.models.expressions import Combinable
from django.db.models.functions import (
    Cast,
    Coalesce,
    Floor,
    Greatest,
    Least,
    Pi,
    Radians,
    Tan,
    TruncDate,
)

from murada.geo.projection import MAX_MERCATOR_LAT

ENGAGEMENT = F("like_count") + 2 * F("save_count") + F("comment_count")
# Above every rank, so that ascending distance from it is descending order.
RANK_CEILING = 1_000_000_000
POPULARITY_LOSS_PER_DAY = 0.1
SECONDS_PER_DAY = 86_400
# The Mercator world is a square grid of 2 ** GRID_BITS units a side, about 4 cm each.
GRID_BITS = 30
GRID_SIZE = 2**GRID_BITS
# The search vector's weights rank nothing: they let a search tab match one group of fields.
ARTIST_WEIGHT = "A"
TAG_WEIGHT = "B"
TEXT_WEIGHT = "D"


def build_weighted_vector(weight: str) -> Func:
    """Returns the words of one weight. An index on them also gives the planner their statistics."""
    weights = Value(f"{{{weight}}}")
    return Func("search_vector", weights, function="ts_filter", output_field=SearchVectorField())


def build_work_date() -> Coalesce:
    return Coalesce("created_date", TruncDate("published_at"))


def build_popularity_rank() -> Expression:
    """Orders like likes + 2 x saves + comments - 0.1 x age in days, at any current time.

    The two differ by 0.1 x today's epoch day, which is the same for every mural.
    """
    epoch_seconds = Func(
        "published_at",
        template="date_part('epoch', %(expressions)s AT TIME ZONE 'UTC')",
        output_field=FloatField(),
    )
    return (
        Cast(ENGAGEMENT, FloatField()) + epoch_seconds / SECONDS_PER_DAY * POPULARITY_LOSS_PER_DAY
    )


def build_grid_x(lng: Expression) -> Cast:
    return _scale_to_grid((lng + 180.0) / 360.0)


def build_grid_y(lat: Expression) -> Cast:
    clamped_lat = Greatest(Least(lat, Value(MAX_MERCATOR_LAT)), Value(-MAX_MERCATOR_LAT))
    mercator_y = Func(Tan(Radians(clamped_lat)), function="asinh", output_field=FloatField())
    return _scale_to_grid((1.0 - mercator_y / Pi()) / 2.0)


def _scale_to_grid(fraction: Combinable) -> Cast:
    unit = Cast(Floor(fraction * float(GRID_SIZE)), BigIntegerField())
    return Cast(Greatest(Least(unit, Value(GRID_SIZE - 1)), Value(0)), BigIntegerField())
