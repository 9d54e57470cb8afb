"""Decides whether a measured color is certain enough to be called by its exact name."""

from dataclasses import replace

import numpy as np

from pleatwise.advice.color import Color
from pleatwise.advice.color_names import get_family, is_neutral, name_color
from pleatwise.advice.room.profile import Feature, Surface
from pleatwise.catalog.attributes import ColorFamily
from pleatwise.imaging.arrays import FloatArray

# The error of a measured color along L*, a* and b*.
MEASUREMENT_ERRORS = np.diag([5.0, 1.5, 2.5])
# A ceiling is usually white, but it also takes color from the floor and the walls.
CEILING_CAST_SHARE = 0.7
# Reflected light alone can give a white or gray surface this much chroma.
MAX_REFLECTED_CHROMA = 12
KEPT_TINT_SHARE = 0.3
ACHROMATIC_FAMILIES = {ColorFamily.WHITE, ColorFamily.GRAY, ColorFamily.BLACK}
MAX_WHITE_WALL_LIGHTNESS_GAP = 3


def mark_ambiguity(feature: Feature, ceiling: Color | None, is_underexposed: bool) -> Feature:
    """A color is ambiguous if a plausible error would move it to another color family.

    An accent is saturated enough to keep its name.
    """
    if feature.surface is Surface.ACCENT:
        return feature
    families = set(name_color(feature.color).families)
    is_on_boundary = any(
        families.isdisjoint(name_color(Color.from_lab(lab)).families)
        for lab in _list_plausible_labs(feature.color, ceiling)
    )
    is_faint = feature.color.chroma < MAX_REFLECTED_CHROMA and not families & ACHROMATIC_FAMILIES
    doubts = (is_underexposed, is_on_boundary, is_faint, _is_unconfirmed_white(feature, ceiling))
    if is_faint and feature.surface is Surface.FURNITURE and not is_neutral(feature.color):
        feature = replace(feature, color=_remove_tint(feature.color))
    return replace(feature, is_ambiguous=any(doubts))


def _remove_tint(color: Color) -> Color:
    """No fabric should be matched to the green that a gray sofa takes from a garden."""
    return Color.from_lch(color.lightness, KEPT_TINT_SHARE * color.chroma, color.hue)


def _is_unconfirmed_white(feature: Feature, ceiling: Color | None) -> bool:
    """The exposure correction makes light gray walls white, unless a ceiling shows true white."""
    if feature.surface is not Surface.WALL or get_family(feature.color) is not ColorFamily.WHITE:
        return False
    return not ceiling or ceiling.lightness - feature.color.lightness > MAX_WHITE_WALL_LIGHTNESS_GAP


def _list_plausible_labs(color: Color, ceiling: Color | None) -> list[FloatArray]:
    lab = np.array(color.lab)
    labs = [*(lab + MEASUREMENT_ERRORS), *(lab - MEASUREMENT_ERRORS)]
    if ceiling:
        # The same cast gives a darker surface less chroma.
        scale = CEILING_CAST_SHARE * min(color.lightness / max(ceiling.lightness, 1), 1)
        labs.append(lab - scale * np.array([0, *ceiling.lab[1:]]))
    return labs
