import json
from dataclasses import replace
from uuid import uuid4

import httpx
import pytest

from sallang.core.adapters import DeliveryError
from sallang.core.push import PushPayload, PushPlatform
from sallang.notifications.gorush import GorushPushSender

PAYLOAD = PushPayload(
    notification_id=7,
    title="New photos of Bori",
    body="A teacher just added to the gallery.",
    route="/dogs/1/gallery",
    android_channel_id="media",
    platform_by_token={"iphone": PushPlatform.IOS, "galaxy": PushPlatform.ANDROID},
)
APPLICATION_DATA = {"type": "media_added", "route": "/dogs/1/gallery"}


class FakeGateway:
    def __init__(self):
        self.requests = []
        self.response = httpx.Response(200, json={"counts": 2, "logs": [], "success": "ok"})

    def handle_request(self, request):
        self.requests.append(request)
        if isinstance(self.response, Exception):
            raise self.response
        return self.response

    def report_failures(self, **error_by_token):
        logs = [
            {"type": "failed-push", "token": token, "error": error}
            for token, error in error_by_token.items()
        ]
        self.response = httpx.Response(200, json={"counts": 2, "logs": logs, "success": "ok"})

    def list_notifications(self):
        return json.loads(self.requests[0].content)["notifications"]


@pytest.fixture
def gateway(monkeypatch):
    fake_gateway = FakeGateway()
    monkeypatch.setattr(httpx.HTTPTransport, "handle_request", fake_gateway.handle_request)
    return fake_gateway


def send_push(payload=PAYLOAD):
    sender = GorushPushSender("http://localhost/gorush", "kr.sallang.app")
    return sender.send(uuid4(), "media_added", payload)


def test_send_posts_below_gateway_url(gateway):
    send_push()

    assert str(gateway.requests[0].url) == "http://localhost/gorush/api/push"


def test_ios_notification_has_topic_and_object_body(gateway):
    send_push()

    notification = gateway.list_notifications()[0]
    assert (notification["platform"], notification["topic"]) == (1, "kr.sallang.app")
    assert notification["data"] == {"body": APPLICATION_DATA}


def test_android_notification_has_channel_and_json_string_body(gateway):
    send_push()

    notification = gateway.list_notifications()[1]
    assert (notification["platform"], "topic" in notification) == (2, False)
    assert notification["data"]["channelId"] == "media"
    assert notification["data"]["message"] == "A teacher just added to the gallery."
    assert json.loads(notification["data"]["body"]) == APPLICATION_DATA


def test_send_without_tokens_makes_no_request(gateway):
    send_push(replace(PAYLOAD, platform_by_token={}))

    assert gateway.requests == []


def test_send_returns_unregistered_tokens(gateway):
    gateway.report_failures(iphone="Unregistered", galaxy="Requested entity was not found.")

    assert send_push() == ["iphone", "galaxy"]


def test_failure_on_one_device_requests_no_retry(gateway):
    gateway.report_failures(iphone="ServiceUnavailable")

    assert send_push() == []


def test_failure_on_every_device_raises_delivery_error(gateway):
    gateway.report_failures(iphone="ServiceUnavailable", galaxy="internal error")

    with pytest.raises(DeliveryError):
        send_push()


@pytest.mark.parametrize(
    "response",
    [httpx.ReadTimeout("timed out"), httpx.Response(503), httpx.Response(200, text="<html>")],
)
def test_gateway_failure_raises_delivery_error(gateway, response):
    gateway.response = response

    with pytest.raises(DeliveryError):
        send_push()
