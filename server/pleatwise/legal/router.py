from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from pleatwise.core.error_responses import describe_content
from pleatwise.core.http import AppContext
from pleatwise.legal.service import render_page

PAGE_HEADERS = {"Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'"}

public_router = APIRouter(
    prefix="/legal",
    tags=["legal"],
    default_response_class=Response,
    responses=describe_content("text/html"),
)


@public_router.get("/terms")
def get_terms(context: AppContext) -> HTMLResponse:
    return HTMLResponse(render_page(context.settings, "terms", "Terms of use"), 200, PAGE_HEADERS)


@public_router.get("/privacy")
def get_privacy_policy(context: AppContext) -> HTMLResponse:
    page = render_page(context.settings, "privacy", "Privacy policy")
    return HTMLResponse(page, 200, PAGE_HEADERS)
