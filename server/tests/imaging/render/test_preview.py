from dataclasses import replace
from itertools import combinations

import numpy as np
import pytest

from pleatwise.imaging.generator import NoWindowError, Variant
from pleatwise.imaging.material import Opacity
from pleatwise.imaging.render.preview import render_previews
from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.style import HardwareFinish, Heading, Length, Mount, OpeningState
from tests.imaging.render.rooms import Room, create_solid, create_style, select_red_pixels


def find_lowest_cloth_row(preview):
    return np.flatnonzero(select_red_pixels(preview).any(axis=1)).max()


def test_scene_without_windows_raises_no_window_error():
    with pytest.raises(NoWindowError):
        Room(quads=()).render_preview(create_solid())


def test_photo_is_not_modified():
    room = Room()
    original = room.photo.copy()
    room.render_preview(create_solid())
    assert np.array_equal(room.photo, original)


def test_each_variant_equals_its_separate_render():
    room = Room()
    variants = [
        Variant(create_solid("#204060"), OpeningState.OPEN, seed=1),
        Variant(create_solid("#e0d0b0", Opacity.SHEER), OpeningState.CLOSED, seed=2),
    ]
    previews = render_previews(room.photo, room.scene, create_style(Heading.GROMMET), variants)
    for preview, variant in zip(previews, variants, strict=True):
        expected = room.render_preview(
            variant.material, Heading.GROMMET, variant.opening_state, variant.seed
        )
        assert np.array_equal(preview, expected)


@pytest.mark.parametrize("heading", [Heading.PINCH_PLEAT, Heading.FLAT])
def test_another_seed_visibly_changes_the_preview(heading):
    first, second = (
        Room().render_preview(create_solid(), heading, OpeningState.HALF_OPEN, seed).astype(int)
        for seed in (1, 2)
    )
    assert (np.abs(first - second).max(axis=2) > 20).sum() > 200


def test_headings_differ_from_each_other():
    previews = [Room().render_preview(create_solid(), heading).astype(int) for heading in Heading]
    for first, second in combinations(previews, 2):
        assert (np.abs(first - second).max(axis=2) > 20).sum() > 500


def test_hardware_finishes_differ_from_each_other():
    previews = [
        Room().render_preview(create_solid(), hardware_finish=finish).astype(int)
        for finish in HardwareFinish
    ]
    for first, second in combinations(previews, 2):
        assert (np.abs(first - second).max(axis=2) > 20).sum() > 200


@pytest.mark.parametrize("heading", Heading)
def test_pixels_away_from_the_treatment_equal_the_photo(heading):
    room = Room()
    room.photo = np.random.default_rng(0).integers(0, 256, room.photo.shape, np.uint8)
    is_changed = (room.render_preview(create_solid(), heading) != room.photo).any(axis=2)
    window = room.window
    reach = room.get_slices(window.left - 0.55, window.right + 0.55, -0.25, window.top + 0.45)
    assert is_changed[reach].any()
    is_changed[reach] = False
    assert not is_changed.any()


def test_glass_between_open_panels_equals_the_photo():
    room = Room()
    preview = room.render_preview(create_solid(), opening_state=OpeningState.OPEN)
    center = room.get_window_slices(margin=-0.4)
    assert np.array_equal(preview[center], room.photo[center])


def test_foreground_stays_in_front():
    room = Room()
    foreground = room.scene.foreground.copy()
    foreground[200:, 100:300] = 255
    room.scene = replace(room.scene, foreground=foreground)
    preview = room.render_preview(create_solid())
    assert np.array_equal(preview[200:, 100:300], room.photo[200:, 100:300])
    assert select_red_pixels(preview)[195:200, 180:300].all()


def test_hem_does_not_show_on_the_floor_in_front_of_furniture():
    room = Room()
    floor_row = room.get_slices(0, 1, 0, 0.1)[0].start
    foreground = room.scene.foreground.copy()
    foreground[260:floor_row, :240] = 255
    class_map = np.full(foreground.shape, SurfaceClass.WALL, np.uint8)
    class_map[floor_row:] = SurfaceClass.FLOOR
    room.scene = replace(room.scene, foreground=foreground, class_map=class_map)
    is_cloth = select_red_pixels(room.render_preview(create_solid()))
    assert not is_cloth[260:, :240].any()
    assert is_cloth[floor_row:, 240:].any()


@pytest.mark.parametrize("heading", Heading)
def test_opening_states_cover_increasing_shares_of_the_window(heading):
    room = Room()
    shares = [
        select_red_pixels(room.render_preview(create_solid(), heading, state))[
            room.get_window_slices(margin=-0.02)
        ].mean()
        for state in (OpeningState.OPEN, OpeningState.HALF_OPEN, OpeningState.CLOSED)
    ]
    assert 0 < shares[0] < 0.4 < shares[1] < 0.75 < 0.97 < shares[2]


def test_tied_back_panels_are_narrow_at_the_tie():
    room = Room()
    preview = room.render_preview(create_solid(), opening_state=OpeningState.TIED_BACK)
    widths = select_red_pixels(preview).sum(axis=1)
    widths = widths[widths > 0]
    assert widths[int(0.6 * len(widths))] < 0.3 * widths[int(0.1 * len(widths))]


@pytest.mark.parametrize(("heading", "z"), [(Heading.RIPPLE_FOLD, 0.1), (Heading.FLAT, 0.03)])
def test_lengths_end_at_the_sill_the_apron_and_the_floor(heading, z):
    room = Room()
    sill, apron, floor = (
        find_lowest_cloth_row(room.render_preview(create_solid(), heading, length=length))
        for length in (Length.SILL, Length.APRON, Length.FLOOR)
    )
    points = [(room.window.left, y, z) for y in (room.window.bottom, 0)]
    assert [sill, floor] == pytest.approx(room.project_points(points)[:, 1], abs=6)
    assert sill + 8 < apron < floor


@pytest.mark.parametrize("heading", Heading)
def test_inside_mount_stays_within_the_window(heading):
    room = Room()
    preview = room.render_preview(create_solid(), heading, mount=Mount.INSIDE, length=Length.SILL)
    is_cloth = select_red_pixels(preview)
    assert is_cloth[room.get_window_slices()].all()
    is_cloth[room.get_window_slices(margin=0.03)] = False
    assert not is_cloth.any()


def test_windows_on_two_walls_are_both_dressed():
    left = ((0.08, 0.15), (0.3, 0.27), (0.3, 0.56), (0.08, 0.6))
    right = ((0.7, 0.27), (0.92, 0.15), (0.92, 0.6), (0.7, 0.56))
    is_cloth = select_red_pixels(Room([left, right]).render_preview(create_solid(), Heading.FLAT))
    assert is_cloth[130:210, 60:130].all()
    assert is_cloth[130:210, 350:420].all()
