from murada.accounts.models import User
from murada.routes.models import Route, RouteQuerySet
from murada.routes.selectors.summaries import select_route_summaries


def list_own_routes(*, owner: User) -> RouteQuerySet:
    routes = Route.objects.filter_visible(owner).filter(owner=owner)
    return select_route_summaries(routes, owner).order_by("-published_at", "-id")
