import logging
from collections.abc import Sequence
from uuid import UUID

from pleatwise.catalog.images import load_material
from pleatwise.catalog.service import fetch_fabrics
from pleatwise.core.context import Context
from pleatwise.generations import lifecycle
from pleatwise.generations.models import FailureReason, Generation, GenerationStage
from pleatwise.generations.schemas import GenerationOutput, PreviewChoices
from pleatwise.generations.variants import PlannedVariant, plan_variants
from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.generator import ImageGenerator, NoWindowError, Variant
from pleatwise.imaging.photo import encode_jpeg
from pleatwise.media import files
from pleatwise.projects.analysis import load_or_analyze_scene, load_photo
from pleatwise.projects.edits import SceneEdits, apply_edits

logger = logging.getLogger(__name__)

SEED_RANGE = 2**31


def run_generation(context: Context, generator: ImageGenerator, generation_id: UUID) -> None:
    """Render a queued generation, or refund it. A repeated call changes nothing."""
    generation = lifecycle.claim_generation(context, generation_id)
    if generation is None:
        return
    try:
        _render_preview(context, generator, generation)
        return
    except NoWindowError:
        reason = FailureReason.NO_WINDOW
    except Exception:
        logger.exception("Generation failed", extra={"fields": {"generation_id": generation_id}})
        reason = FailureReason.GENERATION_FAILED
    lifecycle.fail_generation(context, generation.user_id, generation_id, reason)


def _render_preview(context: Context, generator: ImageGenerator, generation: Generation) -> None:
    project = generation.project
    choices = PreviewChoices.model_validate(generation)
    # The id is random, so regenerating draws new folds.
    plan = plan_variants(choices, first_seed=generation.id.int % SEED_RANGE)

    if project.scene_key is None:
        lifecycle.report_stage(context, generation, GenerationStage.ANALYZING)
    photo = load_photo(context, project)
    detected_scene = load_or_analyze_scene(context, generator, project, photo)
    scene = apply_edits(detected_scene, SceneEdits.model_validate(generation.edits))

    lifecycle.report_stage(context, generation, GenerationStage.RENDERING)
    variants = _load_variants(context, plan)
    images = generator.render_previews(photo, scene, choices.build_style(), variants)

    lifecycle.report_stage(context, generation, GenerationStage.SAVING)
    _save_outputs(context, generation, plan, images)


def _load_variants(context: Context, plan: Sequence[PlannedVariant]) -> list[Variant]:
    with context.database() as session:
        fabrics = fetch_fabrics(session, {variant.fabric_id for variant in plan})
    materials = {fabric.id: load_material(context.storage, fabric) for fabric in fabrics.values()}
    return [
        Variant(materials[variant.fabric_id], variant.opening_state, variant.seed)
        for variant in plan
    ]


def _save_outputs(
    context: Context,
    generation: Generation,
    plan: Sequence[PlannedVariant],
    images: Sequence[RgbImage],
) -> None:
    outputs, contents = [], {}
    for variant, image in zip(plan, images, strict=True):
        output = GenerationOutput(
            fabric_id=variant.fabric_id,
            opening_state=variant.opening_state,
            image_key=files.create_key(),
            thumbnail_key=files.create_key(),
        )
        outputs.append(output)
        contents[output.image_key] = encode_jpeg(image)
        contents[output.thumbnail_key] = encode_jpeg(image, files.THUMBNAIL_SIZE_PX)
    files.write_files(context, generation.user_id, contents)
    lifecycle.complete_generation(context, generation, outputs, contents.keys())
