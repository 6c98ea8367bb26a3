import random

import pytest
from django.core.management import call_command
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from murada.accounts.tests.factories import BlockFactory, UserFollowFactory
from murada.murals.models import Mural, Sighting
from murada.murals.tests.factories import MuralFactory
from murada.search.models import ALL_STYLES, PinCell
from murada.search.selectors.pins import MAX_PIN_COUNT
from murada.search.tasks import merge_pin_cells
from murada.search.tests.murals import insert_murals, roll_back_example

pytestmark = pytest.mark.django_db

WORLD = {"bbox": "-180,-85,180,85", "zoom": 1}
STREET = {"bbox": "2.19,41.39,2.21,41.41", "zoom": 15}
CLUSTERED_COUNT = MAX_PIN_COUNT + 1


def list_features(client, viewport, **parameters):
    return client.get("/murals/pins", {**viewport, **parameters}).json()["features"]


def count_murals(client, viewport=WORLD, **parameters):
    features = list_features(client, viewport, **parameters)
    return sum(feature["properties"]["mural_count"] for feature in features)


@pytest.fixture
def clustered_murals():
    return insert_murals([{}] * CLUSTERED_COUNT)


def test_pin_has_the_murals_id_and_position(guest_client):
    mural = MuralFactory()

    [pin] = list_features(guest_client, STREET)

    assert pin["properties"]["id"] == str(mural.id)
    assert pin["geometry"]["coordinates"] == [mural.lng, mural.lat]


def test_two_murals_at_one_point_are_two_pins(guest_client):
    MuralFactory.create_batch(2)

    assert len(list_features(guest_client, STREET)) == 2


def test_bbox_crosses_the_antimeridian(guest_client):
    for lng in (179, -179, 0):
        MuralFactory(lat=0, lng=lng)

    features = list_features(guest_client, {"bbox": "178,-45,-178,45", "zoom": 3})

    assert sorted(feature["geometry"]["coordinates"][0] for feature in features) == [-179, 179]


def test_hidden_location_is_rounded_for_a_guest(guest_client):
    MuralFactory(lat=41.400623, lng=2.198456, is_location_hidden=True)

    assert list_features(guest_client, STREET)[0]["geometry"]["coordinates"] == [2.198, 41.401]


def test_hidden_location_is_exact_for_its_owner(user, user_client):
    MuralFactory(owner=user, lat=41.400623, lng=2.198456, is_location_hidden=True)

    assert list_features(user_client, STREET)[0]["geometry"]["coordinates"] == [2.198456, 41.400623]


def test_missing_bbox_gets_400_that_names_it(guest_client):
    assert list(guest_client.get("/murals/pins", {"zoom": 3}).json()["fields"]) == ["bbox"]


def test_scattered_murals_give_at_most_256_features(guest_client):
    generator = random.Random(1)
    insert_murals(
        {"lat": generator.uniform(-80, 80), "lng": generator.uniform(-180, 180)}
        for _ in range(1000)
    )

    assert len(list_features(guest_client, {**WORLD, "zoom": 9})) <= 256


@pytest.mark.parametrize("filters", [{}, {"style": "mosaic"}])
def test_migration_counts_the_murals_stored_before_style_cells(guest_client, filters):
    call_command("migrate", "search", "0002", verbosity=0)
    insert_murals([{"style": "mosaic"}] * CLUSTERED_COUNT)

    call_command("migrate", "search", verbosity=0)

    assert count_murals(guest_client, **filters) == CLUSTERED_COUNT


