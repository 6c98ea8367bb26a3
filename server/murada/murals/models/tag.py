import unicodedata
import uuid

from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower

from murada.common.text import normalize_single_line

MAX_TAG_LENGTH = 60
MAX_TAGS_PER_MURAL = 10


def normalize_tag_name(text: str) -> str:
    """Returns the stored form of a tag: lower case, without `#`, with one form of apostrophe."""
    name = unicodedata.normalize("NFKC", text.replace("´", "'")).lower().replace("’", "'")
    return normalize_single_line(name.replace("#", " "))


def get_neighbourhood_tag_name(neighbourhood: str) -> str:
    return normalize_tag_name(neighbourhood)[:MAX_TAG_LENGTH]


class TagKind(models.TextChoices):
    STYLE = "style"
    THEME = "theme"
    PLACE = "place"


class Tag(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=MAX_TAG_LENGTH, unique=True)
    kind = models.CharField(max_length=5, choices=TagKind, default=TagKind.THEME)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(name=Lower("name")), name="tag_name_lower")
        ]

    def __str__(self) -> str:
        return self.name


class MuralTag(models.Model):
    mural = models.ForeignKey("Mural", models.CASCADE, db_index=False)
    tag = models.ForeignKey(Tag, models.CASCADE)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["mural", "tag"], name="mural_tag_unique")]

    def __str__(self) -> str:
        return f"{self.tag_id} on {self.mural_id}"
