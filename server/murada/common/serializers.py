import math
from collections.abc import Mapping
from copy import copy, deepcopy
from functools import cached_property
from typing import Any

from rest_framework import serializers
from rest_framework.fields import Field, SkipField
from rest_framework.request import Request

from murada.common.text import normalize_single_line

COORDINATE_DECIMALS = 6
JSON_SCALAR_TYPES = (str, int, bool)
CONTAINER_FIELD_TYPES = (serializers.BaseSerializer, serializers.ListField, serializers.DictField)


def get_base_url(request: Request) -> str:
    """Returns the scheme and host. Prefixing it is faster than `build_absolute_uri` on each row."""
    return request.build_absolute_uri("/").removesuffix("/")


class OutputSerializer(serializers.Serializer):
    # Base of response bodies: read-only fields are required in the schema. A docstring here
    # would become the schema description of every subclass.

    def get_fields(self) -> dict[str, Field]:
        # DRF's deep copy runs each field's constructor again, which only a container needs.
        fields = {
            name: deepcopy(field) if isinstance(field, CONTAINER_FIELD_TYPES) else copy(field)
            for name, field in self._declared_fields.items()
        }
        for field in fields.values():
            field.read_only = True
        return fields

    @cached_property
    def base_url(self) -> str:
        return get_base_url(self.context["request"])

    @cached_property
    def bound_fields(self) -> list[tuple[str, Field]]:
        return list(self.fields.items())

    def to_representation(self, instance: Any) -> dict[str, Any]:
        # Most fields are loaded columns that are JSON values already, and need no field method.
        attributes = getattr(instance, "__dict__", {})
        row = {}
        for name, field in self.bound_fields:
            value = attributes.get(field.source)
            if type(value) not in JSON_SCALAR_TYPES:
                try:
                    value = field.get_attribute(instance)
                except SkipField:
                    continue
                if value is not None:
                    value = field.to_representation(value)
            row[name] = value
        return row


class SingleLineField(serializers.CharField):
    """Stores text that looks equal in one form."""

    def to_internal_value(self, data: Any) -> str:
        text = normalize_single_line(super().to_internal_value(data))
        return text if text or self.allow_blank else self.fail("blank")


class FiniteFloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class CoordinateField(FiniteFloatField):
    def to_internal_value(self, data: Any) -> float:
        return round(super().to_internal_value(data), COORDINATE_DECIMALS)


class LatitudeField(CoordinateField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(CoordinateField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


class PositionSerializer(serializers.Serializer):
    lat = LatitudeField()
    lng = LongitudeField()


class FieldErrorSerializer(OutputSerializer):
    code = serializers.CharField()
    message = serializers.CharField()


class ErrorBodySerializer(FieldErrorSerializer):
    fields = serializers.DictField(child=FieldErrorSerializer(many=True))


def validate_input(
    serializer_class: type[serializers.Serializer], data: Mapping[str, Any] | list[Any]
) -> dict[str, Any]:
    """Returns the validated request body or query parameters, or raises a 400."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
