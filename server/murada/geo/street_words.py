"""The words that people add to a street's name, in normalised form."""

# Each set holds one type's Catalan, Spanish and English names and abbreviations.
STREET_TYPES = [
    {"carrer", "calle", "street", "c", "cl", "st"},
    {"avinguda", "avenida", "avenue", "av", "avda", "ave"},
    {"passeig", "paseo", "pg", "po"},
    {"passatge", "pasaje", "passage", "ptge", "pje"},
    {"placa", "plaza", "square", "pl", "pza"},
    {"rambla", "ramblas", "rambles", "rbla"},
    {"ronda", "rda"},
    {"travessera", "travesera", "travesia", "trav"},
    {"carretera", "road", "ctra"},
]
# These follow the name, and the others precede it: "street art" names no street.
ENGLISH_TYPE_WORDS = {"street", "st", "avenue", "ave", "passage", "square", "road"}
# "nº" is normalised to "no".
HOUSE_NUMBER_MARKERS = {"n", "no", "num", "numero", "number"}


def remove_house_number(words: list[str]) -> list[str]:
    """Also removes a postcode, and the marker before a number."""
    is_number = [word[0].isdigit() for word in words] + [False]
    return [
        word
        for index, word in enumerate(words)
        if not is_number[index] and not (word in HOUSE_NUMBER_MARKERS and is_number[index + 1])
    ]


def find_street_type(words: list[str]) -> set[str]:
    """Returns every name of the type that starts or ends `words`, or an empty set."""
    type_words = ({*words[:1]} - ENGLISH_TYPE_WORDS) | ({*words[-1:]} & ENGLISH_TYPE_WORDS)
    return next((names for names in STREET_TYPES if names & type_words), set())
