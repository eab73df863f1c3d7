"""Let the gallery and the pending requests be read from one index each."""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"

IMAGE_COLUMN_NAMES = ("thumbhash", "width", "height")


def copy_image_columns_to_media() -> None:
    op.drop_index("ix_media_dog_id_created_at", "media")
    op.add_column("media", sa.Column("thumbhash", sa.Text()))
    op.add_column("media", sa.Column("width", sa.Integer()))
    op.add_column("media", sa.Column("height", sa.Integer()))
    op.execute(
        "UPDATE media SET thumbhash = file.thumbhash, width = file.width, height = file.height "
        "FROM stored_files AS file WHERE file.key = media.storage_key"
    )
    for name in IMAGE_COLUMN_NAMES:
        op.alter_column("media", name, nullable=False)
    op.create_index(
        "ix_media_dog_id_created_at",
        "media",
        ["dog_id", "created_at", "id"],
        postgresql_include=[
            "kind",
            "status",
            "storage_key",
            "booking_id",
            "uploader_id",
            "duration_sec",
            *IMAGE_COLUMN_NAMES,
        ],
    )


def upgrade() -> None:
    copy_image_columns_to_media()
    op.drop_index("ix_bookings_period", "bookings")
    op.create_index(
        "ix_bookings_requests",
        "bookings",
        ["start_at", sa.text("coalesce(group_id, id)")],
        postgresql_include=["group_id", "id"],
        postgresql_where=sa.text("status = 'requested'"),
    )
