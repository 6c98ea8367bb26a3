from django.db import models


class Reportable(models.Model):
    """The moderation state of a mural, route, comment or user."""

    open_report_count = models.PositiveIntegerField(default=0)
    # Set when a moderator dismisses the item's reports, and cleared when the item is edited.
    is_auto_hide_exempt = models.BooleanField(default=False)

    class Meta:
        abstract = True
