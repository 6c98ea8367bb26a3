"""Fixed slugs, which the app translates."""

from django.db import models


class Style(models.TextChoices):
    GRAFFITI = "graffiti"
    LETTERING = "lettering"
    STENCIL = "stencil"
    PASTE_UP = "paste_up"
    MOSAIC = "mosaic"
    REALISM = "realism"
    ILLUSTRATION = "illustration"
    ABSTRACT = "abstract"
    STICKER = "sticker"
    OTHER = "other"


class Theme(models.TextChoices):
    PORTRAIT = "portrait"
    ANIMALS = "animals"
    NATURE = "nature"
    SOCIAL = "social"
    HISTORY = "history"
    FANTASY = "fantasy"
    POP_CULTURE = "pop_culture"
    GEOMETRIC = "geometric"
    NEIGHBOURHOOD = "neighbourhood"
    OTHER = "other"
