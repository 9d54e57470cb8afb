from fastapi import APIRouter

from pleatwise.accounts.dependencies import CurrentUserId
from pleatwise.core.error_responses import describe_errors
from pleatwise.core.http import AppContext
from pleatwise.projects.errors import AnalysisMissingError, ProjectNotFoundError
from pleatwise.recommendations import service
from pleatwise.recommendations.errors import RecommendationLimitError
from pleatwise.recommendations.schemas import (
    DirectionRequest,
    InterpretationResponse,
    RecommendationRequest,
    RecommendationResponse,
)

router = APIRouter(tags=["recommendations"])


@router.post(
    "/recommend",
    responses=describe_errors(ProjectNotFoundError, AnalysisMissingError, RecommendationLimitError),
)
def create_recommendation(
    context: AppContext, user_id: CurrentUserId, body: RecommendationRequest
) -> RecommendationResponse:
    """Free, 20 per UTC day. After a 409 the photo is being analyzed: repeat the request."""
    return service.create_recommendation(context, user_id, body)


@router.post("/directions/interpret")
def interpret_direction(context: AppContext, body: DirectionRequest) -> InterpretationResponse:
    """Says what a design direction is understood to mean. It costs nothing and stores nothing."""
    return service.interpret_direction(context, body)
