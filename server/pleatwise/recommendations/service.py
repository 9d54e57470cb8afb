from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import func, null

from pleatwise.accounts.locking import lock_active_user
from pleatwise.advice.direction.matching import is_fabric_allowed
from pleatwise.advice.direction.parsing import parse_direction
from pleatwise.advice.recommender import recommend_fabrics
from pleatwise.advice.results import Recommendation
from pleatwise.core.context import Context
from pleatwise.core.errors import RateLimitedError
from pleatwise.core.rate_limits import RateLimit
from pleatwise.generations.advising import create_writer, load_candidates
from pleatwise.generations.models import Generation, GenerationKind, GenerationStatus
from pleatwise.projects.analysis import load_scene
from pleatwise.projects.edits import SceneEdits, apply_edits
from pleatwise.projects.errors import AnalysisMissingError
from pleatwise.projects.service import fetch_owned_project, retry_failed_analysis
from pleatwise.recommendations.errors import RecommendationLimitError
from pleatwise.recommendations.schemas import (
    DirectionRequest,
    InterpretationResponse,
    RecommendationRequest,
    RecommendationResponse,
    RecommendedFabric,
    TermResponse,
)

MAX_DAILY_COUNT = 20


def interpret_direction(context: Context, request: DirectionRequest) -> InterpretationResponse:
    direction = parse_direction(request.direction)
    candidates = load_candidates(context)
    return InterpretationResponse(
        terms=[
            TermResponse(kind=term.kind, label=term.label, is_excluded=term in direction.excluded)
            for term in (*direction.preferred, *direction.wall_colors, *direction.excluded)
        ],
        hardware_finish=direction.hardware_finish,
        matching_fabric_count=sum(is_fabric_allowed(direction, it) for it in candidates),
    )


def create_recommendation(
    context: Context, user_id: UUID, request: RecommendationRequest
) -> RecommendationResponse:
    """A request that finds the photo unanalyzed does not count toward the day's limit."""
    with context.database() as session:
        project = fetch_owned_project(session, user_id, request.project_id)
    if project.scene_key is None:
        retry_failed_analysis(context, project.id)
        raise AnalysisMissingError
    _count_request(context, user_id)

    edits = SceneEdits.model_validate(project.edits)
    scene = apply_edits(load_scene(context, project.scene_key), edits)
    candidates = load_candidates(context)
    recommendation = recommend_fabrics(
        create_writer(context, project, scene), parse_direction(request.direction), candidates
    )
    _store_recommendation(context, user_id, request, recommendation)
    fabrics = {candidate.fabric.id: candidate.fabric for candidate in candidates}
    return RecommendationResponse(
        fabrics=[
            RecommendedFabric(fabric=fabrics[suggestion.fabric_id], reason=suggestion.reason)
            for suggestion in recommendation.fabrics
        ],
        style=recommendation.style,
    )


def _count_request(context: Context, user_id: UUID) -> None:
    """The count is not that of the stored rows, which are deleted with their photo."""
    now = datetime.now(UTC)
    reset_time = datetime.combine(now.date() + timedelta(days=1), time(), UTC)
    limit = RateLimit("recommendations_per_day", MAX_DAILY_COUNT, reset_time - now)
    try:
        limit.record_hit(context, f"{user_id} {now.date()}")
    except RateLimitedError as error:
        raise RecommendationLimitError(MAX_DAILY_COUNT, now, reset_time) from error


def _store_recommendation(
    context: Context, user_id: UUID, request: RecommendationRequest, recommendation: Recommendation
) -> None:
    with context.database.begin() as session:
        lock_active_user(session, user_id)
        generation = Generation(
            **recommendation.style.model_dump(exclude={"reason"}),
            user_id=user_id,
            project=fetch_owned_project(session, user_id, request.project_id),
            kind=GenerationKind.RECOMMEND,
            fabric_ids=[suggestion.fabric_id for suggestion in recommendation.fabrics],
            direction=request.direction or None,
            cost=0,
            status=GenerationStatus.SUCCEEDED,
            stage=null(),
            output_text=recommendation.model_dump_json(by_alias=True),
            finished_at=func.now(),
        )
        session.add(generation)
