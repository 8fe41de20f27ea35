from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from coincide.schemas import RequestSchema, Schema

MAX_HASHES_PER_REQUEST = 5000

ContactHash = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]
ContactHashes = Annotated[list[ContactHash], Field(max_length=MAX_HASHES_PER_REQUEST, fail_fast=True)]


class ContactMatchRequest(RequestSchema):
    """Lower-case hex SHA-256 hashes of lower-case e-mail addresses and of E.164 phone numbers."""

    email_hashes: ContactHashes
    phone_hashes: ContactHashes

    @property
    def hash_count(self) -> int:
        return len(self.email_hashes) + len(self.phone_hashes)

    @model_validator(mode="after")
    def validate_hash_count(self) -> Self:
        if self.hash_count > MAX_HASHES_PER_REQUEST:
            raise ValueError(
                f"the request has {self.hash_count} hashes; the limit is {MAX_HASHES_PER_REQUEST}"
            )
        return self


class ContactMatch(Schema):
    user_id: UUID
    display_name: str
    matched_hashes: list[str] = Field(description="The e-mail hash precedes the phone hash if both match.")
    matched_by: Literal["email", "phone"] = Field(description="Only an e-mail address is verified.")
    mutual_friend_count: int
    status: Literal["none", "requested", "friend"]
    match_token: str
