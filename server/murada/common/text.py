import re
import unicodedata

# Catalan's geminated l is typed as l·l, ŀl, l.l, l•l or ll.
GEMINATED_L_PATTERN = re.compile(r"(?<=l)[·.•∙](?=l)")
WORD_PATTERN = re.compile(r"[^\W_]+")
# Articles and prepositions in the three interface languages, with Catalan's elided l' and d'.
STOP_WORDS = frozenset(
    WORD_PATTERN.findall("a an d de del el els i l la las les los of the un una y")
)


def split_search_words(text: str) -> list[str]:
    """Returns the words of `text` without case, accents or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    unaccented_text = "".join(char for char in decomposed_text if not unicodedata.combining(char))
    # U+02BC is an apostrophe that Unicode classifies as a letter.
    return WORD_PATTERN.findall(GEMINATED_L_PATTERN.sub("", unaccented_text).replace("ʼ", " "))


def normalize_search_text(text: str) -> str:
    return " ".join(split_search_words(text))
