"""Create the venue tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_pinned", sa.Boolean(), nullable=False),
        sa.Column("pushed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pushed_by_id", sa.Uuid(), nullable=True),
        sa.Column("is_push_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pushed_by_id"],
            ["users.id"],
            name=op.f("fk_announcements_pushed_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
    )
    op.create_index(
        op.f("ix_announcements_pushed_by_id"), "announcements", ["pushed_by_id"], unique=False
    )
    op.create_index(
        "ix_announcements_created_at_id", "announcements", ["created_at", "id"], unique=False
    )
    op.create_index(
        "uq_announcements_pinned",
        "announcements",
        ["is_pinned"],
        unique=True,
        postgresql_where=sa.text("is_pinned"),
    )
    op.create_table(
        "service_capacities",
        sa.Column("service", sa.String(32), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "capacity >= 0", name=op.f("ck_service_capacities_capacity_not_negative")
        ),
        sa.PrimaryKeyConstraint("service", name=op.f("pk_service_capacities")),
    )
    op.create_table(
        "special_dates",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("opens_at", sa.Time(), nullable=True),
        sa.Column("closes_at", sa.Time(), nullable=True),
        sa.Column("closed_services", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("peak_surcharge_krw", sa.Integer(), nullable=False),
        sa.Column("peak_services", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("accepts_vouchers", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(opens_at IS NULL) = (closes_at IS NULL)", name=op.f("ck_special_dates_hours_complete")
        ),
        sa.PrimaryKeyConstraint("date", name=op.f("pk_special_dates")),
    )
    op.create_table(
        "venue_info",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("weekday_opens_at", sa.Time(), nullable=False),
        sa.Column("weekday_closes_at", sa.Time(), nullable=False),
        sa.Column("weekend_opens_at", sa.Time(), nullable=False),
        sa.Column("weekend_closes_at", sa.Time(), nullable=False),
        sa.Column("playroom_weekday_opens_at", sa.Time(), nullable=False),
        sa.Column("playroom_weekday_closes_at", sa.Time(), nullable=False),
        sa.Column("playroom_weekend_opens_at", sa.Time(), nullable=False),
        sa.Column("playroom_weekend_closes_at", sa.Time(), nullable=False),
        sa.Column("grooming_duration_min", sa.Integer(), nullable=False),
        sa.Column("general_phone", sa.Text(), nullable=True),
        sa.Column("grooming_phone", sa.Text(), nullable=True),
        sa.Column("social_handle", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("business_registration_number", sa.Text(), nullable=True),
        sa.CheckConstraint("id = 1", name=op.f("ck_venue_info_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_info")),
    )
    # Reference data
    op.execute(
        """
        INSERT INTO venue_info (
            id, grooming_duration_min,
            weekday_opens_at, weekday_closes_at, weekend_opens_at, weekend_closes_at,
            playroom_weekday_opens_at, playroom_weekday_closes_at,
            playroom_weekend_opens_at, playroom_weekend_closes_at
        )
        VALUES (1, 120, '08:00', '22:00', '10:00', '22:00', '09:00', '21:30', '10:00', '21:30')
        """
    )
    op.execute(
        """
        INSERT INTO service_capacities (service, capacity)
        VALUES ('playroom', 12), ('daycare', 25), ('hotel', 10), ('grooming', 1)
        """
    )
