"""The renderer's entry point: draws a treatment into a photo."""

from collections.abc import Sequence

import numpy as np

from pleatwise.imaging.arrays import Mask, RgbImage
from pleatwise.imaging.generator import NoWindowError, Variant
from pleatwise.imaging.material import Material, Opacity
from pleatwise.imaging.render.assembly import build_assembly
from pleatwise.imaging.render.compositing import composite_layer
from pleatwise.imaging.render.layers import draw_assembly
from pleatwise.imaging.render.mesh import concatenate_vertices
from pleatwise.imaging.render.occluders import find_occluders
from pleatwise.imaging.render.projection import find_region, project_points
from pleatwise.imaging.render.room import measure_room
from pleatwise.imaging.render.shadows import cast_shadows
from pleatwise.imaging.render.tailoring import Tailoring
from pleatwise.imaging.render.wall_limits import limit_walls
from pleatwise.imaging.render.wall_setup import WallSetup, prepare_wall
from pleatwise.imaging.scene.description import Scene, create_plain_scene
from pleatwise.imaging.scene.layout import locate_walls
from pleatwise.imaging.scene.wall import Wall
from pleatwise.imaging.style import Heading, OpeningState, Style, Treatment

FULL_DETAIL_PIXELS_PER_METER = 350
FULL_DETAIL_AREA_M2 = 3.5
MAX_COARSENESS = 6.0
MAX_CLOTH_PIXEL_COUNT = 1_500_000
SIDE_EXTENSIONS_M = 0.5


def render_previews(
    photo: RgbImage, scene: Scene, style: Style, variants: Sequence[Variant]
) -> list[RgbImage]:
    """Return one image of the size of `photo` per variant, or raise `NoWindowError`."""
    if not scene.windows:
        raise NoWindowError("scene.windows is empty")
    walls = limit_walls(locate_walls(scene))
    backdrop = photo.copy()
    setups = _prepare_walls(backdrop, scene, walls)
    occluders, previews = find_occluders(scene), []
    for variant in variants:
        preview, rng = backdrop.copy(), np.random.default_rng(variant.seed)
        for setup in setups:
            coarseness = _choose_coarseness(setup, walls)
            tailoring = Tailoring(style, variant, coarseness, rng)
            _dress_wall(preview, occluders, setup, tailoring, MAX_CLOTH_PIXEL_COUNT / len(walls))
        previews.append(preview)
    return previews


def warm_up_renderer() -> None:
    """Compile the kernels, or load them from their cache, so that no preview waits for that."""
    photo = np.full((64, 64, 3), 128, np.uint8)
    scene = create_plain_scene(64, 64, [((0.3, 0.2), (0.7, 0.2), (0.7, 0.6), (0.3, 0.6))])
    variant = Variant(Material(photo, 0.1, 0.1, Opacity.SHEER), OpeningState.OPEN, seed=0)
    render_previews(photo, scene, Style(Treatment.ROMAN, Heading.FLAT), [variant])


def _prepare_walls(backdrop: RgbImage, scene: Scene, walls: list[Wall]) -> list[WallSetup]:
    """Clear `backdrop` of old curtains, in place, and return the setups from far to near."""
    room = measure_room(backdrop, scene)
    setups = [prepare_wall(backdrop, scene.foreground, room, wall) for wall in walls]
    return sorted(setups, key=lambda setup: setup.pixels_per_meter)


def _choose_coarseness(setup: WallSetup, walls: list[Wall]) -> float:
    """Space vertices wider where the cloth is far away, or where there is a lot of it."""
    windows = [window for wall in walls for window in wall.windows]
    area = sum((window.right - window.left + SIDE_EXTENSIONS_M) * window.top for window in windows)
    excess = max(FULL_DETAIL_PIXELS_PER_METER / setup.pixels_per_meter, area / FULL_DETAIL_AREA_M2)
    return float(np.clip(np.sqrt(excess), 1, MAX_COARSENESS))


def _dress_wall(
    preview: RgbImage,
    occluders: Mask,
    setup: WallSetup,
    tailoring: Tailoring,
    max_pixel_count: float,
) -> None:
    """Draw the treatments of one wall into `preview`, in place."""
    openings = setup.light.daylight.openings
    assembly = build_assembly(setup.wall, openings, setup.old_curtains, tailoring)
    shadows = cast_shadows(assembly, tailoring.variant.material.opacity, setup.wall, setup.light)
    vertices = concatenate_vertices([surface.positions for surface in assembly.surfaces])
    extents = [shadow.project_extent() for shadow in shadows]
    extents.append(project_points(setup.wall.projection, vertices))
    region = find_region(np.hstack(extents), *occluders.shape[::-1])
    if region is None:
        return
    layer = draw_assembly(assembly, tailoring, setup, region, max_pixel_count)
    composite_layer(preview, region, layer, shadows, occluders, setup.light.response)
