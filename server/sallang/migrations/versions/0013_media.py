"""Create the media tables."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "video_jobs",
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["storage_key"], ["stored_files.key"], name=op.f("fk_video_jobs_storage_key")
        ),
        sa.PrimaryKeyConstraint("storage_key", name=op.f("pk_video_jobs")),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("batch_id", sa.Text(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_media_booking_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_media_dog_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["storage_key"], ["stored_files.key"], name=op.f("fk_media_storage_key")
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint("storage_key", "dog_id", name=op.f("uq_media_storage_key_dog_id")),
    )
    op.create_index(op.f("ix_media_booking_id"), "media", ["booking_id"], unique=False)
    op.create_index("ix_media_created_at", "media", ["created_at", "id"], unique=False)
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
        ],
    )
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
