"""A mock of Google's token endpoint and the Play Developer API v3, served on loopback.

Paths and fields follow the API's discovery document.
"""

import json
import re
from functools import cache
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlparse
from uuid import uuid4

from cryptography.hazmat.primitives.asymmetric import rsa
from jose import jwt

from dev.mock_app_store import encode_private_key
from pleatwise.purchases.google_auth import ServiceAccount

PACKAGE_NAME = "com.example.pleatwise"
BASE_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}"
ACCESS_TOKEN = "mock-access-token"
VOIDED_PAGE_SIZE = 1


@cache
def generate_service_account_key():
    return rsa.generate_private_key(65537, 2048)


class MockGooglePlay(ThreadingHTTPServer):
    """`failing_operations` holds any of "token", "get", "consume", "order" and "voided"."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), _Handler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.service_account = ServiceAccount(
            client_email="verifier@example.com",
            private_key=encode_private_key(generate_service_account_key()),
            token_uri=f"{self.url}/token",
        )
        self.purchases, self.orders, self.voided_purchases = {}, {}, []
        self.failing_operations = set()
        self.issued_token_count = 0
        Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

    def sell_pack(self, account, total=None, **fields):
        """Return the receipt of a new purchase of `credits_10`."""
        token, order_id = f"{uuid4().hex}.AO-J1_x", f"GPA.{uuid4().hex}"
        purchase = {
            "kind": "androidpublisher#productPurchase",
            "purchaseState": 0,
            "consumptionState": 0,
            "orderId": order_id,
            "obfuscatedExternalAccountId": account.id,
        } | fields
        self.purchases[token] = {key: value for key, value in purchase.items() if value is not None}
        self.orders[order_id] = {
            "total": total or {"currencyCode": "USD", "units": "4", "nanos": 990000000}
        }
        return {"store": "google_play", "productId": "credits_10", "token": token}

    def void_purchase(self, receipt, **fields):
        voided_time = str(1_700_000_000_000 + len(self.voided_purchases))
        self.voided_purchases.append(
            {"purchaseToken": receipt["token"], "voidedTimeMillis": voided_time, **fields}
        )

    def handle_token(self, form):
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        public_key = generate_service_account_key().public_key()
        claims = jwt.decode(form["assertion"], public_key, ["RS256"], audience=f"{self.url}/token")
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        self.issued_token_count += 1
        return 200, {"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}

    def handle_get(self, _, product_id, token):
        if product_id != "credits_10" or token not in self.purchases:
            return 400, {}
        return 200, self.purchases[token]

    def handle_consume(self, _, token):
        purchase = self.purchases[token]
        if purchase["purchaseState"] != 0 or purchase["consumptionState"] == 1:
            return 400, {}
        purchase["consumptionState"] = 1
        return 200, {}

    def handle_order(self, _, order_id):
        return (200, self.orders[order_id]) if order_id in self.orders else (404, {})

    def handle_voided(self, query):
        includes_partial = query.get("includeQuantityBasedPartialRefund") == "true"
        voided = [
            item
            for item in self.voided_purchases
            if includes_partial or "voidedQuantity" not in item
        ]
        start = int(query.get("token", 0))
        end = start + VOIDED_PAGE_SIZE
        page = {"voidedPurchases": voided[start:end]} if voided else {}
        if end < len(voided):
            page["tokenPagination"] = {"nextPageToken": str(end)}
        return 200, page


_ROUTES = {
    "token": "POST /token",
    "get": f"GET {BASE_PATH}/purchases/products/([^/]+)/tokens/([^/]+)",
    "consume": f"POST {BASE_PATH}/purchases/products/[^/]+/tokens/([^/]+):consume",
    "order": f"GET {BASE_PATH}/orders/([^/]+)",
    "voided": f"GET {BASE_PATH}/purchases/voidedpurchases",
}


class _Handler(BaseHTTPRequestHandler):
    def do_GET(self):
        status_code, body = self._dispatch_request()
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def do_POST(self):
        self.do_GET()

    def log_message(self, *_):
        pass

    def _dispatch_request(self):
        url = urlparse(self.path)
        form = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        for operation, pattern in _ROUTES.items():
            if match := re.fullmatch(pattern, f"{self.command} {url.path}"):
                if operation in self.server.failing_operations:
                    return 503, {}
                if (
                    operation != "token"
                    and self.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}"
                ):
                    return 401, {}
                handle = getattr(self.server, f"handle_{operation}")
                return handle(dict(parse_qsl(url.query or form)), *match.groups())
        return 404, {}
