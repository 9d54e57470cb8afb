from pleatwise.core.errors import DomainError


class MediaNotFoundError(DomainError):
    """The caller has no image with this key."""

    status_code = 404
    code = "media_not_found"


class PhotoFormatUnsupportedError(DomainError):
    """The file is not a JPEG, PNG or HEIC image."""

    status_code = 415
    code = "photo_format_unsupported"


class PhotoTooLargeError(DomainError):
    """The photo exceeds 15 MB or 65 megapixels."""

    status_code = 413
    code = "photo_too_large"


class PhotoTooSmallError(DomainError):
    """The photo's short side is under 512 px."""

    status_code = 422
    code = "photo_too_small"


class PhotoUnreadableError(DomainError):
    """The image data is truncated or corrupt."""

    status_code = 422
    code = "photo_unreadable"


class PhotoLimitReachedError(DomainError):
    """The account stores the maximum number of photos."""

    status_code = 409
    code = "photo_limit_reached"
