"""Create the images tables."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "stored_files",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("is_gallery_file", sa.Boolean(), nullable=False),
        sa.Column("was_attached", sa.Boolean(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("thumbhash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["users.id"],
            name=op.f("fk_stored_files_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint(
            "key", name=op.f("pk_stored_files"), postgresql_include=["thumbhash", "width", "height"]
        ),
    )
    op.create_index(
        op.f("ix_stored_files_uploader_id"), "stored_files", ["uploader_id"], unique=False
    )
    op.create_foreign_key(op.f("fk_dogs_photo_key"), "dogs", "stored_files", ["photo_key"], ["key"])
