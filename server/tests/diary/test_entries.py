from functools import partial
from uuid import uuid4

import pytest

from sallang.diary.entries import list_home_diary_entries
from tests.support.concurrency import run_concurrently
from tests.support.diary import add_vaccination, add_weight, list_entries, post_entry


def get_weight(user, dog):
    return user.get(f"/dogs/{dog.id}").json["weightKg"]


def get_entry_path(entry):
    return f"/dogs/{entry['dogId']}/diary-entries/{entry['id']}"


def test_weight_entry_updates_dog_weight_and_size_class(owner, dog):
    add_weight(owner, dog, "2027-03-01", 6.9)

    profile = owner.get(f"/dogs/{dog.id}").json
    assert (profile["weightKg"], profile["sizeClass"]) == (6.9, "S")


def test_weight_is_rounded_to_one_decimal(owner, dog):
    assert add_weight(owner, dog, "2027-03-01", 8.25)["valueKg"] == 8.3


def test_backdated_weight_does_not_replace_current_weight(owner, dog):
    add_weight(owner, dog, "2027-03-01", 9.0)
    add_weight(owner, dog, "2027-02-01", 7.0)

    assert get_weight(owner, dog) == 9.0


def test_later_created_weight_wins_on_same_date(owner, dog):
    add_weight(owner, dog, "2027-03-01", 9.0)
    add_weight(owner, dog, "2027-03-01", 7.0)

    assert get_weight(owner, dog) == 7.0


def test_moving_latest_weight_into_past_recomputes_current_weight(owner, dog):
    add_weight(owner, dog, "2027-02-01", 7.0)
    entry = add_weight(owner, dog, "2027-03-01", 9.0)

    owner.put(get_entry_path(entry), json=entry | {"date": "2027-01-01"})

    assert get_weight(owner, dog) == 7.0


def test_deleting_latest_weight_recomputes_current_weight(owner, dog):
    add_weight(owner, dog, "2027-02-01", 7.0)

    owner.delete(get_entry_path(add_weight(owner, dog, "2027-03-01", 9.0)))

    assert get_weight(owner, dog) == 7.0


def test_deleting_only_weight_keeps_current_weight(owner, dog):
    owner.delete(get_entry_path(add_weight(owner, dog, "2027-03-01", 9.0)))

    assert get_weight(owner, dog) == 9.0


def test_concurrent_weights_leave_latest_dated_one_on_dog(owner, dog):
    days = range(1, 9)

    run_concurrently([partial(add_weight, owner, dog, f"2027-02-0{day}", day) for day in days])

    assert get_weight(owner, dog) == 8.0


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"type": "weight"}, "valueKg"),
        ({"type": "weight", "valueKg": 0}, "valueKg"),
        ({"type": "weight", "valueKg": 120.1}, "valueKg"),
        ({"type": "weight", "valueKg": 8, "date": "2027-03-02"}, "date"),
        ({"type": "dday", "title": "Trip", "date": "2027-02-30"}, "date"),
        ({"type": "dday", "title": " "}, "title"),
        ({"type": "vaccine"}, "title"),
        ({"type": "vaccine", "vaccine": "rabies", "nextDueDate": "2027-03-01"}, "nextDueDate"),
        ({"type": "vet", "title": "Check-up", "memo": "a" * 501}, "memo"),
    ],
)
def test_create_entry_returns_422_naming_invalid_field(owner, dog, fields, expected_field):
    response = post_entry(owner, dog, **fields)

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == [expected_field]


def test_create_entry_ignores_fields_of_other_types(owner, dog):
    entry = post_entry(owner, dog, type="dday", title="Trip", valueKg=30, vaccine="rabies").json

    assert (entry["valueKg"], entry["vaccine"]) == (None, None)


def test_retried_create_returns_first_entry(owner, dog):
    body = {"id": str(uuid4()), "type": "weight", "date": "2027-03-01", "valueKg": 8.2}
    path = f"/dogs/{dog.id}/diary-entries"

    responses = [owner.post(path, json=body, headers={"Idempotency-Key": "k"}) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert [entry["id"] for entry in list_entries(owner, dog)] == [body["id"]]


def test_create_entry_returns_409_for_virtual_dog(owner, create_dog):
    virtual_dog = create_dog(owner, is_virtual=True, weight_kg=None)

    assert post_entry(owner, virtual_dog, type="dday", title="Trip").status_code == 409


def test_delete_entry_succeeds_when_entry_is_already_gone(owner, dog):
    assert owner.delete(f"/dogs/{dog.id}/diary-entries/{uuid4()}").status_code == 204


def test_entry_cannot_be_changed_through_another_dog(owner, dog, stranger, create_dog):
    entry = add_weight(owner, dog, "2027-03-01", 9.0)
    path = get_entry_path(entry | {"dogId": create_dog(stranger).id})

    stranger.put(path, json=entry | {"valueKg": 1})
    stranger.delete(path)

    assert list_entries(owner, dog) == [entry]


def test_family_member_reads_entries(owner, family_member, dog):
    entry = add_weight(owner, dog, "2027-03-01", 9.0)

    assert list_entries(family_member, dog) == [entry]


def test_family_member_cannot_write_entries(owner, family_member, dog):
    entry = add_weight(owner, dog, "2027-03-01", 9.0)

    assert post_entry(family_member, dog, type="dday", title="Trip").status_code == 403
    assert family_member.put(get_entry_path(entry), json=entry).status_code == 403
    assert family_member.delete(get_entry_path(entry)).status_code == 403


def test_list_entries_returns_404_for_another_family(stranger, dog):
    assert stranger.get(f"/dogs/{dog.id}/diary-entries").status_code == 404


def test_list_entries_pages_entries_of_one_date_without_gaps(owner, dog):
    for weight_kg in (1, 2, 3):
        add_weight(owner, dog, "2027-03-01", weight_kg)
    post_entry(owner, dog, type="dday", title="Trip")
    path = f"/dogs/{dog.id}/diary-entries?type=weight&limit=2"

    first_page = owner.get(path).json
    second_page = owner.get(f"{path}&cursor={first_page['nextCursor']}").json

    assert [entry["valueKg"] for entry in first_page["items"] + second_page["items"]] == [3, 2, 1]


def test_list_entries_runs_three_statements(owner, dog, record_statements):
    for day in range(1, 6):
        add_weight(owner, dog, f"2027-02-0{day}", 8)

    with record_statements() as statements:
        list_entries(owner, dog)

    assert len(statements) == 3


def test_home_entries_are_ddays_and_latest_vaccinations(owner, family_member, dog, commit):
    add_weight(owner, dog, "2027-03-01", 9.0)
    add_vaccination(owner, dog, "rabies", "2026-03-01", date="2025-03-01")
    vaccination = add_vaccination(owner, dog, "rabies", "2027-03-05")
    dday = post_entry(owner, dog, type="dday", title="Trip").json

    entries = commit(list_home_diary_entries, family_member.id)

    assert {str(entry.id) for entry in entries} == {vaccination["id"], dday["id"]}
