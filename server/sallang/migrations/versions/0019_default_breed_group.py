"""Remove the default breed group's name, so that the app shows a translated one."""

from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.alter_column("breed_groups", "name", nullable=True)
    op.execute("UPDATE breed_groups SET name = NULL WHERE name = '곱슬모·이중모'")
