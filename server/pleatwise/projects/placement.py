"""Shows for free where a treatment will hang."""

from base64 import b64encode
from datetime import timedelta
from io import BytesIO
from uuid import UUID

from PIL import Image

from pleatwise.core.context import Context
from pleatwise.core.rate_limits import RateLimit
from pleatwise.imaging.arrays import Mask
from pleatwise.imaging.render.silhouette import draw_silhouette, trace_contour
from pleatwise.imaging.scene.floor_line import find_floor_line
from pleatwise.projects.analysis import load_photo, load_scene
from pleatwise.projects.edits import SceneEdits, apply_edits
from pleatwise.projects.errors import AnalysisMissingError
from pleatwise.projects.schemas import FloorLineResponse, PlacementRequest, PlacementResponse
from pleatwise.projects.service import fetch_owned_project

PLACEMENTS_PER_USER = RateLimit("placements_per_user", 120, timedelta(minutes=1))
MASK_LONG_SIDE_PX = 1024


def compute_placement(
    context: Context, user_id: UUID, project_id: UUID, request: PlacementRequest
) -> PlacementResponse:
    PLACEMENTS_PER_USER.record_hit(context, str(user_id))
    with context.database() as session:
        project = fetch_owned_project(session, user_id, project_id)
    if project.scene_key is None:
        raise AnalysisMissingError
    edits = request.edits or SceneEdits.model_validate(project.edits)
    scene = apply_edits(load_scene(context, project.scene_key), edits)
    photo = load_photo(context, project)
    silhouette = draw_silhouette(photo, scene, request.build_style(), request.opening_state)
    old_curtains, floor_line = silhouette.old_curtains, find_floor_line(scene)
    return PlacementResponse(
        silhouette=_encode_mask(silhouette.treatment),
        contour=_encode_mask(trace_contour(silhouette.treatment)),
        old_curtains=_encode_mask(old_curtains) if old_curtains.any() else None,
        foreground=_encode_mask(scene.foreground),
        floor_line=None if floor_line is None else FloorLineResponse.model_validate(floor_line),
    )


def _encode_mask(mask: Mask) -> str:
    alpha = Image.fromarray(mask)
    alpha.thumbnail((MASK_LONG_SIDE_PX, MASK_LONG_SIDE_PX), Image.Resampling.BOX)
    buffer = BytesIO()
    Image.merge("LA", (Image.new("L", alpha.size), alpha)).save(buffer, "PNG", compress_level=3)
    return f"data:image/png;base64,{b64encode(buffer.getvalue()).decode()}"
