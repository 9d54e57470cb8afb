"""Scores a fabric for a room, whatever idea it serves: its cloth, its pattern and its undertone."""

from pleatwise.advice.candidates import Candidate
from pleatwise.advice.color import measure_hue_distance
from pleatwise.advice.color_names import NEUTRAL_FAMILIES, Tone, get_family
from pleatwise.advice.room.profile import RoomProfile
from pleatwise.catalog.attributes import ColorFamily, Fiber, Pattern
from pleatwise.imaging.material import Opacity
from pleatwise.imaging.style import Treatment

CLASH_HUE_RANGE = (35, 130)
CLASH_PENALTY = 0.35
UNDERTONE_WEIGHT = 0.012
LARGE_WINDOW_WIDTH_M = 2.1
SMALL_WINDOW_WIDTH_M = 1.25


def list_tag_weights(room: RoomProfile, treatment: Treatment) -> list[tuple[str, float]]:
    """Return the fabric tags that `room` and `treatment` favor or penalize."""
    width = room.window.width if room.window else None
    rules: list[tuple[bool, dict[str, float]]] = [
        (room.is_busy, {Pattern.PRINT: -0.3, Pattern.SOLID: 0.06}),
        (room.is_calm, {Pattern.TEXTURED: 0.08}),
        (room.is_dim, {Tone.DARK: -0.25, Opacity.BLACKOUT: -0.08}),
        # Sun weakens silk.
        (room.is_bright, {Fiber.SILK: -0.1, Opacity.FILTERING: 0.06}),
        # A shade needs cloth that holds a fold and stacks flat.
        (
            treatment is Treatment.ROMAN,
            {Opacity.SHEER: -0.15, Fiber.VELVET: -0.3, Fiber.BOUCLE: -0.2, Fiber.COTTON: 0.06},
        ),
        # Wide panels of thick cloth cover much of the glass when open.
        (
            (width or 0) > LARGE_WINDOW_WIDTH_M,
            {Opacity.SHEER: 0.12, Fiber.VELVET: -0.08, Fiber.WOOL: -0.08, Fiber.BOUCLE: -0.12},
        ),
        # A small window needs cloth with body, and can take a strong color.
        (
            width is not None and width < SMALL_WINDOW_WIDTH_M,
            {Opacity.SHEER: -0.08, Tone.VIVID: 0.08},
        ),
    ]
    return [item for is_met, weights in rules if is_met for item in weights.items()]


def score_color(room: RoomProfile, candidate: Candidate) -> float:
    """A neutral must share the room's undertone. A vivid hue clashes with one that is neither its
    neighbor nor its opposite. A print's colored ground brings in a color that no idea chose.
    """
    color = candidate.color
    if Tone.NEUTRAL in candidate.tags:
        return UNDERTONE_WEIGHT * (color.warmth - 8) * (2 * room.warmth - 1)
    is_clashing = Tone.VIVID in candidate.tags and any(
        get_family(feature.color) is not ColorFamily.BROWN
        and CLASH_HUE_RANGE[0]
        < measure_hue_distance(feature.color.hue, color.hue)
        < CLASH_HUE_RANGE[1]
        for feature in room.colored_features[:2]
    )
    ground_family = get_family(candidate.ground)
    has_other_ground = ground_family not in (*NEUTRAL_FAMILIES, get_family(color))
    return -CLASH_PENALTY * (is_clashing + has_other_ground)
