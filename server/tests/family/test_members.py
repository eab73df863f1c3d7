def list_member_names(user, dog):
    members = user.get(f"/dogs/{dog.id}/family").json["members"]
    return [member["displayName"] for member in members]


def test_get_family_lists_owner_first(family_member, dog):
    assert list_member_names(family_member, dog) == ["Jiwoo", "Minjun"]


def test_get_family_returns_404_for_stranger(stranger, dog):
    assert stranger.get(f"/dogs/{dog.id}/family").status_code == 404


def test_get_family_shows_invites_to_owner_only(owner, family_member, dog):
    invite = owner.post("/invites", json={"dogIds": [str(dog.id)]}).json

    assert owner.get(f"/dogs/{dog.id}/family").json["invites"] == [invite]
    assert family_member.get(f"/dogs/{dog.id}/family").json["invites"] == []


def test_owner_removes_family_member(owner, family_member, dog):
    owner.delete(f"/dogs/{dog.id}/members/{family_member.id}")

    assert list_member_names(owner, dog) == ["Jiwoo"]


def test_family_member_leaves(owner, family_member, dog):
    family_member.delete(f"/dogs/{dog.id}/members/{family_member.id}")

    assert list_member_names(owner, dog) == ["Jiwoo"]


def test_remove_member_returns_403_for_family_member(owner, family_member, dog):
    assert family_member.delete(f"/dogs/{dog.id}/members/{owner.id}").status_code == 403


def test_remove_member_returns_409_for_owner_leaving(owner, dog):
    assert owner.delete(f"/dogs/{dog.id}/members/{owner.id}").status_code == 409
