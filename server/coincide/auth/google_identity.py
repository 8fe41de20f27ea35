from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True, kw_only=True)
class GoogleIdentity:
    """`email` is lower-case. `is_email_verified` means that Google is authoritative for it."""

    subject: str
    email: str
    is_email_verified: bool
    display_name: str | None


class GoogleTokenVerifier(Protocol):
    def verify_token(self, id_token: str) -> GoogleIdentity:
        """Return the identity in `id_token`, or raise an ApiError."""
