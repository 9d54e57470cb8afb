"""Array type aliases shared by the imaging modules."""

from typing import Any, TypeAlias

import numpy as np
from numpy.typing import NDArray

RgbImage: TypeAlias = NDArray[np.uint8]
"""An sRGB image of shape (height, width, 3)."""

Mask: TypeAlias = NDArray[np.uint8]
"""A coverage map of shape (height, width), from 0 (absent) to 255 (full)."""

Selection: TypeAlias = NDArray[np.bool_]
"""A set of pixels, of shape (height, width)."""

FloatArray: TypeAlias = NDArray[np.floating[Any]]
