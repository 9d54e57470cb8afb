"""Keeps slow preprocessing results between runs."""

import pickle
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

Value = TypeVar("Value")


def load_cached(cache_path: Path, compute_value: Callable[[], Value]) -> Value:
    """Return the value in `cache_path`, computing and storing it first if the file is missing."""
    if not cache_path.exists():
        cache_path.write_bytes(pickle.dumps(compute_value()))
    value: Value = pickle.loads(cache_path.read_bytes())
    return value
