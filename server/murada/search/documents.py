"""Turns a row into its searchable words. A document maps a tsvector weight to its text."""

from collections.abc import Iterable

from murada.accounts.models import User
from murada.common.text import split_search_words
from murada.murals.models import Mural, Tag
from murada.murals.models.ranking import ARTIST_WEIGHT, TAG_WEIGHT, TEXT_WEIGHT
from murada.routes.models import Route
from murada.search.vocabulary import STYLE_WORDS, THEME_WORDS

MAX_QUERY_LENGTH = 100

DocumentText = dict[str, str]


def describe_user(user: User) -> DocumentText:
    return {TEXT_WEIGHT: _get_user_names(user)}


def describe_tag(tag: Tag) -> DocumentText:
    return {TEXT_WEIGHT: tag.name}


def describe_mural(mural: Mural) -> DocumentText:
    tag_names = [tag.name for tag in mural.tags.all()]
    texts = [mural.title, mural.description, mural.public_address, mural.neighbourhood]
    return {
        ARTIST_WEIGHT: _get_user_names(mural.artist) if mural.artist else mural.artist_name,
        TAG_WEIGHT: " ".join([*tag_names, STYLE_WORDS[mural.style], THEME_WORDS[mural.theme]]),
        TEXT_WEIGHT: " ".join(texts),
    }


def describe_route(route: Route) -> DocumentText:
    tag_names = [tag.name for tag in route.tags.all()]
    texts = [route.title, route.description, THEME_WORDS[route.theme], *tag_names]
    return {TEXT_WEIGHT: " ".join(texts)}


def collect_words(documents: Iterable[DocumentText]) -> set[str]:
    texts = (text for document in documents for text in document.values())
    return {word for text in texts for word in split_search_words(text)}


def format_vector(document: DocumentText) -> str:
    """Returns the document as a tsvector literal. Its words hold letters and digits only."""
    return " ".join(
        f"'{word[:MAX_QUERY_LENGTH]}':{position}{weight}"
        for position, (weight, text) in enumerate(document.items(), start=1)
        for word in set(split_search_words(text))
    )


def _get_user_names(user: User) -> str:
    return f"{user.handle} {user.display_name}"
