from fastapi import APIRouter, Depends, Request, params

from pleatwise.accounts import authentication, errors, limits, schemas, service, sessions
from pleatwise.accounts.dependencies import CurrentLogin, CurrentUserId
from pleatwise.accounts.models import CodePurpose, User
from pleatwise.core.error_responses import describe_errors
from pleatwise.core.errors import RateLimitedError
from pleatwise.core.http import AppContext
from pleatwise.core.rate_limits import RateLimit


def _limit_client(limit: RateLimit) -> list[params.Depends]:
    def record_hit(context: AppContext, request: Request) -> None:
        limit.record_hit(context, request.client.host if request.client else "")

    return [Depends(record_hit)]


_MAIL_LIMIT = _limit_client(limits.MAILS_PER_CLIENT)

public_router = APIRouter(
    prefix="/auth",
    tags=["accounts"],
    dependencies=_limit_client(limits.REQUESTS_PER_CLIENT),
    responses=describe_errors(RateLimitedError),
)
router = APIRouter(tags=["accounts"])


@public_router.post("/sign-up", status_code=204, dependencies=_MAIL_LIMIT)
def sign_up(context: AppContext, body: schemas.SignUpRequest) -> None:
    authentication.sign_up(context, body)


@public_router.post("/resend-code", status_code=204, dependencies=_MAIL_LIMIT)
def resend_code(context: AppContext, body: schemas.EmailRequest) -> None:
    authentication.request_code(context, body.email, CodePurpose.VERIFY_EMAIL)


@public_router.post("/verify-email", responses=describe_errors(errors.InvalidCodeError))
def verify_email(context: AppContext, body: schemas.VerifyEmailRequest) -> schemas.SessionResponse:
    return authentication.verify_email(context, body)


@public_router.post(
    "/sign-in",
    responses=describe_errors(errors.WrongCredentialsError, errors.EmailNotVerifiedError),
)
def sign_in(context: AppContext, body: schemas.SignInRequest) -> schemas.SessionResponse:
    return authentication.sign_in(context, body)


@public_router.post("/forgot-password", status_code=204, dependencies=_MAIL_LIMIT)
def request_password_reset(context: AppContext, body: schemas.EmailRequest) -> None:
    authentication.request_code(context, body.email, CodePurpose.RESET_PASSWORD)


@public_router.post("/reset-password", responses=describe_errors(errors.InvalidCodeError))
def reset_password(
    context: AppContext, body: schemas.ResetPasswordRequest
) -> schemas.SessionResponse:
    return authentication.reset_password(context, body)


@router.post("/auth/sign-out", status_code=204)
def sign_out(context: AppContext, login: CurrentLogin) -> None:
    sessions.end_session(context, login.session_id)


@router.get("/me", response_model=schemas.UserResponse)
async def get_user(login: CurrentLogin) -> User:
    return login.user


@router.patch("/me", response_model=schemas.UserResponse)
def update_user(context: AppContext, user_id: CurrentUserId, body: schemas.UserUpdate) -> User:
    return service.update_user(context, user_id, body)


@router.delete("/me", status_code=204)
def delete_account(context: AppContext, user_id: CurrentUserId) -> None:
    service.delete_account(context, user_id)


@router.post(
    "/me/password",
    status_code=204,
    responses=describe_errors(
        errors.WrongPasswordError, errors.PasswordUnchangedError, RateLimitedError
    ),
)
def change_password(
    context: AppContext, login: CurrentLogin, body: schemas.ChangePasswordRequest
) -> None:
    service.change_password(context, login, body)
