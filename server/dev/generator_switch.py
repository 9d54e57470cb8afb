"""Selects the real or the fake generator while the development server runs."""

from threading import Lock

from dev.fake_generator import FakeImageGenerator, FakeMode
from pleatwise.bootstrap import load_local_generator
from pleatwise.imaging.generator import ImageGenerator

REAL_MODE = "real"
MODES = (REAL_MODE, *(mode.value for mode in FakeMode))
HANG_OVERRUN_SECONDS = 10


class GeneratorSwitch:
    def __init__(self, mode: str, generation_timeout_seconds: int) -> None:
        self._fake = FakeImageGenerator(
            hang_seconds=generation_timeout_seconds + HANG_OVERRUN_SECONDS
        )
        self._loading_lock = Lock()
        self.set_mode(mode)

    def set_mode(self, mode: str) -> None:
        self._is_real = mode == REAL_MODE
        if not self._is_real:
            self._fake.mode = FakeMode(mode)

    def get_generator(self) -> ImageGenerator:
        if not self._is_real:
            return self._fake
        with self._loading_lock:
            return load_local_generator()
