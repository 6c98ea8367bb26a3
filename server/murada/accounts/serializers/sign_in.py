import re
from typing import Any

from rest_framework import serializers

from murada.accounts.models.user import Locale, normalize_email
from murada.accounts.services.sign_in_mail import CODE_LENGTH
from murada.common.serializers import OutputSerializer

MAX_TOKEN_LENGTH = 4096


class EmailAddressField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalize_email(super().to_internal_value(data))


class SignInLinkSerializer(serializers.Serializer):
    email = EmailAddressField()
    locale = serializers.ChoiceField(Locale.choices, required=False)


class VerificationSerializer(serializers.Serializer):
    """Either the link's `token`, or `email` and the mail's `code`."""

    token = serializers.CharField(required=False, max_length=MAX_TOKEN_LENGTH)
    email = EmailAddressField(required=False)
    code = serializers.CharField(required=False, max_length=20)

    def validate_code(self, code: str) -> str:
        digits = re.sub(r"[\s-]", "", code)
        if not re.fullmatch(rf"[0-9]{{{CODE_LENGTH}}}", digits):
            raise serializers.ValidationError(f"code must have {CODE_LENGTH} digits.")
        return digits

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "token" not in attrs and not {"email", "code"} <= attrs.keys():
            raise serializers.ValidationError("Send token, or email and code.", "required")
        return attrs


class RefreshTokenSerializer(serializers.Serializer):
    refresh = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class TokenPairSerializer(OutputSerializer):
    access = serializers.CharField()
    refresh = serializers.CharField()


class IdTokenSerializer(serializers.Serializer):
    id_token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
    nonce = serializers.CharField(min_length=16, max_length=256)
    locale = serializers.ChoiceField(Locale.choices, default=Locale.EN.value)


class AppleIdTokenSerializer(IdTokenSerializer):
    authorization_code = serializers.CharField(required=False, max_length=MAX_TOKEN_LENGTH)
