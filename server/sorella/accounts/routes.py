from flask import Blueprint

from sorella.accounts.schemas import UserResponse
from sorella.accounts.tokens import revoke_token
from sorella.endpoints import Access, define_endpoint, get_bearer_token, get_context, get_user

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/me")
@define_endpoint(Access.SIGNED_IN)
def get_me() -> UserResponse:
    """Get the caller's account."""
    return UserResponse.model_validate(get_user())


@blueprint.post("/auth/sign-out")
@define_endpoint(Access.SIGNED_IN)
def sign_out() -> None:
    """Revoke the caller's token."""
    revoke_token(get_context(), get_bearer_token())
