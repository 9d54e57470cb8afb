"""Produces the result of each paid kind of generation from its photo and scene."""

from collections.abc import Callable, Collection
from dataclasses import dataclass, field
from typing import Any

from pleatwise.advice.concept_image import (
    OPENING_STATES,
    create_concept_and_background,
    render_treatment,
)
from pleatwise.advice.direction.parsing import parse_direction
from pleatwise.advice.results import COLOR_SCHEMES
from pleatwise.advice.schemes import create_schemes
from pleatwise.catalog.images import load_material
from pleatwise.catalog.service import fetch_fabrics
from pleatwise.core.context import Context
from pleatwise.generations.advising import create_writer, load_candidates
from pleatwise.generations.models import Generation, GenerationKind
from pleatwise.generations.schemas import PreviewChoices
from pleatwise.generations.variants import plan_variants
from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.generator import ImageGenerator, NoWindowError, Variant
from pleatwise.imaging.material import Material
from pleatwise.imaging.scene.description import Scene
from pleatwise.imaging.style import OpeningState

SEED_RANGE = 2**31


@dataclass(frozen=True, eq=False)
class Job:
    context: Context
    generator: ImageGenerator
    generation: Generation
    photo: RgbImage
    scene: Scene


@dataclass(frozen=True, eq=False)
class Picture:
    image: RgbImage
    fabric_id: str
    opening_state: OpeningState


@dataclass(frozen=True, eq=False)
class Product:
    """`columns` are values for the generation's row, which the request left open."""

    pictures: list[Picture] = field(default_factory=list)
    columns: dict[str, Any] = field(default_factory=dict)


def produce_preview(job: Job) -> Product:
    choices = PreviewChoices.model_validate(job.generation)
    # The id is random, so regenerating draws new folds.
    plan = plan_variants(choices, first_seed=job.generation.id.int % SEED_RANGE)
    materials = _load_materials(job.context, {variant.fabric_id for variant in plan})
    variants = [
        Variant(materials[variant.fabric_id], variant.opening_state, variant.seed)
        for variant in plan
    ]
    images = job.generator.render_previews(job.photo, job.scene, choices.build_style(), variants)
    return Product(
        [
            Picture(image, variant.fabric_id, variant.opening_state)
            for variant, image in zip(plan, images, strict=True)
        ]
    )


def produce_schemes(job: Job) -> Product:
    if not job.scene.windows:
        raise NoWindowError("scene.windows is empty")
    writer = create_writer(job.context, job.generation.project, job.scene)
    direction = parse_direction(job.generation.direction)
    schemes = create_schemes(writer, direction, load_candidates(job.context))
    fabric_ids = dict.fromkeys(fabric_id for scheme in schemes for fabric_id in scheme.fabric_ids)
    output_text = COLOR_SCHEMES.dump_json(schemes, by_alias=True).decode()
    return Product(columns={"fabric_ids": list(fabric_ids), "output_text": output_text})


def produce_concept(job: Job) -> Product:
    writer = create_writer(job.context, job.generation.project, job.scene)
    direction = parse_direction(job.generation.direction)
    concept, background = create_concept_and_background(
        job.generator, job.photo, job.scene, writer, direction, load_candidates(job.context)
    )
    fabric_id = concept.fabric.fabric_id
    material = _load_materials(job.context, [fabric_id])[fabric_id]
    image = render_treatment(job.generator, background, job.scene, concept, direction, material)
    opening_state = OPENING_STATES[concept.style.treatment]
    columns = {
        **concept.style.model_dump(exclude={"reason"}),
        "opening_state": opening_state,
        "hardware_finish": direction.hardware_finish,
        "fabric_ids": [fabric_id],
        "output_text": concept.model_dump_json(by_alias=True),
    }
    return Product([Picture(image, fabric_id, opening_state)], columns)


PRODUCERS: dict[GenerationKind, Callable[[Job], Product]] = {
    GenerationKind.PREVIEW: produce_preview,
    GenerationKind.SCHEME: produce_schemes,
    GenerationKind.CONCEPT: produce_concept,
}


def _load_materials(context: Context, fabric_ids: Collection[str]) -> dict[str, Material]:
    with context.database() as session:
        fabrics = fetch_fabrics(session, fabric_ids)
    return {fabric.id: load_material(context.storage, fabric) for fabric in fabrics.values()}
