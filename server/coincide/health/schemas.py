from typing import Literal

from coincide.schemas import Schema


class Readiness(Schema):
    database: Literal["ok"]
    redis: Literal["ok", "unavailable"]
