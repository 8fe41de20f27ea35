import re

from coincide.auth.google_identity import GoogleIdentity
from coincide.errors import InvalidInputError

TOKEN_PATTERN = re.compile(r"test-google:([\w.+-]+@[\w.-]+)")


class FakeGoogleTokenVerifier:
    """Accepts `test-google:<e-mail address>` as the ID token of that address."""

    def verify_token(self, id_token: str) -> GoogleIdentity:
        match = TOKEN_PATTERN.fullmatch(id_token.lower())
        if match is None:
            raise InvalidInputError("google_token_invalid", "idToken is not 'test-google:<e-mail address>'")
        return GoogleIdentity(
            subject=match.group(), email=match.group(1), is_email_verified=True, display_name=None
        )
