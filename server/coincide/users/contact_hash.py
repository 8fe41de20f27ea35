from hashlib import sha256


def hash_contact(contact: str) -> str:
    """Return the hex SHA-256 of a lower-case e-mail address or an E.164 number, as the app does."""
    return sha256(contact.encode()).hexdigest()
