import re

import pytest
from fastapi.testclient import TestClient

from tests.auth.helpers import request_code


def test_valid_request_id_is_echoed(client):
    response = client.get("/health", headers={"X-Request-ID": "proxy-request-1"})

    assert response.headers["X-Request-ID"] == "proxy-request-1"


@pytest.mark.parametrize("request_id", ["", "x" * 65, "ben@example.com", '", "level": "error'])
def test_invalid_request_id_is_replaced(client, request_id):
    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert re.fullmatch("[0-9a-f]{32}", response.headers["X-Request-ID"])


def test_unexpected_exception_answers_with_error_body(client, adapters, monkeypatch):
    def raise_unexpected_error(email):
        raise ValueError(email.recipient)

    monkeypatch.setattr(adapters.email_sender, "send_email", raise_unexpected_error)

    response = request_code(TestClient(client.app, raise_server_exceptions=False))

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "detail": f"Unexpected error: request_id={response.headers['X-Request-ID']}",
    }
