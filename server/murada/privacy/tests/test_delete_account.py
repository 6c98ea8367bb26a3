from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from django.core.management import call_command
from django.utils import timezone

from murada.accounts.models import Identity, User
from murada.accounts.services.avatars import get_avatar_key, set_avatar
from murada.accounts.services.sessions import start_session
from murada.accounts.services.users import get_or_create_user
from murada.accounts.tests.factories import BlockFactory, UserFactory
from murada.common.tests.images import build_upload
from murada.murals.models import Mural
from murada.murals.tests.factories import CommentFactory, MuralFactory
from murada.privacy.models import AccountDeletion
from murada.privacy.tasks import resume_stalled_deletions
from murada.privacy.tests.factories import create_stored_mural
from murada.routes.tests.factories import RouteFactory
from murada.social.services.comments import create_comment
from murada.social.services.follows import follow_user
from murada.social.services.reactions import follow_route, set_like, set_mural_save


@pytest.fixture
def delete_account(user_client, run_jobs):
    def delete_account_and_run_jobs(query=""):
        with run_jobs():
            assert user_client.delete(f"/me{query}").status_code == 204

    return delete_account_and_run_jobs


@pytest.fixture
def resume_deletions(time_machine, run_jobs):
    def run_periodic_task():
        time_machine.move_to(timezone.now() + timedelta(minutes=5))
        with run_jobs():
            resume_stalled_deletions()

    return run_periodic_task


def test_content_disappears_before_job_runs(user, user_client, guest_client):
    mural, route = MuralFactory(owner=user), RouteFactory(owner=user)
    comment = CommentFactory(author=user)

    user_client.delete("/me")

    for path in (f"/murals/{mural.id}", f"/routes/{route.id}", f"/users/{user.handle}"):
        assert guest_client.get(path).status_code == 404
    assert comment.body not in guest_client.get(f"/murals/{comment.mural_id}/comments").text


def test_sessions_end_before_job_runs(user, user_client, guest_client):
    tokens = start_session(user=user)

    user_client.delete("/me")

    assert guest_client.post("/auth/refresh", {"refresh": tokens.refresh}).status_code == 401


def test_address_starts_new_account_before_job_runs(user, user_client):
    user_client.delete("/me")

    assert get_or_create_user(email=user.email).id != user.id


@pytest.mark.parametrize("prefix", ["", "-"])
def test_another_users_handle_cannot_prevent_deletion(user, delete_account, create_client, prefix):
    create_client(UserFactory()).patch("/me", {"handle": f"{prefix}{user.id.hex}"[:30]})

    delete_account()

    assert not User.objects.filter(id=user.id).exists()


def test_default_erases_the_user_with_their_murals(user, delete_account):
    MuralFactory(owner=user)

    delete_account()

    assert not any(model.objects.exists() for model in (User, Mural, AccountDeletion))


def test_files_are_deleted(user, delete_account):
    photo_key = create_stored_mural(owner=user).cover_photo.storage_key
    avatar_key = get_avatar_key(set_avatar(user=user, file=build_upload()).avatar_id)

    delete_account()

    assert not any(default_storage.exists(key) for key in (photo_key, avatar_key))


def test_anonymised_mural_is_listed_for_a_user_with_a_block(user, delete_account, create_client):
    mural = MuralFactory(owner=user)
    client = create_client(BlockFactory().blocker)

    delete_account("?murals=anonymize")

    assert [row["id"] for row in client.get("/murals").json()["results"]] == [str(mural.id)]


def test_inactive_credit_does_not_prevent_deletion(user, user_client, delete_account):
    user_client.patch("/me", {"is_artist": True})
    MuralFactory(artist=user)
    user_client.patch("/me", {"is_artist": False})

    delete_account()

    assert not User.objects.filter(id=user.id).exists()


def test_anonymize_keeps_only_public_murals_without_owner(user, delete_account, guest_client):
    public_mural = create_stored_mural(owner=user, artist=user)
    MuralFactory(owner=user, visibility="followers")

    delete_account("?murals=anonymize")

    mural = guest_client.get(f"/murals/{public_mural.id}").json()
    assert (mural["owner"], mural["artist"]) == (None, None)
    assert guest_client.get(mural["photos"][0]["url"]).status_code == 200
    assert Mural.objects.count() == 1


def test_counters_of_others_are_corrected(user, delete_account):
    other_user = UserFactory()
    mural, route = MuralFactory(owner=other_user), RouteFactory(owner=other_user)
    for actor in (user, other_user):
        set_like(write_id=uuid4(), user=actor, mural_id=mural.id, is_liked=True)
        set_mural_save(write_id=uuid4(), user=actor, target_id=mural.id, is_saved=True)
        create_comment(comment_id=uuid4(), author=actor, mural_id=mural.id, body="Great")
    follow_route(write_id=uuid4(), user=user, route_id=route.id)
    follow_user(write_id=uuid4(), follower=user, followee_id=other_user.id)
    follow_user(write_id=uuid4(), follower=other_user, followee_id=user.id)

    delete_account()

    for row in (mural, route, other_user):
        row.refresh_from_db()
    assert (mural.like_count, mural.save_count, mural.comment_count) == (1, 1, 1)
    assert (route.follower_count, other_user.follower_count, other_user.following_count) == (0,) * 3


def test_job_resumes_after_crash_without_counting_twice(user, delete_account, resume_deletions):
    mural = MuralFactory(like_count=5)
    set_like(write_id=uuid4(), user=user, mural_id=mural.id, is_liked=True)
    with patch.object(User, "delete", side_effect=MemoryError), pytest.raises(MemoryError):
        delete_account()

    resume_deletions()

    mural.refresh_from_db()
    assert mural.like_count == 5
    assert not User.objects.filter(id=user.id).exists()


def test_apple_token_is_revoked(user, delete_account, identity_provider):
    Identity.objects.create(user=user, provider="apple", subject="1", revocation_token="token-1")

    delete_account()

    assert identity_provider.forms["/auth/revoke"]["token"] == "token-1"


def test_apple_outage_delays_only_revocation(
    user, delete_account, identity_provider, resume_deletions
):
    Identity.objects.create(user=user, provider="apple", subject="1", revocation_token="token-1")
    identity_provider.failing_paths = {"/auth/revoke"}
    delete_account()
    assert AccountDeletion.objects.get().user is None
    identity_provider.failing_paths = set()

    resume_deletions()

    assert not AccountDeletion.objects.exists()


def test_unknown_choice_deletes_nothing(user_client):
    assert "murals" in user_client.delete("/me?murals=keep").json()["fields"]
    assert not AccountDeletion.objects.exists()


def test_guest_gets_401(guest_client):
    assert guest_client.delete("/me").status_code == 401


def test_command_deletes_account_by_email(user, run_jobs):
    with run_jobs():
        call_command("delete_account", user.email.upper(), "--murals=delete")

    assert not User.objects.exists()


def test_sent_reports_lose_their_reporter_and_note(user, delete_account):
    mural = MuralFactory()
    user.sent_reports.create(target_type="mural", mural=mural, reason="spam", note="My neighbour")

    delete_account()

    assert list(mural.reports.values_list("reporter", "note")) == [(None, "")]
