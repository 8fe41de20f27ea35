import pytest

from tests.api_user import create_api_friends


@pytest.fixture
def users(deployment):
    """Return Ana, who has a trip to Paris, and her friend Ben. Each one's push token is their id."""
    users = create_api_friends(deployment.client, deployment.factory)
    deployment.factory.create_trip(owner=users[0])
    for user in users:
        user.send_request("PUT", "/devices", {"token": str(user.id), "platform": "ios"})
    return users


@pytest.fixture
def ben(users):
    return users[1]
