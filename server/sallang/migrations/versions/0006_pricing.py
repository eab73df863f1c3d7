"""Create the pricing tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "breed_groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("breeds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_breed_groups")),
    )
    op.create_table(
        "price_rules",
        sa.Column("service", sa.String(32), nullable=False),
        sa.Column("size_class", sa.String(32), nullable=False),
        sa.Column("base_krw", sa.Integer(), nullable=False),
        sa.Column("breed_surcharge_krw", sa.Integer(), nullable=False),
        sa.Column("breed_group_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "base_krw >= 0 AND breed_surcharge_krw >= 0",
            name=op.f("ck_price_rules_amounts_not_negative"),
        ),
        sa.ForeignKeyConstraint(
            ["breed_group_id"], ["breed_groups.id"], name=op.f("fk_price_rules_breed_group_id")
        ),
        sa.PrimaryKeyConstraint("service", "size_class", name=op.f("pk_price_rules")),
    )
    # Reference data
    op.execute(
        """
        INSERT INTO breed_groups (id, name, breeds)
        VALUES (gen_random_uuid(), '곱슬모·이중모', ARRAY[
            'poodle', 'bichon_frise', 'pomeranian', 'jindo', 'shiba', 'welsh_corgi',
            'golden_retriever'
        ])
        """
    )
    op.execute(
        """
        INSERT INTO price_rules (service, size_class, base_krw, breed_surcharge_krw)
        VALUES
            ('playroom', 'S', 4000, 0), ('playroom', 'M', 5000, 0), ('playroom', 'L', 7000, 0),
            ('daycare', 'S', 25000, 0), ('daycare', 'M', 30000, 0), ('daycare', 'L', 40000, 0),
            ('hotel', 'S', 40000, 0), ('hotel', 'M', 50000, 0), ('hotel', 'L', 70000, 0),
            ('grooming', 'S', 45000, 0), ('grooming', 'M', 55000, 0), ('grooming', 'L', 90000, 0)
        """
    )
    op.execute(
        """
        UPDATE price_rules
        SET breed_surcharge_krw = 15000, breed_group_id = (SELECT id FROM breed_groups)
        WHERE service = 'grooming'
        """
    )
