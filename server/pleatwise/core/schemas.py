"""The base class and field types of request and response models."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

PrintableAscii = Annotated[str, StringConstraints(pattern=r"^[ -~]+$")]


class Schema(BaseModel):
    """A model whose JSON form is camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )
