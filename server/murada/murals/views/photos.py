from uuid import UUID

from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_signed_in_user, get_viewer
from murada.common.media import ImageUploadParser, build_jpeg_response
from murada.common.serializers import validate_input
from murada.common.views import FileView
from murada.murals.models import Photo
from murada.murals.selectors.detail import get_served_photo
from murada.murals.serializers.detail import PhotoUploadSerializer
from murada.murals.serializers.inputs import UploadPhotoSerializer
from murada.murals.services.photos import receive_photo

# A file never changes, but its mural can become private, so shared caches keep it for 5 minutes.
PUBLIC_CACHE_CONTROL = "public, max-age=86400, s-maxage=300"
PRIVATE_CACHE_CONTROL = "private, max-age=86400"


class PhotoUploadView(APIView):
    parser_classes = [ImageUploadParser]

    @extend_schema(
        operation_id="upload_photo",
        request=UploadPhotoSerializer,
        responses={201: PhotoUploadSerializer},
    )
    def post(self, request: Request, mural_id: UUID) -> Response:
        """Receives the file of a photo that the mural declares in `photo_ids`."""
        values = validate_input(UploadPhotoSerializer, request.data)
        photo = receive_photo(owner=get_signed_in_user(request), mural_id=mural_id, **values)
        return Response(PhotoUploadSerializer(photo).data, status.HTTP_201_CREATED)


class PhotoFileView(FileView):
    def get_storage_key(self, photo: Photo) -> str:
        return photo.storage_key

    @extend_schema(operation_id="get_photo", responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, photo_id: UUID) -> HttpResponseBase:
        photo = get_served_photo(photo_id=photo_id, viewer=get_viewer(request))
        storage_key = self.get_storage_key(photo)
        if photo.mural.is_visible_to_guests:
            return build_jpeg_response(storage_key, cache_control=PUBLIC_CACHE_CONTROL)
        response = build_jpeg_response(storage_key, cache_control=PRIVATE_CACHE_CONTROL)
        # The device's HTTP cache must not show one account's photo to the next.
        response["Vary"] = "Authorization"
        return response


@extend_schema_view(get=extend_schema(operation_id="get_thumbnail"))
class ThumbnailFileView(PhotoFileView):
    def get_storage_key(self, photo: Photo) -> str:
        return photo.thumbnail_key
