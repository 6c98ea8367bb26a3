import pytest


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/delete-account", "/contact"])
def test_page_names_operator_and_contact(client, settings, path):
    settings.OPERATOR_NAME, settings.CONTACT_EMAIL = "Tom & Jerry", "hello@murada.example"

    page = client.get(path).text

    assert "Tom &amp; Jerry" in page
    assert 'href="mailto:hello@murada.example"' in page


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [("", "Condiciones de uso"), ("?lang=ca", "Condicions d’ús"), ("?lang=xx", "Condiciones")],
)
def test_language_comes_from_query_or_header(client, query, expected_title):
    response = client.get(f"/terms{query}", headers={"Accept-Language": "es-ES"})

    assert f"<h1>{expected_title}" in response.text
