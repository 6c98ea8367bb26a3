"""Every request that can show a mural or a route, with the rule for who is shown it."""

import zipfile
from io import BytesIO

from tests.access import rules
from tests.access.dataset import LAT, LNG, MARKER
from tests.access.probes import WRITE_ID, Probe, is_successful

BBOX = f"{LNG - 0.001},{LAT - 0.001},{LNG + 0.001},{LAT + 0.001}"
POSITION = f"lat={LAT}&lng={LNG}"
MURAL_TARGET = {"id": WRITE_ID, "target_type": "mural", "target_id": "{mural.id}"}
ROUTE_TARGET = {"id": WRITE_ID, "target_type": "route", "target_id": "{route.id}"}


def has_positive_count(name):
    return lambda response, dataset: response.json().get(name, 0) > 0


def has_result_for(name):
    def find_result(response, dataset):
        return str(getattr(dataset, name).id).encode() in response.body

    return find_result


def has_archived_mural(response, dataset):
    if response.status_code != 200:
        return False
    archive = zipfile.ZipFile(BytesIO(response.body))
    photo_id = str(dataset.mural.cover_photo_id)
    return any(photo_id in name for name in archive.namelist())


def probe_access(method, path, rule, data=None):
    return Probe(method, path, rule, data, is_shown=is_successful)


shows_mural, shows_route = has_result_for("mural"), has_result_for("route")

MURAL_PROBES = [
    Probe("GET", "/murals/{mural.id}", rules.is_visible),
    Probe("GET", "/murals/{mural.id}/comments", rules.is_visible),
    probe_access("GET", "/photos/{mural.cover_photo_id}.jpg", rules.is_visible),
    probe_access("GET", "/thumbnails/{mural.cover_photo_id}.jpg", rules.is_visible),
    Probe("GET", f"/murals/duplicates?{POSITION}&title={MARKER}", rules.is_visible),
    Probe("GET", "/murals/{neighbour.id}", rules.is_listed),
    Probe("GET", f"/murals?q={MARKER}", rules.is_listed),
    Probe("GET", f"/murals?{POSITION}&sort=nearest&distance=1", rules.is_listed),
    Probe("GET", f"/murals?bbox={BBOX}&sort=popular&tag={MARKER}", rules.is_listed),
    Probe("GET", f"/murals/pins?bbox={BBOX}&zoom=17", rules.is_listed),
    Probe("GET", f"/murals/pins?bbox={BBOX}&zoom=17&profile={{owner.handle}}", rules.is_listed),
    Probe("GET", "/tags", rules.is_listed),
    Probe("GET", "/styles", rules.is_listed),
    Probe("GET", f"/artist-names?q={MARKER}", rules.is_listed),
    Probe("GET", "/users/{owner.handle}", rules.is_listed),
    Probe(
        "GET", "/users/{owner.handle}", rules.is_listed, is_shown=has_positive_count("mural_count")
    ),
    Probe("GET", "/users/{owner.handle}/murals", rules.is_listed),
    Probe("GET", "/feed", rules.is_in_feed, is_shown=shows_mural),
    Probe("GET", "/me/murals", rules.is_own),
    Probe("GET", "/me/saved-murals", rules.is_visible_to_account),
    Probe("GET", "/me/seen-murals", rules.is_visible_to_account),
    Probe("GET", "/me/export", rules.is_own, is_shown=has_archived_mural),
    Probe("GET", "/notifications", rules.is_visible_to_account, is_shown=shows_mural),
    Probe(
        "GET",
        "/notifications/unread-count",
        rules.is_visible_to_account,
        is_shown=has_positive_count("unread_count"),
    ),
    Probe("GET", "/moderation/queue", rules.is_in_queue, is_shown=shows_mural),
    Probe("GET", "/m/{mural.id}", rules.is_public),
    Probe("GET", "/u/{owner.handle}", rules.is_public),
    Probe(
        "POST", "/routes/generate", rules.is_listed, {"lat": LAT, "lng": LNG, "duration_s": 3600}
    ),
    probe_access(
        "PUT",
        "/likes",
        rules.is_visible_to_account,
        {"id": WRITE_ID, "mural_id": "{mural.id}", "is_liked": True},
    ),
    probe_access("PUT", "/saves", rules.is_visible_to_account, {**MURAL_TARGET, "is_saved": True}),
    probe_access(
        "POST",
        "/murals/{mural.id}/comments",
        rules.is_visible_to_account,
        {"id": WRITE_ID, "body": "Nice"},
    ),
    probe_access(
        "PUT",
        "/murals/{mural.id}/sighting",
        rules.is_visible_to_account,
        {"id": WRITE_ID, "state": "seen"},
    ),
    probe_access("DELETE", "/murals/{mural.id}/sighting", rules.is_visible_to_account),
    probe_access(
        "POST", "/reports", rules.is_visible_to_other_account, {**MURAL_TARGET, "reason": "spam"}
    ),
]

STOP_PROBES = [
    Probe("GET", "/routes/{host_route.id}", rules.is_public_stop),
    Probe("GET", "/routes/{host_route.id}/gpx", rules.is_public_stop),
    Probe("GET", "/users/{host_route.owner.handle}/routes", rules.is_public_stop),
    Probe("GET", "/r/{host_route.id}", rules.is_public),
    Probe("PUT", "/routes/{viewer_route.id}/stops/{mural.id}", rules.is_listed_for_account),
    Probe(
        "POST",
        "/routes",
        rules.is_listed_for_account,
        {
            "id": WRITE_ID,
            "title": "New",
            "visibility": "private",
            "mural_ids": ["{mural.id}", "{neighbour.id}"],
        },
    ),
]

ROUTE_PROBES = [
    Probe("GET", "/routes/{route.id}", rules.is_visible),
    Probe("GET", "/routes/{route.id}/gpx", rules.is_visible),
    Probe("GET", f"/routes?q={MARKER}", rules.is_listed),
    Probe(
        "GET",
        f"/murals?q={MARKER}&tab=routes",
        rules.is_listed,
        is_shown=has_result_for("neighbour"),
    ),
    Probe("GET", "/users/{owner.handle}/routes", rules.is_listed),
    Probe("GET", "/feed", rules.is_in_feed, is_shown=shows_route),
    Probe("GET", "/me/routes", rules.is_own),
    Probe("GET", "/me/saved-routes", rules.is_visible_to_account),
    Probe("GET", "/me/followed-routes", rules.is_visible_to_account),
    Probe("GET", "/notifications", rules.is_listed_for_account, is_shown=shows_route),
    Probe("GET", "/moderation/queue", rules.is_in_queue, is_shown=shows_route),
    Probe("GET", "/r/{route.id}", rules.is_public),
    probe_access("PUT", "/saves", rules.is_visible_to_account, {**ROUTE_TARGET, "is_saved": True}),
    probe_access("POST", "/follows", rules.is_visible_to_account, ROUTE_TARGET),
    probe_access(
        "PUT",
        "/routes/{route.id}/seen",
        rules.is_visible_to_account,
        {"updated_at": "{route.updated_at}"},
    ),
    probe_access(
        "POST", "/reports", rules.is_visible_to_other_account, {**ROUTE_TARGET, "reason": "spam"}
    ),
]

CONTENT_PROBES = MURAL_PROBES + STOP_PROBES + ROUTE_PROBES
