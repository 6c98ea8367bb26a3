"""A loopback stand-in for Apple's and Google's key, token and revocation endpoints."""

import hashlib
import json
import time
from functools import cache
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl

import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from murada.accounts.providers import apple

CLIENT_ID = "app.murada.test"
NONCE = "0123456789abcdef"
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
CLIENT_SECRET_KEY = ec.generate_private_key(ec.SECP256R1())


@cache
def get_signing_key(name):
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def sign_id_token(provider, *, key_name="published", **overrides):
    claims = {
        "iss": ISSUERS[provider],
        "aud": CLIENT_ID,
        "sub": "subject-1",
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        "email": "name@example.com",
        "email_verified": True,
        **overrides,
    }
    key = jwt.Key.load(get_signing_key(key_name), "RS256")
    return jwt.encode(claims, key, "RS256", headers={"kid": "key-1"})


class ProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        key = get_signing_key("published").public_key()
        jwk = jwt.algorithms.RSAAlgorithm.to_jwk(key, as_dict=True)
        pem = key.public_bytes(serialization.Encoding.PEM, serialization.PublicFormat.PKCS1)
        apple_keys = {"keys": [{**jwk, "kid": "key-1", "alg": "RS256", "use": "sig"}]}
        self.send_json(apple_keys if self.path == "/auth/keys" else {"key-1": pem.decode()})

    def do_POST(self):
        form = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.forms[self.path] = dict(parse_qsl(form))
        self.send_json({"refresh_token": "apple-refresh-token"})

    def send_json(self, body):
        self.send_response(503 if self.path in self.server.failing_paths else 200)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_message(self, *args):
        pass


@pytest.fixture
def identity_provider(settings, monkeypatch):
    """Serves the endpoints. `forms` holds the last form per path; `failing_paths` answer 503."""
    apple._get_key_client.cache_clear()
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with HTTPServer(("127.0.0.1", 0), ProviderHandler) as server:
        server.forms, server.failing_paths = {}, set()
        url = f"http://127.0.0.1:{server.server_port}"
        settings.GOOGLE_SIGN_IN = {"client_id": CLIENT_ID, "keys_url": f"{url}/certs"}
        settings.APPLE_SIGN_IN = {
            "client_id": CLIENT_ID,
            "team_id": "TEAM",
            "key_id": "KEY",
            "private_key": CLIENT_SECRET_KEY,
            "api_url": url,
        }
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()
