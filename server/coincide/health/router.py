from fastapi import APIRouter

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health() -> dict[str, str]:
    """Report that the process serves requests, without contacting PostgreSQL or Redis."""
    return {"status": "ok"}
