"""A preview shows a fabric's true color and the true size of its print."""

import cv2
import numpy as np
import pytest
from skimage.color import deltaE_ciede2000, rgb2lab

from pleatwise.catalog.attributes import Pattern
from pleatwise.catalog.seed import load_seed_fabrics, load_seed_texture
from pleatwise.imaging.color import parse_hex_color
from pleatwise.imaging.generator import Variant
from pleatwise.imaging.material import Material, Opacity
from pleatwise.imaging.photo import decode_image
from pleatwise.imaging.render.panel import build_panel
from pleatwise.imaging.render.placement import SHADE_WALL_DISTANCE, Span
from pleatwise.imaging.render.tailoring import Tailoring
from pleatwise.imaging.style import HEADINGS_BY_TREATMENT, Heading, OpeningState, Treatment
from tests.imaging.render.rooms import Room, create_solid, create_style

MAX_COLOR_DIFFERENCE = 3
MAX_REPEAT_ERROR = 0.05
LIT_FACE_PERCENTILES = (70, 95)
REPEAT_M = 0.16
DRAPERY_HEADINGS = HEADINGS_BY_TREATMENT[Treatment.DRAPERY]
PLAIN_BLACKOUT_FABRICS = [
    fabric
    for fabric in load_seed_fabrics()
    if fabric.opacity is Opacity.BLACKOUT and fabric.pattern is Pattern.SOLID
]


def measure_color_difference(fabric, heading, room):
    """Return the CIEDE2000 distance from the catalog color to the lightest part of the cloth."""
    texture = decode_image(load_seed_texture(fabric.id))
    material = Material(
        texture, fabric.tile_width_m, fabric.tile_height_m, fabric.opacity, fabric.sheen
    )
    cloth = room.render_preview(material, heading)[room.get_window_slices()]
    colors = rgb2lab(cloth).reshape(-1, 3)
    lower, upper = np.percentile(colors[:, 0], LIT_FACE_PERCENTILES)
    lit_face = colors[(colors[:, 0] >= lower) & (colors[:, 0] <= upper)].mean(axis=0)
    return deltaE_ciede2000(lit_face, rgb2lab(parse_hex_color(fabric.hex)))


def create_stripes(axis):
    """Return a fabric whose brightness has one period per `REPEAT_M` along an image axis."""
    wave = 128 + 100 * np.sin(np.linspace(0, 2 * np.pi, 64, endpoint=False))
    texture = np.broadcast_to(np.expand_dims(wave, (1 - axis, 2)), (64, 64, 3))
    return Material(texture.astype(np.uint8), REPEAT_M, REPEAT_M, Opacity.BLACKOUT)


def measure_period_px(profile):
    spectrum = np.abs(np.fft.rfft((profile - profile.mean()) * np.hanning(len(profile)), 16384))
    return 16384 / spectrum.argmax()


def build_pair(heading, opening_state):
    variant = Variant(create_solid(), opening_state, seed=0)
    tailoring = Tailoring(create_style(heading), variant, 1.0, np.random.default_rng(0))
    span = Span(0, 2, 0, 2.3, 0.1)
    return [build_panel(span, is_left, tailoring).cloths[0] for is_left in (True, False)]


@pytest.mark.parametrize("heading", Heading)
@pytest.mark.parametrize("fabric", PLAIN_BLACKOUT_FABRICS, ids=lambda fabric: fabric.id)
def test_lit_face_matches_the_catalog_color(fabric, heading):
    assert measure_color_difference(fabric, heading, Room()) <= MAX_COLOR_DIFFERENCE


@pytest.mark.parametrize(
    ("heading", "axis", "z"),
    [
        (Heading.FLAT, 0, SHADE_WALL_DISTANCE),
        (Heading.FLAT, 1, SHADE_WALL_DISTANCE),
        (Heading.PINCH_PLEAT, 0, 0.1),
    ],
)
def test_print_has_its_true_repeat(heading, axis, z):
    room = Room(scale=2)
    cloth = room.render_preview(create_stripes(axis), heading)[room.get_window_slices(margin=0)]
    profile = cv2.cvtColor(cloth, cv2.COLOR_RGB2GRAY).mean(axis=1 - axis)
    start, end = room.project_points([(0, 1, z), (0, 1 + REPEAT_M, z)])
    expected = np.linalg.norm(end - start)
    assert measure_period_px(profile) == pytest.approx(expected, rel=MAX_REPEAT_ERROR)


@pytest.mark.parametrize("opening_state", [OpeningState.OPEN, OpeningState.CLOSED])
@pytest.mark.parametrize("heading", DRAPERY_HEADINGS)
def test_print_keeps_its_width_along_the_folds(heading, opening_state):
    for panel in build_pair(heading, opening_state):
        arc_length = np.linalg.norm(np.diff(panel.positions, axis=2), axis=0).sum(axis=1)
        print_width = np.ptp(panel.fabric_coordinates[0], axis=1)
        body = panel.fabric_coordinates[1, :, 0] > 0.5
        assert np.median(print_width[body] / arc_length[body]) == pytest.approx(
            1, rel=MAX_REPEAT_ERROR
        )


@pytest.mark.parametrize("heading", DRAPERY_HEADINGS)
def test_print_matches_where_the_panels_meet(heading):
    left, right = build_pair(heading, OpeningState.CLOSED)
    assert np.allclose(
        left.fabric_coordinates[..., -1], right.fabric_coordinates[..., 0], atol=1e-4
    )
