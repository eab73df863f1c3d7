from datetime import datetime

from dev.booking_factories import insert_booking
from sallang.media.queries import get_home_media
from tests.support.images import list_stored_files
from tests.support.media import list_gallery, upload_media
from tests.support.notifications import list_pushes


def set_tags(user, item, dogs):
    return user.put(f"/media/{item['id']}/dogs", json={"dogIds": [str(dog.id) for dog in dogs]})


def test_family_member_sees_uploaded_photo(staff, family_member, dog, booking):
    item = upload_media(staff, [dog])

    assert list_gallery(family_member, dog) == [item]


def test_gallery_returns_404_for_stranger(stranger, dog):
    assert stranger.get(f"/dogs/{dog.id}/media").status_code == 404


def test_removed_member_obtains_no_url(staff, owner, family_member, dog, booking, commit):
    upload_media(staff, [dog])

    owner.delete(f"/dogs/{dog.id}/members/{family_member.id}")

    assert family_member.get(f"/dogs/{dog.id}/media").status_code == 404
    assert commit(get_home_media, family_member.id).items == []


def test_staff_media_routes_return_403_for_guardian(staff, owner, dog, booking):
    item = upload_media(staff, [dog])

    responses = [
        owner.get("/staff/media"),
        owner.get("/staff/upload-targets"),
        owner.get(f"/media/{item['id']}/dogs"),
        owner.delete(f"/media/{item['id']}"),
        set_tags(owner, item, [dog]),
    ]

    assert [response.status_code for response in responses] == [403] * 5


def test_gallery_pages_list_photos_with_equal_times_once(staff, owner, dog, booking, clock):
    expected_ids = [upload_media(staff, [dog])["id"] for _ in range(5)]
    path = f"/dogs/{dog.id}/media?limit=2"
    pages = [owner.get(path).json]
    clock.freeze_time("2027-03-01T09:01:00+09:00")
    upload_media(staff, [dog])

    while cursor := pages[-1]["nextCursor"]:
        pages.append(owner.get(f"{path}&cursor={cursor}").json)

    assert sorted(item["id"] for page in pages for item in page["items"]) == sorted(expected_ids)


def test_largest_gallery_page_is_under_40_kilobytes(staff, owner, dog, booking):
    for _ in range(61):
        upload_media(staff, [dog])

    response = owner.get(f"/dogs/{dog.id}/media?limit=100")

    assert len(response.json["items"]) == 60
    assert len(response.data) < 40_000


def test_gallery_page_runs_three_statements(staff, owner, dog, booking, record_statements):
    for _ in range(3):
        upload_media(staff, [dog])

    with record_statements() as statements:
        list_gallery(owner, dog)

    assert len(statements) == 3


def test_staff_media_lists_upload_with_two_dogs_once(
    staff, dog, booking, stranger, create_checked_in_dog
):
    upload_media(staff, [dog, create_checked_in_dog(stranger)])

    assert len(staff.get("/staff/media").json["items"]) == 1


def test_retag_moves_photo_and_notifies_new_family(
    staff, owner, dog, booking, stranger, create_checked_in_dog, outbox
):
    other_dog = create_checked_in_dog(stranger)

    set_tags(staff, upload_media(staff, [dog]), [other_dog])

    assert (len(list_gallery(owner, dog)), len(list_gallery(stranger, other_dog))) == (0, 1)
    assert len(list_pushes(outbox, stranger)) == 1


def test_retag_refuses_new_dog_that_is_not_checked_in(staff, owner, dog, booking, create_dog):
    response = set_tags(staff, upload_media(staff, [dog]), [create_dog(owner)])

    assert response.json["code"] == "dog_not_checked_in"
    assert len(list_gallery(owner, dog)) == 1


def test_retag_keeps_tagged_dog_after_its_check_out(
    staff, dog, booking, stranger, create_checked_in_dog
):
    item = upload_media(staff, [dog, create_checked_in_dog(stranger, name="Kong")])
    staff.post(f"/bookings/{booking.id}/check-out")

    assert [tag["name"] for tag in set_tags(staff, item, [dog]).json["dogs"]] == ["Bori"]


def test_delete_media_removes_every_tag_and_the_files(
    staff, dog, booking, stranger, create_checked_in_dog, media_directory
):
    item = upload_media(staff, [dog, create_checked_in_dog(stranger)])

    staff.delete(f"/media/{item['id']}")

    assert staff.get("/staff/media").json["items"] == []
    assert list_stored_files(media_directory) == []


def test_upload_targets_put_dogs_without_photo_first_and_confirmed_dogs_last(
    staff, owner, dog, booking, create_dog, create_checked_in_dog, commit
):
    tomorrow = datetime.fromisoformat("2027-03-02T10:00:00+09:00")
    create_checked_in_dog(owner, name="Kong")
    commit(insert_booking, create_dog(owner, name="Arriving").id, "confirmed")
    commit(insert_booking, create_dog(owner, name="Tomorrow").id, "confirmed", start_at=tomorrow)
    upload_media(staff, [dog])

    targets = staff.get("/staff/upload-targets").json["items"]

    assert [
        (target["dog"]["name"], target["isCheckedIn"], target["todayMediaCount"])
        for target in targets
    ] == [("Kong", True, 0), ("Bori", True, 1), ("Arriving", False, 0)]


def test_home_media_names_service_of_checked_in_dog(owner, dog, booking, create_dog, commit):
    create_dog(owner, name="Mochi")
    create_dog(owner, name="Virtual", is_virtual=True)

    dogs = commit(get_home_media, owner.id).dogs

    assert {item.name: item.care_service for item in dogs} == {"Bori": "daycare", "Mochi": None}


def test_home_media_lists_photo_of_two_own_dogs_once(
    staff, owner, dog, booking, create_checked_in_dog, commit
):
    upload_media(staff, [dog, create_checked_in_dog(owner)])

    assert len(commit(get_home_media, owner.id).items) == 1
