"""The PushSender for a self-hosted gorush gateway.

The gateway needs `core.sync: true` and `queue.engine: local`. Otherwise it answers before it contacts APNs
or FCM, and reports no failure.
"""

import logging
from collections.abc import Mapping
from uuid import UUID

import httpx2
from pydantic import BaseModel
from sqlalchemy.orm import sessionmaker

from coincide.config import Settings
from coincide.database import create_database_engine
from coincide.notifications.devices import delete_device, list_devices
from coincide.notifications.models import Device

REQUEST_TIMEOUT_SECONDS = 10
PLATFORM_CODES = {"ios": 1, "android": 2}
# gorush passes on the `reason` of an APNs error and the `message` of an FCM error.
INVALID_TOKEN_ERRORS = (
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "The registration token is not a valid FCM registration token",
)

logger = logging.getLogger(__name__)


class PushDeliveryError(Exception):
    """No device of the recipient accepted the push."""


class GorushFailure(BaseModel):
    error: str


class GorushResponse(BaseModel):
    """gorush answers 200 when a push fails, and lists only the failures in `logs`."""

    counts: int
    logs: list[GorushFailure]


class GorushPushSender:
    def __init__(self, settings: Settings) -> None:
        self._push_url = f"{settings.push_gateway_url}/api/push"
        self._app_bundle_id = settings.app_bundle_id
        self._http_client = httpx2.Client(timeout=REQUEST_TIMEOUT_SECONDS)
        # A separate transaction keeps an invalid token deleted when the job's transaction rolls back.
        self._session_factory = sessionmaker(
            create_database_engine(settings.database_url), expire_on_commit=False
        )

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        """Raise only if no device accepted the push, because a retry would repeat it on those that did."""
        with self._session_factory.begin() as session:
            devices = list_devices(session, user_id=user_id)
        is_delivered = False
        errors = []
        # One request per device, because gorush masks the token in its failure reports.
        for device in devices:
            error = self._post_notification(self._build_notification(device, title, body, data))
            if error is None:
                is_delivered = True
            elif error.startswith(INVALID_TOKEN_ERRORS):
                with self._session_factory.begin() as session:
                    delete_device(session, token=device.token)
            else:
                # A network error between gorush and APNs quotes the request URL, which contains the token.
                errors.append(error.replace(device.token, "<token>"))
        if errors and not is_delivered:
            raise PushDeliveryError(f"No device accepted the push: errors={errors}")
        if errors:
            logger.warning("Some devices did not accept the push: errors=%s", errors)

    def _build_notification(
        self, device: Device, title: str, body: str, data: Mapping[str, str]
    ) -> dict[str, object]:
        notification: dict[str, object] = {
            "tokens": [device.token],
            "platform": PLATFORM_CODES[device.platform],
            "title": title,
            "message": body,
            "priority": "high",
            "sound": "default",
        }
        if device.platform == "ios":
            # On iOS, expo-notifications reads `content.data` from the payload's "body" key.
            return notification | {"topic": self._app_bundle_id, "data": {"body": dict(data)}}
        # `topic` is omitted here, because FCM would broadcast to the subscribers of that topic.
        return notification | {"data": dict(data)}

    def _post_notification(self, notification: dict[str, object]) -> str | None:
        """Return the reason for the failure, or None if APNs or FCM accepted the notification."""
        try:
            response = self._http_client.post(self._push_url, json={"notifications": [notification]})
        except httpx2.TransportError as error:
            return f"The gateway request failed with {type(error).__name__}"
        if not response.is_success:
            return f"The gateway answered with status {response.status_code}"
        result = GorushResponse.model_validate_json(response.content)
        if result.counts == 0:
            return "The platform is disabled in the gateway's configuration"
        return result.logs[0].error if result.logs else None
