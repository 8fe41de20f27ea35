"""Profile writes. The caller holds the user's row lock."""

import phonenumbers
from sqlalchemy.orm import Session

from coincide.errors import InvalidInputError
from coincide.realtime.events import emit_change
from coincide.users.models import User
from coincide.users.overlap_jobs import enqueue_overlap_recomputation
from coincide.users.schemas import ProfileUpdate


def update_profile(session: Session, *, user: User, changes: ProfileUpdate) -> set[str]:
    """Apply `changes` and return the names of the fields whose value changed."""
    values = changes.model_dump()
    if "phone_number" in values:
        values["phone_number"] = normalize_phone_number(values["phone_number"])
    changed_fields = {name for name, value in values.items() if getattr(user, name) != value}
    for name in changed_fields:
        setattr(user, name, values[name])
    if "home_city_id" in changed_fields:
        enqueue_overlap_recomputation(session, user_id=user.id)
    emit_change(session, resource="profile", user_ids=[user.id])
    return changed_fields


def normalize_phone_number(text: str | None) -> str | None:
    """Return `text` in E.164 format, or None if it is empty."""
    if not text:
        return None
    try:
        number = phonenumbers.parse(text)
    except phonenumbers.NumberParseException as error:
        raise InvalidInputError(
            "phone_number_invalid", "phoneNumber is not a number with a '+' and a country code"
        ) from error
    # is_valid_number rejects newly allocated ranges, and is_possible_number accepts a missing area code.
    if phonenumbers.is_possible_number_with_reason(number) != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise InvalidInputError("phone_number_invalid", "phoneNumber has the wrong length for its country")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
