from dev.fake_push_sender import FakePushSender
from tests.support.notifications import list_inbox, list_pushes


def register_token(user, token):
    return user.put("/me/push-token", json={"token": token, "platform": "ios"})


def set_category(user, category, *, is_enabled):
    user.patch("/me/notification-settings", json={"category": category, "isEnabled": is_enabled})


def test_muted_category_reaches_inbox_without_push(notify_media, owner, outbox):
    set_category(owner, "media", is_enabled=False)

    notify_media()

    assert (len(list_pushes(outbox)), len(list_inbox(owner))) == (0, 1)


def test_unmuted_category_pushes_again(notify_media, owner, outbox):
    set_category(owner, "booking", is_enabled=False)
    set_category(owner, "media", is_enabled=False)
    set_category(owner, "media", is_enabled=True)

    notify_media()

    assert len(list_pushes(outbox)) == 1


def test_settings_list_staff_categories_only_for_staff(owner, staff):
    counts = [len(user.get("/me/notification-settings").json["items"]) for user in (owner, staff)]

    assert counts == [9, 11]


def test_new_token_replaces_sessions_token(notify_media, owner, outbox):
    register_token(owner, "old")
    register_token(owner, "new")

    notify_media()

    assert list_pushes(outbox)[0].data["tokens"] == "new"


def test_sign_out_removes_token(notify_media, client, owner, outbox):
    register_token(owner, "phone")
    client.post("/auth/sign-out", headers={"Authorization": f"Bearer {owner.refresh_token}"})

    notify_media()

    assert list_pushes(outbox)[0].data["tokens"] == ""


def test_token_moves_to_next_user_of_phone(notify_media, owner, stranger, outbox):
    register_token(owner, "phone")
    register_token(stranger, "phone")

    notify_media()

    assert list_pushes(outbox)[0].data["tokens"] == ""


def test_unregistered_token_is_deleted(monkeypatch, notify_media, owner, outbox):
    register_token(owner, "phone")
    with monkeypatch.context() as patch:
        patch.setattr(FakePushSender, "send", lambda *_: ["phone"])
        notify_media()

    notify_media()

    assert list_pushes(outbox)[0].data["tokens"] == ""
