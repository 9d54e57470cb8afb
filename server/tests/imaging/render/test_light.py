import numpy as np
import pytest

from pleatwise.imaging.color import compute_luminance, decode_srgb
from pleatwise.imaging.material import Opacity, Sheen
from pleatwise.imaging.style import Heading, OpeningState
from tests.imaging.render.rooms import Room, create_solid, select_red_pixels

IVORY = "#d8d0c0"
NIGHT_GLASS = (18, 22, 34)
DUSK_GLASS = (120, 140, 205)


def measure_luminance(pixels):
    return compute_luminance(decode_srgb(pixels)).mean()


def measure_glow(room, opacity):
    """Return the cloth's luminance in front of the glass, relative to that below the sill."""
    preview = room.render_preview(create_solid(IVORY, opacity))
    window = room.window
    below = room.get_slices(window.left + 0.15, window.right - 0.15, 0.3, window.bottom - 0.25)
    return measure_luminance(preview[room.get_window_slices()]) / measure_luminance(preview[below])


def test_light_filtering_fabric_glows_in_front_of_the_glass():
    assert measure_glow(Room(), Opacity.FILTERING) > 1.3


def test_blackout_fabric_does_not_glow():
    assert measure_glow(Room(), Opacity.BLACKOUT) < 1.12


@pytest.mark.parametrize("glass_color", [NIGHT_GLASS, DUSK_GLASS])
def test_night_photo_gives_no_glow(glass_color):
    assert measure_glow(Room(glass_color=glass_color), Opacity.FILTERING) < 1.12


def measure_view_contrast(opacity):
    """Return how much a small dark object outside changes each pixel of the closed drapery."""
    room, material = Room(), create_solid(IVORY, opacity)
    without_object = room.render_preview(material).astype(int)
    room.photo[160:163, 190:290] = 0
    return np.abs(room.render_preview(material) - without_object)[161, 190:290, 1]


def test_sheer_shows_the_view():
    assert measure_view_contrast(Opacity.SHEER).mean() > 20


def test_sheer_is_denser_in_its_folds():
    contrast = measure_view_contrast(Opacity.SHEER)
    assert np.percentile(contrast, 10) < 0.6 * np.percentile(contrast, 90)


def test_sheer_is_denser_in_its_hem():
    room = Room(wall_color=(200, 200, 200))
    preview = room.render_preview(create_solid("#101010", Opacity.SHEER), Heading.RIPPLE_FOLD)
    window = room.window
    hem, body = (
        measure_luminance(preview[room.get_slices(window.left, window.right, y, y + 0.03, z=0.1)])
        for y in (0.06, 0.4)
    )
    assert hem < 0.6 * body


def test_light_filtering_fabric_hides_the_view():
    assert measure_view_contrast(Opacity.FILTERING).mean() < 8


def test_cloth_is_darker_in_a_dim_room():
    bright, dim = (
        measure_luminance(room.render_preview(create_solid(IVORY))[room.get_window_slices()])
        for room in (Room(), Room(wall_color=(90, 90, 90)))
    )
    assert dim < 0.3 * bright


def test_cloth_takes_the_white_balance_of_the_room():
    room = Room(wall_color=(225, 200, 165))
    preview = room.render_preview(create_solid("#c0c0c0"))
    red, green, blue = preview[room.get_window_slices()].mean(axis=(0, 1))
    assert red > green + 8 > blue + 16


@pytest.mark.parametrize("side", [-1, 1])
def test_shadow_falls_away_from_the_brighter_side(side):
    room = Room()
    ramp = 1 + 0.15 * side * np.linspace(-1, 1, room.photo.shape[1])[:, None]
    room.photo = np.clip(room.photo * ramp, 0, 255).astype(np.uint8)
    preview = room.render_preview(create_solid(), Heading.FLAT)
    row = 160
    darkening = (1 - preview[row, :, 1] / room.photo[row, :, 1]) * ~select_red_pixels(preview)[row]
    left, right = (half.sum() for half in np.split(darkening, 2))
    assert side * (left - right) > 0


def test_cloth_casts_a_soft_shadow_on_the_wall():
    room = Room(scale=2)
    row = room.render_preview(create_solid(), opening_state=OpeningState.OPEN)[400]
    first_tinted_column = np.flatnonzero(row[:, 0] != row[:, 1])[0]
    wall = row[:first_tinted_column, 1].astype(int)
    assert wall[0] - wall[-1] > 8
    assert np.abs(np.diff(wall)).max() <= 6


def test_cloth_takes_the_grain_of_the_photo():
    def measure_grain(deviation):
        room = Room()
        noise = np.random.default_rng(0).normal(0, deviation, (*room.photo.shape[:2], 1))
        room.photo = np.clip(room.photo + noise, 0, 255).astype(np.uint8)
        cloth = room.render_preview(create_solid("#808080"))[room.get_window_slices()]
        return np.diff(cloth[..., 1].astype(int), axis=0).std()

    assert measure_grain(4) > 3 * measure_grain(0)


@pytest.mark.parametrize("sheen", [Sheen.SILK, Sheen.VELVET])
def test_sheen_changes_the_shading_of_folds(sheen):
    room = Room(scale=2)
    matte, glossy = (
        room.render_preview(create_solid(sheen=value))[room.get_window_slices()][..., 0].astype(int)
        for value in (Sheen.MATTE, sheen)
    )
    assert np.percentile(glossy - matte, 97) > 10
    assert np.percentile(glossy - matte, 3) < -10
