from typing import Any

from drf_spectacular.openapi import AutoSchema

from murada.common.serializers import ErrorBodySerializer


class ApiSchema(AutoSchema):
    """Adds the error shape to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_component = self.resolve_serializer(ErrorBodySerializer, "response")
            operation["responses"]["4XX"] = {
                "description": "The request was refused.",
                "content": {"application/json": {"schema": error_component.ref}},
            }
        return operation
