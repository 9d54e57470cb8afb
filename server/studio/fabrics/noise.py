"""Periodic noise and warping, so that every layer of a tile wraps at its edges."""

import cv2
import numpy as np

from pleatwise.imaging.arrays import FloatArray


def generate_noise(
    rng: np.random.Generator,
    shape: tuple[int, int],
    sigma_x: float,
    sigma_y: float,
    max_wavelength: float | None = None,
) -> FloatArray:
    """Return unit-variance periodic noise, blurred by `sigma_x` and `sigma_y` samples.

    Features longer than `max_wavelength` samples are suppressed, because they are what makes a
    tiled texture's repeat visible.
    """
    frequency_y = np.fft.fftfreq(shape[0])[:, None]
    frequency_x = np.fft.rfftfreq(shape[1])[None, :]
    gain = np.exp(-2 * np.pi**2 * ((frequency_x * sigma_x) ** 2 + (frequency_y * sigma_y) ** 2))
    if max_wavelength is not None:
        gain *= 1 - np.exp(-((np.hypot(frequency_x, frequency_y) * max_wavelength) ** 4))
    spectrum = np.fft.rfft2(rng.standard_normal(shape, dtype=np.float32)) * gain
    return standardize(np.fft.irfft2(spectrum, shape))


def standardize(values: FloatArray) -> FloatArray:
    return np.asarray((values - values.mean()) / values.std(), dtype=np.float32)


def displace_image(
    image: FloatArray, offset_x: FloatArray | float, offset_y: FloatArray | float
) -> FloatArray:
    """Resample `image` at per-pixel offsets, wrapping at the edges."""
    rows, columns = np.indices(image.shape[:2], dtype=np.float32)
    map_x = np.asarray(columns + offset_x, dtype=np.float32)
    map_y = np.asarray(rows + offset_y, dtype=np.float32)
    displaced = cv2.remap(image, map_x, map_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_WRAP)
    return np.asarray(displaced, dtype=np.float32)
