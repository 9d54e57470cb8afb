from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from pleatwise.accounts.locking import lock_active_user
from pleatwise.core.context import Context
from pleatwise.core.errors import DomainError
from pleatwise.core.rate_limits import RateLimit
from pleatwise.core.settings import Settings
from pleatwise.imaging import photo
from pleatwise.imaging.arrays import RgbImage
from pleatwise.media import errors, files
from pleatwise.media.models import MediaFile, Upload

UPLOADS_PER_ACCOUNT = RateLimit("uploads_per_account", 60, timedelta(hours=1))

_API_ERRORS: dict[type[photo.PhotoError], type[DomainError]] = {
    photo.UnsupportedFormatError: errors.PhotoFormatUnsupportedError,
    photo.TooLargeError: errors.PhotoTooLargeError,
    photo.TooSmallError: errors.PhotoTooSmallError,
    photo.UnreadableError: errors.PhotoUnreadableError,
}


def create_upload(context: Context, user_id: UUID, file: BinaryIO) -> Upload:
    """Store the photo in `file` upright, in sRGB, downscaled and without metadata."""
    UPLOADS_PER_ACCOUNT.record_hit(context, str(user_id))
    with context.database() as session:
        _check_photo_limit(session, context.settings, user_id)
    image = _decode_upload(file)
    upload = Upload(
        user_id=user_id,
        photo_key=files.create_key(),
        thumbnail_key=files.create_key(),
        width=image.shape[1],
        height=image.shape[0],
    )
    contents = {
        upload.photo_key: photo.encode_jpeg(image),
        upload.thumbnail_key: photo.encode_jpeg(image, files.THUMBNAIL_SIZE_PX),
    }
    files.write_files(context, user_id, contents)
    with context.database.begin() as session:
        lock_active_user(session, user_id)
        # Another process may have stored a photo since the first check.
        _check_photo_limit(session, context.settings, user_id)
        session.add(upload)
        session.flush()
        files.attach_files(session, contents.keys(), upload_id=upload.id)
    return upload


def read_image(context: Context, user_id: UUID, key: str) -> bytes:
    is_owned = exists().where(
        MediaFile.key == key, MediaFile.user_id == user_id, ~files.IS_DETACHED
    )
    with context.database() as session:
        if not key.endswith(files.IMAGE_SUFFIX) or not session.scalar(select(is_owned)):
            raise errors.MediaNotFoundError
    try:
        return files.read_file(context, key)
    except FileNotFoundError as error:
        raise errors.MediaNotFoundError from error


def _decode_upload(file: BinaryIO) -> RgbImage:
    try:
        return photo.decode_photo(file.read())
    except photo.PhotoError as error:
        raise _API_ERRORS[type(error)](str(error)) from error


def _check_photo_limit(session: Session, settings: Settings, user_id: UUID) -> None:
    max_count = settings.max_photos_per_account
    photo_count = session.scalars(select(func.count()).where(Upload.user_id == user_id)).one()
    if photo_count >= max_count:
        raise errors.PhotoLimitReachedError(f"The account already stores {max_count} photos")
