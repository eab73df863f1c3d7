"""A mixed load whose clients retry as the app does, and the check of what the server stored."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from threading import Event
from uuid import uuid4

import httpx

from deployment_tests.venue import build_daycare_request, list_all_items
from dev.deployment.processes import wait_until

MAX_WRITES_PER_KIND = 170
WRITE_INTERVAL_SEC = 0.4
WRITES_AROUND_FAULT = 3


class MixedLoad:
    def __init__(self, venue, guardian):
        self._venue = venue
        self._guardian = guardian
        self._is_stopped = Event()
        self._writers = {
            "diary": self._write_diary_entry,
            "booking": self._request_booking,
            "chat": self._send_chat_message,
            "media": self._upload_photo,
        }
        self.acknowledged_ids = {kind: [] for kind in self._writers}
        # Timeouts, and statuses other than success and 503.
        self.failures = []

    @contextmanager
    def run(self):
        """Write before, during and after the block."""
        with ThreadPoolExecutor(len(self._writers)) as executor:
            futures = [executor.submit(self._write_repeatedly, kind) for kind in self._writers]
            try:
                self.wait_for_writes()
                yield self
                self.wait_for_writes()
            finally:
                self._is_stopped.set()
            for future in futures:
                future.result()

    def wait_for_writes(self):
        id_lists = self.acknowledged_ids.values()
        minimum_count = max(map(len, id_lists)) + WRITES_AROUND_FAULT
        wait_until(lambda: self.failures or min(map(len, id_lists)) >= minimum_count)

    def list_stored_ids(self):
        client, dog_id = self._guardian.client, self._guardian.dog_id
        diary_entries = list_all_items(client, f"/dogs/{dog_id}/diary-entries")
        bookings = list_all_items(client, "/bookings")
        items_by_kind = {
            "diary": [entry for entry in diary_entries if entry["type"] == "dday"],
            "booking": [booking for booking in bookings if booking["status"] == "requested"],
            "chat": list_all_items(client, "/chat/messages"),
            "media": self._guardian.list_media(),
        }
        return {kind: sorted(item["id"] for item in items) for kind, items in items_by_kind.items()}

    def assert_each_write_is_stored_once(self):
        assert self.failures == []
        assert self.list_stored_ids() == {
            kind: sorted(ids) for kind, ids in self.acknowledged_ids.items()
        }

    def _write_repeatedly(self, kind):
        for index in range(MAX_WRITES_PER_KIND):
            send_request = partial(self._writers[kind], index, str(uuid4()))
            body = wait_until(partial(self._try_request, send_request))
            self.acknowledged_ids[kind].append(body.get("items", [body])[0]["id"])
            time.sleep(WRITE_INTERVAL_SEC)
            if self._is_stopped.is_set():
                return

    def _try_request(self, send_request):
        try:
            response = send_request()
        except httpx.TimeoutException as error:
            self.failures.append(repr(error))
            return None
        except httpx.TransportError:
            return None
        if not response.is_success and response.status_code != 503:
            self.failures.append(response.text)
        return response.json() if response.is_success else None

    def _post_json(self, path, body, key):
        return self._guardian.client.post(path, json=body, headers={"Idempotency-Key": key})

    def _write_diary_entry(self, index, key):
        body = {"type": "dday", "date": "2027-01-01", "title": f"Entry {index}"}
        return self._post_json(f"/dogs/{self._guardian.dog_id}/diary-entries", body, key)

    def _request_booking(self, index, key):
        body = build_daycare_request(self._guardian.dog_id, index + 3)
        return self._post_json("/bookings", body, key)

    def _send_chat_message(self, index, key):
        return self._post_json("/chat/messages", {"id": key, "text": f"Message {index}"}, key)

    def _upload_photo(self, _index, key):
        return self._venue.upload_media(self._guardian.dog_id, headers={"Idempotency-Key": key})
