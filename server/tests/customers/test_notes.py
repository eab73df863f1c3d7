import re

from dev.booking_factories import insert_booking

NOTE = "Often late for pick-up"


def create_note(client, customer):
    return client.post(f"/staff/customers/{customer.id}/notes", json={"body": NOTE})


def test_customer_page_shows_the_note_and_its_author(staff, owner):
    create_note(staff, owner)

    (note,) = staff.get(f"/staff/customers/{owner.id}").json["notes"]

    assert (note["body"], note["authorName"]) == (NOTE, "Hana")


def test_delete_note_removes_it(staff, owner):
    staff.delete(f"/staff/customer-notes/{create_note(staff, owner).json['id']}")

    assert staff.get(f"/staff/customers/{owner.id}").json["notes"] == []


def test_guardian_cannot_create_a_note(owner):
    assert create_note(owner, owner).status_code == 403


def test_no_get_endpoint_shows_a_note_to_the_guardian(client, staff, owner, dog, commit):
    create_note(staff, owner)
    ids = {"dog_id": dog.id, "booking_id": commit(insert_booking, dog.id).id}
    operations = client.get("/openapi.json").json["paths"]
    paths = [
        re.sub(r"{(\w+)}", lambda match: str(ids.get(match[1], owner.id)), path)
        for path, methods in operations.items()
        if "get" in methods
    ]

    leaking_paths = [path for path in paths if NOTE in owner.get(path).text]

    assert f"/staff/customers/{owner.id}" in paths
    assert leaking_paths == []
