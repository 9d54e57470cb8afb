"""Shows where a treatment will hang: the renderer's own meshes, filled without fabric or light."""

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray, Mask, RgbImage
from pleatwise.imaging.generator import Variant
from pleatwise.imaging.material import Material, Opacity
from pleatwise.imaging.render.assembly import build_assembly
from pleatwise.imaging.render.mesh import Assembly, Cloth
from pleatwise.imaging.render.occluders import find_occluders
from pleatwise.imaging.render.old_curtains import find_old_curtains, measure_bounds
from pleatwise.imaging.render.openings import find_opening
from pleatwise.imaging.render.projection import TO_OPENCV_PIXELS, project_points
from pleatwise.imaging.render.room import Room, create_elevation, measure_room
from pleatwise.imaging.render.tailoring import Tailoring
from pleatwise.imaging.render.wall_limits import limit_walls
from pleatwise.imaging.scene.description import Scene
from pleatwise.imaging.scene.layout import locate_walls
from pleatwise.imaging.scene.wall import Wall
from pleatwise.imaging.style import OpeningState, Style

COARSENESS = 6.0
BLANK_MATERIAL = Material(np.zeros((1, 1, 3), np.uint8), 1.0, 1.0, Opacity.BLACKOUT)
# The coverage varies a little with the depth of the folds, so that the shape reads as cloth.
CREST_COVERAGE = 190
FULL_COVERAGE = 255
MAX_PIXEL_COORDINATE = 20_000
CONTOUR_WIDTH_RATIO = 0.0025


def draw_silhouette(
    photo: RgbImage, scene: Scene, style: Style, opening_state: OpeningState
) -> Mask:
    """Return the part of `photo` that the treatment covers, behind the furniture."""
    room = measure_room(photo, scene)
    variant = Variant(BLANK_MATERIAL, opening_state, seed=0)
    tailoring = Tailoring(style, variant, COARSENESS, np.random.default_rng(variant.seed))
    silhouette = np.zeros_like(scene.foreground)
    for wall in limit_walls(locate_walls(scene)):
        assembly = _assemble_wall(room, wall, tailoring)
        for part in assembly.hardware:
            hull = cv2.convexHull(_project_grid(wall, part.positions).reshape(-1, 2))
            cv2.fillPoly(silhouette, [hull], (FULL_COVERAGE,))
        for cloth in assembly.cloths:
            _fill_cloth(silhouette, wall, cloth)
    visibility = cv2.bitwise_not(find_occluders(scene))
    return np.asarray(cv2.multiply(silhouette, visibility, scale=1 / FULL_COVERAGE), np.uint8)


def trace_contour(silhouette: Mask) -> Mask:
    """Return a thin line along the edges of `silhouette`."""
    shape = cv2.threshold(silhouette, CREST_COVERAGE / 2, FULL_COVERAGE, cv2.THRESH_BINARY)[1]
    diameter = 2 * round(CONTOUR_WIDTH_RATIO * max(shape.shape)) + 1
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (diameter, diameter))
    return np.asarray(cv2.subtract(cv2.dilate(shape, kernel), shape), np.uint8)


def _assemble_wall(room: Room, wall: Wall, tailoring: Tailoring) -> Assembly:
    elevation = create_elevation(room, wall)
    removed = find_old_curtains(elevation, wall)
    old_curtains = measure_bounds(elevation, removed) if removed.any() else None
    openings = tuple(find_opening(elevation, window) for window in wall.windows)
    return build_assembly(wall, openings, old_curtains, tailoring)


def _fill_cloth(silhouette: Mask, wall: Wall, cloth: Cloth) -> None:
    """Fill the strips that run along the folds, from the wall forward."""
    positions = np.moveaxis(cloth.positions, cloth.fold_axis, 1)
    lines = _project_grid(wall, positions)
    depths = positions[2, :-1].mean(axis=1)
    coverages = np.interp(depths, (depths.min(), depths.max()), (FULL_COVERAGE, CREST_COVERAGE))
    for index in np.argsort(depths).tolist():
        outline = np.concatenate([lines[index], lines[index + 1, ::-1]])
        cv2.fillPoly(silhouette, [outline], (float(coverages[index]),))


def _project_grid(wall: Wall, positions: FloatArray) -> NDArray[np.int32]:
    """Return the pixels of a grid of vertices, in the shape (rows, columns, 2)."""
    pixels = project_points(TO_OPENCV_PIXELS @ wall.projection, positions.reshape(3, -1))[:2]
    pixels = np.clip(pixels, -MAX_PIXEL_COORDINATE, MAX_PIXEL_COORDINATE)
    return np.rint(pixels.T).astype(np.int32, order="C").reshape(*positions.shape[1:], 2)
