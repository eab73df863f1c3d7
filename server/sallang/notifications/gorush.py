"""The production `PushSender`: native device tokens, posted to the venue's Gorush."""

import json
import logging
from typing import Any
from uuid import UUID

import httpx

from sallang.core.adapters import DeliveryError, PushRefusedError
from sallang.core.push import PushPayload, PushPlatform, PushSender
from sallang.core.settings import ProductionSettings

logger = logging.getLogger(__name__)

GATEWAY_TIMEOUT = httpx.Timeout(10, connect=3)
MAX_NOTIFICATIONS_PER_REQUEST = 100
IOS_PLATFORM_CODE = 1
ANDROID_PLATFORM_CODE = 2
# Lower-case substrings of the APNs and FCM errors that mean the token will never work again.
UNREGISTERED_ERRORS = (
    "unregistered",
    "notregistered",
    "registration-token-not-registered",
    "requested entity was not found",
    "baddevicetoken",
    "expiredtoken",
)


def is_unregistered_error(failure: dict[str, Any]) -> bool:
    return any(marker in failure.get("error", "").lower() for marker in UNREGISTERED_ERRORS)


class GorushPushSender:
    """Needs `core.sync: true` and `log.hide_token: false` in Gorush to receive failures."""

    def __init__(self, gateway_url: str, ios_bundle_id: str) -> None:
        self._client = httpx.Client(base_url=gateway_url, timeout=GATEWAY_TIMEOUT)
        self._ios_bundle_id = ios_bundle_id

    def send(self, user_id: UUID, notification_type: str, payload: PushPayload) -> list[str]:
        notifications = [
            self._build_notification(token, platform, notification_type, payload)
            for token, platform in payload.platform_by_token.items()
        ][:MAX_NOTIFICATIONS_PER_REQUEST]
        if not notifications:
            return []
        failures = self._post_notifications(notifications)
        unregistered_tokens = [item["token"] for item in failures if is_unregistered_error(item)]
        other_errors = [item.get("error") for item in failures if not is_unregistered_error(item)]
        # A retry after a partial success would alert the other devices again.
        if other_errors and len(failures) >= len(notifications):
            raise PushRefusedError(f"no device of user {user_id} accepted the push: {other_errors}")
        if other_errors:
            logger.warning("some devices of user %s refused the push: %s", user_id, other_errors)
        return unregistered_tokens

    def _post_notifications(self, notifications: list[dict[str, Any]]) -> list[dict[str, Any]]:
        """Return the log entries of the failed deliveries, which Gorush reports with status 200."""
        try:
            response = self._client.post("/api/push", json={"notifications": notifications})
            log_entries = response.raise_for_status().json().get("logs") or []
        except (httpx.HTTPError, ValueError) as error:
            raise DeliveryError(f"push gateway request failed: {type(error).__name__}") from error
        return [entry for entry in log_entries if entry.get("type") == "failed-push"]

    def _build_notification(
        self, token: str, platform: PushPlatform, notification_type: str, payload: PushPayload
    ) -> dict[str, Any]:
        # expo-notifications exposes only the key `body` as application data.
        application_data = {"type": notification_type, "route": payload.route}
        # With this identifier a redelivered push replaces the first one on the device.
        identifier = str(payload.notification_id)
        if platform == PushPlatform.IOS:
            return {
                "tokens": [token],
                "platform": IOS_PLATFORM_CODE,
                "priority": "high",
                "topic": self._ios_bundle_id,
                "collapse_id": identifier,
                "title": payload.title,
                "message": payload.body,
                "sound": "default",
                "data": {"body": application_data},
            }
        # A data-only message, which expo-notifications displays in the given channel.
        return {
            "tokens": [token],
            "platform": ANDROID_PLATFORM_CODE,
            "priority": "high",
            "android": {"priority": "high"},
            "data": {
                "title": payload.title,
                "message": payload.body,
                "channelId": payload.android_channel_id,
                "tag": identifier,
                "body": json.dumps(application_data),
            },
        }


class NullPushSender:
    """For an installation without a gateway, where notifications reach only the inbox."""

    def send(self, user_id: UUID, notification_type: str, payload: PushPayload) -> list[str]:
        return []


def create_push_sender(settings: ProductionSettings) -> PushSender:
    if settings.push_gateway_url is None:
        return NullPushSender()
    return GorushPushSender(settings.push_gateway_url, settings.ios_bundle_id)
