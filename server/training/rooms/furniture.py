"""Furniture, procedural or from the model library. A piece has its back at z = 0."""

import numpy as np

from training.rooms.accessories import add_lamp, add_pillows, add_plant
from training.rooms.materials import MaterialFactory, SurfaceMaterial
from training.rooms.mesh import Box, MeshBuilder, create_frame, divide_span, stack_points
from training.rooms.model_library import Model


class FurnitureFactory:
    """Each `add_*` method that returns a float starts at x = 0 and returns the width it used."""

    def __init__(self, materials: MaterialFactory, models: dict[str, list[Model]]) -> None:
        self.materials = materials
        self.models = models
        self.sampler = materials.sampler
        self.case_finish = materials.create_finish()

    def draw_model(self, role: str) -> Model:
        return self.sampler.choice(self.models[role])

    def add_model(
        self, builder: MeshBuilder, model: Model, recolor_probability: float = 0.0
    ) -> None:
        """Center `model` on the origin."""
        replacements = [self.materials.create_fabric(), self.materials.create_finish()]
        is_recolored = self.sampler.draw_boolean(recolor_probability)
        for triangles, uvs, material in model.parts:
            if is_recolored:
                builder.add_triangles(triangles, self.sampler.choice(replacements))
            else:
                builder.add_triangles(triangles, material, uvs)

    def add_library_piece(self, builder: MeshBuilder, role: str) -> float:
        model = self.draw_model(role)
        width, height, depth = model.size.tolist()
        yaw = self.sampler.gauss(0, 0.6) if width < 1 and role in ("seat", "chair") else 0
        center = builder.move_to(width / 2, 0, depth / 2, yaw)
        self.add_model(center, model, 0 if role == "plant" else 0.6)
        if role == "seat" and width > 1.2:
            add_pillows(center.move_to(0, 0.42, 0.3 - depth / 2), self.materials, width)
        if role in ("table", "storage") and height < 1.4:
            self.add_clutter(center.move_to(0, height, 0), width)
        if role == "table" and height > 0.65:
            chair = self.draw_model("chair")
            for left, right in divide_span(-width / 2, width / 2, 0.7):
                seat = center.move_to(
                    (left + right) / 2, 0, depth / 2 + 0.1, self.sampler.gauss(np.pi, 0.3)
                )
                self.add_model(seat, chair)
        return float(width)

    def add_clutter(self, surface: MeshBuilder, width: float, max_height: float = 0.7) -> None:
        """Scatter small objects along `width`, centered on the origin."""
        sampler = self.sampler
        for _ in range(round(sampler.uniform(0.5, 3) * width)):
            spot = surface.move_to(
                sampler.uniform(-0.45, 0.45) * width, 0, 0, sampler.gauss(0, 0.4)
            )
            kind = sampler.choices(["lamp", "plant", "model", "vase", "box"], [2, 2, 3, 2, 2])[0]
            height = sampler.uniform(0.3, 1) * max_height
            model = self.draw_model("small")
            if kind == "lamp" and max_height > 0.5:
                add_lamp(spot, self.materials, sampler.uniform(0.45, 0.75))
            elif kind == "plant":
                add_plant(spot, self.materials, height)
            elif kind == "model" and model.size[1] < max_height * 1.2:
                self.add_model(spot, model)
            elif kind == "vase":
                profile = [(sampler.uniform(0.02, 0.08), height * index / 6) for index in range(5)]
                spot.add_lathe(profile, self.materials.create_finish())
            else:
                half = sampler.uniform(0.05, 0.15)
                spot.add_boxes(
                    [(-half, half, 0, height / 2, -0.05, 0.05)],
                    self.materials.create_picture(0.3, 0.3),
                )

    def add_sofa(self, builder: MeshBuilder) -> float:
        sampler, fabric = self.sampler, self.materials.create_fabric()
        width, back, arm = (
            sampler.uniform(0.9, 2.5),
            sampler.uniform(0.7, 1.0),
            sampler.uniform(0.5, 0.7),
        )
        roundness, clearance = sampler.uniform(0.12, 0.45), sampler.uniform(0.02, 0.15)
        boxes: list[Box] = [
            (0, width, clearance, 0.32, 0, 0.88),
            (0, width, clearance, back - 0.1, 0, 0.2),
            (0, 0.2, clearance, arm, 0, 0.9),
            (width - 0.2, width, clearance, arm, 0, 0.9),
        ]
        for left, right in divide_span(0.18, width - 0.18, 0.7):
            boxes += [(left, right, 0.3, 0.47, 0.2, 0.93), (left, right, 0.42, back, 0.12, 0.36)]
        for box in boxes:
            builder.add_cushion(box, fabric, roundness)
        add_pillows(builder.move_to(width / 2, 0.45, 0.45), self.materials, width)
        return width

    def add_bed(self, builder: MeshBuilder) -> float:
        sampler = self.sampler
        width, top = sampler.uniform(1.0, 2.0), sampler.uniform(0.45, 0.72)
        boards: list[Box] = [(0, width, 0.1, 0.3, 0, 2.0)]
        for back, height in [
            (0, sampler.uniform(0.8, 1.6)),
            (2.08, sampler.choice([0.2, 0.2, top + 0.15])),
        ]:
            boards += create_frame((-0.04, width + 0.04, 0, height, back, back + 0.07), 0.08)
            gap = sampler.choice([0, 0, 0.09])
            boards += [
                (x + gap, end, 0.1, height, back + 0.02, back + 0.05)
                for x, end in divide_span(0, width, 0.12)
            ]
        builder.add_boxes(
            boards, sampler.choice([self.case_finish, self.materials.create_fabric()])
        )
        size, overhang = (44, 40), top * sampler.uniform(0.6, 1)
        across = np.linspace(-overhang, width + overhang, size[0])
        along = np.linspace(0.1, 2 + overhang, size[1])[:, None]
        x, z = np.clip(across, 0, width), np.minimum(along, 2)
        fall = np.minimum(top, np.hypot(across - x, along - z))
        creases = np.abs(sampler.draw_noise(size, 12, 9)) * sampler.uniform(0.005, 0.04)
        flare = 0.15 + 4 * np.abs(sampler.draw_noise(size, 20, 20)) * 0.03
        duvet = stack_points(
            x + (across - x) * flare, top - fall + creases, z + (along - z) * flare
        )
        builder.add_grid(duvet, self.materials.create_fabric())
        for z_offset in (0.25, 0.45):
            add_pillows(builder.move_to(width / 2, top, z_offset), self.materials, width)
        return width

    def add_cabinet(self, builder: MeshBuilder, size: tuple[float, float, float]) -> float:
        """Add a case of `size` (width, height, depth) with door or drawer fronts."""
        width, height, depth = size
        row_height, has_frames = self.sampler.choice([0.22, 0.7, 2]), self.sampler.draw_boolean(0.6)
        boxes: list[Box] = [(0, width, 0, height, 0, depth)]
        handles: list[Box] = []
        for left, right in divide_span(0, width, 0.48):
            for bottom, top in divide_span(0.05, height - 0.02, row_height):
                front = (left + 0.01, right - 0.01, bottom + 0.01, top - 0.01, depth, depth + 0.018)
                boxes += create_frame(front, 0.06) if has_frames else [front]
                x, y = (left + right) / 2, (bottom + top) / 2
                handles.append((x - 0.04, x + 0.04, y, y + 0.018, depth, depth + 0.04))
        builder.add_boxes(boxes, self.case_finish)
        builder.add_boxes(handles, SurfaceMaterial(self.sampler.draw_color(0.3)))
        if height < 1.3 and builder.origin[1] < 0.1:
            countertop = (-0.02, width + 0.02, height, height + 0.035, 0, depth + 0.03)
            builder.add_boxes(
                [countertop],
                self.sampler.choice([self.case_finish, self.materials.create_finish()]),
            )
            self.add_clutter(builder.move_to(width / 2, height + 0.035, depth / 2), width)
        return width

    def add_bookcase(self, builder: MeshBuilder) -> float:
        sampler = self.sampler
        width, height = sampler.uniform(0.6, 1.8), sampler.uniform(0.9, 2.3)
        cells = [
            (*columns, *rows)
            for columns in divide_span(0, width, sampler.uniform(0.35, 0.9))
            for rows in divide_span(0, height, 0.36)
        ]
        builder.add_boxes(
            [bar for cell in cells for bar in create_frame((*cell, 0, 0.3), 0.016)],
            self.case_finish,
        )
        books = [
            (x, end, bottom, bottom + sampler.uniform(0.18, 0.3), 0, sampler.uniform(0.2, 0.27))
            for left, right, bottom, _ in cells
            for x, end in divide_span(left + 0.02, sampler.uniform(left + 0.05, right), 0.04)
        ]
        sampler.shuffle(books)
        for index in range(6):
            builder.add_boxes(books[index::6], SurfaceMaterial(sampler.draw_color(0.9)))
        return width

    def add_radiator(self, builder: MeshBuilder, width: float, height: float) -> None:
        fins = [(x, x + 0.04, 0.12, height, 0.03, 0.12) for x, _ in divide_span(0, width, 0.055)]
        if self.sampler.draw_boolean(0.5):
            fins.append((0, width, 0.12, height, 0.03, 0.11))
        builder.add_boxes(fins, SurfaceMaterial(self.sampler.draw_white()))
