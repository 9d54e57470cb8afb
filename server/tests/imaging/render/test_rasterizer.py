import numpy as np
import pytest

from pleatwise.imaging.render.mesh import concatenate_vertices, stack_components, triangulate_grids
from pleatwise.imaging.render.rasterizer import ATTRIBUTE_COUNT, ScreenMesh, draw_meshes
from pleatwise.imaging.render.texture import create_white_ripmap

SIZE = 40
RED, BLUE = (1, 0, 0), (0, 0, 1)


def create_square(nearness, start=0, end=SIZE, vertex_count=2):
    coordinates = np.linspace(start, end, vertex_count)
    return stack_components(coordinates[None, :], coordinates[:, None], nearness)


def create_mesh(grids, color=RED, transparency=0):
    vertices = concatenate_vertices(grids).T
    points = np.column_stack([vertices, np.full(len(vertices), transparency)]).astype(np.float32)
    attributes = np.zeros((len(points), ATTRIBUTE_COUNT), np.float32)
    attributes[:, 2:5] = color
    return ScreenMesh(points, attributes, triangulate_grids(grids), create_white_ripmap())


def test_irregular_grid_covers_every_sample_exactly_once():
    grid = create_square(1, -5, SIZE + 5, vertex_count=30)
    grid[:2] += np.random.default_rng(0).uniform(-0.4, 0.4, grid[:2].shape)
    layer = draw_meshes([create_mesh([grid], transparency=0.5)], SIZE, SIZE)
    assert np.allclose(layer[..., 3], 0.5)


@pytest.mark.parametrize("order", [1, -1])
def test_nearer_mesh_wins_in_either_order(order):
    meshes = [create_mesh([create_square(2)], RED), create_mesh([create_square(1)], BLUE)]
    assert np.allclose(draw_meshes(meshes[::order], SIZE, SIZE), (*RED, 1))


def test_edge_pixel_is_partly_covered():
    layer = draw_meshes([create_mesh([create_square(1, end=10.5)])], SIZE, SIZE)
    assert layer[5, 9:12, 3].tolist() == [1, 0.5, 0]


def test_transparencies_of_overlapping_layers_multiply():
    mesh = create_mesh([create_square(1), create_square(2)], transparency=0.5)
    assert np.allclose(draw_meshes([mesh], SIZE, SIZE)[..., 3], 0.75)


def test_opaque_mesh_shows_through_a_translucent_one():
    meshes = [create_mesh([create_square(1)], BLUE), create_mesh([create_square(2)], RED, 0.25)]
    assert np.allclose(draw_meshes(meshes, SIZE, SIZE), (0.75, 0, 0.25, 1))
