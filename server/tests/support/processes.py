"""Starts the server's entry points as child processes."""

import os
import subprocess
import sys
import time
from contextlib import contextmanager

from pleatwise.core.settings import SERVER_DIRECTORY

WAIT_TIMEOUT_SECONDS = 120


def run_python(*arguments, **environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )


@contextmanager
def start_python(*arguments, stderr=None, **environment):
    with subprocess.Popen(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.PIPE,
        stderr=stderr,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within {WAIT_TIMEOUT_SECONDS} seconds"
        time.sleep(0.1)
    return result
