from uuid import UUID, uuid4

from django.core.files.base import File
from django.core.files.storage import default_storage
from django.db import transaction
from PIL import ImageOps

from murada.accounts.models import User
from murada.accounts.services.users import update_user
from murada.common.images import decode_image, encode_jpeg, read_image_upload
from murada.common.locks import lock_row
from murada.common.media import write_file

AVATAR_EDGE_PX = 400
# Large enough that the short edge of a 4:1 photo still covers AVATAR_EDGE_PX.
DECODED_EDGE_PX = 1600


def get_avatar_key(avatar_id: UUID) -> str:
    return f"avatars/{avatar_id}.jpg"


def set_avatar(*, user: User, file: File) -> User:
    """Stores the central square under a new id, so that no cache serves the previous avatar."""
    image = decode_image(read_image_upload(file), max_edge_px=DECODED_EDGE_PX)
    edge_px = min(AVATAR_EDGE_PX, *image.size)
    avatar_id = uuid4()
    write_file(get_avatar_key(avatar_id), encode_jpeg(ImageOps.fit(image, (edge_px, edge_px))))
    return _replace_avatar(user, avatar_id)


def remove_avatar(*, user: User) -> User:
    return _replace_avatar(user, None)


def _replace_avatar(user: User, avatar_id: UUID | None) -> User:
    with transaction.atomic():
        previous_id = lock_row(User.objects.all(), user.id).avatar_id
        user = update_user(user=user, avatar_id=avatar_id)
    if previous_id is not None:
        default_storage.delete(get_avatar_key(previous_id))
    return user
