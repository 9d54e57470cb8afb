"""Unauthenticated routes through which the app's tests set up the development server."""

from datetime import UTC, datetime
from typing import Literal
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import Field, NonNegativeInt

from dev import sample_data
from dev.fake_generator import FakeMode
from dev.generator_switch import GeneratorSwitch
from dev.inbox import Inbox, ReceivedMail
from pleatwise.accounts.models import Role
from pleatwise.core.http import AppContext
from pleatwise.core.schemas import Schema
from pleatwise.purchases.models import RefundEvent, Store
from pleatwise.purchases.refunds import record_refund_event


class AccountRequest(Schema):
    """`balance` is what remains after `generation_count` previews."""

    balance: NonNegativeInt = 5
    generation_count: int = Field(default=0, ge=0, le=2000)
    role: Role = Role.UNSET


class AccountResponse(Schema):
    id: UUID
    email: str
    password: str
    token: str


class GeneratorRequest(Schema):
    mode: Literal["real"] | FakeMode


class RefundRequest(Schema):
    store: Store
    transaction_id: str


def create_control_router(switch: GeneratorSwitch, inbox: Inbox) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.post("/users", status_code=201)
    def create_user(context: AppContext, body: AccountRequest) -> AccountResponse:
        email = f"user-{uuid4().hex[:8]}@example.com"
        units = body.balance + body.generation_count
        login = sample_data.create_account(context, email, units, body.role)
        if body.generation_count:
            sample_data.create_history(context, login.user.id, body.generation_count)
        return AccountResponse(
            id=login.user.id, email=email, password=sample_data.PASSWORD, token=login.token
        )

    @router.put("/generator", status_code=204)
    def set_generator_mode(body: GeneratorRequest) -> None:
        switch.set_mode(body.mode)

    @router.get("/inbox")
    def list_mails(to: str | None = None) -> list[ReceivedMail]:
        return inbox.list_mails(to)

    @router.post("/store-refunds", status_code=204)
    def refund_purchase(context: AppContext, body: RefundRequest) -> None:
        event = RefundEvent(
            store=body.store,
            store_transaction_id=body.transaction_id,
            event_id=uuid4().hex,
            occurred_at=datetime.now(UTC),
        )
        record_refund_event(context, event)

    return router
