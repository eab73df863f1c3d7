def list_pushes(outbox, user=None):
    """Return the recorded pushes, oldest first, optionally only those to `user`."""
    return [
        message
        for message in outbox
        if message.channel == "push" and (user is None or message.recipient == str(user.id))
    ]


def list_inbox(user):
    return user.get("/notifications").json["items"]


def list_notification_types(user):
    """Oldest first."""
    return [notification["type"] for notification in reversed(list_inbox(user))]
