import re
import unicodedata

# Catalan's geminated l is typed as l·l, ŀl, l.l, l•l or ll.
GEMINATED_L_PATTERN = re.compile(r"(?<=l)[·.•∙](?=l)")
# Soft hyphens, zero-width spaces, direction marks and byte order marks. Joiners shape text.
INVISIBLE_PATTERN = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")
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


def normalize_single_line(text: str) -> str:
    """Collapses white space, composes accents and drops a paste's invisible characters."""
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text)).split())
