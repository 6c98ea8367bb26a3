from difflib import get_close_matches

from django.contrib.postgres.search import SearchQuery, SearchVectorExact, TrigramSimilarity
from django.db.models import F, Func, Q

from murada.common.text import STOP_WORDS, split_search_words
from murada.search.models import Term

MAX_WORD_COUNT = 8
MIN_CORRECTED_WORD_LENGTH = 4
CANDIDATE_COUNT = 10
CORRECTION_COUNT = 3
MIN_CORRECTION_SIMILARITY = 0.75


class LiteralSearchQuery(SearchQuery):
    """A tsquery taken as written, so that PostgreSQL's parser does not split its words again."""

    def __init__(self, literal: str) -> None:
        super().__init__(literal, search_type="raw")
        self.function = "tsquery"
        self.template = "%(expressions)s::tsquery"


def match_text(vector: F | Func, text: str) -> Q:
    """Matches rows that hold every word of `text` as a prefix, or a correction of it."""
    words = split_search_words(text)
    keywords = [word for word in words if word not in STOP_WORDS] or words
    if not keywords:
        return Q(pk__in=[])
    clauses = (_format_clause(word) for word in keywords[:MAX_WORD_COUNT])
    return Q(SearchVectorExact(vector, LiteralSearchQuery(" & ".join(clauses))))


def _format_clause(word: str) -> str:
    spellings = [word, *_list_corrections(word)]
    return "({})".format(" | ".join(f"'{spelling}':*" for spelling in spellings))


def _list_corrections(word: str) -> list[str]:
    if len(word) < MIN_CORRECTED_WORD_LENGTH or not word.isalpha():
        return []
    if Term.objects.filter(word__startswith=word).exists():
        return []
    similar_terms = Term.objects.filter(word__trigram_similar=word).order_by(
        TrigramSimilarity("word", word).desc(), "word"
    )
    candidates = similar_terms.values_list("word", flat=True)[:CANDIDATE_COUNT]
    return get_close_matches(word, candidates, CORRECTION_COUNT, MIN_CORRECTION_SIMILARITY)
