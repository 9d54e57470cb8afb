import tempfile

from pleatwise.imaging.render.kernels import compile_kernel


def add_one(value):
    return value + 1


def test_kernel_runs_when_no_cache_directory_is_writable(monkeypatch):
    def refuse_write(*_arguments, **_options):
        raise PermissionError("read-only file system")

    monkeypatch.setattr(tempfile, "TemporaryFile", refuse_write)
    kernel = compile_kernel(add_one)
    assert kernel(1) == 2
    assert kernel.stats.cache_path is None
