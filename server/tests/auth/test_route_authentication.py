import re
from uuid import uuid4

PUBLIC_ROUTES = {
    ("POST", "/auth/code"),
    ("POST", "/auth/google"),
    ("POST", "/auth/signup"),
    ("POST", "/auth/verify"),
    ("GET", "/calendar/{token}.ics"),
    ("GET", "/cities"),
    ("GET", "/health"),
    ("GET", "/health/ready"),
    ("GET", "/invites/{code}"),
    ("POST", "/waitlist"),
}


def test_every_non_public_route_answers_401_without_token(client):
    paths = client.app.openapi()["paths"]
    routes = {(method.upper(), path) for path, operations in paths.items() for method in operations}

    unauthenticated_routes = {
        (method, path)
        for method, path in routes - PUBLIC_ROUTES
        if client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path)).status_code != 401
    }

    assert unauthenticated_routes == set()
