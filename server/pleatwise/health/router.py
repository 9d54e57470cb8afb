from fastapi import APIRouter, Response, status

from pleatwise.core.http import AppContext
from pleatwise.health.service import HealthResponse, check_health

public_router = APIRouter(tags=["health"])


@public_router.get(
    "/health", responses={503: {"model": HealthResponse, "description": "A component is down."}}
)
def get_health(context: AppContext, response: Response) -> HealthResponse:
    health = check_health(context)
    if not (health.database and health.broker and health.scheduler):
        response.status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    return health
