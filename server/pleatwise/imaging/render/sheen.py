"""View-dependent highlights of silk, of velvet and, faintly, of every other fabric."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from pleatwise.imaging.arrays import FloatArray
from pleatwise.imaging.material import Sheen
from pleatwise.imaging.render.curves import create_noise
from pleatwise.imaging.render.mesh import (
    COLUMN_AXIS,
    ROW_AXIS,
    Cloth,
    compute_dot_products,
    normalize_vectors,
)

# Each pair scales a highlight's part in the fabric's color, and its white part.
HIGHLIGHT_STRENGTHS = {
    Sheen.MATTE: (0.12, 0.006),
    Sheen.SILK: (0.75, 0.02),
    Sheen.VELVET: (2.0, 0.022),
}
SILK_SHARPNESS = 16
MAX_BROAD_HIGHLIGHTS = {COLUMN_AXIS: 0.52, ROW_AXIS: 0.33}
SILK_DIFFUSE_LOSS = 0.3
MAX_VELVET_DIFFUSE_LOSS = 0.4
RIM_EXPONENT = 1.3
NAP_CONTRAST = 0.04


@dataclass(frozen=True, eq=False)
class IncidentLight:
    direction: FloatArray
    irradiance: FloatArray


def compute_sheen(
    sheen: Sheen,
    cloth: Cloth,
    views: FloatArray,
    visibility: FloatArray,
    lights: Sequence[IncidentLight],
) -> tuple[FloatArray, FloatArray]:
    """Return what `sheen` adds to the irradiance of `cloth`, and its white highlight."""
    colored_strength, white_strength = HIGHLIGHT_STRENGTHS[sheen]
    if sheen is Sheen.SILK:
        highlight = np.zeros_like(visibility)
        for light in lights:
            cosine = compute_dot_products(cloth.normals, normalize_vectors(light.direction + views))
            highlight += light.irradiance * np.exp(SILK_SHARPNESS * (cosine - 1))
        # Where broad surfaces mirror the light, a full highlight would hide the fabric's color.
        broad_level = float(np.percentile(highlight[::4, ::4], 88))
        limit = MAX_BROAD_HIGHLIGHTS[cloth.fold_axis]
        highlight *= limit / max(broad_level, limit)
        gloss = colored_strength * highlight - SILK_DIFFUSE_LOSS * visibility
        return gloss, white_strength * highlight

    # Fibers that stand up scatter light toward the viewer where they are seen from the side.
    facing = np.minimum(np.abs(compute_dot_products(cloth.normals, views)), 1)
    irradiance = 0.7 * visibility + 0.5 * sum(light.irradiance for light in lights)
    rim = (1 - facing) ** RIM_EXPONENT * irradiance * np.minimum(1 + cloth.normals[1], 1)
    gloss = colored_strength * rim
    if sheen is Sheen.VELVET:
        # Pile moves light from the face to the rims, so flat velvet keeps its color.
        face = facing * visibility
        loss = min(1.5 * float(np.average(gloss, weights=face + 1e-6)), MAX_VELVET_DIFFUSE_LOSS)
        gloss += NAP_CONTRAST * _create_nap(cloth) * (visibility + gloss) - loss * face
    return gloss, white_strength * rim


def _create_nap(cloth: Cloth) -> FloatArray:
    """Return patches in which the pile leans another way."""
    across, down = cloth.fabric_coordinates
    rng = np.random.default_rng(0)
    patches = create_noise(rng, down[:, 0] / 0.12, across[0] / 0.04)
    return 0.7 * (patches + create_noise(rng, down[:, 0] / 0.03, across[0] / 0.02))
