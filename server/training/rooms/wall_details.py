"""What is built onto a wall: wainscot, a chimney breast, a soffit, shelves and sconces."""

from pleatwise.imaging.scene.description import SurfaceClass
from training.rooms.accessories import add_lamp
from training.rooms.furniture import FurnitureFactory
from training.rooms.materials import SurfaceMaterial
from training.rooms.mesh import Box, MeshBuilder, create_frame, divide_span


def create_wainscot(left: float, right: float, height: float, panel_width: float) -> list[Box]:
    """Return a board, a cap and frames of about `panel_width`."""
    frames = [
        bar
        for columns in divide_span(left, right, panel_width)
        for bar in create_frame((*columns, 0, height, 0, 0.018), min(0.05, panel_width * 0.4))
    ]
    return [
        (left, right, 0, height, 0, 0.008),
        (left, right, height - 0.03, height, 0, 0.03),
        *frames,
    ]


def add_projection(
    wall: MeshBuilder, box: Box, finish: SurfaceMaterial, trim: SurfaceMaterial, baseboard: float
) -> None:
    """Add a column or chimney breast, with a baseboard of height `baseboard`."""
    left, right, _, _, _, front = box
    wall.add_boxes([box], finish)
    skirt = (left - 0.015, right + 0.015, 0, baseboard, 0, front + 0.015)
    wall.label_as_fixture().add_boxes([skirt], trim)


def add_soffit(wall: MeshBuilder, box: Box, finish: SurfaceMaterial) -> None:
    """Its face is wall and its underside ceiling."""
    left, right, bottom, _, back, front = box
    wall.add_boxes([box], finish)
    wall.label_as(SurfaceClass.CEILING).add_boxes(
        [(left, right, bottom - 0.002, bottom, back, front)], finish
    )


def add_mounted_object(wall: MeshBuilder, furniture: FurnitureFactory, width: float) -> None:
    """Add shelves, a sconce or an appliance to a stretch of `width` centered on x = 0."""
    sampler, materials = furniture.sampler, furniture.materials
    builder = wall.label_as(SurfaceClass.FOREGROUND)
    half = min(width / 2, sampler.uniform(0.25, 0.7))
    match sampler.choice(["shelves", "shelves", "sconce", "appliance"]):
        case "shelves":
            finish = materials.create_finish(0.5)
            for y, _ in divide_span(sampler.uniform(1.1, 1.7), 2, 0.38):
                builder.add_boxes(
                    [(-half, half, y, y + sampler.uniform(0.02, 0.05), 0, 0.2)], finish
                )
                furniture.add_clutter(builder.move_to(0, y + 0.03, 0.1), 2 * half, 0.33)
        case "sconce":
            add_lamp(builder.move_to(0, sampler.uniform(1.3, 1.7), 0.2), materials, 0.3)
        case "appliance":
            y = sampler.choice([0.15, 2.0])
            box = (-half, half, y, y + sampler.uniform(0.25, 0.45), 0, sampler.uniform(0.08, 0.22))
            builder.add_cushion(box, materials.create_finish(0.9), 0.12)
