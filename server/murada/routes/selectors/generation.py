"""Walks generated on request from the murals around a position."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.contrib.gis.db.models.functions import GeometryDistance
from django.db.models import Exists, IntegerField, OuterRef, Value

from murada.accounts.models import User
from murada.common.geometry import Position, compute_haversine_m
from murada.common.spatial import BoundingBox, IndexDistance, match_bounding_box
from murada.geo.walking.orienteering import STOP_DURATION_S, choose_stops
from murada.geo.walking.walk import WALKING_SPEED_M_PER_S, Walk
from murada.murals.models import Mural, Sighting
from murada.murals.models.mural import MuralQuerySet
from murada.murals.models.ranking import ENGAGEMENT, RANK_CEILING
from murada.routes.models import MAX_STOP_COUNT, MIN_STOP_COUNT
from murada.routes.selectors.stops import list_stop_murals

NEAREST_CANDIDATE_COUNT = 150
POPULAR_CANDIDATE_COUNT = 150
# With its start and end, the walk still fits a preview request.
MAX_GENERATED_STOP_COUNT = MAX_STOP_COUNT - 2
# Two murals this close fit the shortest loop that the app offers.
AREA_RADIUS_M = 500
# Popularity without its age term, which turns negative. The 1 makes every mural worth a stop.
SCORE = 1 + ENGAGEMENT


class Candidate(NamedTuple):
    id: UUID
    position: Position
    score: float
    neighbourhood: str


class Area(NamedTuple):
    lat: float
    lng: float
    name: str
    distance_m: int
    mural_count: int


@dataclass(frozen=True)
class GeneratedWalk:
    stops: list[Mural]
    walk: Walk
    nearest_area: Area | None = None

    @property
    def total_duration_s(self) -> int:
        return self.walk.duration_s + STOP_DURATION_S * len(self.stops)


def generate_walk(
    *,
    viewer: User | None,
    lat: float,
    lng: float,
    duration_s: int,
    is_loop: bool = False,
    styles: Sequence[str] = (),
    themes: Sequence[str] = (),
    only_unseen: bool = False,
) -> GeneratedWalk:
    """Returns no stops, and the nearest area that has some, when fewer than two murals fit."""
    start = Position(lat, lng)
    murals = _filter_murals(viewer, styles, themes, only_unseen)
    nearest = _load_candidates(
        murals.order_by(GeometryDistance("public_location", start.to_point())),
        NEAREST_CANDIDATE_COUNT,
    )
    reach_m = duration_s * WALKING_SPEED_M_PER_S / (2 if is_loop else 1)
    candidates = [
        candidate
        for candidate in dict.fromkeys(nearest + _load_popular(murals, start, reach_m))
        if compute_haversine_m(start, candidate.position) <= reach_m
    ]
    indexes, walk = choose_stops(
        start=start,
        candidates=[candidate.position for candidate in candidates],
        scores=[candidate.score for candidate in candidates],
        duration_s=duration_s,
        is_loop=is_loop,
        stop_counts=range(MIN_STOP_COUNT, MAX_GENERATED_STOP_COUNT + 1),
    )
    if len(indexes) < MIN_STOP_COUNT:
        return GeneratedWalk([], Walk([]), _find_nearest_area(start, nearest))
    mural_ids = [candidates[index].id for index in indexes]
    return GeneratedWalk(list_stop_murals(mural_ids=mural_ids, viewer=viewer), walk)


def _filter_murals(
    viewer: User | None, styles: Sequence[str], themes: Sequence[str], only_unseen: bool
) -> MuralQuerySet:
    murals = Mural.objects.filter_listed(viewer).filter(gone_at__isnull=True)
    if styles:
        murals = murals.filter(style__in=styles)
    if themes:
        murals = murals.filter(theme__in=themes)
    if only_unseen and viewer is not None:
        sightings = Sighting.objects.filter(user=viewer, seen_at__isnull=False)
        murals = murals.exclude(Exists(sightings.filter(mural_id=OuterRef("id"))))
    return murals


def _load_candidates(murals: MuralQuerySet, row_count: int) -> list[Candidate]:
    rows = murals.values_list("id", "public_lat", "public_lng", SCORE, "neighbourhood")
    return [
        Candidate(mural_id, Position(lat, lng), score, neighbourhood)
        for mural_id, lat, lng, score, neighbourhood in rows[:row_count]
    ]


def _load_popular(murals: MuralQuerySet, start: Position, reach_m: float) -> list[Candidate]:
    box = BoundingBox.enclose_circle(start, reach_m)
    murals = murals.filter(match_bounding_box("public_location", box))
    index_distance = IndexDistance(ENGAGEMENT, Value(RANK_CEILING), output_field=IntegerField())
    return _load_candidates(murals.order_by(index_distance), POPULAR_CANDIDATE_COUNT)


def _find_nearest_area(start: Position, candidates: list[Candidate]) -> Area | None:
    for centre in sorted(candidates, key=lambda row: compute_haversine_m(start, row.position)):
        mural_count = sum(
            compute_haversine_m(centre.position, other.position) <= AREA_RADIUS_M
            for other in candidates
        )
        if mural_count >= MIN_STOP_COUNT:
            distance_m = round(compute_haversine_m(start, centre.position))
            return Area(*centre.position, centre.neighbourhood, distance_m, mural_count)
    return None
