"""Create the diary tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "diary_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("memo", sa.Text(), nullable=False),
        sa.Column("value_kg", sa.Numeric(precision=4, scale=1), nullable=True),
        sa.Column("repeats_yearly", sa.Boolean(), nullable=False),
        sa.Column("vaccine", sa.String(32), nullable=True),
        sa.Column("clinic", sa.Text(), nullable=True),
        sa.Column("next_due_date", sa.Date(), nullable=True),
        sa.Column("notified_due_date", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "(type = 'weight') = (value_kg IS NOT NULL)",
            name=op.f("ck_diary_entries_weight_has_value"),
        ),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_diary_entries_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diary_entries")),
    )
    op.create_index(
        op.f("ix_diary_entries_dog_id_date_sequence_number"),
        "diary_entries",
        ["dog_id", "date", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_diary_entries_dog_id_type_date_sequence_number"),
        "diary_entries",
        ["dog_id", "type", "date", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_diary_entries_next_due_date"),
        "diary_entries",
        ["next_due_date"],
        unique=False,
        postgresql_where=sa.text("next_due_date IS NOT NULL"),
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("times", postgresql.ARRAY(sa.Time()), nullable=False),
        sa.Column("days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_reminders_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(op.f("ix_reminders_dog_id"), "reminders", ["dog_id"], unique=False)
