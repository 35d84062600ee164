from typing import Annotated

from pydantic import ConfigDict, WithJsonSchema
from werkzeug.datastructures import FileStorage

from sorella.core.schemas import ApiModel


class UploadForm(ApiModel):
    model_config = ConfigDict(arbitrary_types_allowed=True)

    file: Annotated[FileStorage, WithJsonSchema({"type": "string", "format": "binary"})]


class UploadResponse(ApiModel):
    url: str
