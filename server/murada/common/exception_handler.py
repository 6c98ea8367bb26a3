from collections.abc import Iterator
from typing import Any

from django.core.exceptions import ObjectDoesNotExist
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from murada.common.errors import ApiError, build_error_body


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    # A selector's `get` raises ObjectDoesNotExist for a row that the viewer may not see.
    if isinstance(exception, Http404 | ObjectDoesNotExist):
        exception = exceptions.NotFound()
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, exceptions.APIException):
        response.data = _describe_exception(exception)
    return response


def _describe_exception(exception: exceptions.APIException) -> dict[str, Any]:
    if isinstance(exception, exceptions.ValidationError):
        return _describe_validation_error(exception)
    error = next(_iterate_errors(exception.detail))
    field = exception.field if isinstance(exception, ApiError) else None
    return build_error_body(error["code"], error["message"], {field: [error]} if field else None)


def _describe_validation_error(exception: exceptions.ValidationError) -> dict[str, Any]:
    detail = exception.detail
    details_by_field = detail if isinstance(detail, dict) else {"non_field_errors": detail}
    fields = {
        str(name): list(_iterate_errors(details)) for name, details in details_by_field.items()
    }
    message = " ".join(f"{name}: {errors[0]['message']}" for name, errors in fields.items())
    return build_error_body("invalid", message, fields)


def _iterate_errors(detail: Any) -> Iterator[dict[str, str]]:
    """Flattens DRF's nested lists and dicts of ErrorDetail."""
    if isinstance(detail, dict | list):
        for child in detail.values() if isinstance(detail, dict) else detail:
            yield from _iterate_errors(child)
    else:
        yield {"code": detail.code, "message": str(detail)}
