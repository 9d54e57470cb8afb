"""Shows where a treatment will hang: the renderer's own meshes, filled without fabric or light."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from pleatwise.imaging.arrays import FloatArray, Mask, RgbImage
from pleatwise.imaging.generator import Variant
from pleatwise.imaging.material import Material, Opacity
from pleatwise.imaging.render.assembly import build_assembly
from pleatwise.imaging.render.mesh import Cloth
from pleatwise.imaging.render.occluders import find_occluders
from pleatwise.imaging.render.old_curtains import find_old_curtains, measure_bounds
from pleatwise.imaging.render.openings import find_opening
from pleatwise.imaging.render.projection import TO_OPENCV_PIXELS, Region, project_points
from pleatwise.imaging.render.room import create_elevation, measure_room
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


@dataclass(frozen=True, eq=False)
class Silhouette:
    """The parts of a photo that the treatment covers and that are repainted, behind furniture."""

    treatment: Mask
    old_curtains: Mask


def draw_silhouette(
    photo: RgbImage, scene: Scene, style: Style, opening_state: OpeningState
) -> Silhouette:
    room = measure_room(photo, scene)
    variant = Variant(BLANK_MATERIAL, opening_state, seed=0)
    tailoring = Tailoring(style, variant, COARSENESS, np.random.default_rng(variant.seed))
    treatment, old_curtains = np.zeros_like(scene.foreground), np.zeros_like(scene.foreground)
    for wall in limit_walls(locate_walls(scene)):
        elevation = create_elevation(room, wall)
        removed, removed_bounds = find_old_curtains(elevation, wall), None
        if removed.any():
            removed_bounds = measure_bounds(elevation, removed)
            coverage = elevation.grid.warp_map(removed.astype(np.float32), Region(0, 0, *room.size))
            old_curtains[coverage > 0.5] = FULL_COVERAGE
        openings = tuple(find_opening(elevation, window) for window in wall.windows)
        assembly = build_assembly(wall, openings, removed_bounds, tailoring)
        for part in assembly.hardware:
            hull = cv2.convexHull(_project_grid(wall, part.positions).reshape(-1, 2))
            cv2.fillPoly(treatment, [hull], (FULL_COVERAGE,))
        for cloth in assembly.cloths:
            _fill_cloth(treatment, wall, cloth)
    return Silhouette(
        _subtract_occluders(treatment, find_occluders(scene)),
        _subtract_occluders(old_curtains, scene.foreground),
    )


def trace_contour(silhouette: Mask) -> Mask:
    """Return a thin line along the edges of `silhouette`."""
    shape = cv2.threshold(silhouette, CREST_COVERAGE / 2, FULL_COVERAGE, cv2.THRESH_BINARY)[1]
    diameter = 2 * round(CONTOUR_WIDTH_RATIO * max(shape.shape)) + 1
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (diameter, diameter))
    return np.asarray(cv2.subtract(cv2.dilate(shape, kernel), shape), np.uint8)


def _subtract_occluders(mask: Mask, occluders: Mask) -> Mask:
    return np.asarray(cv2.multiply(mask, ~occluders, scale=1 / FULL_COVERAGE), np.uint8)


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
