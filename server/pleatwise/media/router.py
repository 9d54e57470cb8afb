from fastapi import APIRouter, Response, UploadFile

from pleatwise.accounts.dependencies import CurrentUserId, limit_concurrency
from pleatwise.core.error_responses import describe_content, describe_errors
from pleatwise.core.errors import RateLimitedError, RequestTooLargeError, ValidationFailedError
from pleatwise.core.http import JPEG_MEDIA_TYPE, AppContext
from pleatwise.imaging.photo import MAX_BYTE_COUNT
from pleatwise.media import errors, service
from pleatwise.media.models import Upload
from pleatwise.media.schemas import MediaKey, UploadResponse

MULTIPART_OVERHEAD_BYTES = 64 * 1024
# Decoding the largest allowed photo takes several hundred megabytes.
MAX_CONCURRENT_UPLOAD_COUNT = 2
MEDIA_HEADERS = {"Cache-Control": "private, max-age=2592000, immutable", "Vary": "Authorization"}

router = APIRouter(tags=["media"])


@router.post(
    "/uploads",
    status_code=201,
    response_model=UploadResponse,
    dependencies=[limit_concurrency(MAX_CONCURRENT_UPLOAD_COUNT)],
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
    response_class=Response,
    responses=describe_content(JPEG_MEDIA_TYPE) | describe_errors(errors.MediaNotFoundError),
)
def get_media(context: AppContext, user_id: CurrentUserId, key: MediaKey) -> Response:
    image = service.read_image(context, user_id, key)
    return Response(image, headers=MEDIA_HEADERS, media_type=JPEG_MEDIA_TYPE)
