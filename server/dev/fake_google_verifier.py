from coincide.auth.google_identity import GoogleIdentity
from coincide.errors import InvalidInputError

TOKEN_PREFIX = "test-google:"


class FakeGoogleTokenVerifier:
    """Accepts `test-google:<e-mail address>` as the ID token of that address."""

    def verify_token(self, id_token: str) -> GoogleIdentity:
        if not id_token.startswith(TOKEN_PREFIX):
            raise InvalidInputError("google_token_invalid", f"idToken does not start with {TOKEN_PREFIX!r}")
        email = id_token.removeprefix(TOKEN_PREFIX)
        return GoogleIdentity(subject=id_token, email=email, is_email_verified=True, display_name=None)
