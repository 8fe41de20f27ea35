"""The declarative base, shared column types and the engine factory."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from sqlalchemy import DateTime, Engine, Enum, ForeignKey, MetaData, Text, create_engine, func, make_url
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from coincide.connection_ping import ping_idle_connections

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 3
# Every statement is a short index look-up. With PostgreSQL's defaults, the planner starts parallel
# workers and scans whole tables for a viewer with hundreds of friends.
PLANNER_OPTIONS = "-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1"

CreatedAt = Annotated[datetime, mapped_column(server_default=func.now())]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            datetime: DateTime(timezone=True),
            str: Text(),
            Literal: Enum(native_enum=False, length=20),
        },
    )


def create_database_engine(database_url: str, *, is_autocommit: bool = False) -> Engine:
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Reusing the latest connection lets most checkouts skip the ping.
        pool_use_lifo=True,
        isolation_level="AUTOCOMMIT" if is_autocommit else "READ COMMITTED",
        skip_autocommit_rollback=True,
        # Statement parameters hold e-mail addresses and notes, which must not reach the logs.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": PLANNER_OPTIONS},
    )
    ping_idle_connections(engine)
    return engine
