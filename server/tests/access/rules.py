"""Who is shown an item in each state, written out independently of the querysets."""

LISTED_ROLES_BY_STATE = {
    "public": {"guest", "non_follower", "pending_follower", "follower", "owner", "moderator"},
    "followers": {"follower", "owner"},
    "private": {"owner"},
    "unpublished": set(),
    "hidden": set(),
    "deleted": set(),
}
UNLISTED_ROLES_BY_STATE = {"unpublished": {"owner"}, "hidden": {"owner", "moderator"}}


def is_listed(role, state):
    return role in LISTED_ROLES_BY_STATE[state]


def is_visible(role, state):
    return is_listed(role, state) or role in UNLISTED_ROLES_BY_STATE.get(state, ())


def is_listed_for_account(role, state):
    return role != "guest" and is_listed(role, state)


def is_visible_to_account(role, state):
    return role != "guest" and is_visible(role, state)


def is_visible_to_other_account(role, state):
    return role != "owner" and is_visible_to_account(role, state)


def is_public_stop(role, state):
    return state == "public" and is_listed(role, state)


def is_public(role, state):
    return state == "public"


def is_own(role, state):
    return role == "owner" and state != "deleted"


def is_in_feed(role, state):
    return role == "follower" and is_listed(role, state)


def is_in_queue(role, state):
    return role == "moderator" and state == "hidden"
