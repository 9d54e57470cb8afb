import logging
from uuid import UUID

from pleatwise.advice.errors import TooFewOptionsError
from pleatwise.core.context import Context
from pleatwise.generations import lifecycle
from pleatwise.generations.models import FailureReason, Generation, GenerationStage
from pleatwise.generations.production import PRODUCERS, Job, Product
from pleatwise.generations.schemas import GenerationOutput
from pleatwise.imaging.generator import ImageGenerator, NoWindowError
from pleatwise.imaging.photo import encode_jpeg
from pleatwise.media import files
from pleatwise.projects.analysis import load_or_analyze_scene, load_photo
from pleatwise.projects.edits import SceneEdits, apply_edits

logger = logging.getLogger(__name__)


def run_generation(context: Context, generator: ImageGenerator, generation_id: UUID) -> None:
    """Run a queued generation, or refund it. A repeated call changes nothing."""
    generation = lifecycle.claim_generation(context, generation_id)
    if generation is None:
        return
    try:
        _produce_outputs(context, generator, generation)
        return
    except NoWindowError:
        reason = FailureReason.NO_WINDOW
    except TooFewOptionsError:
        reason = FailureReason.NO_MATCHING_FABRICS
    except Exception:
        logger.exception("Generation failed", extra={"fields": {"generation_id": generation_id}})
        reason = FailureReason.GENERATION_FAILED
    lifecycle.fail_generation(context, generation.user_id, generation_id, reason)


def _produce_outputs(context: Context, generator: ImageGenerator, generation: Generation) -> None:
    project = generation.project
    if project.scene_key is None:
        lifecycle.report_stage(context, generation, GenerationStage.ANALYZING)
    photo = load_photo(context, project)
    detected_scene = load_or_analyze_scene(context, generator, project, photo)
    scene = apply_edits(detected_scene, SceneEdits.model_validate(generation.edits))

    lifecycle.report_stage(context, generation, GenerationStage.RENDERING)
    product = PRODUCERS[generation.kind](Job(context, generator, generation, photo, scene))

    lifecycle.report_stage(context, generation, GenerationStage.SAVING)
    _save_product(context, generation, product)


def _save_product(context: Context, generation: Generation, product: Product) -> None:
    outputs, contents = [], {}
    for picture in product.pictures:
        output = GenerationOutput(
            fabric_id=picture.fabric_id,
            opening_state=picture.opening_state,
            image_key=files.create_key(),
            thumbnail_key=files.create_key(),
        )
        outputs.append(output.model_dump())
        contents[output.image_key] = encode_jpeg(picture.image)
        contents[output.thumbnail_key] = encode_jpeg(picture.image, files.THUMBNAIL_SIZE_PX)
    if contents:
        files.write_files(context, generation.user_id, contents)
    columns = product.columns | {"outputs": outputs}
    lifecycle.complete_generation(context, generation, columns, contents.keys())
