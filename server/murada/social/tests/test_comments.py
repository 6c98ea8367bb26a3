from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from murada.accounts.tests.factories import BlockFactory
from murada.common.tests.rows import list_ids, reload_row
from murada.murals.tests.factories import CommentFactory, MuralFactory
from murada.social.tests.helpers import list_result_ids, post_comment

pytestmark = pytest.mark.django_db


def create_expired_comment(author):
    return CommentFactory(author=author, created_at=timezone.now() - timedelta(minutes=16))


def test_body_is_trimmed(user_client):
    response = post_comment(user_client, MuralFactory(), "  Tom & Jerry <3 ")

    assert response.json()["body"] == "Tom & Jerry <3"


def test_comment_is_counted(user_client):
    mural = MuralFactory()

    post_comment(user_client, mural)

    assert reload_row(mural).comment_count == 1


def test_replay_creates_one_comment(user_client):
    mural, comment_id = MuralFactory(), uuid4()
    post_comment(user_client, mural, comment_id=comment_id)

    response = post_comment(user_client, mural, comment_id=comment_id)

    assert (response.status_code, reload_row(mural).comment_count) == (201, 1)


def test_id_of_another_users_comment_gets_409(user_client):
    comment = CommentFactory()

    assert post_comment(user_client, comment.mural, comment_id=comment.id).status_code == 409


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [(" \n", "blank"), ("a" * 501, "max_length"), ("a\0", "null_characters_not_allowed")],
)
def test_invalid_body_gets_an_error_at_the_field(user_client, body, expected_code):
    response = post_comment(user_client, MuralFactory(), body)

    assert response.json()["fields"]["body"][0]["code"] == expected_code


def test_author_edits_within_15_minutes(user, user_client):
    comment = CommentFactory(author=user, created_at=timezone.now() - timedelta(minutes=14))

    response = user_client.patch(f"/comments/{comment.id}", {"body": "Edited"})

    assert (response.json()["body"], bool(response.json()["edited_at"])) == ("Edited", True)


def test_edit_after_15_minutes_is_refused(user, user_client):
    comment = create_expired_comment(user)

    response = user_client.patch(f"/comments/{comment.id}", {"body": "Edited"})

    assert response.json()["code"] == "comment_edit_expired"


def test_replayed_edit_succeeds_after_15_minutes(user, user_client):
    comment = create_expired_comment(user)

    assert user_client.patch(f"/comments/{comment.id}", {"body": comment.body}).status_code == 200


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_only_the_author_changes_a_comment(user_client, method):
    response = getattr(user_client, method)(f"/comments/{CommentFactory().id}", {"body": "Edited"})

    assert response.status_code == 403


def test_deleted_comment_stays_listed_without_its_body(user, user_client):
    comment = CommentFactory(author=user)

    user_client.delete(f"/comments/{comment.id}")

    [row] = user_client.get(f"/murals/{comment.mural_id}/comments").json()["results"]
    assert (row["status"], row["body"]) == ("deleted", "")


def test_deleted_comment_is_not_counted(user, user_client):
    comment = CommentFactory(author=user, mural__comment_count=1)

    user_client.delete(f"/comments/{comment.id}")

    assert reload_row(comment.mural).comment_count == 0


def test_list_is_newest_first(user_client):
    mural = MuralFactory()
    comments = CommentFactory.create_batch(2, mural=mural)

    assert list_result_ids(user_client, f"/murals/{mural.id}/comments") == list_ids(comments[::-1])


def test_list_omits_a_blocked_author(user, user_client):
    comment = CommentFactory(author=BlockFactory(blocker=user).blocked)

    assert list_result_ids(user_client, f"/murals/{comment.mural_id}/comments") == []


def test_list_of_a_private_mural_gets_404(guest_client):
    mural = MuralFactory(visibility="private")

    assert guest_client.get(f"/murals/{mural.id}/comments").status_code == 404
