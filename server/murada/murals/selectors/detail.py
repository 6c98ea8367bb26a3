from uuid import UUID

from django.db.models import F, Q

from murada.accounts.follow_status import build_follow_status
from murada.accounts.models import User
from murada.accounts.models.content import match_visible
from murada.common.queries import SelectColumn, match_related
from murada.murals.models import Comment, Mural, Photo, Sighting
from murada.murals.models.photo import UploadState
from murada.murals.selectors.summaries import select_mural_summaries

LATEST_COMMENT_COUNT = 3
ARTIST_MURAL_COUNT = 8
SERVED_PHOTO_FIELDS = ("storage_key", "mural__status", "mural__visibility", "mural__published_at")
DETAIL_FIELDS = ("description", "created_date", "updated_at", "confirmed_at")


def get_mural(*, mural_id: UUID, viewer: User | None) -> Mural:
    """Returns the mural with the annotations that the detail and sighting serializers read."""
    murals = select_mural_summaries(Mural.objects.filter_visible(viewer), viewer, *DETAIL_FIELDS)
    viewer_id = viewer.id if viewer else None
    murals = murals.annotate(
        sighting_state=SelectColumn(Sighting, "state", user_id=viewer_id, mural_id=F("id")),
        artist_follow_status=build_follow_status(viewer, "artist_id"),
    )
    return murals.get(id=mural_id)


def list_mural_photos(*, mural: Mural, viewer: User | None) -> list[Photo]:
    """Returns the processed photos and, for the owner, those that are pending or failed."""
    photos = mural.photos.filter(is_removed=False)
    if not mural.is_owned_by(viewer):
        photos = photos.filter(upload_state=UploadState.UPLOADED)
    return list(photos) or ([mural.cover_photo] if mural.cover_photo else [])


def get_served_photo(*, photo_id: UUID, viewer: User | None) -> Photo:
    is_visible = match_related("mural", match_visible(viewer))
    is_shown = Q(is_removed=False) | Q(mural__cover_photo_id=F("id"))
    photos = Photo.objects.filter(is_visible, is_shown, upload_state=UploadState.UPLOADED)
    return photos.select_related("mural").only(*SERVED_PHOTO_FIELDS).get(id=photo_id)


def list_latest_comments(*, mural: Mural, viewer: User | None) -> list[Comment]:
    comments = Comment.objects.filter_visible(viewer).filter(mural=mural).select_related("author")
    return list(comments.order_by("-created_at", "-id")[:LATEST_COMMENT_COUNT])


def list_murals_by_same_artist(*, mural: Mural, viewer: User | None) -> list[Mural]:
    murals = Mural.objects.filter_listed(viewer).exclude(id=mural.id)
    if mural.artist_id is not None:
        murals = murals.filter(artist_id=mural.artist_id)
    elif mural.artist_name:
        murals = murals.filter_artist_name(mural.artist_name)
    else:
        return []
    murals = select_mural_summaries(murals, viewer).order_by("-published_at", "-id")
    return list(murals[:ARTIST_MURAL_COUNT])
