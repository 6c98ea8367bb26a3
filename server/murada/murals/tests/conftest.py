import uuid

import pytest

from murada.common.tests.images import build_upload
from murada.murals.signals import mural_credited, mural_published, murals_changed


@pytest.fixture
def post_mural(user_client):
    """Returns a function that posts a valid mural with the given fields replaced."""

    def post_mural_with(**overrides):
        body = {"id": uuid.uuid4(), "title": "Blue cat", "lat": 41.4, "lng": 2.19}
        return user_client.post("/murals", {**body, "photo_ids": [uuid.uuid4()], **overrides})

    return post_mural_with


@pytest.fixture
def post_photo(user_client):
    def post_photo_file(mural_id, photo_id, content=None):
        body = {"id": photo_id, "file": build_upload(content)}
        return user_client.post(f"/murals/{mural_id}/photos", body, format="multipart")

    return post_photo_file


@pytest.fixture
def publish_mural(post_mural, post_photo, run_jobs, user_client):
    """Returns a function that uploads a mural with its photos and returns its detail."""

    def publish_mural_with(photo_count=1, content=None, **overrides):
        photo_ids = [uuid.uuid4() for _ in range(photo_count)]
        mural_id = post_mural(photo_ids=photo_ids, **overrides).json()["id"]
        for photo_id in photo_ids:
            with run_jobs():
                post_photo(mural_id, photo_id, content)
        return user_client.get(f"/murals/{mural_id}").json()

    return publish_mural_with


@pytest.fixture
def sent_signals():
    """Lists the mural signals that are sent during the test."""
    signals = []

    def record_signal(signal, **_):
        signals.append(signal)

    for signal in (mural_credited, mural_published, murals_changed):
        signal.connect(record_signal)
    # Signals hold weak references, so the yield keeps the receiver alive until the test ends.
    yield signals
    del record_signal
