"""Window joinery and blinds."""

from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.scene.wall import WindowBounds
from training.rooms.materials import MaterialFactory, SurfaceMaterial
from training.rooms.mesh import Box, MeshBuilder, create_frame, divide_span

BLIND_WEIGHTS = {"none": 22, "venetian": 6, "vertical": 1.5, "roller": 3, "shutter": 1.5}


@dataclass(frozen=True)
class WindowDesign:
    """The construction that all windows of one room share. Lengths are meters."""

    casing_width: float
    recess_depth: float
    sash_width: float
    bar_width: float
    mullion_width: float
    transom_ratio: float
    pane_width: float
    sill_projection: float
    blind: str
    trim: SurfaceMaterial
    sash: SurfaceMaterial
    blind_material: SurfaceMaterial


def draw_window_design(materials: MaterialFactory, trim: SurfaceMaterial) -> WindowDesign:
    sampler = materials.sampler
    blind_material = materials.create_finish(0.75)
    blind_material.translucency = sampler.draw_log_uniform(0.02, 0.6)
    return WindowDesign(
        casing_width=sampler.uniform(0.04, 0.14) if sampler.draw_boolean(0.62) else 0,
        recess_depth=sampler.choices([0.04, 0.08, 0.14, 0.25, 0.5], [4, 5, 4, 1.5, 0.7])[0],
        sash_width=sampler.choice([sampler.uniform(0.45, 1.0), sampler.uniform(0.6, 2.0)]),
        bar_width=sampler.uniform(0.02, 0.09),
        mullion_width=sampler.choice([0, 0, sampler.uniform(0.03, 0.12)]),
        transom_ratio=sampler.choice([0, 0, 0, 0.5, 0.5, 0.5, 0.72, 0.8, 0.3]),
        pane_width=sampler.uniform(0.17, 0.45) if sampler.draw_boolean(0.38) else 0,
        sill_projection=sampler.uniform(0.03, 0.1) if sampler.draw_boolean(0.6) else 0,
        blind=sampler.choices(list(BLIND_WEIGHTS), list(BLIND_WEIGHTS.values()))[0],
        trim=trim,
        sash=trim if sampler.draw_boolean(0.6) else materials.create_finish(0.5),
        blind_material=blind_material,
    )


def add_window(
    wall: MeshBuilder,
    materials: MaterialFactory,
    design: WindowDesign,
    opening: WindowBounds,
    wall_material: SurfaceMaterial,
) -> WindowBounds:
    """Fill `opening` and return its bounds with the casing."""
    builder = wall.label_as(SurfaceClass.WINDOW)
    casing, depth = design.casing_width, design.recess_depth
    left, right, bottom, top = opening.left, opening.right, opening.bottom, opening.top
    outer = WindowBounds(left - casing, right + casing, max(0, bottom - casing), top + casing)
    reveal = create_frame((left, right, bottom, top, -depth - 0.06, 0), 0.003)
    builder.add_boxes(reveal, design.trim if casing else wall_material)
    if casing:
        edges = (outer.left, outer.right, bottom - casing, outer.top)
        moldings = create_frame((*edges, 0, 0.018), casing) + create_frame((*edges, 0, 0.03), 0.02)
        builder.add_boxes(moldings, design.trim)
    if design.sill_projection and bottom > 0.3:
        sill = (outer.left - 0.02, outer.right + 0.02, bottom - 0.028, bottom + 0.005)
        builder.add_boxes([(*sill, -depth, design.sill_projection)], design.trim)
    _add_sashes(builder, design, opening)
    builder.add_boxes(_create_blind(materials, design, opening), design.blind_material)
    if design.blind == "venetian":
        slat = builder.move_to(0, 0, -0.015, pitch=materials.sampler.uniform(-1.3, 1.3))
        _add_slats(slat, design, opening, materials)
    return outer


def _add_sashes(builder: MeshBuilder, design: WindowDesign, opening: WindowBounds) -> None:
    bottom, top, front = opening.bottom, opening.top, -design.recess_depth
    transom = bottom + (top - bottom) * design.transom_ratio
    rows = [(bottom, transom), (transom, top)] if design.transom_ratio else [(bottom, top)]
    bars: list[Box] = []
    for left, right in divide_span(opening.left, opening.right, design.sash_width):
        if design.mullion_width and left > opening.left:
            half = design.mullion_width / 2
            builder.add_boxes([(left - half, left + half, bottom, top, front, 0)], design.trim)
        for low, high in rows:
            bars += create_frame((left, right, low, high, front - 0.04, front), design.bar_width)
            if design.pane_width:
                bars += [
                    bar
                    for columns in divide_span(left, right, design.pane_width)
                    for lines in divide_span(low, high, design.pane_width * 1.3)
                    for bar in create_frame((*columns, *lines, front - 0.03, front - 0.01), 0.01)
                ]
    builder.add_boxes(bars, design.sash)


def _create_blind(
    materials: MaterialFactory, design: WindowDesign, opening: WindowBounds
) -> list[Box]:
    sampler = materials.sampler
    left, right, bottom, top = opening.left, opening.right, opening.bottom, opening.top
    match design.blind:
        case "venetian":
            return [(left, right, top - 0.07, top, -0.03, 0.01)]
        case "vertical":
            end = left + (right - left) * sampler.choice([1, 1, sampler.uniform(0.15, 0.6)])
            width = sampler.uniform(0.03, 0.082)
            vanes = [
                (x, x + width, bottom, top, -0.02, -0.01) for x, _ in divide_span(left, end, 0.09)
            ]
            return [*vanes, (left, right, top - 0.08, top, -0.02, 0.03)]
        case "roller":
            hem = top - (top - bottom) * sampler.choice([1, sampler.uniform(0.1, 0.8), 0.25])
            return [(left + 0.01, right - 0.01, hem, top, -0.02, -0.015)]
        case "shutter":
            height = sampler.uniform(0.035, 0.07)
            boxes = [
                (left, right, y, y + height, -0.025, -0.01)
                for y, _ in divide_span(bottom, top, 0.08)
            ]
            for columns in divide_span(left, right, 0.5):
                for rows in divide_span(bottom, top, 0.9):
                    boxes += create_frame((*columns, *rows, -0.03, 0), 0.05)
            return boxes
    return []


def _add_slats(
    tilted: MeshBuilder, design: WindowDesign, opening: WindowBounds, materials: MaterialFactory
) -> None:
    """Stack slats vertically; `tilted` is the wall's frame rotated by the slat angle."""
    sampler = materials.sampler
    drop = (opening.top - opening.bottom) * sampler.choice([1, 1, sampler.uniform(0.1, 0.8)])
    pitch = sampler.uniform(0.025, 0.06)
    _, up_y, up_z = tilted.rotation[1]
    slats = [
        (
            opening.left,
            opening.right,
            y * up_y,
            y * up_y + 0.004,
            y * up_z - pitch / 2,
            y * up_z + pitch / 2,
        )
        for y in np.arange(opening.top - drop, opening.top, pitch).tolist()
    ]
    tilted.add_boxes(slats, design.blind_material)
