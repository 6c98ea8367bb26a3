from dataclasses import dataclass

from django.db.models import Case, Count, Exists, OuterRef, Q, When

from murada.accounts.follow_status import FollowState, build_follow_status
from murada.accounts.models import User, UserFollow
from murada.accounts.models.relationships import FollowStatus
from murada.murals.models import Mural, Photo, Sighting
from murada.murals.models.mural import MuralQuerySet
from murada.murals.selectors.summaries import select_mural_summaries
from murada.routes.models import Route, RouteQuerySet
from murada.routes.selectors.summaries import select_route_summaries
from murada.social.selectors.users import list_followers

CREDITED_FIRST = ("-credit_rank", "-published_at", "-id")


@dataclass(frozen=True)
class Profile:
    """A user as `viewer` sees them."""

    user: User
    viewer: User | None
    follow_status: FollowState

    @property
    def is_own(self) -> bool:
        return self.user == self.viewer

    @property
    def can_view_content(self) -> bool:
        is_follower = self.follow_status == FollowState.ACCEPTED
        return self.user.profile_public or self.is_own or is_follower


@dataclass(frozen=True)
class ProfileOverview:
    profile: Profile
    mural_count: int
    credited_count: int
    seen_credited_count: int
    cover_photo: Photo | None
    follows_viewer: bool
    follow_request_count: int


def get_profile(*, viewer: User | None, handle: str) -> Profile:
    # PostgreSQL refuses a NUL character in a parameter.
    if not handle.isprintable():
        raise User.DoesNotExist
    users = User.objects.filter_visible(viewer).annotate(follow_status=build_follow_status(viewer))
    user = users.get(handle=handle.strip().removeprefix("@").lower())
    return Profile(user, viewer, user.follow_status)


def get_profile_overview(profile: Profile) -> ProfileOverview:
    user, viewer = profile.user, profile.viewer
    viewer_id = viewer.id if viewer else None
    sightings = Sighting.objects.filter(
        Q(user_id=viewer_id), mural_id=OuterRef("id"), seen_at__isnull=False
    )
    murals = filter_profile_murals(profile)
    counts = murals.aggregate(
        mural_count=Count("*"),
        credited_count=Count("id", filter=Q(artist=user)),
        seen_credited_count=Count("id", filter=Q(Exists(sightings), artist=user)),
    )
    first_mural = murals.select_related("cover_photo").first()
    follows = UserFollow.objects.filter_accepted().filter(follower=user, followee_id=viewer_id)
    return ProfileOverview(
        profile=profile,
        cover_photo=first_mural.cover_photo if first_mural else None,
        follows_viewer=not profile.is_own and follows.exists(),
        follow_request_count=_count_follow_requests(profile),
        **counts,
    )


def filter_profile_murals(profile: Profile) -> MuralQuerySet:
    """Returns the user's murals, newest first. An artist's credited works come before the rest."""
    user = profile.user
    murals = Mural.objects.filter_listed(profile.viewer)
    if not profile.can_view_content:
        murals = murals.none()
    if not user.is_artist:
        return murals.filter(owner=user).order_by("-published_at", "-id")
    return (
        murals.filter(Q(owner=user) | Q(artist=user))
        .annotate(credit_rank=Case(When(artist=user, then=1), default=0))
        .order_by(*CREDITED_FIRST)
    )


def list_profile_murals(profile: Profile) -> MuralQuerySet:
    return select_mural_summaries(filter_profile_murals(profile), profile.viewer)


def list_profile_routes(profile: Profile) -> RouteQuerySet:
    routes = Route.objects.filter_listed(profile.viewer).filter(owner=profile.user)
    if not profile.can_view_content:
        routes = routes.none()
    if not profile.is_own:
        routes = routes.filter_complete()
    return select_route_summaries(routes, profile.viewer).order_by("-published_at", "-id")


def _count_follow_requests(profile: Profile) -> int:
    if not profile.is_own or profile.user.profile_public:
        return 0
    requesters = list_followers(
        viewer=profile.user, followee=profile.user, status=FollowStatus.PENDING
    )
    return requesters.count()
