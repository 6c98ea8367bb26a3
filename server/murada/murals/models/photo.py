import uuid

from django.db import models
from django.db.models import Q

MAX_PHOTOS_PER_MURAL = 5


class UploadState(models.TextChoices):
    PENDING = "pending"
    UPLOADED = "uploaded"
    FAILED = "failed"


class Photo(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    mural = models.ForeignKey("Mural", models.CASCADE, related_name="photos")
    position = models.PositiveSmallIntegerField()
    upload_state = models.CharField(max_length=8, choices=UploadState, default=UploadState.PENDING)
    storage_key = models.CharField(max_length=200, blank=True)
    width = models.PositiveIntegerField(default=0)
    height = models.PositiveIntegerField(default=0)
    blurhash = models.CharField(max_length=64, blank=True)
    # Set while the uploaded file awaits its processing job.
    received_at = models.DateTimeField(null=True, blank=True)
    # Set until the purge job deletes the row and its files.
    is_removed = models.BooleanField(default=False)

    class Meta:
        ordering = ["position"]
        constraints = [
            models.CheckConstraint(
                condition=Q(position__lt=MAX_PHOTOS_PER_MURAL), name="photo_position_range"
            )
        ]
        indexes = [
            models.Index(
                fields=["received_at"],
                condition=Q(received_at__isnull=False),
                name="photo_unprocessed",
            ),
            models.Index(fields=["id"], condition=Q(is_removed=True), name="photo_removed"),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def upload_key(self) -> str:
        """The file as it was received, which is never served."""
        return f"uploads/{self.id}"

    @property
    def thumbnail_key(self) -> str:
        return self.storage_key.replace("photos/", "thumbnails/", 1)


def get_photo_path(photo_id: uuid.UUID) -> str:
    return f"/photos/{photo_id}.jpg"


def get_thumbnail_path(photo_id: uuid.UUID) -> str:
    return f"/thumbnails/{photo_id}.jpg"
