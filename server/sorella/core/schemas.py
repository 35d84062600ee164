"""Base classes and field types of request and response bodies."""

import re
import unicodedata
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from sorella.core import limits

# C0 and C1 controls other than tab and newline, the byte order mark and unpaired surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\x7f-\x9f\ufeff\ud800-\udfff]")


class ApiModel(BaseModel):
    """snake_case in Python and camelCase in JSON.

    Response fields take no default, so that the OpenAPI file marks them as required.
    """

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


def normalize_text(value: object) -> object:
    """Compose to NFC, drop control characters and trim. Mirrored by `normalizeText` in the app."""
    if not isinstance(value, str):
        return value
    return unicodedata.normalize("NFC", UNSTORABLE_CHARACTERS.sub("", value)).strip()


def normalize_line(value: object) -> object:
    """Normalize as text, then collapse each run of whitespace into one space."""
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


# Put these last, as in `Annotated[str, Field(max_length=80), SingleLine]`, so that the length
# is counted, in code points, after normalization.
SingleLine = BeforeValidator(normalize_line)
MultiLine = BeforeValidator(normalize_text)

ResourceId = Annotated[str, Field(min_length=1, max_length=36), SingleLine]
PhotoUrl = Annotated[str, Field(max_length=500), SingleLine]
ReasonText = Annotated[str, Field(min_length=1, max_length=limits.MAX_REASON_LENGTH), MultiLine]


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


class IdempotencyHeaders(BaseModel):
    idempotency_key: str | None = Field(
        default=None, alias="Idempotency-Key", min_length=1, max_length=100
    )
