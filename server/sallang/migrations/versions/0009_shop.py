"""Create the shop tables."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "shop_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=True),
        sa.Column("price_krw", sa.Integer(), nullable=False),
        sa.Column("link_url", sa.Text(), nullable=False),
        sa.Column("sort", sa.Integer(), nullable=False),
        sa.Column("visible", sa.Boolean(), nullable=False),
        sa.CheckConstraint("price_krw >= 0", name=op.f("ck_shop_items_price_not_negative")),
        sa.ForeignKeyConstraint(
            ["image_key"], ["stored_files.key"], name=op.f("fk_shop_items_image_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shop_items")),
    )
    op.create_index(op.f("ix_shop_items_image_key"), "shop_items", ["image_key"], unique=False)
