"""Create the care logs tables."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_table(
        "daily_care_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("mood", sa.String(32), nullable=False),
        sa.Column("meal", sa.String(32), nullable=False),
        sa.Column("stool", sa.String(32), nullable=False),
        sa.Column("nap", sa.String(32), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_daily_care_logs_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_daily_care_logs_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_daily_care_logs")),
        sa.UniqueConstraint("dog_id", "date", name="uq_daily_care_logs_dog_id_date"),
    )
    op.create_index(
        op.f("ix_daily_care_logs_author_id"), "daily_care_logs", ["author_id"], unique=False
    )
