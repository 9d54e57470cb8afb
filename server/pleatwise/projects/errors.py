from pleatwise.core.errors import DomainError


class UploadNotFoundError(DomainError):
    """The caller has no photo with this photoKey; it may have been purged."""

    status_code = 404
    code = "upload_not_found"


class ProjectNotFoundError(DomainError):
    """The caller has no project with this id; it may have been purged."""

    status_code = 404
    code = "project_not_found"


class AnalysisMissingError(DomainError):
    """The project's analysisStatus is pending or failed."""

    status_code = 409
    code = "analysis_missing"
