from murada.murals.models.comment import Comment
from murada.murals.models.credit import InactiveCredit
from murada.murals.models.mural import Mural
from murada.murals.models.photo import Photo
from murada.murals.models.reactions import Like, MuralSave, Sighting
from murada.murals.models.tag import MuralTag, Tag

__all__ = [
    "Comment",
    "InactiveCredit",
    "Like",
    "Mural",
    "MuralSave",
    "MuralTag",
    "Photo",
    "Sighting",
    "Tag",
]
