"""Drives a deployment through its public API alone."""

from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import uuid4

import httpx

from dev.deployment.clients import create_http_client, sign_in
from dev.deployment.local_deployment import LocalDeployment
from dev.deployment.processes import wait_until
from sallang.core.clock import VENUE_TIME_ZONE, to_venue_instant
from tests.support.images import encode_photo

ADMIN_IDENTIFIER = "first-admin@example.com"
# Read once, so that a request retried after midnight has the same body.
START_DATE = datetime.now(VENUE_TIME_ZONE).date()
DOG = {"name": "Bori", "breed": "mixed", "sex": "female", "neutered": True, "weightKg": 8.2}


def post_json(client, path, body=None):
    return client.post(path, json=body).raise_for_status().json()


def build_daycare_request(dog_id, day_offset):
    day = START_DATE + timedelta(days=day_offset)
    return {
        "dogId": dog_id,
        "service": "daycare",
        "startAt": to_venue_instant(day, time(10)).isoformat(),
        "endAt": to_venue_instant(day, time(18)).isoformat(),
    }


def list_all_items(client, path):
    items, query = [], {}
    while True:
        page = client.get(path, params=query).raise_for_status().json()
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        query = {"cursor": page["nextCursor"]}


@dataclass
class Guardian:
    session: dict
    client: httpx.Client
    dog_id: str
    push_token: str

    def list_media(self):
        return list_all_items(self.client, f"/dogs/{self.dog_id}/media")


@dataclass
class Venue:
    deployment: LocalDeployment
    admin_session: dict
    admin: httpx.Client

    def create_guardian(self, stack):
        session = sign_in(self.deployment, f"guardian-{uuid4().hex}@example.com")
        client = stack.enter_context(
            create_http_client(self.deployment.url, session["accessToken"])
        )
        dog_id = post_json(client, "/dogs", DOG)["id"]
        push_token = uuid4().hex
        device = {"token": push_token, "platform": "ios"}
        client.put("/me/push-token", json=device).raise_for_status()
        booking_id = post_json(client, "/bookings", build_daycare_request(dog_id, 2))["id"]
        post_json(self.admin, f"/bookings/{booking_id}/confirm")
        post_json(self.admin, f"/bookings/{booking_id}/check-in")
        wait_until(lambda: len(self.deployment.gateways.list_messages(push_token)) == 2)
        return Guardian(session, client, dog_id, push_token)

    def upload_media(self, dog_id, content=None, headers=None):
        files = {"file": ("upload", content or encode_photo())}
        return self.admin.post("/media", data={"dogIds": dog_id}, files=files, headers=headers)


@contextmanager
def start_venue(deployment):
    deployment.run_command("create-admin", ADMIN_IDENTIFIER)
    session = sign_in(deployment, ADMIN_IDENTIFIER)
    with create_http_client(deployment.url, session["accessToken"]) as admin:
        yield Venue(deployment, session, admin)
