import pytest


@pytest.fixture
def owner(client, factory):
    """The user whom `client` is signed in as."""
    owner = factory.create_user()
    client.headers.update(factory.create_auth_headers(owner))
    return owner


@pytest.fixture
def trip(factory, owner):
    return factory.create_trip(owner=owner)
