"""Create the care records tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "care_sheets",
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("feeding", sa.Text(), nullable=False),
        sa.Column("allergies", sa.Text(), nullable=False),
        sa.Column("temperament", sa.Text(), nullable=False),
        sa.Column("vet_name", sa.Text(), nullable=False),
        sa.Column("vet_phone", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_care_sheets_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("dog_id", name=op.f("pk_care_sheets")),
    )
    op.create_table(
        "dose_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.Time(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("given_by_id", sa.Uuid(), nullable=True),
        sa.Column("given_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_dose_records_booking_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_dose_records_dog_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["given_by_id"],
            ["users.id"],
            name=op.f("fk_dose_records_given_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dose_records")),
        sa.UniqueConstraint("dog_id", "date", "schedule_id", "time", name="uq_dose_records_dose"),
    )
    op.create_index(
        op.f("ix_dose_records_booking_id"), "dose_records", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_dose_records_given_by_id"), "dose_records", ["given_by_id"], unique=False
    )
    op.create_table(
        "stay_medicines",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("times", postgresql.ARRAY(sa.Time()), nullable=False),
        sa.Column("days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_stay_medicines_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_stay_medicines_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("booking_id", "schedule_id", name=op.f("pk_stay_medicines")),
    )
    op.create_index(op.f("ix_stay_medicines_dog_id"), "stay_medicines", ["dog_id"], unique=False)
