"""The test login. Only the development and test settings route to it."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from murada.accounts.serializers.sign_in import SignInLinkSerializer, TokenPairSerializer
from murada.accounts.services.sessions import start_session
from murada.accounts.services.users import get_or_create_user
from murada.accounts.views.sign_in import SignInView
from murada.common.serializers import validate_input


class DevSessionView(SignInView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        """Starts a session for `email` without a mail, and creates the user if needed."""
        user = get_or_create_user(**validate_input(SignInLinkSerializer, request.data))
        return Response(TokenPairSerializer(start_session(user=user)).data)