@pytest.mark.usefixtures("clustered_murals")
class TestClusters:
    def test_cluster_lies_at_its_murals(self, guest_client):
        [cluster] = list_features(guest_client, WORLD)

        assert cluster["geometry"]["coordinates"] == [2.2, 41.4]

    def test_only_mural_of_a_cell_is_a_pin(self, guest_client):
        mural = MuralFactory(lat=-34.6037, lng=-58.3816)

        assert list_features(guest_client, WORLD)[0]["properties"]["id"] == str(mural.id)

    def test_count_adds_followers_only_murals_for_a_follower(self, user, user_client):
        MuralFactory(owner=UserFollowFactory(follower=user).followee, visibility="followers")
        MuralFactory(visibility="followers")

        assert count_murals(user_client) == CLUSTERED_COUNT + 1

    def test_count_omits_murals_of_a_blocked_user(self, user, user_client):
        MuralFactory(owner=BlockFactory(blocked=user).blocker)

        assert count_murals(user_client) == CLUSTERED_COUNT

    def test_count_adds_the_viewers_private_murals_only(self, user, user_client):
        MuralFactory(owner=user, visibility="private")
        MuralFactory(owner=UserFollowFactory(follower=user).followee, visibility="private")

        assert count_murals(user_client) == CLUSTERED_COUNT + 1

    def test_only_unseen_subtracts_the_seen_murals_that_are_listed(self, user, user_client):
        for mural in (MuralFactory(), MuralFactory(visibility="private")):
            Sighting.objects.create(user=user, mural=mural, state="seen", seen_at=timezone.now())

        assert count_murals(user_client, only_unseen=True) == CLUSTERED_COUNT

    def test_murals_of_an_edge_cell_outside_the_box_leave_its_pins_unclustered(self, guest_client):
        MuralFactory(lng=2.25)

        features = list_features(guest_client, {"bbox": "2.21,41,3,42", "zoom": 5})

        assert [feature["properties"]["mural_count"] for feature in features] == [1]

    def test_count_applies_a_filter_without_stored_cells(self, guest_client):
        MuralFactory(theme="nature")

        assert count_murals(guest_client, theme="other") == CLUSTERED_COUNT

    def test_count_sums_the_selected_styles(self, guest_client):
        MuralFactory(style="mosaic")
        MuralFactory(style="stencil")

        assert count_murals(guest_client, style=["other", "mosaic"]) == CLUSTERED_COUNT + 1

    def test_count_adds_private_murals_of_the_selected_style_only(self, user, user_client):
        MuralFactory(owner=user, visibility="private", style="other")
        MuralFactory(owner=user, visibility="private", style="mosaic")

        assert count_murals(user_client, style="other") == CLUSTERED_COUNT + 1

    def test_count_subtracts_no_blocked_mural_of_another_style(self, user, user_client):
        MuralFactory(owner=BlockFactory(blocked=user).blocker, style="mosaic")

        assert count_murals(user_client, style="other") == CLUSTERED_COUNT

    def test_merge_leaves_one_row_for_each_cell(self):
        MuralFactory(lat=41.4, lng=2.2)

        merge_pin_cells()

        cells = PinCell.objects.filter(level=3, style=ALL_STYLES)
        assert [cell.mural_count for cell in cells] == [CLUSTERED_COUNT + 1]

    @pytest.mark.parametrize("filters", [{}, {"style": "other"}])
    @given(
        changes=st.lists(
            st.sampled_from(
                [
                    *({"status": status} for status in ("active", "hidden", "deleted")),
                    *({"visibility": visibility} for visibility in ("public", "private")),
                    *({"gone_at": gone_at} for gone_at in (None, timezone.now())),
                    *({"style": style} for style in ("other", "mosaic")),
                    {"lat": -20},
                    {"like_count": 3},
                ]
            ),
            max_size=5,
        )
    )
    def test_stored_count_equals_the_listed_rows_after_any_changes(
        self, guest_client, filters, changes
    ):
        with roll_back_example():
            ids = [mural.id for mural in insert_murals([{"lng": 100}, {"lng": -100}])]
            for change in changes:
                Mural.objects.filter(id__in=ids).update(**change)
            merge_pin_cells()

            murals = Mural.objects.filter_listed(None).filter(gone_at=None, **filters)
            assert count_murals(guest_client, **filters) == murals.count()
