"""Runs the named, parameterised SQL files of this directory."""

from collections.abc import Iterable, Sequence
from functools import cache
from pathlib import Path
from typing import Any

from django.db import connection


@cache
def _read_sql(name: str) -> str:
    return (Path(__file__).parent / f"{name}.sql").read_text(encoding="utf-8")


def execute_sql(name: str, /, **parameters: Any) -> None:
    with connection.cursor() as cursor:
        cursor.execute(_read_sql(name), parameters)


def fetch_rows(name: str, /, **parameters: Any) -> list[tuple[Any, ...]]:
    with connection.cursor() as cursor:
        cursor.execute(_read_sql(name), parameters)
        return list(cursor.fetchall())


def render_sql(name: str, /, **parameters: Any) -> str:
    """Return the statement with its parameters bound, for a function that takes a query as text."""
    with connection.cursor() as cursor:
        return str(cursor.mogrify(_read_sql(name), parameters))


def copy_rows(table: str, columns: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    """Stream rows into table with COPY, which is several times faster than bulk_create."""
    statement = f"COPY {table} ({', '.join(columns)}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
