from typing import Annotated

from pydantic import StringConstraints

from pleatwise.core.schemas import PrintableAscii, Schema

MediaKey = Annotated[PrintableAscii, StringConstraints(max_length=100)]


class UploadResponse(Schema):
    photo_key: str
    width: int
    height: int
