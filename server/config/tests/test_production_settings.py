import os
import re
import runpy
import secrets
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

REQUIRED_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://murada.example/",
    "DATABASE_URL": "postgres://localhost/murada",
    "REDIS_URL": "redis://localhost:6379/0",
    "EMAIL_URL": "smtp+tls://user:password@localhost:587",
    "OPERATOR_NAME": "Murada",
    "CONTACT_EMAIL": "hello@murada.example",
}


@pytest.fixture
def load_settings(monkeypatch):
    """Returns a function that evaluates the module. An override of None unsets the variable."""

    def load_production_settings(**overrides):
        for name, value in {**REQUIRED_ENVIRONMENT, **overrides}.items():
            if value is None:
                monkeypatch.delenv(name, raising=False)
            else:
                monkeypatch.setenv(name, value)
        return runpy.run_path(settings.BASE_DIR / "config/settings/production.py")

    return load_production_settings


def test_deployment_check_reports_no_issue_in_settings():
    command = "manage.py check --deploy"

    result = subprocess.run(
        [sys.executable, *command.split(), "--settings", "config.settings.production"],
        cwd=settings.BASE_DIR,
        env={**os.environ, **REQUIRED_ENVIRONMENT},
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stderr
    # gis.W001 reports the host's GDAL version, which no setting changes.
    assert set(re.findall(r"\((\w+\.W\d+)\)", result.stderr)) <= {"gis.W001"}


@pytest.mark.parametrize("name", REQUIRED_ENVIRONMENT)
def test_missing_variable_is_named(load_settings, name):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings(**{name: None})


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", ""), ("PUBLIC_URL", "http://murada.example")]
)
def test_unsafe_value_is_named(load_settings, name, value):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings(**{name: value})


def test_example_file_names_every_variable():
    variable_names = set()
    for name in ("base", "production"):
        source = (settings.BASE_DIR / f"config/settings/{name}.py").read_text()
        variable_names.update(re.findall(r'env\.\w+\(\s*"(\w+)"', source))
    example = (settings.BASE_DIR / ".env.example").read_text()

    assert variable_names <= set(re.findall(r"(\w+)=", example))


def test_development_code_is_not_installed(load_settings):
    production = load_settings()

    assert "dev" not in production["INSTALLED_APPS"]
    assert production["ROOT_URLCONF"] == "config.urls"


def test_mail_goes_by_smtp_with_tls(load_settings):
    production = load_settings()

    assert production["EMAIL_BACKEND"] == "django.core.mail.backends.smtp.EmailBackend"
    assert production["EMAIL_USE_TLS"]


@pytest.mark.parametrize(
    ("bucket", "expected_backend"), [(None, "FileSystemStorage"), ("photos", "S3Storage")]
)
def test_bucket_selects_storage(load_settings, bucket, expected_backend):
    storage = load_settings(S3_BUCKET=bucket)["STORAGES"]["default"]

    assert storage["BACKEND"].endswith(expected_backend)
