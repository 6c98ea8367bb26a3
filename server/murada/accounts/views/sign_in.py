from django.conf import settings
from django.views.generic import TemplateView
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from murada.accounts.serializers.sign_in import (
    RefreshTokenSerializer,
    SignInLinkSerializer,
    TokenPairSerializer,
    VerificationSerializer,
)
from murada.accounts.services.email_sign_in import (
    request_sign_in_link,
    sign_in_with_code,
    sign_in_with_token,
)
from murada.accounts.services.sessions import refresh_session, sign_out
from murada.accounts.throttles import SignInEmailThrottle, SignInIpThrottle
from murada.common.serializers import validate_input
from murada.common.throttles import WriteThrottle


class SignInView(APIView):
    # An expired bearer token must not prevent signing in again.
    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_classes: list[type[BaseThrottle]] = [SignInIpThrottle]


class SignInLinkView(SignInView):
    throttle_classes = [SignInIpThrottle, SignInEmailThrottle]

    @extend_schema(
        operation_id="request_sign_in_link", request=SignInLinkSerializer, responses={202: None}
    )
    def post(self, request: Request) -> Response:
        """Mails a sign-in link and code. Answers 202 whether or not the account exists."""
        body = validate_input(SignInLinkSerializer, request.data)
        request_sign_in_link(
            email=body["email"], locale=body.get("locale"), fallback_locale=request.LANGUAGE_CODE
        )
        return Response(status=202)


class VerificationView(SignInView):
    @extend_schema(
        operation_id="verify_sign_in", request=VerificationSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchanges a mail's token or code for a session, and creates the account if needed."""
        body = validate_input(VerificationSerializer, request.data)
        if "token" in body:
            tokens = sign_in_with_token(token=body["token"])
        else:
            tokens = sign_in_with_code(email=body["email"], code=body["code"])
        return Response(TokenPairSerializer(tokens).data)


class RefreshView(SignInView):
    # Many phones share a carrier's IP address, and each refreshes every 15 minutes.
    throttle_classes = [WriteThrottle]

    @extend_schema(
        operation_id="refresh_session",
        request=RefreshTokenSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        """Rotates the token pair. Answers 401 once the session has ended."""
        tokens = refresh_session(**validate_input(RefreshTokenSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)


class SignOutView(SignInView):
    throttle_classes = [WriteThrottle]

    @extend_schema(operation_id="sign_out", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Ends the session of `refresh` and removes its device's push token."""
        sign_out(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=204)


class SignInLinkPage(TemplateView):
    """Passes the URL's fragment to the app. The server never receives the token here."""

    template_name = "accounts/sign_in_link.html"

    def get_context_data(self, **kwargs: object) -> dict[str, str]:
        return {"app_link": f"{settings.APP_URL}sign-in/link"}
