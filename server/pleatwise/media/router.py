from fastapi import APIRouter, UploadFile

from pleatwise.accounts.dependencies import CurrentUserId
from pleatwise.core.error_responses import describe_errors
from pleatwise.core.errors import RateLimitedError, RequestTooLargeError, ValidationFailedError
from pleatwise.core.http import AppContext, JpegResponse
from pleatwise.imaging.photo import MAX_BYTE_COUNT
from pleatwise.media import errors, service
from pleatwise.media.models import Upload
from pleatwise.media.schemas import MediaKey, UploadResponse

MULTIPART_OVERHEAD_BYTES = 64 * 1024
MEDIA_HEADERS = {"Cache-Control": "private, max-age=2592000, immutable", "Vary": "Authorization"}

router = APIRouter(tags=["media"])


@router.post(
    "/uploads",
    status_code=201,
    response_model=UploadResponse,
    max_body_size=MAX_BYTE_COUNT + MULTIPART_OVERHEAD_BYTES,
    form_limits={"max_files": 1, "max_fields": 8},
    responses=describe_errors(
        errors.PhotoFormatUnsupportedError,
        errors.PhotoTooLargeError,
        errors.PhotoTooSmallError,
        errors.PhotoUnreadableError,
        errors.PhotoLimitReachedError,
        RequestTooLargeError,
        ValidationFailedError,
        RateLimitedError,
    ),
)
def create_upload(context: AppContext, user_id: CurrentUserId, file: UploadFile) -> Upload:
    return service.create_upload(context, user_id, file.file)


@router.get(
    "/media/{key}",
    response_class=JpegResponse,
    responses=describe_errors(errors.MediaNotFoundError),
)
def get_media(context: AppContext, user_id: CurrentUserId, key: MediaKey) -> JpegResponse:
    return JpegResponse(service.read_image(context, user_id, key), headers=MEDIA_HEADERS)
