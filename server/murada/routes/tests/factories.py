import factory
from django.utils import timezone

from murada.accounts.tests.factories import UserFactory
from murada.routes.models import Route


class RouteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Route

    owner = factory.SubFactory(UserFactory)
    title = factory.Sequence(lambda index: f"Route {index}")
    published_at = factory.LazyFunction(timezone.now)
