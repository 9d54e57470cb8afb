from typing import Annotated

from fastapi import APIRouter, Query, Response

from pleatwise.catalog import service
from pleatwise.catalog.description import FabricId, FabricResponse, SwatchSize
from pleatwise.catalog.errors import FabricNotFoundError
from pleatwise.catalog.models import Fabric
from pleatwise.catalog.schemas import FabricPage, FabricQuery
from pleatwise.core.error_responses import describe_content, describe_errors
from pleatwise.core.http import JPEG_MEDIA_TYPE, AppContext

SWATCH_HEADERS = {"Cache-Control": "public, max-age=2592000, immutable"}

router = APIRouter(prefix="/fabrics", tags=["catalog"])
public_router = APIRouter(prefix="/fabrics", tags=["catalog"])


@router.get("")
def list_fabrics(context: AppContext, query: Annotated[FabricQuery, Query()]) -> FabricPage:
    return service.list_fabrics(context, query)


@router.get(
    "/{fabric_id}", response_model=FabricResponse, responses=describe_errors(FabricNotFoundError)
)
def get_fabric(context: AppContext, fabric_id: FabricId) -> Fabric:
    return service.get_fabric(context, fabric_id)


@public_router.get(
    "/{fabric_id}/swatches/{size}",
    response_class=Response,
    responses=describe_content(JPEG_MEDIA_TYPE) | describe_errors(FabricNotFoundError),
)
def get_swatch(context: AppContext, fabric_id: FabricId, size: SwatchSize) -> Response:
    swatch = service.get_swatch(context, fabric_id, size)
    return Response(swatch, headers=SWATCH_HEADERS, media_type=JPEG_MEDIA_TYPE)
