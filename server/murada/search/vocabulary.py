"""The words by which people search for each style and theme, in English, Spanish and Catalan."""

from murada.murals.models.categories import Style, Theme

STYLE_WORDS: dict[str, str] = {
    Style.GRAFFITI: "graffiti grafiti grafit",
    Style.LETTERING: "lettering letras lletres",
    Style.STENCIL: "stencil estarcido plantilla estergit",
    Style.PASTE_UP: "paste-up pasteup papel pegado paper enganxat",
    Style.MOSAIC: "mosaic mosaico",
    Style.REALISM: "realism realismo realisme",
    Style.ILLUSTRATION: "illustration ilustración il·lustració",
    Style.ABSTRACT: "abstract abstracto abstracte",
    Style.STICKER: "sticker pegatina adhesiu",
    Style.OTHER: "",
}

THEME_WORDS: dict[str, str] = {
    Theme.PORTRAIT: "portrait retrato retrat",
    Theme.ANIMALS: "animals animales",
    Theme.NATURE: "nature naturaleza natura",
    Theme.SOCIAL: "social",
    Theme.HISTORY: "history historia història",
    Theme.FANTASY: "fantasy fantasía",
    Theme.POP_CULTURE: "pop culture cultura",
    Theme.GEOMETRIC: "geometric geométrico",
    Theme.NEIGHBOURHOOD: "neighbourhood barrio barri",
    Theme.OTHER: "",
}
