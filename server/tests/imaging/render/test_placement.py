from dataclasses import replace

import numpy as np
import pytest
from scipy.spatial.transform import Rotation

from pleatwise.imaging.generator import Variant
from pleatwise.imaging.render.drapery import build_drapery
from pleatwise.imaging.render.mesh import concatenate_vertices
from pleatwise.imaging.render.placement import OLD_ROD_DROP, place_rods, place_shades
from pleatwise.imaging.render.tailoring import Tailoring
from pleatwise.imaging.render.wall_limits import limit_walls
from pleatwise.imaging.scene.wall import Wall, WindowBounds
from pleatwise.imaging.style import HEADINGS_BY_TREATMENT, Heading, OpeningState, Treatment
from tests.imaging.render.rooms import create_solid, create_style

DRAPERY = create_style(Heading.PINCH_PLEAT)


def create_wall(*left_edges, **limits):
    windows = tuple(WindowBounds(left, left + 1, 0.8, 2.1) for left in left_edges)
    return Wall(np.eye(3, 4), windows, **limits)


def build_vertices(wall, heading):
    style = create_style(heading)
    variant = Variant(create_solid(), OpeningState.OPEN, seed=0)
    tailoring = Tailoring(style, variant, 2.0, np.random.default_rng(0))
    assembly = build_drapery(place_rods(wall, style, None), tailoring)
    return concatenate_vertices([surface.positions for surface in assembly.surfaces])


def test_adjoining_windows_share_one_pair_of_panels():
    (rod,) = place_rods(create_wall(0, 1.1), DRAPERY, None)
    assert len(rod.pairs) == 1


def test_neighboring_windows_share_a_rod_with_a_pair_each():
    (rod,) = place_rods(create_wall(0, 1.7), DRAPERY, None)
    assert len(rod.pairs) == 2


def test_distant_windows_get_separate_rods():
    assert len(place_rods(create_wall(0, 3), DRAPERY, None)) == 2


def test_adjoining_windows_get_shades_that_do_not_overlap():
    first, second = place_shades(create_wall(0, 1.04), create_style(Heading.FLAT))
    assert first.right < second.left


@pytest.mark.parametrize("heading", HEADINGS_BY_TREATMENT[Treatment.DRAPERY])
def test_drapery_stays_under_the_ceiling(heading):
    assert build_vertices(create_wall(0, ceiling_height=2.2), heading)[1].max() <= 2.2


@pytest.mark.parametrize("corner_distance", [0.05, 0.25])
@pytest.mark.parametrize("heading", HEADINGS_BY_TREATMENT[Treatment.DRAPERY])
def test_drapery_stays_off_the_next_wall(heading, corner_distance):
    wall = create_wall(0, left_limit=-corner_distance, right_limit=1 + corner_distance)
    x = build_vertices(wall, heading)[0]
    assert wall.left_limit <= x.min()
    assert x.max() <= wall.right_limit


def test_new_drapery_spans_the_old_curtains():
    old_curtains = WindowBounds(-0.5, 1.45, 0, 2.6)
    ((pair,),) = (rod.pairs for rod in place_rods(create_wall(0), DRAPERY, old_curtains))
    assert (pair.left, pair.right, pair.top) == pytest.approx((-0.5, 1.45, 2.6 - OLD_ROD_DROP))


def test_facets_of_a_bay_end_halfway_between_their_windows():
    front = create_wall(0)
    front = replace(
        front, projection=np.array([[500, 0, -250, 600], [0, -500, -200, 1300], [0, 0, -1, 3.0]])
    )
    # The second facet starts at x = 1.05 on the first, and turns 30 degrees toward the room.
    to_front = np.eye(4)
    to_front[:3, :3] = Rotation.from_euler("y", -30, degrees=True).as_matrix()
    to_front[0, 3] = 1.05
    side = replace(create_wall(0.05), projection=front.projection @ to_front)
    front, side = limit_walls([front, side])
    assert (front.right_limit, side.left_limit) == pytest.approx((1.05, 0), abs=0.015)
