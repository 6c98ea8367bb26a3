import logging
from typing import TYPE_CHECKING

from redis import RedisError
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import UserRateThrottle

if TYPE_CHECKING:
    # rest_framework.views imports this module through the settings.
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class WriteThrottle(UserRateThrottle):
    """Limits unsafe methods by user, or by IP address for a guest. Subclasses set `scope`."""

    scope = "write"

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if request.method in SAFE_METHODS:
            return True
        try:
            return super().allow_request(request, view)
        except RedisError:
            # The counters live in Redis, and its outage must not refuse writes.
            logger.warning("Redis is unavailable; throttle scope %s is not enforced.", self.scope)
            return True
