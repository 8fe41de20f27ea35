import pytest


@pytest.fixture
def owner(signed_in_user):
    return signed_in_user


@pytest.fixture
def trip(factory, owner):
    return factory.create_trip(owner=owner)
