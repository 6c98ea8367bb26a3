import gettext
import io
from pathlib import Path

import pytest
from babel.messages.extract import extract
from babel.messages.pofile import read_po
from django.conf import settings
from django.utils.translation import templatize

APP_DIRECTORIES = sorted(path.parent for path in settings.BASE_DIR.glob("murada/*/locale"))

pytestmark = [
    pytest.mark.parametrize("app_directory", APP_DIRECTORIES, ids=lambda path: path.name),
    pytest.mark.parametrize("language", ["es", "ca"]),
]


def read_messages(app_directory: Path, language: str):
    with (app_directory / f"locale/{language}/LC_MESSAGES/django.po").open("rb") as file:
        return [message for message in read_po(file) if message.id]


def extract_message_ids(app_directory: Path):
    sources = [path.read_text() for path in app_directory.rglob("*.py")]
    for path in app_directory.glob("templates/*/*"):
        lines = templatize(path.read_text()).splitlines()
        sources.append("\n".join(line.strip() for line in lines))
    return {
        message_id
        for source in sources
        for _, message_id, _, _ in extract(
            "python",
            io.BytesIO(source.encode()),
            {"_": None, "gettext": None, "gettext_lazy": None, "ngettext": (1, 2)},
        )
    }


def test_every_text_is_translated(app_directory, language):
    messages = read_messages(app_directory, language)

    translated_ids = {message.id for message in messages if message.string and not message.fuzzy}
    assert extract_message_ids(app_directory) - translated_ids == set()


def test_compiled_catalog_matches_its_source(app_directory, language):
    compiled = gettext.translation("django", app_directory / "locale", [language])

    for message in read_messages(app_directory, language):
        if message.pluralizable:
            assert tuple(compiled.ngettext(*message.id, n) for n in (1, 2)) == message.string
        else:
            assert compiled.gettext(message.id) == message.string
