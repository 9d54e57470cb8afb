"""Loads ONNX models."""

from pathlib import Path

import onnxruntime


def create_session(model_path: Path) -> onnxruntime.InferenceSession:
    """The session uses one thread, since a worker process has one core."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model_path, options)
