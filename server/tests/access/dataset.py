"""One mural and one route in a given state, and a viewer with every reason to be shown them."""

from dataclasses import dataclass
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone

from murada.accounts.models import User
from murada.accounts.tests.factories import BlockFactory, UserFactory, UserFollowFactory
from murada.moderation.tests.reports import add_reports
from murada.murals.models import Comment, Mural, MuralSave, Sighting, Tag
from murada.murals.signals import murals_changed
from murada.murals.tests.factories import CommentFactory, MuralFactory
from murada.notifications.models import Notification
from murada.routes.models import Route, RouteFollow, RouteSave
from murada.routes.tests.factories import RouteFactory

ROLES = ["guest", "non_follower", "pending_follower", "follower", "blocked", "owner", "moderator"]
FIELDS_BY_STATE = {
    "public": {},
    "followers": {"visibility": "followers"},
    "private": {"visibility": "private"},
    "unpublished": {"published_at": None},
    "hidden": {},
    "deleted": {"status": "deleted"},
}
# Only the mural and the route under test, and what belongs to them, hold this text.
MARKER = "zyxwv"
LAT, LNG = 41.400123, 2.198456


@dataclass
class Dataset:
    viewer: User | None
    owner: User
    mural: Mural
    route: Route
    comment: Comment
    # Public items of a third user: a mural next to the one under test, and a route through both.
    neighbour: Mural
    host_route: Route
    # A private route of the viewer.
    viewer_route: Route | None


def create_viewer(role, owner):
    if role in ("guest", "owner"):
        return owner if role == "owner" else None
    viewer = UserFactory(is_moderator=role == "moderator")
    if role in ("pending_follower", "follower"):
        status = "accepted" if role == "follower" else "pending"
        UserFollowFactory(follower=viewer, followee=owner, status=status)
    if role == "blocked":
        BlockFactory(blocker=owner, blocked=viewer)
    return viewer


def create_dataset(role, state, **mural_fields):
    owner, third_user = UserFactory.create_batch(2)
    viewer = create_viewer(role, owner)
    neighbours = [MuralFactory(owner=third_user, lat=LAT + step) for step in (0.002, 0.004)]
    mural = _create_marked_mural(owner, **mural_fields)
    dataset = Dataset(
        viewer=viewer,
        owner=owner,
        mural=mural,
        route=RouteFactory(owner=owner, title=MARKER, murals=neighbours),
        comment=CommentFactory(mural=mural, author=third_user, body=MARKER),
        neighbour=neighbours[0],
        host_route=RouteFactory(owner=third_user, murals=[mural, *neighbours]),
        viewer_route=viewer and RouteFactory(owner=viewer, visibility="private", murals=neighbours),
    )
    if viewer:
        _connect_viewer(dataset, actor=third_user)
    _apply_state(dataset, state)
    return dataset


def _create_marked_mural(owner, **fields):
    defaults = {"title": MARKER, "artist_name": MARKER, "style": "sticker", "lat": LAT, "lng": LNG}
    mural = MuralFactory(owner=owner, **defaults, **fields)
    mural.tags.add(Tag.objects.create(name=MARKER))
    photo = mural.cover_photo
    photo.storage_key = f"photos/{uuid4()}.jpg"
    photo.save()
    for storage_key in (photo.storage_key, photo.thumbnail_key):
        default_storage.save(storage_key, ContentFile(b"photo"))
    return mural


def _connect_viewer(dataset, actor):
    viewer, mural, route = dataset.viewer, dataset.mural, dataset.route
    MuralSave.objects.create(user=viewer, mural=mural)
    RouteSave.objects.create(user=viewer, route=route)
    RouteFollow.objects.create(user=viewer, route=route)
    Sighting.objects.create(user=viewer, mural=mural, state="seen", seen_at=timezone.now())
    Notification.objects.create(recipient=viewer, actor=actor, type="like", mural=mural)
    Notification.objects.create(recipient=viewer, actor=actor, type="new_route", route=route)


def _apply_state(dataset, state):
    for item in (dataset.mural, dataset.route):
        type(item).objects.filter(id=item.id).update(**FIELDS_BY_STATE[state])
        if state == "hidden":
            add_reports(item)
    murals_changed.send(Mural, mural_ids=[dataset.mural.id])
