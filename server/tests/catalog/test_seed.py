import re
from functools import cache
from itertools import product

import cv2
import numpy as np
import pytest

from pleatwise.catalog.attributes import ColorFamily, Fiber, Motif, Pattern
from pleatwise.catalog.seed import TEXTURE_DIRECTORY, load_seed_fabrics, load_seed_texture
from pleatwise.imaging.color import decode_srgb, encode_srgb, parse_hex_color
from pleatwise.imaging.material import Opacity, Sheen
from pleatwise.imaging.photo import decode_image
from studio.fabrics.collection import load_recipes
from studio.fabrics.export import describe_fabric
from studio.fabrics.texture import generate_texture

FABRICS = load_seed_fabrics()
PRINTS = [fabric for fabric in FABRICS if fabric.pattern is Pattern.PRINT]
PLAINS = [fabric for fabric in FABRICS if fabric.pattern is not Pattern.PRINT]
FIRST_PAGE = FABRICS[:20]


def parametrize_fabrics(fabrics):
    return pytest.mark.parametrize("fabric", fabrics, ids=lambda fabric: fabric.id)


@cache
def load_texture(fabric_id):
    return decode_image(load_seed_texture(fabric_id))


def measure_difference(first, second):
    return cv2.absdiff(first, second).mean()


def test_catalog_has_at_least_120_fabrics():
    assert len(FABRICS) >= 120


def test_catalog_has_at_least_30_prints():
    assert len(PRINTS) >= 30


def test_every_color_family_comes_in_every_opacity():
    combinations = {(fabric.color_family, fabric.opacity) for fabric in FABRICS}
    assert combinations == set(product(ColorFamily, Opacity))


def test_every_fiber_is_represented():
    assert {fabric.fiber for fabric in FABRICS} == set(Fiber)


def test_every_motif_is_represented():
    assert {fabric.motif for fabric in PRINTS} == set(Motif)


@pytest.mark.parametrize("field", ["id", "name", "description"])
def test_field_is_unique(field):
    assert len({getattr(fabric, field) for fabric in FABRICS}) == len(FABRICS)


def test_ids_are_url_safe_slugs():
    assert all(re.fullmatch(r"[a-z]+(-[a-z]+)*", fabric.id) for fabric in FABRICS)


def test_first_page_shows_every_opacity_and_pattern_in_many_colors():
    assert {fabric.opacity for fabric in FIRST_PAGE} == set(Opacity)
    assert {fabric.pattern for fabric in FIRST_PAGE} == set(Pattern)
    assert len({fabric.color_family for fabric in FIRST_PAGE}) >= 9


def test_only_velvet_and_silk_have_sheen():
    sheens = {(fabric.fiber, fabric.sheen) for fabric in FABRICS}
    matte = {(fiber, Sheen.MATTE) for fiber in set(Fiber) - {Fiber.VELVET, Fiber.SILK}}
    assert sheens - matte == {(Fiber.VELVET, Sheen.VELVET), (Fiber.SILK, Sheen.SILK)}


def test_print_hex_is_one_of_its_colors():
    assert [fabric.id for fabric in PRINTS if fabric.hex not in fabric.print_colors] == []


def test_every_texture_file_belongs_to_a_fabric():
    assert {path.stem for path in TEXTURE_DIRECTORY.iterdir()} == {fabric.id for fabric in FABRICS}


def test_unknown_texture_raises():
    with pytest.raises(FileNotFoundError):
        load_seed_texture("unknown-fabric")


def test_manifest_matches_the_collection():
    assert [describe_fabric(recipe) for recipe in load_recipes()] == FABRICS


def test_generator_reproduces_the_bundled_texture():
    recipe = next(recipe for recipe in load_recipes() if recipe.id == "ink-check")
    assert measure_difference(generate_texture(recipe), load_texture(recipe.id)) < 6


@parametrize_fabrics(FABRICS)
def test_texels_are_square(fabric):
    height, width = load_texture(fabric.id).shape[:2]
    assert width / fabric.tile_width_m == pytest.approx(height / fabric.tile_height_m, rel=0.02)


@parametrize_fabrics(PLAINS)
def test_mean_color_in_linear_light_equals_hex(fabric):
    mean_color = encode_srgb(decode_srgb(load_texture(fabric.id)).mean(axis=(0, 1), dtype=float))
    assert mean_color.tolist() == pytest.approx(parse_hex_color(fabric.hex).tolist(), abs=2)


@parametrize_fabrics(PLAINS)
def test_plain_tile_has_no_blotch_that_would_reveal_the_repeat(fabric):
    block_means = cv2.resize(
        load_texture(fabric.id).mean(axis=2), (6, 6), interpolation=cv2.INTER_AREA
    )
    assert np.ptp(block_means) < 2.5


@parametrize_fabrics(FABRICS)
def test_tile_edges_join_as_smoothly_as_its_interior(fabric):
    texture = load_texture(fabric.id)
    for lines in (texture, texture.swapaxes(0, 1)):
        interior_steps = cv2.absdiff(lines[1:], lines[:-1]).mean(axis=(1, 2))
        assert measure_difference(lines[0], lines[-1]) <= 1.25 * interior_steps.max() + 1


@parametrize_fabrics(PRINTS)
def test_print_repeats_at_its_stated_size(fabric):
    repeat_size = np.array([fabric.repeat_width_m, fabric.repeat_height_m or fabric.tile_height_m])
    counts = np.array([fabric.tile_width_m, fabric.tile_height_m]) / repeat_size
    assert counts == pytest.approx(counts.round())

    size = (12 * counts.round()).astype(int).tolist()
    reduced = cv2.resize(load_texture(fabric.id), size, interpolation=cv2.INTER_AREA)
    assert measure_difference(reduced, np.roll(reduced, (12, 12), axis=(0, 1))) < 4
