"""Assembles drapery: pairs of panels and the hardware that their heading needs."""

import numpy as np

from pleatwise.imaging.render import hardware
from pleatwise.imaging.render.mesh import Assembly, Surface
from pleatwise.imaging.render.panel import Panel, build_panel
from pleatwise.imaging.render.placement import Rod, Span
from pleatwise.imaging.render.tailoring import Tailoring
from pleatwise.imaging.style import Heading

RING_SWIVEL_DEVIATION = 0.25


def build_drapery(rods: list[Rod], tailoring: Tailoring) -> Assembly:
    assembly = Assembly()
    is_on_track = tailoring.style.heading is Heading.RIPPLE_FOLD
    for rod in rods:
        assembly.hardware.extend(
            (hardware.build_track if is_on_track else hardware.build_pole)(rod)
        )
        for span in rod.pairs:
            for is_left in (True, False):
                panel = build_panel(span, is_left, tailoring)
                assembly.cloths.extend(panel.cloths)
                assembly.hardware.extend(_build_fasteners(panel, span, tailoring))
    return assembly


def _build_fasteners(panel: Panel, span: Span, tailoring: Tailoring) -> list[Surface]:
    cloth = panel.cloths[0]
    top_x, heights = cloth.positions[0, 0], cloth.positions[1, :, 0]
    columns_per_fold = (len(top_x) - 1) // panel.fold_count
    crest_columns = np.arange(columns_per_fold // 2, len(top_x), columns_per_fold)
    # A wave crosses the rod's line a quarter of a fold before and after each crest.
    crossing_columns = np.arange(columns_per_fold // 4, len(top_x), columns_per_fold // 2)
    match tailoring.style.heading:
        case Heading.PINCH_PLEAT:
            swivels = tailoring.rng.normal(0, RING_SWIVEL_DEVIATION, panel.fold_count)
            return [
                part
                for x, swivel in zip(top_x[crest_columns], swivels, strict=True)
                for part in hardware.build_ring(x, span.top, span.z, swivel)
            ]
        case Heading.RIPPLE_FOLD:
            return [hardware.build_pin(x, span.top - 0.01, span.z) for x in top_x[crossing_columns]]
        case Heading.GROMMET:
            row = np.abs(heights - (span.top - 0.004)).argmin()
            return [
                hardware.build_eyelet(
                    cloth.positions[:, row, column], cloth.normals[:, row, column]
                )
                for column in crossing_columns
            ]
        case _:
            return []
