from collections import Counter
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from redis import Redis

from coincide.auth import attempts
from coincide.auth.client_ip import normalize_client_ip
from coincide.auth.models import SignInAttempt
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
from tests.database import backdate_column


def request_codes(client, *, count):
    return [request_code(client).status_code for _ in range(count)]


def obtain_code_with_failures(client, *, failure_count, email=EMAIL):
    code = obtain_code(client, email)
    for _ in range(failure_count):
        assert verify_code(client, get_wrong_code(code), email).status_code == 422
    return code


def count_concurrent_errors(client, *, code, request_count):
    wrong_codes = [get_wrong_code(code)] * request_count
    responses = map_concurrently(lambda wrong_code: verify_code(client, wrong_code), wrong_codes)
    return Counter(response.json()["code"] for response in responses)


def test_fifth_attempt_is_accepted(client):
    code = obtain_code_with_failures(client, failure_count=4)

    assert verify_code(client, code).status_code == 200


def test_sixth_attempt_is_rejected_even_with_correct_code(client):
    code = obtain_code_with_failures(client, failure_count=5)

    assert get_error(verify_code(client, code)) == (422, "code_attempts_exceeded")


def test_new_code_does_not_reset_address_failure_count(client):
    obtain_code_with_failures(client, failure_count=5)
    obtain_code_with_failures(client, failure_count=5)

    assert get_error(verify_code(client, obtain_code(client))) == (429, "too_many_attempts")


def test_code_attempt_limit_is_exact_under_concurrency(client):
    errors = count_concurrent_errors(client, code=obtain_code(client), request_count=16)

    assert errors == {"code_invalid": 4, "code_attempts_exceeded": 12}


def test_address_failure_limit_is_exact_under_concurrency(client):
    obtain_code_with_failures(client, failure_count=4)
    obtain_code_with_failures(client, failure_count=4)

    errors = count_concurrent_errors(client, code=obtain_code(client), request_count=16)

    assert errors == {"code_invalid": 2, "too_many_attempts": 14}


def test_send_limit_is_exact_for_concurrent_requests_from_different_ips(client):
    clients = [TestClient(client.app, client=(f"192.0.2.{index}", 50000)) for index in range(16)]

    responses = map_concurrently(request_code, clients)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 11}
    assert len(list_emails(client)) == 5


def test_retry_after_is_time_until_oldest_send_leaves_window(client, context):
    request_code(client)
    backdate_column(context, SignInAttempt.created_at, minutes=40)
    request_codes(client, count=4)

    response = request_code(client)

    assert get_error(response) == (429, "too_many_codes")
    assert 0 < int(response.headers["Retry-After"]) <= 20 * 60


def test_sends_older_than_one_hour_are_not_counted(client, context):
    request_codes(client, count=5)
    backdate_column(context, SignInAttempt.created_at, hours=1)

    assert request_code(client).status_code == 204


def test_smtp_failures_do_not_count_as_sends(client, adapters, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(adapters.email_sender, "send_email", raise_smtp_failure)
        assert request_codes(client, count=6) == [503] * 6

    assert request_codes(client, count=5) == [204] * 5


def test_send_limit_applies_while_redis_is_down(client, context, tmp_path, monkeypatch):
    monkeypatch.setattr(context, "redis", Redis(unix_socket_path=str(tmp_path / "missing.sock")))

    assert request_codes(client, count=6) == [204] * 5 + [429]


def test_ip_send_limit_spans_addresses(client, monkeypatch):
    monkeypatch.setattr(attempts, "SENDS_PER_IP", replace(attempts.SENDS_PER_IP, max_count=3))
    emails = [f"user{index}@example.com" for index in range(8)]

    responses = map_concurrently(lambda email: request_code(client, email), emails)

    assert Counter(response.status_code for response in responses) == {204: 3, 429: 5}


def test_ip_failure_limit_spans_addresses_of_that_ip_only(client, monkeypatch):
    monkeypatch.setattr(attempts, "FAILURES_PER_IP", replace(attempts.FAILURES_PER_IP, max_count=2))
    obtain_code_with_failures(client, failure_count=2, email="other@example.com")
    code = obtain_code(client)

    assert get_error(verify_code(client, code)) == (429, "too_many_attempts")
    assert verify_code(TestClient(client.app, client=("192.0.2.1", 50000)), code).status_code == 200


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("fe80::1%eth0", "fe80::/64"),
    ],
)
def test_client_ip_is_ipv4_address_or_ipv6_network(host, expected):
    assert normalize_client_ip(host) == expected
