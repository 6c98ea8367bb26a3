"""Keeps the search documents and the typo dictionary equal to the rows that they describe."""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import Func, QuerySet, TextField

from murada.accounts.models import User
from murada.murals.models import Mural, Tag
from murada.routes.models import Route
from murada.search.documents import (
    DocumentText,
    collect_words,
    describe_mural,
    describe_route,
    describe_tag,
    describe_user,
    format_vector,
)
from murada.search.models import MAX_TERM_LENGTH, RouteDocument, TagDocument, Term, UserDocument

BATCH_SIZE = 500


def index_murals(*, mural_ids: Iterable[UUID]) -> None:
    murals = list(
        Mural.objects.filter(id__in=mural_ids).select_related("artist").prefetch_related("tags")
    )
    for mural in murals:
        mural.search_vector = format_vector(describe_mural(mural))
    Mural.objects.bulk_update(murals, ["search_vector"], batch_size=BATCH_SIZE)
    _index_tags({tag for mural in murals for tag in mural.tags.all()})
    _add_terms(describe_mural(mural) for mural in murals if mural.is_visible_to_guests)


def index_routes(*, route_ids: Iterable[UUID]) -> None:
    for route in Route.objects.filter(id__in=route_ids).prefetch_related("tags"):
        vector = format_vector(describe_route(route))
        RouteDocument.objects.update_or_create(route=route, defaults={"vector": vector})
    public_routes = Route.objects.filter_listed(None).filter(id__in=route_ids)
    _add_terms(describe_route(route) for route in public_routes.prefetch_related("tags"))


def index_user(*, user: User) -> None:
    document = describe_user(user)
    UserDocument.objects.update_or_create(user=user, defaults={"vector": format_vector(document)})
    _add_terms([document])
    index_murals(mural_ids=list(user.credited_murals.values_list("id", flat=True)))


def purge_unused_terms() -> None:
    """Deletes the words whose items have been edited, deleted or made less visible."""
    unused_words = set(Term.objects.values_list("word", flat=True))
    unused_words -= _list_words(Mural.objects.filter_listed(None), "search_vector")
    unused_words -= _list_words(Route.objects.filter_listed(None), "document__vector")
    unused_words -= _list_words(User.objects.filter_listed(None), "document__vector")
    Term.objects.filter(word__in=unused_words).delete()


def _list_words(rows: QuerySet, vector_name: str) -> set[str]:
    template = "unnest(tsvector_to_array(%(expressions)s))"
    word = Func(vector_name, template=template, output_field=TextField())
    return set(rows.values_list(word, flat=True).distinct())


def _index_tags(tags: set[Tag]) -> None:
    documents = [TagDocument(tag=tag, vector=format_vector(describe_tag(tag))) for tag in tags]
    # A fixed insertion order keeps concurrent transactions from deadlocking.
    documents.sort(key=lambda document: document.tag_id)
    TagDocument.objects.bulk_create(documents, ignore_conflicts=True)


def _add_terms(documents: Iterable[DocumentText]) -> None:
    words = sorted(word for word in collect_words(documents) if len(word) <= MAX_TERM_LENGTH)
    Term.objects.bulk_create([Term(word=word) for word in words], ignore_conflicts=True)
