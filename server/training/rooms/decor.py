"""Objects on a wall: pictures, mirrors, screens, doors and small fittings."""

import numpy as np

from training.rooms.materials import MaterialFactory, SurfaceMaterial
from training.rooms.mesh import Box, MeshBuilder, create_frame, divide_span

DECOR_WEIGHTS = {"picture": 6, "gallery": 2, "mirror": 1.5, "television": 1.2, "disc": 1.2}


def add_wall_decor(wall: MeshBuilder, materials: MaterialFactory, width: float) -> None:
    """Decorate a stretch of wall of `width` centered on x = 0."""
    sampler = materials.sampler
    kind = sampler.choices(list(DECOR_WEIGHTS), list(DECOR_WEIGHTS.values()))[0]
    if kind == "disc":
        _add_disc(wall.move_to(0, sampler.uniform(1.4, 2), 0, pitch=np.pi / 2), materials, width)
        return
    if kind == "gallery":
        step = sampler.uniform(0.3, 0.6)
        for left, right in divide_span(-width / 2, width / 2, step):
            for bottom, top in divide_span(1.15, sampler.uniform(1.6, 2.2), step):
                scale = sampler.uniform(0.55, 0.9)
                size = ((right - left) * scale, (top - bottom) * scale)
                _add_framed(
                    wall.move_to(left, bottom, 0), materials, size, materials.create_picture(*size)
                )
        return
    size = (sampler.uniform(0.3, max(0.35, width)), sampler.uniform(0.35, 1.15))
    face = materials.create_picture(*size)
    if kind == "mirror":
        face = SurfaceMaterial(np.ones(3), is_mirror=True)
    elif kind == "television":
        size = (size[0], size[0] * 0.58)
        face.emission = 1.0
        if sampler.draw_boolean(0.75):
            face = SurfaceMaterial(sampler.draw_black(), gloss=1)
    corner = wall.move_to(-size[0] / 2, sampler.uniform(1.4, 1.75) - size[1] / 2, 0)
    _add_framed(corner, materials, size, face)


def add_fitting(wall: MeshBuilder, materials: MaterialFactory) -> None:
    """Add an outlet, a switch or a vent at x = 0."""
    sampler = materials.sampler
    width, height, y = sampler.choice([(0.08, 0.12, 0.3), (0.1, 0.12, 1.15), (0.3, 0.16, 2.1)])
    wall.add_boxes([(0, width, y, y + height, 0, 0.012)], materials.create_finish(0.85))


def add_door(
    wall: MeshBuilder, materials: MaterialFactory, trim: SurfaceMaterial, is_open: bool
) -> None:
    """Fill a 0.8 by 2.03 m opening centered on x = 0 with a door or a view of the next room."""
    sampler = materials.sampler
    wall.add_boxes(create_frame((-0.48, 0.48, -0.1, 2.11, -0.1, 0.02), 0.085), trim)
    if is_open:
        depth = sampler.uniform(1, 2.5)
        hall = create_frame((-0.6, 0.6, -0.01, 2.4, -depth, -0.11), 0.012)
        paint = materials.create_wall_finish()
        paint.emission = sampler.choice([0, 0.1, 0.4])
        wall.add_boxes([*hall, (-0.6, 0.6, 0, 2.4, -depth - 0.1, -depth)], paint)
        add_wall_decor(wall.move_to(0, 0, -depth), materials, 0.8)
        return
    leaf: list[Box] = [(-0.4, 0.4, 0, 2.03, -0.06, -0.03)]
    if sampler.draw_boolean(0.7):
        for columns in divide_span(-0.39, 0.39, sampler.choice([0.4, 0.8])):
            for rows in divide_span(0, 2.02, sampler.choice([0.7, 1.0])):
                leaf += create_frame((*columns, *rows, -0.03, -0.015), 0.075)
    wall.add_boxes(leaf, trim if sampler.draw_boolean(0.7) else materials.create_finish())
    wall.add_cushion((0.3, 0.36, 0.97, 1.03, -0.02, 0.04), SurfaceMaterial(sampler.draw_color()), 1)


def _add_disc(center: MeshBuilder, materials: MaterialFactory, max_width: float) -> None:
    """Add a round mirror, clock or plate whose axis is the y axis of `center`."""
    sampler = materials.sampler
    radius = sampler.uniform(0.1, min(0.45, max_width / 2))
    face = materials.create_picture(2 * radius, 2 * radius)
    if sampler.draw_boolean(0.5):
        face = SurfaceMaterial(np.ones(3), is_mirror=True)
    center.add_lathe([(0.001, 0.02), (radius, 0.02)], face)
    rim = [(radius * sampler.uniform(0.7, 0.97), 0.03), (radius, 0.03), (radius, 0)]
    center.add_lathe(rim, materials.create_finish(0.1))


def _add_framed(
    corner: MeshBuilder,
    materials: MaterialFactory,
    size: tuple[float, float],
    face: SurfaceMaterial,
) -> None:
    sampler = materials.sampler
    edges = (0.0, size[0], 0.0, size[1])
    corner.add_boxes([(*edges, 0, 0.02)], face)
    if sampler.draw_boolean(0.8):
        frame = create_frame((*edges, 0, 0.035), sampler.uniform(0.01, 0.07))
        corner.add_boxes(frame, materials.create_finish(0.2))
    if not face.is_mirror and sampler.draw_boolean(0.45):
        mat = create_frame((*edges, 0, 0.024), min(size) * sampler.uniform(0.12, 0.28))
        corner.add_boxes(mat, SurfaceMaterial(sampler.draw_white()))
