import pytest


@pytest.mark.parametrize("path", ["/map", "/documents", "/i/UNKNOWN", "/calendar/unknown.ics"])
def test_response_forbids_caching(client, factory, path):
    response = client.get(path, headers=factory.create_auth_headers(factory.create_user()))

    assert response.headers["Cache-Control"] == "private, no-store"
