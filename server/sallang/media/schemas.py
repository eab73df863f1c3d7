import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from sallang.core.pagination import Page
from sallang.core.schemas import RequestSchema, ResponseSchema, UploadedFile
from sallang.dogs.schemas import DogSummary
from sallang.media.models import MediaKind, MediaStatus
from sallang.venue.models import Service

MAX_TAG_COUNT = 60


class MediaTagUpdate(RequestSchema):
    dog_ids: list[UUID] = Field(min_length=1, max_length=MAX_TAG_COUNT)


class MediaUpload(MediaTagUpdate):
    file: UploadedFile
    batch_id: Annotated[str, Field(max_length=64)] | None = None

    @field_validator("dog_ids", mode="before")
    @classmethod
    def split_dog_ids(cls, parts: list[object]) -> list[str]:
        """Each `dogIds` part holds one id, comma-separated ids or a JSON array of ids."""
        return [dog_id for part in parts for dog_id in re.findall(r'[^\s,"\[\]]+', str(part))]


class MediaItem(ResponseSchema):
    id: UUID
    dog_id: UUID
    booking_id: UUID | None
    uploader_id: UUID | None
    service: Service | None
    kind: MediaKind
    status: MediaStatus
    url: str | None = Field(description="The photo or the video; null unless it is ready")
    thumbnail_url: str
    thumbhash: str
    width: int
    height: int
    duration_sec: int | None
    created_at: datetime


class MediaPage(Page[MediaItem]):
    pass


class MediaTags(ResponseSchema):
    dogs: list[DogSummary]


class UploadTarget(ResponseSchema):
    dog: DogSummary
    is_checked_in: bool
    today_media_count: int


class UploadTargetPage(Page[UploadTarget]):
    pass


class HomeMediaDog(ResponseSchema):
    id: UUID
    name: str
    care_service: Service | None = Field(description="Set while the dog is checked in")


class HomeMedia(ResponseSchema):
    dogs: list[HomeMediaDog]
    items: list[MediaItem]
