from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.db.models import Q

from murada.accounts.models import User
from murada.murals.models import Tag
from murada.routes.models import Route

MAX_TERM_LENGTH = 40
ALL_STYLES = ""


class Document(models.Model):
    """The searchable words of one row. A mural holds its own, in `Mural.search_vector`."""

    vector = SearchVectorField()

    class Meta:
        abstract = True
        indexes = [GinIndex(fields=["vector"], name="%(class)s_vector")]

    def __str__(self) -> str:
        return str(self.vector)


class UserDocument(Document):
    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="document")


class RouteDocument(Document):
    route = models.OneToOneField(Route, models.CASCADE, primary_key=True, related_name="document")


class TagDocument(Document):
    tag = models.OneToOneField(Tag, models.CASCADE, primary_key=True, related_name="document")


class Term(models.Model):
    """A word of a public mural, route or profile: the dictionary for correcting typos."""

    word = models.CharField(max_length=MAX_TERM_LENGTH, primary_key=True)

    class Meta:
        indexes = [GinIndex(fields=["word"], opclasses=["gin_trgm_ops"], name="term_trigrams")]

    def __str__(self) -> str:
        return self.word


class PinCell(models.Model):
    """Part of the count of standing public murals in one map cell, for one style or all.

    A trigger on the mural table appends a row for each change, so writers never wait for each
    other. A cell's count is the sum of its rows, which a periodic task merges into one.
    """

    level = models.PositiveSmallIntegerField()
    style = models.CharField(max_length=16, blank=True)
    x = models.IntegerField()
    y = models.IntegerField()
    mural_count = models.IntegerField()
    grid_x_sum = models.BigIntegerField()
    grid_y_sum = models.BigIntegerField()
    is_merged = models.BooleanField(db_default=False)

    class Meta:
        indexes = [
            models.Index(fields=["level", "style", "x", "y"], name="pin_cell_position"),
            models.Index(fields=["id"], condition=Q(is_merged=False), name="pin_cell_unmerged"),
        ]

    def __str__(self) -> str:
        return f"{self.level}/{self.x}/{self.y}"
