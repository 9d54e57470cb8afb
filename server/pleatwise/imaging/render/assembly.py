"""Builds the cloth and hardware of one wall."""

from dataclasses import replace

from pleatwise.imaging.render.drapery import build_drapery
from pleatwise.imaging.render.mesh import Assembly
from pleatwise.imaging.render.placement import place_rods, place_shades
from pleatwise.imaging.render.roman import build_shade
from pleatwise.imaging.render.tailoring import Tailoring
from pleatwise.imaging.scene.wall import Wall, WindowBounds
from pleatwise.imaging.style import Mount, Treatment


def build_assembly(
    wall: Wall,
    openings: tuple[WindowBounds, ...],
    old_curtains: WindowBounds | None,
    tailoring: Tailoring,
) -> Assembly:
    """`openings` are the windows of `wall` without their casings."""
    style = tailoring.style
    if style.mount is Mount.INSIDE:
        wall = replace(wall, windows=openings)
    if style.treatment is Treatment.ROMAN:
        spans = place_shades(wall, style)
        return Assembly([cloth for span in spans for cloth in build_shade(span, tailoring)])
    return build_drapery(place_rods(wall, style, old_curtains), tailoring)
