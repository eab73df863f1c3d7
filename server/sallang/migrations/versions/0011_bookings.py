"""Create the bookings tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("dog_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("booked_by_id", sa.Uuid(), nullable=True),
        sa.Column("service", sa.String(32), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("voucher_id", sa.Uuid(), nullable=True),
        sa.Column("calculated_estimate", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("estimate_krw", sa.Integer(), nullable=False),
        sa.Column("adjustment_reason", sa.Text(), nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("dog_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text(
                "status IN ('requested', 'confirmed', 'checked_in') AND service <> 'grooming'"
            ),
            using="gist",
            name="ex_bookings_stay_overlap",
        ),
        postgresql.ExcludeConstraint(
            (sa.column("dog_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text(
                "status IN ('requested', 'confirmed', 'checked_in')"
                " AND service IN ('grooming', 'playroom')"
            ),
            using="gist",
            name="ex_bookings_session_overlap",
        ),
        sa.CheckConstraint(
            "NOT (status IN ('requested', 'confirmed', 'checked_in'))"
            " OR (dog_id IS NOT NULL AND user_id IS NOT NULL)",
            name=op.f("ck_bookings_active_has_dog_and_user"),
        ),
        sa.CheckConstraint("end_at > start_at", name=op.f("ck_bookings_end_after_start")),
        sa.CheckConstraint("estimate_krw >= 0", name=op.f("ck_bookings_estimate_not_negative")),
        sa.ForeignKeyConstraint(
            ["booked_by_id"],
            ["users.id"],
            name=op.f("fk_bookings_booked_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_bookings_dog_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bookings_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["voucher_id"],
            ["vouchers.id"],
            name=op.f("fk_bookings_voucher_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("voucher_id", name=op.f("uq_bookings_voucher_id")),
    )
    op.create_index(
        "ix_bookings_active_period",
        "bookings",
        ["service", sa.literal_column("tstzrange(start_at, end_at)")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status IN ('requested', 'confirmed', 'checked_in')"),
    )
    op.create_index(op.f("ix_bookings_booked_by_id"), "bookings", ["booked_by_id"], unique=False)
    op.create_index(
        "ix_bookings_dog_id_start_at", "bookings", ["dog_id", "start_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_checked_out_at"), "bookings", ["checked_out_at"], unique=False
    )
    op.create_index(op.f("ix_bookings_group_id"), "bookings", ["group_id"], unique=False)
    op.create_index(
        "ix_bookings_period",
        "bookings",
        [sa.literal_column("tstzrange(start_at, end_at)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        "ix_bookings_status_start_at", "bookings", ["status", "start_at", "id"], unique=False
    )
    op.create_index(
        "ix_bookings_user_id_start_at", "bookings", ["user_id", "start_at", "id"], unique=False
    )
    op.create_table(
        "booking_events",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_booking_events_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_booking_events_booking_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_events")),
    )
    op.create_index(
        op.f("ix_booking_events_actor_id"), "booking_events", ["actor_id"], unique=False
    )
    op.create_index(
        op.f("ix_booking_events_booking_id"), "booking_events", ["booking_id"], unique=False
    )
