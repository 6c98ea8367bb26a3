from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.models.user import UserQuerySet
from murada.accounts.serializers.related import RelatedUserSerializer
from murada.accounts.viewer import get_viewer
from murada.murals.models.mural import MuralQuerySet
from murada.murals.serializers.summary import MuralSummarySerializer
from murada.routes.models import RouteQuerySet
from murada.routes.serializers.summary import RouteSummarySerializer
from murada.social.selectors import profiles
from murada.social.selectors.users import list_followees, list_followers
from murada.social.serializers.profiles import ProfileSerializer


class ProfileView(APIView):
    @extend_schema(operation_id="get_profile", responses=ProfileSerializer)
    def get(self, request: Request, handle: str) -> Response:
        profile = profiles.get_profile(viewer=get_viewer(request), handle=handle)
        overview = profiles.get_profile_overview(profile)
        return Response(ProfileSerializer(overview, context={"request": request}).data)


class ProfileListView(ListAPIView):
    """Empty for a private profile that the viewer does not follow."""

    def get_profile(self) -> profiles.Profile:
        return profiles.get_profile(viewer=get_viewer(self.request), handle=self.kwargs["handle"])


@extend_schema_view(get=extend_schema(operation_id="list_profile_murals"))
class ProfileMuralsView(ProfileListView):
    serializer_class = MuralSummarySerializer

    def get_queryset(self) -> MuralQuerySet:
        return profiles.list_profile_murals(self.get_profile())


@extend_schema_view(get=extend_schema(operation_id="list_profile_routes"))
class ProfileRoutesView(ProfileListView):
    serializer_class = RouteSummarySerializer

    def get_queryset(self) -> RouteQuerySet:
        return profiles.list_profile_routes(self.get_profile())


@extend_schema_view(get=extend_schema(operation_id="list_followers"))
class FollowersView(ProfileListView):
    serializer_class = RelatedUserSerializer

    def get_queryset(self) -> UserQuerySet:
        profile = self.get_profile()
        users = list_followers(viewer=profile.viewer, followee=profile.user)
        return users if profile.can_view_content else users.none()


@extend_schema_view(get=extend_schema(operation_id="list_following"))
class FolloweesView(ProfileListView):
    serializer_class = RelatedUserSerializer

    def get_queryset(self) -> UserQuerySet:
        profile = self.get_profile()
        users = list_followees(viewer=profile.viewer, follower=profile.user)
        return users if profile.can_view_content else users.none()
