"""Create the rewards tables."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "bone_transactions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_bone_transactions_amount_not_zero")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bone_transactions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bone_transactions")),
        sa.UniqueConstraint(
            "user_id",
            "reason",
            "source_id",
            name=op.f("uq_bone_transactions_user_id_reason_source_id"),
        ),
    )
    op.create_index(
        op.f("ix_bone_transactions_user_id_id"),
        "bone_transactions",
        ["user_id", "id"],
        postgresql_include=["amount", "reason", "created_at"],
    )
    op.create_table(
        "stamps",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date_kst", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stamps_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date_kst", name=op.f("pk_stamps")),
    )
    op.create_table(
        "vouchers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("service", sa.String(32), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("redeemed_by_id", sa.Uuid(), nullable=True),
        sa.Column("is_expiry_notice_sent", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "status = 'active' OR service IS NOT NULL", name=op.f("ck_vouchers_service_before_use")
        ),
        sa.ForeignKeyConstraint(
            ["redeemed_by_id"],
            ["users.id"],
            name=op.f("fk_vouchers_redeemed_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_vouchers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vouchers")),
        sa.UniqueConstraint("code", name=op.f("uq_vouchers_code")),
    )
    op.create_index(op.f("ix_vouchers_expires_at"), "vouchers", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_vouchers_redeemed_by_id"), "vouchers", ["redeemed_by_id"], unique=False
    )
    op.create_index(
        op.f("ix_vouchers_user_id_issued_at_id"),
        "vouchers",
        ["user_id", "issued_at", "id"],
        unique=False,
    )
