from django.db.models import F

from murada.accounts.models import User
from murada.murals.models import Mural
from murada.murals.models.mural import MuralQuerySet
from murada.murals.selectors.summaries import select_mural_summaries
from murada.routes.models import Route, RouteQuerySet
from murada.routes.selectors.summaries import select_route_summaries

LATEST_SAVE_FIRST = "-save_id"
LATEST_FOLLOW_FIRST = "-follow_id"


def list_saved_murals(*, user: User) -> MuralQuerySet:
    murals = Mural.objects.filter_visible(user).filter(muralsave_set__user=user)
    return (
        select_mural_summaries(murals, user)
        .annotate(save_id=F("muralsave_set__id"))
        .order_by(LATEST_SAVE_FIRST)
    )


def list_saved_routes(*, user: User) -> RouteQuerySet:
    routes = Route.objects.filter_visible(user).filter(routesave_set__user=user)
    return (
        select_route_summaries(routes, user)
        .annotate(save_id=F("routesave_set__id"))
        .order_by(LATEST_SAVE_FIRST)
    )


def list_followed_routes(*, user: User) -> RouteQuerySet:
    routes = Route.objects.filter_visible(user).filter(routefollow_set__user=user)
    return (
        select_route_summaries(routes, user)
        .annotate(follow_id=F("routefollow_set__id"))
        .order_by(LATEST_FOLLOW_FIRST)
    )
