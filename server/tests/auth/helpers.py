"""Requests of the sign-in flow, and test doubles that several modules use."""

import re
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from coincide.errors import ServiceUnavailableError

EMAIL = "ben@example.com"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def list_emails(client, email=EMAIL):
    return client.app.state.context.adapters.email_sender.list_emails(email)


def obtain_code(client, email=EMAIL):
    assert request_code(client, email).status_code == 204
    return re.search(r"\d{6}", list_emails(client, email)[0]["subject"]).group()


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def obtain_signup_token(client, email=EMAIL):
    return verify_code(client, obtain_code(client, email), email).json()["signupToken"]


def sign_up(client, signup_token, invite_code, **overrides):
    body = {"signupToken": signup_token, "inviteCode": invite_code, "displayName": "Ben", "homeCityId": None}
    return client.post("/auth/signup", json=body | overrides)


def get_error(response):
    return response.status_code, response.json()["code"]


def raise_smtp_failure(_email):
    raise ServiceUnavailableError("email_unavailable", "The SMTP server did not accept the message")


def map_concurrently(function, arguments):
    barrier = Barrier(len(arguments))
    with ThreadPoolExecutor(len(arguments), initializer=barrier.wait) as executor:
        return list(executor.map(function, arguments))
