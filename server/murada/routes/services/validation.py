from collections import Counter
from collections.abc import Sequence, Sized
from uuid import UUID

from murada.common.errors import ApiError
from murada.murals.models import Mural
from murada.routes.models import MAX_STOP_COUNT, MIN_STOP_COUNT, Route
from murada.routes.selectors.stops import filter_allowed_stops


def check_stop_count(stops: Sized, *, field: str) -> None:
    if len(stops) < MIN_STOP_COUNT:
        message = f"A route needs at least {MIN_STOP_COUNT} stops; {field} has {len(stops)}."
        raise ApiError("too_few_stops", message, field=field)
    check_stop_limit(len(stops), field=field)


def check_stop_limit(stop_count: int, *, field: str) -> None:
    if stop_count > MAX_STOP_COUNT:
        message = f"A route has at most {MAX_STOP_COUNT} stops; {field} makes it {stop_count}."
        raise ApiError("too_many_stops", message, field=field)


def check_stops(route: Route, mural_ids: Sequence[UUID], *, field: str) -> None:
    """Refuses a repeated mural, and one that the route's owner or audience may not see."""
    if repeated_ids := [key for key, count in Counter(mural_ids).items() if count > 1]:
        message = f"Mural {repeated_ids[0]} is in {field} more than once."
        raise ApiError("repeated_stop", message, field=field)
    murals = Mural.objects.filter_visible(route.owner).filter(id__in=mural_ids)
    if missing_ids := set(mural_ids) - set(murals.values_list("id", flat=True)):
        message = f"Mural {min(missing_ids)} does not exist or is not visible to the route's owner."
        raise ApiError("stop_not_found", message, field=field)
    allowed_ids = filter_allowed_stops(murals, route).values_list("id", flat=True)
    if refused_ids := set(mural_ids) - set(allowed_ids):
        message = f"The audience of a {route.visibility} route cannot see mural {min(refused_ids)}."
        raise ApiError("stop_not_visible_to_audience", message, field=field)
