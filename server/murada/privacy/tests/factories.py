from murada.common.media import write_file
from murada.murals.tests.factories import MuralFactory


def create_stored_mural(content=b"photo", **fields):
    """Returns a mural whose photo has a file in the storage."""
    mural = MuralFactory(**fields)
    photo = mural.cover_photo
    photo.storage_key = f"photos/{photo.id}.jpg"
    photo.save()
    write_file(photo.storage_key, content)
    return mural
