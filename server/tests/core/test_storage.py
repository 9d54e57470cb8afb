import pytest

from pleatwise.core.errors import ServiceUnavailableError
from pleatwise.core.storage import Storage


@pytest.fixture
def storage(tmp_path):
    return Storage(tmp_path.as_uri())


def test_refused_write_is_reported_as_unavailable(storage, tmp_path):
    (tmp_path / "users").write_text("A file in place of the directory")

    with pytest.raises(ServiceUnavailableError):
        storage.write_file("users/photo.jpg", b"photo")


def test_deletion_can_be_repeated(storage):
    storage.write_file("photo.jpg", b"photo")

    storage.delete_file("photo.jpg")
    storage.delete_file("photo.jpg")

    with pytest.raises(FileNotFoundError):
        storage.read_file("photo.jpg")
