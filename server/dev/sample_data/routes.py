from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from django.utils import timezone

from murada.accounts.models import User
from murada.geo.walking.planning import compute_best_walk
from murada.murals.models import Mural
from murada.routes.models import Route
from murada.routes.services.editing import create_route
from murada.social.services.reactions import follow_route, set_route_save

MAX_STOP_COUNT = 7
FOLLOWER_HANDLES = ["marta", "lluna", "moderator", "sam", "pau", "noa"]


class SampleRoute(NamedTuple):
    owner_handle: str
    title: str
    description: str
    theme: str
    stop_themes: set[str]


ROUTES = [
    SampleRoute(
        "pau",
        "Bestiari del Poblenou",
        "Tigres, pops i mussols entre fàbriques. Millor al matí, amb les persianes abaixades.",
        "animals",
        {"animals"},
    ),
    SampleRoute(
        "marta",
        "Faces of Poblenou",
        "The neighbours who never leave their walls. Best in the late afternoon.",
        "portrait",
        {"portrait", "history", "neighbourhood"},
    ),
    SampleRoute(
        "ines",
        "Las paredes hablan",
        "Un paseo por lo que el barrio ha escrito en sus muros.",
        "social",
        {"social"},
    ),
    SampleRoute(
        "lluna",
        "Mons impossibles",
        "Balenes, astronautes i monstres: la ruta per anar-hi amb criatures.",
        "fantasy",
        {"fantasy"},
    ),
]


def create_routes(users: dict[str, User], murals: list[Mural]) -> None:
    for index, sample in enumerate(ROUTES):
        route = create_route(
            owner=users[sample.owner_handle],
            route_id=uuid4(),
            mural_ids=[mural.id for mural in _choose_stops(murals, sample.stop_themes)],
            title=sample.title,
            description=sample.description,
            theme=sample.theme,
        )
        created_at = timezone.now() - timedelta(days=index * 3, hours=20)
        Route.objects.filter(id=route.id).update(
            created_at=created_at, published_at=created_at, updated_at=created_at
        )
        for handle in FOLLOWER_HANDLES[index:]:
            if handle != sample.owner_handle:
                follow_route(write_id=uuid4(), user=users[handle], route_id=route.id)
        for handle in FOLLOWER_HANDLES[index:3]:
            set_route_save(write_id=uuid4(), user=users[handle], target_id=route.id, is_saved=True)


def _choose_stops(murals: list[Mural], themes: set[str]) -> list[Mural]:
    """Returns Poblenou's murals of these themes in their best order, starting from the west."""
    matches = [
        mural for mural in murals if mural.theme in themes and "Poblenou" in mural.neighbourhood
    ]
    stops = sorted(matches[:MAX_STOP_COUNT], key=lambda mural: mural.lng)
    order, _ = compute_best_walk([mural.public_position for mural in stops])
    return [stops[index] for index in order]
