"""The production GoogleTokenVerifier."""

import re
from collections.abc import Sequence
from time import monotonic

import httpx2
from google.auth import jwt

from coincide.auth.google_identity import GoogleIdentity
from coincide.errors import InvalidInputError, ServiceUnavailableError

CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CLOCK_SKEW_SECONDS = 30
REQUEST_TIMEOUT_SECONDS = 5


class GoogleAuthTokenVerifier:
    """Calls `jwt.decode` directly, because `verify_oauth2_token` downloads the certificates every time."""

    def __init__(self, client_ids: Sequence[str], *, transport: httpx2.BaseTransport | None = None) -> None:
        self._client_ids = list(client_ids)
        self._transport = transport
        self._certificates: dict[str, str] = {}
        self._cache_deadline = 0.0

    def verify_token(self, id_token: str) -> GoogleIdentity:
        if monotonic() >= self._cache_deadline:
            self._refresh_certificates()
        try:
            claims = jwt.decode(  # type: ignore[no-untyped-call]
                id_token,
                certs=self._certificates,
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        # google-auth lets the RecursionError of a deeply nested JSON segment propagate.
        except (ValueError, RecursionError) as error:
            raise InvalidInputError(
                "google_token_invalid", "idToken is malformed, forged, expired or for another client"
            ) from error
        if claims.get("iss") not in ISSUERS:
            raise InvalidInputError("google_token_invalid", "idToken was not issued by Google")

        email = claims.get("email", "").lower()
        # Any other mailbox may have changed owner since Google verified it.
        is_hosted_by_google = email.endswith("@gmail.com") or bool(claims.get("hd"))
        return GoogleIdentity(
            subject=claims["sub"],
            email=email,
            is_email_verified=claims.get("email_verified") is True and is_hosted_by_google,
            display_name=claims.get("name"),
        )

    def _refresh_certificates(self) -> None:
        try:
            with httpx2.Client(transport=self._transport, timeout=REQUEST_TIMEOUT_SECONDS) as client:
                response = client.get(CERTIFICATES_URL).raise_for_status()
            self._certificates = response.json()
        except (httpx2.HTTPError, ValueError) as error:
            raise ServiceUnavailableError(
                "google_unavailable", "Downloading Google's certificates failed"
            ) from error
        max_age_match = re.search(r"max-age=(\d+)", response.headers.get("Cache-Control", ""))
        max_age = int(max_age_match.group(1)) if max_age_match else 0
        self._cache_deadline = monotonic() + max_age - int(response.headers.get("Age", 0))
