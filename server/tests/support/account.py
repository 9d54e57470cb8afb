"""A signed-in client of the API."""

import json
from functools import cached_property
from uuid import uuid4

from fastapi.testclient import TestClient

from dev.sample_data import draw_room_photo

PREVIEW_CHOICES = {
    "fabricIds": ["oat-linen"],
    "treatment": "drapery",
    "heading": "pinch_pleat",
    "mount": "outside",
    "length": "floor",
    "variants": 1,
}


def read_json(response, status_code=200):
    assert response.status_code == status_code, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


class Account(TestClient):
    def __init__(self, server, token):
        super().__init__(server.app, headers={"Authorization": f"Bearer {token}"})
        self.token = token
        self._server = server
        user = read_json(self.get("/me"))
        self.id, self.email = user["id"], user["email"]

    @cached_property
    def project(self):
        """An analyzed project, which `request_preview` uses by default."""
        project = self.create_project()
        self._server.jobs.analyze_project(project["id"])
        return read_json(self.get(f"/projects/{project['id']}"))

    def get_balance(self):
        return read_json(self.get("/me"))["quotaBalance"]

    def list_pages(self, path, **query):
        pages, cursor = [], ""
        while cursor is not None:
            page = read_json(self.get(path, params={**query, "cursor": cursor}))
            pages.append(page["items"])
            cursor = page["nextCursor"]
        return pages

    def list_items(self, path, **query):
        return [item for page in self.list_pages(path, **query) for item in page]

    def upload_photo(self, content=None, name="room.jpg", media_type="image/jpeg"):
        content = draw_room_photo() if content is None else content
        return self.post("/uploads", files={"file": (name, content, media_type)})

    def create_project(self, **fields):
        photo_key = read_json(self.upload_photo(), 201)["photoKey"]
        return read_json(self.post("/projects", json={"photoKey": photo_key, **fields}), 201)

    def request_preview(self, idempotency_key=None, **choices):
        body = PREVIEW_CHOICES | choices
        if "projectId" not in body:
            body["projectId"] = self.project["id"]
        headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
        return self.post("/generations", json=body, headers=headers)

    def queue_preview(self, **choices):
        """Return the id of a generation that no worker has taken yet."""
        return read_json(self.request_preview(**choices), 201)["id"]

    def run_preview(self, **choices):
        generation_id = self.queue_preview(**choices)
        self._server.run_tasks()
        return self.get_generation(generation_id)

    def get_generation(self, generation_id):
        return read_json(self.get(f"/generations/{generation_id}"))

    def create_fake_receipt(self, product_id="credits_10", **token_fields):
        token = {"transactionId": uuid4().hex, "accountToken": self.id, **token_fields}
        return {"store": "app_store", "productId": product_id, "token": json.dumps(token)}

    def redeem_receipt(self, receipt):
        return self.post("/purchases/verify", json=receipt)

    def redeem_transaction(self, token, product_id="credits_10"):
        return self.redeem_receipt({"store": "app_store", "productId": product_id, "token": token})
