"""Create the customers tables."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_table(
        "customer_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_customer_notes_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["users.id"],
            name=op.f("fk_customer_notes_customer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_notes")),
    )
    op.create_index(
        op.f("ix_customer_notes_author_id"), "customer_notes", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_customer_notes_customer_id"), "customer_notes", ["customer_id"], unique=False
    )
    op.create_index("ix_users_display_name_id", "users", ["display_name", "id"])
    op.create_index("ix_users_reversed_auth_id", "users", [sa.text("reverse(auth_id)")])
    op.create_index("ix_users_reversed_contact_phone", "users", [sa.text("reverse(contact_phone)")])
    for table_name, column_name in (("users", "display_name"), ("dogs", "name")):
        key = f"lower(replace(normalize({column_name}, NFKC), ' ', ''))"
        even_pairs, odd_pairs = (
            rf"string_to_array(regexp_replace({part}, '(..)(?=.)', '\1 ', 'g'), ' ')"
            for part in (key, f"substr({key}, 2)")
        )
        ngrams = f"array_cat(string_to_array({key}, NULL), array_cat({even_pairs}, {odd_pairs}))"
        op.create_index(
            f"ix_{table_name}_name_ngrams", table_name, [sa.text(ngrams)], postgresql_using="gin"
        )
