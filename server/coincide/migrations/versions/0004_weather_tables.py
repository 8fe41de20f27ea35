"""Create the forecast cache and its pending requests."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "weather_snapshots",
        sa.Column("city_id", sa.Text(), sa.ForeignKey("cities.id"), primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("high_c", sa.Double(), nullable=False),
        sa.Column("low_c", sa.Double(), nullable=False),
        sa.Column("condition", sa.String(20), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False),
    )
    op.create_table(
        "forecast_requests",
        sa.Column("city_id", sa.Text(), sa.ForeignKey("cities.id"), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("forecast_requests")
    op.drop_table("weather_snapshots")
