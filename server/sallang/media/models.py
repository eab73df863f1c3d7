from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model, UuidPrimaryKey


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class MediaStatus(StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class Media(Model):
    """One dog's tag on an upload. The rows of one upload share `storage_key`."""

    __tablename__ = "media"
    __table_args__ = (
        UniqueConstraint("storage_key", "dog_id"),
        # A dog's rows are scattered over the table, so its gallery is read from the index alone.
        Index(
            "ix_media_dog_id_created_at",
            "dog_id",
            "created_at",
            "id",
            postgresql_include=[
                "kind",
                "status",
                "storage_key",
                "booking_id",
                "uploader_id",
                "duration_sec",
                "thumbhash",
                "width",
                "height",
            ],
        ),
        Index("ix_media_created_at", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    dog_id: Mapped[UUID] = mapped_column(ForeignKey("dogs.id", ondelete="CASCADE"))
    booking_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bookings.id", ondelete="SET NULL"), index=True
    )
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[MediaKind]
    status: Mapped[MediaStatus] = mapped_column(default=MediaStatus.READY)
    storage_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"))
    batch_id: Mapped[str | None]
    duration_sec: Mapped[int | None]
    # Copies of the stored file's columns, which never change.
    thumbhash: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[CreationTime]


class VideoJob(Model):
    """A video that awaits conversion. The row outlives a lost task message or worker."""

    __tablename__ = "video_jobs"

    storage_key: Mapped[str] = mapped_column(ForeignKey("stored_files.key"), primary_key=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # In the future while a worker is converting the video and renewing the lease.
    lease_expires_at: Mapped[datetime]
