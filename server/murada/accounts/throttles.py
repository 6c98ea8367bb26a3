from rest_framework.request import Request
from rest_framework.views import APIView

from murada.accounts.models.user import normalize_email
from murada.accounts.services.sign_in_mail import hash_secret
from murada.common.throttles import WriteThrottle


class SignInIpThrottle(WriteThrottle):
    scope = "sign_in_ip"


class SignInEmailThrottle(WriteThrottle):
    """Limits the mail that one address receives, whichever IP addresses request it."""

    scope = "sign_in_email"

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        email = request.data.get("email") if isinstance(request.data, dict) else None
        if not isinstance(email, str):
            return None
        return f"throttle_{self.scope}_{hash_secret(normalize_email(email))}"
