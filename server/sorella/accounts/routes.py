from flask import Blueprint

from sorella.accounts.addresses import add_address, fetch_addresses
from sorella.accounts.schemas import AddressPage, AddressRequest, AddressResponse, UserResponse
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


@blueprint.get("/addresses")
@define_endpoint(Access.SIGNED_IN)
def list_addresses() -> AddressPage:
    """List all of the caller's addresses in one page, the default first."""
    addresses = fetch_addresses(get_context(), get_user())
    return AddressPage(items=list(map(AddressResponse.model_validate, addresses)), next_cursor=None)


@blueprint.post("/addresses")
@define_endpoint(Access.SIGNED_IN, status=201)
def create_address(json: AddressRequest) -> AddressResponse:
    """Add an address."""
    return AddressResponse.model_validate(add_address(get_context(), get_user(), json))
