import factory
from django.utils import timezone

from murada.accounts.tests.factories import UserFactory
from murada.geo.tests.grid import get_grid_position
from murada.geo.walking.walk import build_straight_walk
from murada.murals.tests.factories import MuralFactory
from murada.routes.models import Route, RouteStop
from murada.routes.services.lines import list_stop_positions, store_line
from murada.routes.signals import routes_changed


class RouteFactory(factory.django.DjangoModelFactory):
    """A public route. `murals=[...]` gives it those stops and a straight line."""

    class Meta:
        model = Route
        skip_postgeneration_save = True

    owner = factory.SubFactory(UserFactory)
    title = factory.Sequence(lambda index: f"Route {index}")
    published_at = factory.LazyFunction(timezone.now)

    @factory.post_generation
    def murals(self, create, extracted):
        if extracted is not None:
            RouteStop.objects.bulk_create(
                RouteStop(route=self, mural=mural, position=index)
                for index, mural in enumerate(extracted)
            )
            positions = list_stop_positions(self)
            store_line(route=self, positions=positions, walk=build_straight_walk(positions))
        routes_changed.send(Route, route_ids=[self.id])


def create_grid_mural(column, row, **fields):
    lat, lng = get_grid_position(column, row)
    return MuralFactory(lat=lat, lng=lng, **fields)


def create_grid_murals(count, **fields):
    """Returns murals one block apart, along the grid's southern street."""
    return [create_grid_mural(column, 0, **fields) for column in range(count)]


def list_stop_ids(response):
    return [stop["id"] for stop in response.json()["stops"]]
