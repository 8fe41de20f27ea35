"""POST /auth/google with the production verifier, locally signed tokens and a mock certificate endpoint."""

import time
from base64 import urlsafe_b64encode
from dataclasses import replace
from unittest.mock import Mock

import httpx2
import pytest
from google.auth import crypt, jwt

from coincide.auth.google_verifier import GoogleAuthTokenVerifier
from coincide.users.models import User
from tests.auth.certificates import generate_certificate
from tests.auth.helpers import get_error, sign_up
from tests.database import list_rows
from tests.invites.helpers import create_invite

CLIENT_ID = "coincide-client"
KEY_ID = "key-1"
SUBJECT = "1001"
GMAIL_ADDRESS = "ben@gmail.com"
CERTIFICATE, PRIVATE_KEY = generate_certificate()


@pytest.fixture
def certificate_endpoint():
    headers = {"Cache-Control": "public, max-age=20000, must-revalidate"}
    return Mock(return_value=httpx2.Response(200, json={KEY_ID: CERTIFICATE}, headers=headers))


@pytest.fixture
def adapters(adapters, certificate_endpoint):
    verifier = GoogleAuthTokenVerifier([CLIENT_ID], transport=httpx2.MockTransport(certificate_endpoint))
    return replace(adapters, google_token_verifier=verifier)


def sign_in(client, *, private_key=PRIVATE_KEY, **overrides):
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": SUBJECT,
        "email": "Ben@gmail.com",
        "email_verified": True,
        "name": "Ben Okafor",
        "iat": int(time.time()),
        "exp": int(time.time()) + 3600,
    }
    id_token = jwt.encode(crypt.RSASigner.from_string(private_key, KEY_ID), claims | overrides)
    return client.post("/auth/google", json={"idToken": id_token.decode()})


def test_new_identity_requires_signup_with_google_name(client):
    body = sign_in(client).json()

    assert (body["email"], body["displayName"]) == (GMAIL_ADDRESS, "Ben Okafor")


def test_signup_stores_subject(client, context, factory):
    sign_up(client, sign_in(client).json()["signupToken"], create_invite(factory).code)

    assert list_rows(context, User.google_subject) == [SUBJECT]


def test_verified_address_links_subject_to_existing_member(client, context, factory):
    user = factory.create_user(email=GMAIL_ADDRESS)

    assert sign_in(client).json()["user"]["id"] == str(user.id)
    assert list_rows(context, User.google_subject) == [SUBJECT]


def test_subject_takes_precedence_over_address(client, factory):
    factory.create_user(email=GMAIL_ADDRESS)
    linked_user = factory.create_user(google_subject=SUBJECT)

    assert sign_in(client).json()["user"]["id"] == str(linked_user.id)


def test_address_linked_to_another_subject_requires_email_code(client, factory):
    factory.create_user(email=GMAIL_ADDRESS, google_subject="2002")

    assert get_error(sign_in(client)) == (422, "google_email_unverified")


def test_hosted_domain_address_is_verified(client):
    assert sign_in(client, email="ben@example.com", hd="example.com").status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"email": GMAIL_ADDRESS, "email_verified": False},
        {"email": "ben@example.com", "email_verified": False, "hd": "example.com"},
        {"email": "ben@notgmail.com", "email_verified": True},
    ],
)
def test_unverified_address_requires_email_code(client, factory, claims):
    factory.create_user(email=claims["email"])

    assert get_error(sign_in(client, **claims)) == (422, "google_email_unverified")


@pytest.mark.parametrize(
    "claims", [{"aud": "another-client"}, {"iss": "https://issuer.example"}, {"iat": 1000, "exp": 4600}]
)
def test_wrong_audience_wrong_issuer_or_expired_token_is_rejected(client, claims):
    assert get_error(sign_in(client, **claims)) == (422, "google_token_invalid")


def test_token_signed_with_another_key_is_rejected(client):
    _certificate, other_private_key = generate_certificate()

    assert get_error(sign_in(client, private_key=other_private_key)) == (422, "google_token_invalid")


@pytest.mark.parametrize("header", [b"", b"[]", b'{"alg": "none"}', b"[" * 5000], ids=len)
def test_token_with_malformed_header_is_rejected(client, header):
    response = client.post("/auth/google", json={"idToken": f"{urlsafe_b64encode(header).decode()}.e30."})

    assert get_error(response) == (422, "google_token_invalid")


@pytest.mark.parametrize(("age_seconds", "expected_download_count"), [(0, 1), (20000, 2)])
def test_certificates_are_cached_until_max_age(
    client, certificate_endpoint, age_seconds, expected_download_count
):
    certificate_endpoint.return_value.headers["Age"] = str(age_seconds)

    sign_in(client)
    sign_in(client)

    assert certificate_endpoint.call_count == expected_download_count


def test_failed_certificate_download_answers_503(client, certificate_endpoint):
    certificate_endpoint.return_value = httpx2.Response(500)

    assert get_error(sign_in(client)) == (503, "google_unavailable")


def test_unconfigured_verifier_answers_503(client, context):
    context.adapters = replace(context.adapters, google_token_verifier=None)

    assert get_error(sign_in(client)) == (503, "google_unavailable")
