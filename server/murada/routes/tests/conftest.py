import pytest

from murada.geo.tests.grid import import_grid


@pytest.fixture
def grid(db):
    import_grid()
