import math
from datetime import datetime

from pleatwise.core.errors import DomainError


class RecommendationLimitError(DomainError):
    """The day's recommendations are used up; Retry-After gives the seconds until they reset."""

    status_code = 429
    code = "recommendation_limit_reached"

    def __init__(self, max_count: int, now: datetime, reset_time: datetime) -> None:
        super().__init__(
            f"The limit of {max_count} recommendations a day is reached; "
            f"it resets at {reset_time:%Y-%m-%d %H:%M} UTC"
        )
        self.headers["Retry-After"] = str(math.ceil((reset_time - now).total_seconds()))
