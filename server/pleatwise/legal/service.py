"""Renders the legal pages. Their periods come from the constants that enforce them."""

from datetime import timedelta
from html import escape
from pathlib import Path
from string import Template

from pleatwise.accounts.authentication import SIGN_UP_LIFETIME
from pleatwise.accounts.codes import CODE_LIFETIME
from pleatwise.accounts.sessions import SESSION_LIFETIME
from pleatwise.core.settings import Settings
from pleatwise.generations.retention import UNUSED_UPLOAD_LIFETIME

TEMPLATE_DIRECTORY = Path(__file__).with_name("templates")


def render_page(settings: Settings, template_name: str, title: str) -> str:
    content = _load_template(template_name).substitute(
        operator_name=escape(settings.operator_name),
        support_email=escape(settings.support_email),
        timeout_seconds=settings.generation_timeout_seconds,
        max_photo_count=f"{settings.max_photos_per_account:,}",
        unused_upload_days=UNUSED_UPLOAD_LIFETIME.days,
        sign_up_days=SIGN_UP_LIFETIME.days,
        session_days=SESSION_LIFETIME.days,
        code_minutes=CODE_LIFETIME // timedelta(minutes=1),
    )
    return _load_template("layout").substitute(title=escape(title), content=content)


def _load_template(name: str) -> Template:
    return Template((TEMPLATE_DIRECTORY / f"{name}.html").read_text(encoding="utf-8"))
