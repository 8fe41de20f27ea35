"""E-mail sign-in codes.

These functions open their own transactions, because an attempt must be committed when the request
fails, and no database connection may be held during an SMTP exchange.
"""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy.orm import Session

from coincide.advisory_locks import acquire_advisory_lock
from coincide.auth import attempts
from coincide.auth.models import SignInCode
from coincide.auth.subjects import compute_hmac
from coincide.config import Settings
from coincide.context import AppContext
from coincide.emails.rendering import render_email
from coincide.emails.sender import Email
from coincide.errors import InvalidInputError, ServiceUnavailableError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5


def send_code(context: AppContext, *, email: str, client_ip: str) -> None:
    email_hmac = compute_hmac(context.settings, email)
    ip_hmac = compute_hmac(context.settings, client_ip)
    with context.begin_transaction() as session:
        attempts.enforce_attempt_limit(session, limit=attempts.SENDS_PER_IP, subject_hmac=ip_hmac)
        attempts.enforce_attempt_limit(session, limit=attempts.SENDS_PER_EMAIL, subject_hmac=email_hmac)
        attempts.record_attempt(session, kind="send", subject_hmac=ip_hmac)
        email_attempt_id = attempts.record_attempt(session, kind="send", subject_hmac=email_hmac)

    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        context.adapters.email_sender.send_email(render_code_email(recipient=email, code=code))
    except ServiceUnavailableError:
        with context.begin_transaction() as session:
            attempts.delete_attempt(session, attempt_id=email_attempt_id)
        raise

    # Storing the code last leaves the previous one valid after a failed send.
    with context.begin_transaction() as session:
        store_code(session, email_hmac=email_hmac, code_hmac=compute_code_hmac(context.settings, email, code))


def verify_code(context: AppContext, *, email: str, code: str, client_ip: str) -> None:
    """Consume the address's code if it equals `code`. Otherwise count the failure and raise an ApiError."""
    email_hmac = compute_hmac(context.settings, email)
    ip_hmac = compute_hmac(context.settings, client_ip)
    with context.begin_transaction() as session:
        attempts.enforce_attempt_limit(session, limit=attempts.FAILURES_PER_IP, subject_hmac=ip_hmac)
        attempts.enforce_attempt_limit(session, limit=attempts.FAILURES_PER_EMAIL, subject_hmac=email_hmac)
        stored_code = session.get(SignInCode, email_hmac, with_for_update=True)
        if stored_code is None or stored_code.expires_at <= datetime.now(UTC):
            raise InvalidInputError("code_expired", "The sign-in code expired or was already used")
        require_remaining_attempt(stored_code)
        if hmac.compare_digest(stored_code.code_hmac, compute_code_hmac(context.settings, email, code)):
            session.delete(stored_code)
            return
        stored_code.attempt_count += 1
        attempts.record_attempt(session, kind="failure", subject_hmac=ip_hmac)
        attempts.record_attempt(session, kind="failure", subject_hmac=email_hmac)
    require_remaining_attempt(stored_code)
    raise InvalidInputError("code_invalid", "code does not match the sign-in code")


def require_remaining_attempt(stored_code: SignInCode) -> None:
    if stored_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise InvalidInputError(
            "code_attempts_exceeded", f"A sign-in code allows {MAX_ATTEMPTS_PER_CODE} attempts"
        )


def store_code(session: Session, *, email_hmac: str, code_hmac: str) -> None:
    acquire_advisory_lock(session, email_hmac)
    expires_at = datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES)
    session.merge(
        SignInCode(email_hmac=email_hmac, code_hmac=code_hmac, attempt_count=0, expires_at=expires_at)
    )


def compute_code_hmac(settings: Settings, email: str, code: str) -> str:
    return compute_hmac(settings, f"{email}:{code}")


def render_code_email(*, recipient: str, code: str) -> Email:
    return render_email(
        "sign_in_code",
        recipient=recipient,
        subject=f"{code} is your Coincide sign-in code",
        code=code,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )
