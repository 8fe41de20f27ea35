from typing import Annotated

from pydantic import AfterValidator, EmailStr


def normalize_email_address(address: str) -> str:
    # Mail software decodes an RFC 2047 encoded word, which would deliver to a different mailbox.
    if "=?" in address:
        raise ValueError("an e-mail address must not contain '=?'")
    return address.lower()


EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email_address)]
