"""The generated columns by which searches rank murals and the map groups them."""

from django.db.models import BigIntegerField, Expression, F, FloatField, Func, Value
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast, Floor, Greatest, Least, Pi, Radians, Tan

from murada.geo.projection import MAX_MERCATOR_LAT

POPULARITY_LOSS_PER_DAY = 0.1
SECONDS_PER_DAY = 86_400
# The Mercator world is a square grid of 2 ** GRID_BITS units a side, about 4 cm each.
GRID_BITS = 30
GRID_SIZE = 2**GRID_BITS


def build_popularity_rank() -> Expression:
    """Orders like likes + 2 x saves + comments - 0.1 x age in days, at any current time.

    The two differ by 0.1 x today's epoch day, which is the same for every mural.
    """
    epoch_seconds = Func(
        "published_at",
        template="date_part('epoch', %(expressions)s AT TIME ZONE 'UTC')",
        output_field=FloatField(),
    )
    engagement = F("like_count") + 2 * F("save_count") + F("comment_count")
    return (
        Cast(engagement, FloatField()) + epoch_seconds / SECONDS_PER_DAY * POPULARITY_LOSS_PER_DAY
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
