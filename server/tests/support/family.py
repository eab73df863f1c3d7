def accept_invite(user, code):
    return user.post("/invites/accept", json={"code": code})
