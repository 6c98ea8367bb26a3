from collections.abc import Iterable, Mapping

from murada.common.text import normalize_search_text
from murada.murals.models import Mural, Tag
from murada.murals.models.tag import TagKind, get_neighbourhood_tag_name


def get_or_create_tags(kinds_by_name: Mapping[str, str]) -> list[Tag]:
    """Returns the tags with these normalised names. An existing tag keeps its kind."""
    # A fixed insertion order keeps concurrent writers from deadlocking on the unique index.
    new_tags = [Tag(name=name, kind=kind) for name, kind in sorted(kinds_by_name.items())]
    Tag.objects.bulk_create(new_tags, ignore_conflicts=True)
    return list(Tag.objects.filter(name__in=kinds_by_name))


def list_free_tags(mural: Mural) -> list[dict[str, str]]:
    """Returns the tags that the owner chose, in the form that `set_mural_tags` takes."""
    tags = mural.tags.exclude(name=get_neighbourhood_tag_name(mural.neighbourhood))
    return [{"name": tag.name, "kind": tag.kind} for tag in tags]


def set_mural_tags(*, mural: Mural, tags: Iterable[Mapping[str, str]]) -> None:
    """Replaces the tags of `mural` with `tags` and the place tag of its neighbourhood."""
    place_name = get_neighbourhood_tag_name(mural.neighbourhood)
    place_tags = [{"name": place_name, "kind": TagKind.PLACE}] if place_name else []
    # Of several spellings of one tag, the last one stays.
    unique_tags = {
        normalize_search_text(tag["name"]) or tag["name"]: tag for tag in (*tags, *place_tags)
    }
    mural.tags.set(get_or_create_tags({tag["name"]: tag["kind"] for tag in unique_tags.values()}))
    if place_name:
        Tag.objects.filter(name=place_name).exclude(kind=TagKind.PLACE).update(kind=TagKind.PLACE)
