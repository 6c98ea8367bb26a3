from rest_framework import serializers

from murada.privacy.models import MuralDisposal


class AccountDeletionSerializer(serializers.Serializer):
    murals = serializers.ChoiceField(
        MuralDisposal.choices,
        default=MuralDisposal.DELETE.value,
        help_text="`anonymize` keeps the public murals without an owner.",
    )
