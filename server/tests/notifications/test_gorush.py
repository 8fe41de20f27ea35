import pytest

from coincide.notifications.gorush import GorushPushSender, PushDeliveryError
from tests.api_user import ApiUser
from tests.services.push_gateway import run_push_gateway


@pytest.fixture
def gateway():
    with run_push_gateway(port=0, notifications=[]) as gateway:
        yield gateway


@pytest.fixture
def send_push(client, factory, settings, gateway):
    """Return a function that pushes to a user who has the devices android-token and ios-token."""
    user = factory.create_user()
    for platform in ("android", "ios"):
        body = {"token": f"{platform}-token", "platform": platform}
        ApiUser(client, factory, user).send_request("PUT", "/devices", body)
    gateway_url = f"http://127.0.0.1:{gateway.server_port}"
    sender = GorushPushSender(settings.model_copy(update={"push_gateway_url": gateway_url}))
    return lambda: sender.send(user.id, "Title", "Body", {"tripId": "1"})


def test_payload_follows_each_platform_format(gateway, send_push):
    send_push()

    common = {"title": "Title", "message": "Body", "priority": "high", "sound": "default"}
    assert gateway.notifications == [
        {**common, "tokens": ["android-token"], "platform": 2, "data": {"tripId": "1"}},
        {
            **common,
            "tokens": ["ios-token"],
            "platform": 1,
            "topic": "app.coincide",
            "data": {"body": {"tripId": "1"}},
        },
    ]


@pytest.mark.parametrize(
    ("invalid_token", "error", "valid_token"),
    [
        ("ios-token", "Unregistered", "android-token"),
        ("ios-token", "BadDeviceToken", "android-token"),
        ("android-token", "Requested entity was not found.", "ios-token"),
    ],
)
def test_invalid_token_is_removed(gateway, send_push, invalid_token, error, valid_token):
    gateway.errors_by_token[invalid_token] = error
    send_push()
    gateway.notifications.clear()

    send_push()

    assert [notification["tokens"] for notification in gateway.notifications] == [[valid_token]]


def test_failure_on_every_device_raises(gateway, send_push):
    gateway.errors_by_token = {"ios-token": "ServiceUnavailable", "android-token": "Internal error"}

    with pytest.raises(PushDeliveryError, match="ServiceUnavailable"):
        send_push()


def test_failure_on_one_device_is_logged_without_its_token(gateway, send_push, caplog):
    gateway.errors_by_token["ios-token"] = 'Post "/3/device/ios-token": timeout'

    send_push()

    assert 'Post "/3/device/<token>": timeout' in caplog.text


def test_error_status_raises(gateway, send_push):
    gateway.status_code = 503

    with pytest.raises(PushDeliveryError, match="503"):
        send_push()


def test_disabled_platform_raises(gateway, send_push):
    gateway.target_count = 0

    with pytest.raises(PushDeliveryError, match="disabled"):
        send_push()


def test_stopped_gateway_raises(gateway, send_push):
    gateway.shutdown()
    gateway.server_close()

    with pytest.raises(PushDeliveryError, match="ConnectError"):
        send_push()
