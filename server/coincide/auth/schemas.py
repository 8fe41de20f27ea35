from typing import Annotated

from pydantic import Field

from coincide.cities.schemas import CityId
from coincide.emails.address import EmailAddress
from coincide.invites.codes import InviteCode
from coincide.schemas import RequestSchema, Schema
from coincide.users.schemas import DisplayName, Profile

SignedToken = Annotated[str, Field(max_length=8192)]


class CodeRequest(RequestSchema):
    email: EmailAddress


class CodeVerification(RequestSchema):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class GoogleSignIn(RequestSchema):
    id_token: SignedToken


class Signup(RequestSchema):
    signup_token: SignedToken
    invite_code: InviteCode
    display_name: DisplayName
    home_city_id: CityId | None = None
    is_discoverable: bool = True


class SignedIn(Schema):
    token: str
    user: Profile


class SignupRequired(Schema):
    """The address is verified and has no account. `displayName` is the name in the Google profile."""

    signup_token: str
    email: str
    display_name: str | None
