"""Create the overlap, notification and device tables."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "overlaps",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("recipient_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("own_trip_id", sa.Uuid(), sa.ForeignKey("trips.id", ondelete="CASCADE")),
        sa.Column("friend_trip_id", sa.Uuid(), sa.ForeignKey("trips.id", ondelete="CASCADE"), nullable=False),
        sa.Column("city_id", sa.Text(), sa.ForeignKey("cities.id"), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("notified_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False),
        sa.UniqueConstraint(
            "friend_trip_id", "recipient_id", "own_trip_id", postgresql_nulls_not_distinct=True
        ),
        sa.Index("ix_overlaps_recipient_id", "recipient_id"),
        sa.Index("ix_overlaps_own_trip_id", "own_trip_id"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("recipient_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("actor_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("overlap", "visit", "friend_request", "friend_added", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("overlap_id", sa.Uuid(), sa.ForeignKey("overlaps.id", ondelete="CASCADE")),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("is_read", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False),
        sa.Index("ix_notifications_recipient_id_created_at", "recipient_id", "created_at"),
        sa.Index("ix_notifications_actor_id", "actor_id"),
        sa.Index("ix_notifications_overlap_id", "overlap_id"),
    )
    op.create_table(
        "devices",
        sa.Column("token", sa.Text(), primary_key=True),
        sa.Column(
            "auth_session_id",
            sa.Uuid(),
            sa.ForeignKey("auth_sessions.id", ondelete="CASCADE"),
            nullable=False,
            unique=True,
        ),
        sa.Column("platform", sa.Enum("ios", "android", native_enum=False, length=20), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("devices")
    op.drop_table("notifications")
    op.drop_table("overlaps")
