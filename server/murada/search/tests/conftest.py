import pytest


@pytest.fixture
def search_titles(guest_client):
    """Returns a function that lists the titles that a search finds."""

    def list_titles(path="/murals", client=guest_client, **parameters):
        response = client.get(path, parameters)
        assert response.status_code == 200, response.json()
        return [row["title"] for row in response.json()["results"]]

    return list_titles
