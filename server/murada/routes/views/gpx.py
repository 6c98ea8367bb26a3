from uuid import UUID

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from django.utils.text import slugify
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from murada.accounts.viewer import get_viewer
from murada.common.views import FileView
from murada.routes.gpx import render_gpx
from murada.routes.selectors.details import get_route_detail

GPX_CONTENT_TYPE = "application/gpx+xml"


class RouteGpxView(FileView):
    @extend_schema(operation_id="export_route_gpx", responses={(200, GPX_CONTENT_TYPE): str})
    def get(self, request: Request, route_id: UUID) -> HttpResponse:
        """The stops as waypoints, and the line as a track."""
        detail = get_route_detail(route_id=route_id, viewer=get_viewer(request))
        filename = f"{slugify(detail.route.title) or 'route'}.gpx"
        return HttpResponse(
            render_gpx(detail),
            content_type=f"{GPX_CONTENT_TYPE}; charset=utf-8",
            headers={"Content-Disposition": content_disposition_header(True, filename)},
        )
