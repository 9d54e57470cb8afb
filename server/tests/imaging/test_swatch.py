import numpy as np
import pytest

from pleatwise.imaging.color import decode_srgb, encode_srgb
from pleatwise.imaging.material import Material, Opacity, Sheen
from pleatwise.imaging.swatch import render_swatch

TERRACOTTA = (184, 116, 85)


def create_solid(color, opacity=Opacity.BLACKOUT, sheen=Sheen.MATTE):
    return Material(np.full((16, 16, 3), color, np.uint8), 0.3, 0.3, opacity, sheen)


def create_stripe(repeat_m):
    texture = np.zeros((64, 64, 3), np.uint8)
    texture[:, 32:] = 255
    return Material(texture, repeat_m, repeat_m, Opacity.BLACKOUT)


def count_stripe_edges(swatch):
    return np.count_nonzero(np.diff(swatch[len(swatch) // 2, :, 0] > 128))


@pytest.mark.parametrize("size_px", [16, 301])
def test_swatch_is_a_square_of_the_requested_size(size_px):
    swatch = render_swatch(create_solid(TERRACOTTA), size_px)
    assert (swatch.shape, swatch.dtype) == ((size_px, size_px, 3), np.uint8)


@pytest.mark.parametrize("sheen", Sheen)
@pytest.mark.parametrize("color", [TERRACOTTA, (35, 34, 37), (238, 235, 227)])
def test_shading_preserves_the_mean_color(color, sheen):
    swatch = render_swatch(create_solid(color, sheen=sheen), 96)
    mean_color = encode_srgb(decode_srgb(swatch).mean(axis=(0, 1)))
    assert mean_color.tolist() == pytest.approx(color, abs=2)


def test_folds_shade_a_flat_color():
    assert np.ptp(render_swatch(create_solid(TERRACOTTA), 96)[..., 0]) > 20


@pytest.mark.parametrize("sheen", [Sheen.SILK, Sheen.VELVET])
def test_sheen_has_brighter_highlights_than_matte(sheen):
    matte = render_swatch(create_solid(TERRACOTTA), 96)
    lustrous = render_swatch(create_solid(TERRACOTTA, sheen=sheen), 96)
    assert lustrous.max() > matte.max() + 10


def test_sheer_lets_light_through():
    opaque = render_swatch(create_solid(TERRACOTTA), 96)
    sheer = render_swatch(create_solid(TERRACOTTA, Opacity.SHEER), 96)
    assert sheer.mean() > opaque.mean() + 10


def test_halving_the_repeat_doubles_the_stripes():
    wide = count_stripe_edges(render_swatch(create_stripe(0.06), 200))
    narrow = count_stripe_edges(render_swatch(create_stripe(0.03), 200))
    assert narrow / wide == pytest.approx(2, abs=0.25)


def test_pattern_finer_than_a_pixel_averages_out():
    swatch = render_swatch(create_stripe(0.0005), 64)
    assert swatch.min() > 128
