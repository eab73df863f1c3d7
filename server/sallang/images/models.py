from uuid import UUID

from sqlalchemy import ForeignKey, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sallang.core.database import CreationTime, Model


class StoredFile(Model):
    """An upload on disk. It is kept for as long as any foreign key refers to `key`."""

    __tablename__ = "stored_files"
    # Lists read these columns for every image.
    __table_args__ = (
        PrimaryKeyConstraint("key", postgresql_include=["thumbhash", "width", "height"]),
    )

    key: Mapped[str]
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Gallery files are private to a dog's members, so they are never attached to anything else.
    is_gallery_file: Mapped[bool] = mapped_column(default=False)
    # False until the first reference is committed.
    was_attached: Mapped[bool] = mapped_column(default=False)
    width: Mapped[int]
    height: Mapped[int]
    thumbhash: Mapped[str]
    created_at: Mapped[CreationTime]
