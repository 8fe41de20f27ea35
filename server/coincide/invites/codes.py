import re
import secrets
from typing import Annotated

from pydantic import AfterValidator, Field

from coincide.config import Settings

# Omits 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 10
LINK_PATTERN = re.compile(r"/i/(\w+)", re.IGNORECASE)


def generate_invite_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def build_invite_url(settings: Settings, code: str) -> str:
    return f"{settings.public_url}/i/{code}"


def normalize_invite_code(text: str) -> str:
    """Return the code in `text`, which is an invite link or a code in any case, with any separators."""
    link_match = LINK_PATTERN.search(text)
    code = link_match.group(1) if link_match else text
    return re.sub(r"[^A-Z0-9]", "", code.upper())


InviteCode = Annotated[str, Field(max_length=500), AfterValidator(normalize_invite_code)]
