from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_signed_in_user, get_viewer
from murada.common.geometry import Position
from murada.common.serializers import validate_input
from murada.murals.selectors.detail import get_mural
from murada.murals.selectors.proximity import list_possible_duplicates
from murada.murals.serializers.detail import DuplicateListSerializer, MuralDetailSerializer
from murada.murals.serializers.inputs import (
    CreateMuralSerializer,
    DuplicateQuerySerializer,
    UpdateMuralSerializer,
)
from murada.murals.services.credits import remove_credit
from murada.murals.services.murals import create_mural, delete_mural, update_mural


def build_detail_response(request: Request, mural_id: UUID, status_code: int = 200) -> Response:
    mural = get_mural(mural_id=mural_id, viewer=get_viewer(request))
    return Response(MuralDetailSerializer(mural, context={"request": request}).data, status_code)


class MuralCollectionView(GenericAPIView):
    @extend_schema(
        operation_id="create_mural",
        request=CreateMuralSerializer,
        responses={200: MuralDetailSerializer, 201: MuralDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        """Declares a mural, which is published once every photo in `photo_ids` is processed."""
        values = validate_input(CreateMuralSerializer, request.data)
        mural, is_new = create_mural(owner=get_signed_in_user(request), **values)
        status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
        return build_detail_response(request, mural.id, status_code)


class MuralView(APIView):
    @extend_schema(operation_id="get_mural", responses=MuralDetailSerializer)
    def get(self, request: Request, mural_id: UUID) -> Response:
        return build_detail_response(request, mural_id)

    @extend_schema(
        operation_id="update_mural", request=UpdateMuralSerializer, responses=MuralDetailSerializer
    )
    def patch(self, request: Request, mural_id: UUID) -> Response:
        values = validate_input(UpdateMuralSerializer, request.data)
        update_mural(owner=get_signed_in_user(request), mural_id=mural_id, **values)
        return build_detail_response(request, mural_id)

    @extend_schema(operation_id="delete_mural", responses={204: None})
    def delete(self, request: Request, mural_id: UUID) -> Response:
        delete_mural(owner=get_signed_in_user(request), mural_id=mural_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CreditView(APIView):
    @extend_schema(operation_id="remove_credit", responses={204: None})
    def delete(self, request: Request, mural_id: UUID) -> Response:
        """Lets the linked artist remove their credit."""
        remove_credit(artist=get_signed_in_user(request), mural_id=mural_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DuplicatesView(APIView):
    @extend_schema(
        operation_id="find_duplicates",
        parameters=[DuplicateQuerySerializer],
        responses=DuplicateListSerializer,
    )
    def get(self, request: Request) -> Response:
        """Lists up to three murals within 15 m that have a similar title, nearest first."""
        query = validate_input(DuplicateQuerySerializer, request.query_params)
        murals = list_possible_duplicates(
            viewer=get_viewer(request),
            position=Position(query["lat"], query["lng"]),
            title=query["title"],
        )
        body = DuplicateListSerializer({"results": murals}, context={"request": request})
        return Response(body.data)
