from urllib.parse import urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from murada.accounts.serializers.sign_in import (
    AppleIdTokenSerializer,
    IdTokenSerializer,
    TokenPairSerializer,
)
from murada.accounts.services.provider_sign_in import sign_in_with_apple, sign_in_with_google
from murada.accounts.views.sign_in import SignInView
from murada.common.serializers import validate_input

CALLBACK_FIELDS = ("code", "error", "id_token", "state")


class AppleSignInView(SignInView):
    @extend_schema(
        operation_id="sign_in_with_apple",
        request=AppleIdTokenSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchanges an Apple ID token, requested with the SHA-256 of `nonce`, for a session."""
        tokens = sign_in_with_apple(**validate_input(AppleIdTokenSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class GoogleSignInView(SignInView):
    @extend_schema(
        operation_id="sign_in_with_google", request=IdTokenSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchanges a Google ID token, requested with the SHA-256 of `nonce`, for a session."""
        tokens = sign_in_with_google(**validate_input(IdTokenSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


# The provider's page posts this form. It changes nothing here, and the app checks `state`.
@csrf_exempt
@require_POST
@never_cache
def redirect_to_app(request: HttpRequest) -> HttpResponse:
    """Passes the provider's `form_post` response to the app."""
    query = urlencode(
        {name: request.POST[name] for name in CALLBACK_FIELDS if name in request.POST}
    )
    location = f"{settings.APP_URL}sign-in/callback?{query}"
    return HttpResponse(status=303, headers={"Location": location})
