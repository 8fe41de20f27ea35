import pytest
from sqlalchemy import func, update

from coincide.auth.models import AuthSession
from coincide.auth.sessions import IDLE_TIMEOUT
from coincide.notifications.devices import list_devices
from tests.api_user import ApiUser


def register_token(user, token):
    user.send_request("PUT", "/devices", {"token": token, "platform": "ios"})


def list_tokens(context, user):
    with context.begin_transaction() as session:
        return [device.token for device in list_devices(session, user_id=user.id)]


@pytest.fixture
def user(client, factory):
    user = ApiUser(client, factory, factory.create_user())
    register_token(user, "phone")
    return user


@pytest.mark.parametrize("token", ["phone", "rotated"])
def test_registration_replaces_token_of_auth_session(context, user, token):
    register_token(user, token)

    assert list_tokens(context, user) == [token]


def test_user_may_have_several_devices(client, context, factory, user):
    register_token(ApiUser(client, factory, user), "tablet")

    assert list_tokens(context, user) == ["phone", "tablet"]


def test_token_belongs_to_last_account_that_registered_it(client, context, factory, user):
    other_user = ApiUser(client, factory, factory.create_user())

    register_token(other_user, "phone")

    assert (list_tokens(context, user), list_tokens(context, other_user)) == ([], ["phone"])


def test_sign_out_removes_token(context, user):
    user.send_request("DELETE", "/auth/session")

    assert list_tokens(context, user) == []


def test_token_of_expired_auth_session_is_not_used(context, user):
    with context.begin_transaction() as session:
        session.execute(update(AuthSession).values(last_used_at=func.now() - IDLE_TIMEOUT))

    assert list_tokens(context, user) == []


@pytest.mark.parametrize(
    "token", ["", "a\x00b", "é", "a" * 1025], ids=["empty", "nul", "non_ascii", "too_long"]
)
def test_malformed_token_is_rejected(client, user, token):
    response = client.put("/devices", json={"token": token, "platform": "ios"}, headers=user.headers)

    assert response.status_code == 422
