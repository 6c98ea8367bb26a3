import base64
from datetime import UTC, datetime
from typing import Any

import orjson
from django.core.exceptions import ValidationError
from django.core.validators import ProhibitNullCharactersValidator
from django.db.models import F, Field, Func, QuerySet, Value
from django.db.models.lookups import GreaterThan, LessThan
from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.common.errors import ApiError
from murada.common.serializers import validate_input

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50


class PageQuerySerializer(serializers.Serializer):
    cursor = serializers.CharField(required=False, max_length=400)
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE
    )


class Row(Func):
    function = "ROW"
    output_field: Field = Field()


def get_ordering_names(queryset: QuerySet) -> list[str]:
    return [str(term).removeprefix("-") for term in queryset.query.order_by]


def is_descending(queryset: QuerySet) -> bool:
    return str(queryset.query.order_by[0]).startswith("-")


def encode_cursor(values: list[Any]) -> str:
    return base64.urlsafe_b64encode(orjson.dumps(values)).decode()


def decode_cursor(cursor: str, fields: list[Field]) -> list[Any]:
    try:
        encoded_values = orjson.loads(base64.urlsafe_b64decode(cursor))
        return [
            _parse_cursor_value(field, value)
            for field, value in zip(fields, encoded_values, strict=True)
        ]
    except (OverflowError, TypeError, ValidationError, ValueError) as error:
        message = "cursor is not a next_cursor of this list."
        raise ApiError("invalid_cursor", message, field="cursor") from error


def _parse_cursor_value(field: Field, encoded_value: Any) -> Any:
    value = field.clean(encoded_value, None)
    ProhibitNullCharactersValidator()(value)
    # Python accepts UTC offsets that PostgreSQL refuses, such as -23:59.
    return value.astimezone(UTC) if isinstance(value, datetime) else value


def filter_after_cursor(queryset: QuerySet, cursor: str) -> QuerySet:
    """Keeps the rows after `cursor` with a row comparison, which a composite index serves."""
    names = get_ordering_names(queryset)
    scratch_query = queryset.query.clone()
    fields = [scratch_query.resolve_ref(name).output_field for name in names]
    values = decode_cursor(cursor, fields)
    comparison = LessThan if is_descending(queryset) else GreaterThan
    return queryset.filter(comparison(Row(*map(F, names)), Row(*map(Value, values))))


class KeysetPagination(BasePagination):
    """Pages by the queryset's ordering.

    The ordering terms must be non-null fields or annotations that share one direction, and the
    last must be unique, as in `order_by("-published_at", "-id")`.
    """

    next_cursor: str | None = None

    def paginate_queryset(
        self, queryset: Any, request: Request, view: APIView | None = None
    ) -> list[Any]:
        query = validate_input(PageQuerySerializer, request.query_params)
        if "cursor" in query:
            queryset = filter_after_cursor(queryset, query["cursor"])
        rows = self.fetch_rows(queryset, query["limit"] + 1)
        page = rows[: query["limit"]]
        if len(rows) > len(page):
            names = get_ordering_names(queryset)
            self.next_cursor = encode_cursor([getattr(page[-1], name) for name in names])
        return page

    def fetch_rows(self, queryset: QuerySet, row_count: int) -> list[Any]:
        return list(queryset[:row_count])

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next_cursor": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next_cursor"],
            "properties": {"results": schema, "next_cursor": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        limit_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_SIZE}
        return [
            {"name": "cursor", "in": "query", "schema": {"type": "string"}},
            {"name": "limit", "in": "query", "schema": limit_schema},
        ]
