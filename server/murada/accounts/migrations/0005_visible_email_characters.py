import unicodedata

from django.db import migrations


def remove_format_characters(apps, schema_editor):
    """Keeps these accounts reachable, now that signing in drops such characters."""
    users = apps.get_model("accounts", "User").objects
    for user in users.filter(email__regex="[^ -~]"):
        email = "".join(char for char in user.email if unicodedata.category(char) != "Cf")
        if not users.filter(email=email).exists():
            users.filter(id=user.id).update(email=email)


class Migration(migrations.Migration):
    dependencies = [("accounts", "0004_follow_status_index")]

    operations = [migrations.RunPython(remove_format_characters, migrations.RunPython.noop)]
