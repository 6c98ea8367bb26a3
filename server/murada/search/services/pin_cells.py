from pathlib import Path

from django.db import connection

MERGE_SQL = (Path(__file__).parent / "merge_pin_cells.sql").read_text(encoding="utf-8")


def merge_pin_cells() -> None:
    """Replaces the rows of each changed cell with their sum. No count changes."""
    with connection.cursor() as cursor:
        cursor.execute(MERGE_SQL)
