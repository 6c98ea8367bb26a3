from collections.abc import Iterable
from dataclasses import dataclass

from babel import Locale
from django.contrib.gis.db.models.functions import GeometryDistance
from django.contrib.gis.geos import Point
from django.contrib.postgres.search import TrigramSimilarity, TrigramWordSimilarity
from django.db.models import Case, Expression, F, Q, QuerySet, When

from murada.common.text import STOP_WORDS, normalize_search_text, split_search_words
from murada.geo.models import Place, PlaceKind
from murada.geo.projection import scale_distance, unproject_point
from murada.geo.street_words import find_street_type, remove_house_number

MAX_RESULT_COUNT = 10
CANDIDATE_COUNT = 2 * MAX_RESULT_COUNT
MIN_MAJOR_CITY_POPULATION = 200_000
MIN_TYPO_QUERY_LENGTH = 4
MIN_WORLD_CITY_SIMILARITY = 0.5
DUPLICATE_DISTANCE_M = 10_000
LEADING_ARTICLE_PATTERN = f"^(({'|'.join(sorted(STOP_WORDS))}) )?"

IS_IMPORTED = Q(city__isnull=False)
IS_MAJOR_CITY = Q(importance__gte=MIN_MAJOR_CITY_POPULATION)


@dataclass(frozen=True)
class PlaceResult:
    name: str
    kind: str
    context: str
    lat: float
    lng: float
    zoom: int


def search_places(
    *, query: str, language: str, kind: str | None = None, near: Point | None = None
) -> list[PlaceResult]:
    """Find places by word prefixes of query, or by similarity when no prefix matches."""
    text = normalize_search_text(query)
    if not text:
        return []
    places = Place.objects.defer("boundary", "search_aliases")
    if kind:
        places = places.filter(kind=kind)
    matches = _match_address(places, query, near) or _match_similar(places, text)
    return [_build_result(place, language) for place in _drop_duplicates(matches)]


def _match_address(places: QuerySet[Place], query: str, near: Point | None) -> list[Place]:
    """Tries the whole query, then drops its last comma-separated parts, such as a country."""
    parts = query.split(",")
    for part_count in sorted({len(parts), max(1, len(parts) - 1), 1}, reverse=True):
        words = split_search_words(" ".join(parts[:part_count]))
        if matches := _match_name(places, words, near):
            return matches
    return []


def _match_name(places: QuerySet[Place], words: list[str], near: Point | None) -> list[Place]:
    if matches := _match_prefixes(places, words, near):
        return matches
    name_words = remove_house_number(words)
    if name_words != words and (matches := _match_prefixes(places, name_words, near)):
        return matches
    if type_names := find_street_type(name_words):
        return _match_street(places, name_words, type_names, near)
    # Many names are written as one word or two, such as Poblenou and Poble Nou.
    return _match_prefixes(places, ["".join(name_words)], near) if len(name_words) == 2 else []


def _match_street(
    places: QuerySet[Place], words: list[str], type_names: set[str], near: Point | None
) -> list[Place]:
    """Ignores the type and the articles, which the map may have in another language."""
    name_words = [word for word in words if word not in type_names | STOP_WORDS]
    streets = _match_prefixes(places.filter(kind=PlaceKind.STREET), name_words, near)
    return sorted(streets, key=lambda street: type_names.isdisjoint(street.search_name.split()))


def _match_prefixes(places: QuerySet[Place], words: list[str], near: Point | None) -> list[Place]:
    if not words:
        return []
    # Later words can name the context, as in "Pallars Barcelona" or "Valencia Venezuela".
    condition = _match_first_word(words[0])
    for word in words[1:]:
        condition &= Q(search_aliases__contains=f" {word}") | Q(search_context__contains=f" {word}")
    ordering: list[Expression] = [_rank_relevance(" ".join(words))]
    if near:
        # Of two namesakes, the nearer one wins unless the other is proportionally larger.
        ordering.append(GeometryDistance("location", near) / (F("importance") + 1))
    return list(places.filter(condition).order_by(*ordering, "-importance")[:CANDIDATE_COUNT])


def _match_first_word(word: str) -> Q:
    """World cities have so many aliases that an ordinary word occurs inside one of them."""
    return Q(search_aliases__contains=f" {word}") & (
        IS_IMPORTED
        | Q(search_name__startswith=word)
        | Q(search_name__contains=f" {word}")
        | Q(search_aliases__contains=f"| {word} ")
        | (IS_MAJOR_CITY & Q(search_aliases__contains=f"| {word}"))
    )


def _rank_relevance(text: str) -> Case:
    """Rank whole names before whole words before prefixes, and imported places first in each."""
    is_imported_area = IS_IMPORTED & ~Q(kind=PlaceKind.STREET)
    # text holds only letters, digits and spaces, so it is literal in a pattern.
    name_pattern = f"{LEADING_ARTICLE_PATTERN}{text}"
    has_whole_name = Q(search_aliases__contains=f"| {text} |") | Q(
        search_name__regex=f"{name_pattern}$"
    )
    has_whole_words = Q(search_aliases__contains=f" {text} ")
    has_prefix = Q(search_name__regex=name_pattern)
    conditions = [
        has_whole_name & IS_IMPORTED,
        has_whole_name & IS_MAJOR_CITY,
        has_prefix & IS_IMPORTED & Q(kind=PlaceKind.CITY),
        has_whole_words & is_imported_area,
        has_prefix & is_imported_area,
        has_whole_words & IS_IMPORTED,
        Q(search_name=text),
        is_imported_area,
        has_prefix & IS_MAJOR_CITY,
        IS_IMPORTED,
        Q(search_name__contains=text),
    ]
    ranks = [When(condition, then=rank) for rank, condition in enumerate(conditions)]
    return Case(*ranks, default=len(ranks))


def _match_similar(places: QuerySet[Place], text: str) -> list[Place]:
    if len(text) < MIN_TYPO_QUERY_LENGTH:
        return []
    # Among the world's cities, some part of some name resembles almost any word.
    is_plausible = IS_IMPORTED | (IS_MAJOR_CITY & Q(similarity__gte=MIN_WORLD_CITY_SIMILARITY))
    similar_places = (
        places.alias(similarity=TrigramSimilarity("search_name", text))
        .filter(is_plausible, search_name__trigram_word_similar=text)
        .order_by(TrigramWordSimilarity(text, "search_name").desc(), "-importance")
    )
    return list(similar_places[:CANDIDATE_COUNT])


def _drop_duplicates(places: Iterable[Place]) -> list[Place]:
    """Keep the first of a place that several sources hold, and of namesakes in one context."""
    unique_places: list[Place] = []
    for place in places:
        if not any(_is_duplicate(place, other) for other in unique_places):
            unique_places.append(place)
    return unique_places[:MAX_RESULT_COUNT]


def _is_duplicate(place: Place, other: Place) -> bool:
    if place.context and (place.name, place.context) == (other.name, other.context):
        return True
    max_distance = scale_distance(DUPLICATE_DISTANCE_M, at=place.location)
    return (
        place.search_name == other.search_name
        and place.city_id != other.city_id
        and place.location.distance(other.location) < max_distance
    )


def _build_result(place: Place, language: str) -> PlaceResult:
    lat, lng = unproject_point(place.location)
    return PlaceResult(
        name=place.name,
        kind=place.kind,
        context=place.context or Locale(language).territories.get(place.country_code, ""),
        lat=round(lat, 6),
        lng=round(lng, 6),
        zoom=place.zoom,
    )
