"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml, over WSGI.

For a longer search, set CONTRACT_EXAMPLE_COUNT to the number of examples for each operation.
"""

import os
from itertools import chain
from uuid import uuid4

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction
from hypothesis import Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from murada.accounts.services.sessions import start_session
from murada.accounts.tests.factories import UserFactory, UserFollowFactory
from murada.common.media import write_file
from murada.common.tests.images import encode_image
from murada.common.tests.rows import list_ids
from murada.geo.tests.grid import import_grid
from murada.moderation.tests.reports import add_reports
from murada.murals.models import Photo
from murada.murals.tests.factories import CommentFactory
from murada.routes.tests.factories import RouteFactory, create_grid_murals
from murada.social.services.reactions import set_like, set_mural_save, set_route_save

EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "4"))
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture
def schema(settings, db):
    # With a client id, a generated token would make the server request the provider's keys.
    settings.APPLE_SIGN_IN = {**settings.APPLE_SIGN_IN, "client_id": ""}
    settings.GOOGLE_SIGN_IN = {**settings.GOOGLE_SIGN_IN, "client_id": ""}
    schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
    schema.app = get_wsgi_application()
    # As in Django's test client: closing the connection would end the test's transaction.
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield schema
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def moderator(db):
    return UserFactory(is_moderator=True)


@pytest.fixture
def stored_values(moderator):
    """Creates rows of every kind, and returns the values that refer to them by field name."""
    import_grid(size=3)
    artist = UserFactory(is_artist=True)
    UserFollowFactory(follower=moderator, followee=artist)
    UserFollowFactory(follower=artist, followee=moderator)
    murals = [
        *create_grid_murals(2, owner=moderator, artist=artist),
        *create_grid_murals(1, owner=artist),
    ]
    routes = [RouteFactory(owner=owner, murals=murals[:2]) for owner in (moderator, artist)]
    comment = CommentFactory(mural=murals[0], author=moderator)
    set_like(write_id=uuid4(), user=artist, mural_id=murals[0].id, is_liked=True)
    set_mural_save(write_id=uuid4(), user=moderator, target_id=murals[2].id, is_saved=True)
    set_route_save(write_id=uuid4(), user=moderator, target_id=routes[1].id, is_saved=True)
    add_reports(murals[2], report_count=1)
    return {
        "artist_id": list_ids([artist]),
        "bbox": ["2.1,41.3,2.3,41.5"],
        "comment_id": list_ids([comment]),
        "handle": [artist.handle, moderator.handle],
        "lat": [murals[0].lat],
        "lng": [murals[0].lng],
        "mural_id": list_ids([murals[0], murals[2]]),
        "mural_ids": [list_ids(murals)],
        "photo_id": list_ids([murals[0].cover_photo]),
        "points": [[{"lat": mural.lat, "lng": mural.lng} for mural in murals]],
        "q": ["mural", "user", "route", "carrer"],
        "route_id": list_ids(routes),
        "target_id": list_ids([murals[2], routes[1], artist, comment]),
        "user_id": list_ids([artist, moderator]),
    }


def store_photo_files():
    for photo in Photo.objects.all():
        photo.storage_key = f"photos/{photo.id}.jpg"
        photo.save()
        for storage_key in (photo.storage_key, photo.thumbnail_key):
            write_file(storage_key, encode_image())


@st.composite
def generate_case(draw, operation, stored_values):
    """A generated id never exists, so three in four of them are replaced with a stored one."""
    case = draw(st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    for values in (case.path_parameters, case.query, case.body):
        for name in sorted(stored_values.keys() & values) if isinstance(values, dict) else []:
            if draw(st.integers(0, 3)) < 3:
                values[name] = draw(st.sampled_from(stored_values[name]))
    return case


# WSGI reads the data export's asynchronous stream into memory, which Daphne does not.
@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous iterators")
def test_every_response_conforms_to_the_schema(
    schema, moderator, stored_values, run_jobs, subtests
):
    access_token = start_session(user=moderator).access
    headers = {"Authorization": f"Bearer {access_token}", "Accept-Encoding": "identity"}

    for operation in chain.from_iterable(methods.values() for methods in schema.values()):
        # A rollback does not restore the files that an earlier operation deleted.
        store_photo_files()

        @given(case=generate_case(operation, stored_values))
        @hypothesis_settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate])
        def check_case(case):
            with transaction.atomic():
                with run_jobs():
                    case.call_and_validate(headers=headers, checks=CHECKS)
                connection.check_constraints()
                transaction.set_rollback(True)

        with subtests.test(operation.label):
            check_case()
