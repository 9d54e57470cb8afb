"""Places furniture along walls and in the open floor."""

from collections.abc import Sequence

import numpy as np

from pleatwise.imaging.scene.description import SurfaceClass
from pleatwise.imaging.scene.wall import WindowBounds
from training.rooms.accessories import add_lamp, add_plant
from training.rooms.furniture import FurnitureFactory
from training.rooms.mesh import MeshBuilder, divide_span

PIECE_WEIGHTS_BY_ROOM_KIND = {
    "living": {
        "sofa": 3,
        "seat": 3,
        "table": 1.5,
        "dresser": 1.5,
        "bookcase": 1,
        "storage": 1,
        "plant": 2,
        "lamp": 1.2,
    },
    "bedroom": {
        "made_bed": 4,
        "bed": 1,
        "dresser": 3,
        "wardrobe": 0.7,
        "storage": 1,
        "seat": 1,
        "plant": 0.5,
        "lamp": 0.5,
    },
    "dining": {
        "table": 4,
        "chair": 2,
        "dresser": 1,
        "bookcase": 1,
        "storage": 1,
        "plant": 1.5,
        "lamp": 0.5,
    },
    "kitchen": {"table": 1, "chair": 1, "storage": 1, "plant": 0.5},
}
TALL_PIECES = ("bookcase", "wardrobe", "storage")


def furnish_wall(
    wall: MeshBuilder,
    furniture: FurnitureFactory,
    room_kind: str,
    length: float,
    windows: Sequence[WindowBounds],
    density: float,
) -> None:
    sampler = furniture.sampler
    builder = wall.label_as(SurfaceClass.FOREGROUND)
    for window in windows:
        width = window.right - window.left
        if window.bottom > 0.6 and sampler.draw_boolean(0.35):
            sill = builder.move_to(window.left + width / 2, window.bottom + 0.06, 0.03)
            furniture.add_clutter(sill, width, sampler.uniform(0.25, 0.7))
        if sampler.draw_boolean(0.45 * density):
            x = sampler.uniform(window.left - 0.5, window.right)
            piece = sampler.choice(["plant", "plant", "plant", "lamp", "chair", "table"])
            _add_piece(builder.move_to(x, 0, sampler.uniform(0.1, 0.9)), furniture, piece)
        if window.bottom > 0.6 and sampler.draw_boolean(0.22):
            furniture.add_radiator(builder.move_to(window.left, 0, 0), width, window.bottom - 0.1)
    if room_kind == "kitchen" and all(window.bottom > 0.8 for window in windows):
        _add_kitchen_run(builder, furniture, length, windows)
        return
    weights = PIECE_WEIGHTS_BY_ROOM_KIND[room_kind]
    x = sampler.uniform(0, 0.9)
    while x < length - 0.5:
        piece = sampler.choices(list(weights), list(weights.values()))[0]
        is_blocking = piece in TALL_PIECES and _is_overlapping(windows, x, x + 1.3)
        if sampler.draw_boolean(density) and not is_blocking:
            x += _add_piece(builder.move_to(x, 0, sampler.uniform(0.03, 0.35)), furniture, piece)
        x += sampler.uniform(0.05, 0.5)


def furnish_floor(
    room: MeshBuilder, furniture: FurnitureFactory, room_kind: str, size: tuple[float, float, float]
) -> None:
    """Add a rug, free-standing pieces, a person and ceiling lights to a room of `size`."""
    sampler, materials = furniture.sampler, furniture.materials
    width, height, depth = size
    if sampler.draw_boolean(0.45):
        rug = (
            width * sampler.uniform(0.1, 0.3),
            width * sampler.uniform(0.7, 0.9),
            0,
            0.012,
            sampler.uniform(0.5, 1.3),
            depth * 0.7,
        )
        room.label_as(SurfaceClass.FLOOR).add_boxes([rug], materials.create_fabric())
    builder = room.label_as(SurfaceClass.FOREGROUND)

    def draw_spot(y: float) -> MeshBuilder:
        yaw = sampler.choice([0, 0, np.pi / 2, np.pi, -np.pi / 2, sampler.uniform(0, 6.3)])
        return builder.move_to(
            width * sampler.uniform(0.25, 0.7), y, sampler.uniform(0.9, depth * 0.5), yaw
        )

    for _ in range(sampler.choice([0, 1, 1, 2])):
        pieces = ["table", "chair", "seat"] + (
            ["dresser"] * 3 if room_kind == "kitchen" else ["sofa"]
        )
        _add_piece(draw_spot(0), furniture, sampler.choice(pieces))
    if sampler.draw_boolean(0.04):
        furniture.add_model(draw_spot(0), furniture.draw_model("person"))
    if sampler.draw_boolean(0.3):
        model = furniture.draw_model("ceiling")
        furniture.add_model(draw_spot(height - model.size[1]), model, 0.4)
    elif sampler.draw_boolean(0.3):
        add_lamp(draw_spot(height), materials, -sampler.uniform(0.15, 0.8))


def _add_piece(builder: MeshBuilder, furniture: FurnitureFactory, piece: str) -> float:
    sampler = furniture.sampler
    match piece:
        case "sofa":
            return furniture.add_sofa(builder)
        case "made_bed":
            furniture.add_cabinet(builder, (0.45, sampler.uniform(0.5, 0.7), 0.4))
            return furniture.add_bed(builder.move_to(0.55, 0, 0)) + 0.55
        case "dresser":
            return furniture.add_cabinet(
                builder, (sampler.uniform(0.5, 1.7), sampler.uniform(0.5, 1.2), 0.48)
            )
        case "wardrobe":
            return furniture.add_cabinet(
                builder, (sampler.uniform(0.8, 1.8), sampler.uniform(1.7, 2.3), 0.55)
            )
        case "bookcase":
            return furniture.add_bookcase(builder)
        case "lamp":
            add_lamp(builder.move_to(0.15, 0, 0.25), furniture.materials, sampler.uniform(1.3, 1.8))
            return 0.3
        case "plant" if sampler.draw_boolean(0.6):
            add_plant(
                builder.move_to(0.25, 0, 0.35), furniture.materials, sampler.uniform(0.7, 1.9)
            )
            return 0.5
    return furniture.add_library_piece(builder, piece)


def _add_kitchen_run(
    builder: MeshBuilder,
    furniture: FurnitureFactory,
    length: float,
    windows: Sequence[WindowBounds],
) -> None:
    furniture.add_cabinet(builder, (length, 0.87, 0.58))
    upper_height = furniture.sampler.uniform(0.7, 0.95)
    for left, right in divide_span(0, length, 0.5):
        if not _is_overlapping(windows, left, right) and furniture.sampler.draw_boolean(0.85):
            furniture.add_cabinet(builder.move_to(left, 1.4, 0), (right - left, upper_height, 0.32))


def _is_overlapping(windows: Sequence[WindowBounds], left: float, right: float) -> bool:
    return any(window.left < right and left < window.right for window in windows)
