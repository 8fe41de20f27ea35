import pytest

from coincide.auth.models import SignInAttempt, SignInCode
from tests.auth.helpers import (
    EMAIL,
    get_error,
    get_wrong_code,
    list_emails,
    map_concurrently,
    obtain_code,
    raise_smtp_failure,
    request_code,
    verify_code,
)
from tests.database import backdate_column, count_checked_out_connections, list_rows


def test_member_signs_in_with_code(client, factory):
    user = factory.create_user(email=EMAIL)

    body = verify_code(client, obtain_code(client)).json()

    assert body["user"]["id"] == str(user.id)
    assert client.get("/me", headers={"Authorization": f"Bearer {body['token']}"}).json() == body["user"]


def test_unknown_address_requires_signup(client):
    body = verify_code(client, obtain_code(client)).json()

    assert body.keys() == {"signupToken", "email", "displayName"}
    assert body["email"] == EMAIL


def test_address_ignores_case_and_surrounding_whitespace(client, factory):
    user = factory.create_user(email=EMAIL)

    response = verify_code(client, obtain_code(client), " Ben@Example.COM \n")

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ben",
        "ben@",
        "b\x00en@example.com",
        "ben@example.com\r\nBcc: eve@example.com",
        "=?utf-8?q?eve?=@example.com",
        "b" * 300 + "@example.com",
    ],
)
def test_malformed_address_is_rejected(client, email):
    assert get_error(request_code(client, email)) == (422, "invalid_input")


def test_code_keeps_leading_zeros_in_subject_and_text(client, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _bound: 42)

    request_code(client)

    [email] = list_emails(client)
    assert "000042" in email["subject"]
    assert "000042" in email["text"]


def test_database_stores_only_hmacs(client, context):
    obtain_code(client)

    [row] = list_rows(context, SignInCode)
    stored_values = [row.email_hmac, row.code_hmac, *list_rows(context, SignInAttempt.subject_hmac)]
    assert [len(bytes.fromhex(value)) for value in stored_values] == [32] * 4


def test_wrong_code_is_rejected(client):
    assert get_error(verify_code(client, get_wrong_code(obtain_code(client)))) == (422, "code_invalid")


def test_code_is_rejected_for_another_address(client):
    assert verify_code(client, obtain_code(client), "eve@example.com").status_code == 422


@pytest.mark.parametrize(("age_minutes", "expected_error_code"), [(5, None), (10, "code_expired")])
def test_code_expires_after_ten_minutes(client, context, age_minutes, expected_error_code):
    code = obtain_code(client)
    backdate_column(context, SignInCode.expires_at, minutes=age_minutes)

    assert verify_code(client, code).json().get("code") == expected_error_code


def test_concurrent_requests_consume_code_once(client):
    responses = map_concurrently(lambda code: verify_code(client, code), [obtain_code(client)] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [422] * 5


def test_new_code_replaces_previous_code(client, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(numbers))
    previous_code, new_code = obtain_code(client), obtain_code(client)

    assert verify_code(client, previous_code).status_code == 422
    assert verify_code(client, new_code).status_code == 200


def test_smtp_failure_keeps_previous_code_valid(client, adapters, monkeypatch):
    code = obtain_code(client)
    monkeypatch.setattr(adapters.email_sender, "send_email", raise_smtp_failure)

    assert get_error(request_code(client)) == (503, "email_unavailable")
    assert verify_code(client, code).status_code == 200


def test_no_database_connection_is_held_while_sending(client, context, adapters, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(
        adapters.email_sender,
        "send_email",
        lambda _email: connection_counts.append(count_checked_out_connections(context)),
    )

    request_code(client)

    assert connection_counts == [0]
