"""Calls to the post endpoints that several test modules share."""


def create_post(user, body="Any tips for a first bath?", **fields):
    response = user.post("/posts", json={"board": "community", "body": body, **fields})
    assert response.status_code == 201, response.json
    return f"/posts/{response.json['id']}"


def create_comment(user, post_path, body="Use warm water."):
    response = user.post(f"{post_path}/comments", json={"body": body})
    assert response.status_code == 201, response.json
    return f"/comments/{response.json['id']}"


def report_content(user, content_path, reason="spam"):
    return user.post(f"{content_path}/reports", json={"reason": reason})


def list_post_bodies(user, **query):
    return [item["body"] for item in user.get("/posts", query_string=query).json["items"]]


def list_comment_bodies(user, post_path):
    return [item["body"] for item in user.get(f"{post_path}/comments").json["items"]]
