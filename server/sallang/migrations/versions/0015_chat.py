"""Create the chat tables."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("topic", sa.String(32), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("unread_user", sa.Integer(), nullable=False),
        sa.Column("unread_staff", sa.Integer(), nullable=False),
        sa.Column("user_read_sequence", sa.Integer(), nullable=False),
        sa.Column("staff_read_sequence", sa.Integer(), nullable=False),
        sa.Column(
            "awaits_staff",
            sa.Boolean(),
            sa.Computed("unread_staff > 0", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_threads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_threads")),
        sa.UniqueConstraint("user_id", name=op.f("uq_chat_threads_user_id")),
    )
    op.create_index(
        "ix_chat_threads_inbox",
        "chat_threads",
        ["awaits_staff", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_chat_threads_topic_inbox",
        "chat_threads",
        ["topic", "awaits_staff", "last_message_at", "id"],
        unique=False,
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("is_from_staff", sa.Boolean(), nullable=False),
        sa.Column("topic", sa.String(32), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("image_key", sa.Text(), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "text IS NOT NULL OR image_key IS NOT NULL", name=op.f("ck_chat_messages_has_content")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_chat_messages_booking_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["image_key"], ["stored_files.key"], name=op.f("fk_chat_messages_image_key")
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_chat_messages_sender_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["chat_threads.id"],
            name=op.f("fk_chat_messages_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "thread_id", "sequence", name=op.f("uq_chat_messages_thread_id_sequence")
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_booking_id"), "chat_messages", ["booking_id"], unique=False
    )
    op.create_index(
        op.f("ix_chat_messages_image_key"), "chat_messages", ["image_key"], unique=False
    )
    op.create_index(
        op.f("ix_chat_messages_sender_id"), "chat_messages", ["sender_id"], unique=False
    )
