from fastapi import APIRouter
from redis import RedisError

from coincide.context import Context
from coincide.errors import ServiceUnavailableError
from coincide.health.schemas import Readiness
from coincide.migrations.runner import has_pending_migrations

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health() -> dict[str, str]:
    """Report that the process serves requests, without contacting PostgreSQL or Redis."""
    return {"status": "ok"}


@router.get("/health/ready")
def get_readiness(context: Context) -> Readiness:
    """Answer 503 unless PostgreSQL is reachable and migrated. Saves succeed without Redis."""
    with context.open_read_session() as session:
        if has_pending_migrations(session.connection()):
            raise ServiceUnavailableError("migration_pending", "Run `coincide migrate-database`")
    try:
        context.redis.ping()
    except RedisError:
        return Readiness(database="ok", redis="unavailable")
    return Readiness(database="ok", redis="ok")
