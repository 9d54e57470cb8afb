"""Draws a room concept into the user's photo.

The walls are repainted first, so that the cloth's shadows and sheers show the new paint.
"""

from collections.abc import Sequence

from pleatwise.advice.candidates import Candidate
from pleatwise.advice.concept import create_concept
from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.results import RoomConcept
from pleatwise.advice.wording import Writer
from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.color import parse_hex_color
from pleatwise.imaging.generator import ImageGenerator, Variant
from pleatwise.imaging.material import Material
from pleatwise.imaging.scene.description import Scene
from pleatwise.imaging.style import OpeningState, Style, Treatment

OPENING_STATES = {Treatment.DRAPERY: OpeningState.OPEN, Treatment.ROMAN: OpeningState.HALF_OPEN}


def create_concept_and_background(
    generator: ImageGenerator,
    photo: RgbImage,
    scene: Scene,
    writer: Writer,
    direction: Direction,
    candidates: Sequence[Candidate],
) -> tuple[RoomConcept, RgbImage]:
    """Return a concept and `photo` in its paint, or a concept for `photo` as it is."""
    concept = create_concept(writer, direction, candidates)
    repainted = generator.repaint_walls(photo, scene, parse_hex_color(concept.wall.hex))
    if repainted is not None:
        return concept, repainted
    unused_writer = Writer(writer.room, writer.is_professional)
    return create_concept(unused_writer, direction, candidates, is_repainted=False), photo


def render_treatment(
    generator: ImageGenerator,
    background: RgbImage,
    scene: Scene,
    concept: RoomConcept,
    direction: Direction,
    material: Material,
) -> RgbImage:
    style = Style(
        **concept.style.model_dump(exclude={"reason"}),
        hardware_finish=direction.hardware_finish,
        fullness=direction.look.fullness,
    )
    variant = Variant(material, OPENING_STATES[style.treatment], seed=0)
    return generator.render_previews(background, scene, style, [variant])[0]
