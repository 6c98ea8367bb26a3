from uuid import uuid4


def put_like(client, mural, *, is_liked=True, write_id=None):
    body = {"id": write_id or uuid4(), "mural_id": mural.id, "is_liked": is_liked}
    return client.put("/likes", body)


def put_save(client, target, *, is_saved=True):
    target_type = type(target).__name__.lower()
    body = {"id": uuid4(), "target_type": target_type, "target_id": target.id, "is_saved": is_saved}
    return client.put("/saves", body)


def post_follow(client, target, *, write_id=None):
    target_type = type(target).__name__.lower()
    body = {"id": write_id or uuid4(), "target_type": target_type, "target_id": target.id}
    return client.post("/follows", body)


def post_comment(client, mural, body="Great colours", *, comment_id=None):
    return client.post(f"/murals/{mural.id}/comments", {"id": comment_id or uuid4(), "body": body})


def list_result_ids(client, path, **parameters):
    return [row["id"] for row in client.get(path, parameters).json()["results"]]
