"""Create the dogs tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "dogs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("breed", sa.Text(), nullable=False),
        sa.Column("weight_kg", sa.Numeric(precision=4, scale=1), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("sex", sa.String(32), nullable=True),
        sa.Column("neutered", sa.Boolean(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("allows_visitor_posts", sa.Boolean(), nullable=False),
        sa.Column("is_virtual", sa.Boolean(), nullable=False),
        sa.Column("coat", sa.String(32), nullable=False),
        sa.Column("ears", sa.String(32), nullable=False),
        sa.Column("hunger", sa.Integer(), nullable=False),
        sa.Column("joy", sa.Integer(), nullable=False),
        sa.Column("last_care_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "hunger BETWEEN 0 AND 100 AND joy BETWEEN 0 AND 100", name=op.f("ck_dogs_meter_range")
        ),
        sa.CheckConstraint(
            "is_virtual OR weight_kg IS NOT NULL", name=op.f("ck_dogs_real_dog_has_weight")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dogs")),
    )
    op.create_index(op.f("ix_dogs_photo_key"), "dogs", ["photo_key"], unique=False)
    op.create_table(
        "dog_members",
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_dog_members_dog_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_dog_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("dog_id", "user_id", name=op.f("pk_dog_members")),
    )
    op.create_index(op.f("ix_dog_members_user_id"), "dog_members", ["user_id"], unique=False)
    op.create_index(
        "uq_dog_members_owner",
        "dog_members",
        ["dog_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner'"),
    )
