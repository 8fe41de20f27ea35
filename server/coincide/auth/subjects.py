"""A subject is an e-mail address or a client IP address. The sign-in tables store only its HMAC."""

import hmac

from coincide.config import Settings


def compute_hmac(settings: Settings, message: str) -> str:
    return hmac.new(settings.secret_key.get_secret_value().encode(), message.encode(), "sha256").hexdigest()
