from typing import Annotated, Any

from pydantic import StringConstraints

from sallang.core.file_urls import build_display_url, build_thumbnail_url
from sallang.core.schemas import RequestSchema, ResponseSchema, UploadedFile
from sallang.images.models import StoredFile

ImageKey = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]


class ImageUpload(RequestSchema):
    file: UploadedFile


class StoredImage(ResponseSchema):
    key: str
    url: str
    thumbnail_url: str
    thumbhash: str
    width: int
    height: int


# Join `StoredFile`, select these, and pass each row to `build_stored_image`.
STORED_IMAGE_COLUMNS = (StoredFile.key, StoredFile.thumbhash, StoredFile.width, StoredFile.height)


def build_stored_image(row: Any) -> StoredImage:
    """Take a `StoredFile`, or a row with `STORED_IMAGE_COLUMNS`."""
    return StoredImage(
        key=row.key,
        url=build_display_url(row.key),
        thumbnail_url=build_thumbnail_url(row.key),
        thumbhash=row.thumbhash,
        width=row.width,
        height=row.height,
    )
