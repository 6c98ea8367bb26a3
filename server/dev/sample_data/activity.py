"""Likes, saves, comments and sightings, with the notifications that they cause."""

from datetime import timedelta
from random import Random
from uuid import uuid4

from django.utils import timezone

from murada.accounts.models import User
from murada.moderation.services.reports import create_report
from murada.murals.models import Comment, Mural
from murada.murals.services.sightings import set_sighting
from murada.notifications.models import Notification
from murada.social.services.comments import create_comment
from murada.social.services.reactions import set_like, set_mural_save

COMMENT_BODIES = [
    "Go after five, the whole wall turns gold.",
    "There is a second piece round the corner.",
    "Hi passo cada dia i encara m'hi aturo.",
    "Quins colors! En directe és molt més gran.",
    "Els diumenges, amb la persiana abaixada, es veu sencer.",
    "Lo pintaron en un fin de semana, lo vimos desde el balcón.",
    "Mi favorito del barrio, sin duda.",
    "Cruzad a la otra acera para verlo entero.",
    "Worth the detour. Bring a wide lens.",
]
LIKE_PROBABILITY = 0.45
SAVE_PROBABILITY = 0.1
SIGHTING_PROBABILITY = 0.12
COMMENT_COUNTS = [0, 0, 1, 1, 2, 4]
UNREAD_NOTIFICATION_COUNT = 3


def create_activity(users: list[User], murals: list[Mural], generator: Random) -> None:
    for mural in murals:
        for user in users:
            _create_reactions(user, mural, generator)
        _create_comments(users, mural, generator)
    oldest_mural = murals[-1]
    set_sighting(
        user=_get_owner(oldest_mural), mural_id=oldest_mural.id, write_id=uuid4(), state="gone"
    )


def create_reports(reporter: User, murals: list[Mural]) -> None:
    """Gives the moderator a queue. One report each hides nothing."""
    mural = next(mural for mural in murals if mural.owner_id != reporter.id)
    comment = (
        Comment.objects.filter(mural__in=murals).exclude(author=reporter).earliest("created_at")
    )
    for target_type, target_id, reason, note in [
        ("mural", mural.id, "wrong_location", "It is on the next block, towards the sea."),
        ("comment", comment.id, "spam", ""),
    ]:
        create_report(
            reporter=reporter,
            report_id=uuid4(),
            target_type=target_type,
            target_id=target_id,
            reason=reason,
            note=note,
        )


def backdate_notifications(users: list[User], generator: Random) -> None:
    """Spreads each user's notifications over the past days, and leaves the latest unread."""
    for user in users:
        notifications = list(Notification.objects.filter(recipient=user).order_by("id"))
        generator.shuffle(notifications)
        for index, notification in enumerate(notifications):
            notification.created_at = timezone.now() - timedelta(hours=1 + index * 5)
            notification.is_read = index >= UNREAD_NOTIFICATION_COUNT
        Notification.objects.bulk_update(notifications, ["created_at", "is_read"])


def _get_owner(mural: Mural) -> User:
    return User.objects.get(murals=mural)


def _create_reactions(user: User, mural: Mural, generator: Random) -> None:
    if generator.random() < LIKE_PROBABILITY:
        set_like(write_id=uuid4(), user=user, mural_id=mural.id, is_liked=True)
    if generator.random() < SAVE_PROBABILITY:
        set_mural_save(write_id=uuid4(), user=user, target_id=mural.id, is_saved=True)
    if generator.random() < SIGHTING_PROBABILITY:
        set_sighting(write_id=uuid4(), user=user, mural_id=mural.id, state="seen")


def _create_comments(users: list[User], mural: Mural, generator: Random) -> None:
    comment_count = generator.choice(COMMENT_COUNTS)
    authors = generator.sample(users, comment_count)
    for author, body in zip(authors, generator.sample(COMMENT_BODIES, comment_count), strict=True):
        comment = create_comment(comment_id=uuid4(), author=author, mural_id=mural.id, body=body)
        created_at = mural.created_at + (timezone.now() - mural.created_at) * generator.random()
        Comment.objects.filter(id=comment.id).update(created_at=created_at)
