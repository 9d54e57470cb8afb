"""OAuth 2.0 for a Google service account (the JWT bearer grant of RFC 7523)."""

import time
from collections.abc import Generator

import httpx
from jose import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 3600
EXPIRY_MARGIN_SECONDS = 60


class ServiceAccount(BaseModel):
    """The fields that we use of a service account's JSON key file."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class _AccessToken(BaseModel):
    access_token: str
    expires_in: int


class ServiceAccountAuth(httpx.Auth):
    """Adds an access token to each request, and fetches a new one before it expires."""

    requires_response_body = True

    def __init__(self, account: ServiceAccount) -> None:
        self._account = account
        self._access_token = ""
        self._expiry_time = 0.0

    def auth_flow(self, request: httpx.Request) -> Generator[httpx.Request, httpx.Response, None]:
        if time.time() >= self._expiry_time:
            form = {"grant_type": GRANT_TYPE, "assertion": self._sign_assertion()}
            # `extensions` carries the client's timeout.
            response = yield httpx.Request(
                "POST", self._account.token_uri, data=form, extensions=request.extensions
            )
            token = _AccessToken.model_validate_json(response.raise_for_status().content)
            self._access_token = token.access_token
            self._expiry_time = time.time() + token.expires_in - EXPIRY_MARGIN_SECONDS
        request.headers["Authorization"] = f"Bearer {self._access_token}"
        yield request

    def _sign_assertion(self) -> str:
        issue_time = int(time.time())
        claims = {
            "iss": self._account.client_email,
            "scope": SCOPE,
            "aud": self._account.token_uri,
            "iat": issue_time,
            "exp": issue_time + ASSERTION_LIFETIME_SECONDS,
        }
        return jwt.encode(claims, self._account.private_key.get_secret_value(), "RS256")
