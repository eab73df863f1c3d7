"""Create the meadow tables."""

from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "decorations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("cost_bones", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_decorations")),
        sa.UniqueConstraint("name", name=op.f("uq_decorations_name")),
    )
    op.create_table(
        "latest_care_actions",
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("performed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_latest_care_actions_dog_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("dog_id", "action", name=op.f("pk_latest_care_actions")),
    )
    op.create_table(
        "owned_decorations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("decoration_id", sa.Uuid(), nullable=False),
        sa.Column("x", sa.Double(), nullable=True),
        sa.Column("y", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(x IS NULL) = (y IS NULL)", name=op.f("ck_owned_decorations_position_complete")
        ),
        sa.CheckConstraint(
            "x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1",
            name=op.f("ck_owned_decorations_position_normalized"),
        ),
        sa.ForeignKeyConstraint(
            ["decoration_id"], ["decorations.id"], name=op.f("fk_owned_decorations_decoration_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_owned_decorations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "decoration_id", name=op.f("pk_owned_decorations")),
    )
    op.create_table(
        "virtual_dog_claims",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("dog_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["dog_id"], ["dogs.id"], name=op.f("fk_virtual_dog_claims_dog_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_virtual_dog_claims_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_virtual_dog_claims")),
        sa.UniqueConstraint("dog_id", name=op.f("uq_virtual_dog_claims_dog_id")),
    )
    # Reference data
    costs = {
        "ball": 10,
        "tulips": 10,
        "mushrooms": 15,
        "rubber_duck": 20,
        "sunflowers": 20,
        "signpost": 30,
        "pinwheel": 35,
        "toy_box": 40,
        "balloons": 45,
        "clay_jars": 50,
        "picnic_blanket": 60,
        "lantern": 70,
        "bench": 80,
        "snowman": 90,
        "apple_tree": 100,
        "pond": 110,
        "agility_hoop": 120,
        "parasol": 135,
        "dog_house": 150,
        "tent": 180,
        "cherry_tree": 200,
        "slide": 220,
        "fountain": 250,
        "windmill": 280,
        "pavilion": 300,
    }
    op.bulk_insert(
        sa.table("decorations", sa.column("id"), sa.column("name"), sa.column("cost_bones")),
        [{"id": uuid4(), "name": name, "cost_bones": cost} for name, cost in costs.items()],
    )
