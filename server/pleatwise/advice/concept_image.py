"""Draws a room concept into the user's photo."""

from pleatwise.advice.direction.direction import Direction
from pleatwise.advice.results import RoomConcept
from pleatwise.imaging.arrays import RgbImage
from pleatwise.imaging.color import parse_hex_color
from pleatwise.imaging.generator import ImageGenerator, Variant
from pleatwise.imaging.material import Material
from pleatwise.imaging.scene.description import Scene
from pleatwise.imaging.style import OpeningState, Style, Treatment

OPENING_STATES = {Treatment.DRAPERY: OpeningState.OPEN, Treatment.ROMAN: OpeningState.HALF_OPEN}


def render_concept(
    generator: ImageGenerator,
    photo: RgbImage,
    scene: Scene,
    concept: RoomConcept,
    direction: Direction,
    material: Material,
) -> RgbImage:
    """The walls are repainted first, so that the cloth's shadows and sheers show the new paint."""
    style = Style(
        **concept.style.model_dump(exclude={"reason"}),
        hardware_finish=direction.hardware_finish,
        fullness=direction.look.fullness,
    )
    repainted = generator.repaint_walls(photo, scene, parse_hex_color(concept.wall.hex))
    variant = Variant(material, OPENING_STATES[style.treatment], seed=0)
    background = photo if repainted is None else repainted
    return generator.render_previews(background, scene, style, [variant])[0]
