"""The API's one error shape: `{code, message, fields}`. The app translates each `code`."""

from typing import Any

from rest_framework import exceptions


class ApiError(exceptions.APIException):
    """A refusal with a stable code. `field` names the request field that caused it."""

    def __init__(
        self, code: str, message: str, *, status_code: int = 400, field: str | None = None
    ) -> None:
        super().__init__(message, code)
        self.status_code = status_code
        self.field = field


def build_error_body(
    code: str, message: str, fields: dict[str, list[dict[str, str]]] | None = None
) -> dict[str, Any]:
    return {"code": code, "message": message, "fields": fields or {}}
