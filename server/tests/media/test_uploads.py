import pytest
from PIL import ExifTags, Image
from sqlalchemy import insert

from dev.sample_data import draw_room_photo
from pleatwise.imaging import photo
from pleatwise.media.models import MediaFile, Upload
from pleatwise.media.service import UPLOADS_PER_ACCOUNT
from tests.support.account import read_error, read_json
from tests.support.files import encode_image, open_image
from tests.support.interception import intercept_method

MEGABYTE = 1024 * 1024


def test_owner_reads_the_stored_photo(account):
    upload = read_json(account.upload_photo(), 201)

    response = account.get(f"/media/{upload['photoKey']}")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"].startswith("private")
    assert open_image(response.content).size == (upload["width"], upload["height"]) == (800, 600)


def test_format_is_read_from_the_content(account):
    heic = encode_image(Image.new("RGB", (600, 520), "tan"), "HEIF")

    upload = read_json(account.upload_photo(heic, "IMG_1.JPG", "text/plain"), 201)

    assert (upload["width"], upload["height"]) == (600, 520)


def test_no_stored_file_keeps_metadata(server, account):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "SecretCamera"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = "SecretPlace"
    content = encode_image(Image.new("RGB", (800, 600)), exif=exif, comment="SecretComment")
    photo_key = read_json(account.upload_photo(content), 201)["photoKey"]
    project = read_json(account.post("/projects", json={"photoKey": photo_key}), 201)
    account.run_preview(projectId=project["id"])

    images = [path.read_bytes() for path in server.list_user_files() if path.suffix == ".jpg"]

    assert len(images) == 4
    assert not any(b"Secret" in image or open_image(image).getexif() for image in images)


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"", (415, "photo_format_unsupported")),
        (b"%PDF-1.7", (415, "photo_format_unsupported")),
        (draw_room_photo(400, 300), (422, "photo_too_small")),
        (draw_room_photo()[:3000], (422, "photo_unreadable")),
        (draw_room_photo().ljust(15 * MEGABYTE + 1, b"\0"), (413, "photo_too_large")),
        (draw_room_photo().ljust(16 * MEGABYTE, b"\0"), (413, "request_too_large")),
    ],
    ids=["empty", "pdf", "small", "truncated", "just over the limit", "far over the limit"],
)
def test_bad_file_gets_its_own_error_and_stores_nothing(server, account, content, expected_error):
    assert read_error(account.upload_photo(content)) == expected_error
    assert server.list_user_files() == set()


def test_file_of_exactly_15_megabytes_is_accepted(account):
    assert account.upload_photo(draw_room_photo().ljust(15 * MEGABYTE, b"\0")).status_code == 201


def test_uploads_are_rate_limited(server, account):
    for _ in range(60):
        UPLOADS_PER_ACCOUNT.record_hit(server.context, account.id)

    assert read_error(account.upload_photo()) == (429, "rate_limited")


def test_photo_count_per_account_is_limited(server, account):
    server.change_settings(max_photos_per_account=1)
    account.upload_photo()
    stored_files = server.list_user_files()

    assert read_error(account.upload_photo()) == (409, "photo_limit_reached")
    assert server.list_user_files() == stored_files


def test_photo_limit_holds_against_an_upload_through_another_process(server, account):
    server.change_settings(max_photos_per_account=1)
    row = {"user_id": account.id, "thumbnail_key": "", "width": 512, "height": 512}

    def insert_upload():
        server.execute(insert(Upload).values(photo_key="other.jpg", **row))

    with intercept_method(photo, "decode_photo", before=insert_upload):
        response = account.upload_photo()

    assert read_error(response) == (409, "photo_limit_reached")


@pytest.mark.parametrize(
    "key", ["missing.jpg", "..%2F..%2Ffabrics", "%2E%2E", "a%00.jpg", "x" * 999]
)
def test_forged_media_key_is_refused(account, key):
    assert account.get(f"/media/{key}").status_code in (404, 422)


def test_scene_file_is_not_served(server, account):
    assert account.project["analysisStatus"] == "succeeded"
    [key] = [row.key for row in server.fetch_rows(MediaFile) if row.key.endswith(".npz")]

    assert read_error(account.get(f"/media/{key}")) == (404, "media_not_found")


def test_unused_upload_is_purged_after_7_days(server, account):
    project = account.project
    server.age_rows(Upload.created_at, days=7)

    server.jobs.purge_data()

    assert read_error(account.get(f"/projects/{project['id']}")) == (404, "project_not_found")
    assert server.list_user_files() == set()


def test_unused_upload_is_kept_for_6_days(server, account):
    photo_key = account.project["photoKey"]
    server.age_rows(Upload.created_at, days=6)

    server.jobs.purge_data()

    assert account.get(f"/media/{photo_key}").status_code == 200


def test_upload_of_a_history_item_is_kept(server, account):
    photo_key = account.run_preview()["photoKey"]
    server.age_rows(Upload.created_at, days=365)

    server.jobs.purge_data()

    assert account.get(f"/media/{photo_key}").status_code == 200
