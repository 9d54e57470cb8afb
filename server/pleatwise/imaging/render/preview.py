"""The renderer's entry point: draws a treatment into a photo."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np

from pleatwise.imaging.arrays import Mask, RgbImage
from pleatwise.imaging.generator import NoWindowError, Variant
from pleatwise.imaging.material import Material, Opacity
from pleatwise.imaging.render.compositing import composite_layer
from pleatwise.imaging.render.drapery import build_drapery
from pleatwise.imaging.render.layers import draw_assembly
from pleatwise.imaging.render.lighting import WallLight, estimate_wall_light
from pleatwise.imaging.render.mesh import Assembly, concatenate_vertices
from pleatwise.imaging.render.openings import find_opening
from pleatwise.imaging.render.panel import Tailoring
from pleatwise.imaging.render.placement import limit_windows, place_rods, place_shades
from pleatwise.imaging.render.projection import find_region, measure_pixel_density, project_points
from pleatwise.imaging.render.roman import build_shade
from pleatwise.imaging.render.room import Room, create_elevation, measure_room
from pleatwise.imaging.render.sewing import get_wrinkle_scale
from pleatwise.imaging.render.shadows import cast_shadows
from pleatwise.imaging.render.texture import create_fabric_ripmap
from pleatwise.imaging.scene.description import Scene, create_plain_scene
from pleatwise.imaging.scene.layout import locate_walls
from pleatwise.imaging.scene.wall import Wall
from pleatwise.imaging.style import Heading, Mount, OpeningState, Style, Treatment

FULL_DETAIL_PIXELS_PER_METER = 350
FULL_DETAIL_AREA_M2 = 5.0
MAX_COARSENESS = 6.0
TEXTURE_OVERSAMPLING = 1.3


@dataclass(frozen=True, eq=False)
class _MeasuredWall:
    wall: Wall
    light: WallLight
    pixels_per_meter: float


def render_previews(
    photo: RgbImage, scene: Scene, style: Style, variants: Sequence[Variant]
) -> list[RgbImage]:
    """Return one image of the size of `photo` per variant, or raise `NoWindowError`."""
    if not scene.windows:
        raise NoWindowError("scene.windows is empty")
    walls = [limit_windows(wall) for wall in locate_walls(scene)]
    room = measure_room(photo, scene)
    measured_walls = [_measure_wall(room, wall) for wall in walls]
    # The farthest wall has the smallest scale, and is drawn first.
    measured_walls.sort(key=lambda measured: measured.pixels_per_meter)
    previews = []
    for variant in variants:
        preview, rng = photo.copy(), np.random.default_rng(variant.seed)
        for measured in measured_walls:
            coarseness = _choose_coarseness(measured, walls)
            wrinkle_scale = get_wrinkle_scale(variant.material)
            tailoring = Tailoring(style, variant.opening_state, wrinkle_scale, coarseness, rng)
            _dress_wall(preview, scene.foreground, room, measured, variant.material, tailoring)
        previews.append(preview)
    return previews


def warm_up_renderer() -> None:
    """Compile the kernels, or load them from their cache, so that no preview waits for that."""
    photo = np.full((64, 64, 3), 128, np.uint8)
    scene = create_plain_scene(64, 64, [((0.3, 0.2), (0.7, 0.2), (0.7, 0.6), (0.3, 0.6))])
    variant = Variant(Material(photo, 0.1, 0.1, Opacity.SHEER), OpeningState.OPEN, seed=0)
    render_previews(photo, scene, Style(Treatment.DRAPERY, Heading.RIPPLE_FOLD), [variant])


def _measure_wall(room: Room, wall: Wall) -> _MeasuredWall:
    elevation = create_elevation(room, wall)
    openings = tuple(find_opening(elevation, window) for window in wall.windows)
    pixels_per_meter = max(
        measure_pixel_density(wall, x, (window.bottom + window.top) / 2)
        for window in wall.windows
        for x in (window.left, window.right)
    )
    return _MeasuredWall(
        wall, estimate_wall_light(room, wall, elevation, openings), pixels_per_meter
    )


def _choose_coarseness(measured: _MeasuredWall, walls: list[Wall]) -> float:
    """Space vertices wider where the cloth is far away, or where there is a lot of it."""
    area = sum(
        (window.right - window.left + 0.5) * window.top for wall in walls for window in wall.windows
    )
    by_distance = np.sqrt(FULL_DETAIL_PIXELS_PER_METER / measured.pixels_per_meter)
    return float(np.clip(max(by_distance, np.sqrt(area / FULL_DETAIL_AREA_M2)), 1, MAX_COARSENESS))


def _build_assembly(measured: _MeasuredWall, tailoring: Tailoring) -> Assembly:
    wall, style = measured.wall, tailoring.style
    if style.mount is Mount.INSIDE:
        wall = replace(wall, windows=measured.light.openings)
    if style.treatment is Treatment.ROMAN:
        return Assembly([build_shade(span, tailoring) for span in place_shades(wall, style)])
    return build_drapery(place_rods(wall, style), tailoring)


def _dress_wall(
    preview: RgbImage,
    foreground: Mask,
    room: Room,
    measured: _MeasuredWall,
    material: Material,
    tailoring: Tailoring,
) -> None:
    """Draw the treatments of one wall into `preview`, in place."""
    wall, light = measured.wall, measured.light
    assembly = _build_assembly(measured, tailoring)
    shadows = cast_shadows(assembly, material.opacity, wall, light)
    vertices = concatenate_vertices([surface.positions for surface in assembly.surfaces])
    extents = [project_points(wall.projection, vertices), *(s.project_extent() for s in shadows)]
    region = find_region(np.hstack(extents), *room.size)
    if region is None:
        return
    texture = create_fabric_ripmap(material, TEXTURE_OVERSAMPLING * measured.pixels_per_meter)
    finish = tailoring.style.hardware_finish
    layer = draw_assembly(assembly, material, texture, finish, wall, light, region)
    darkness = shadows[0].grid.warp_map(shadows[0].darkness, region)
    for shadow in shadows[1:]:
        np.maximum(darkness, shadow.grid.warp_map(shadow.darkness, region), out=darkness)
    pixels = region.slices
    preview[pixels] = composite_layer(
        preview[pixels], layer, darkness, foreground[pixels], room.response, tailoring.rng
    )
