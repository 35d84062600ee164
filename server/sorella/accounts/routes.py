from flask import Blueprint, request

from sorella.accounts.addresses import add_address, fetch_addresses
from sorella.accounts.client_addresses import resolve_client_address
from sorella.accounts.phones import build_phone_regions, normalize_phone
from sorella.accounts.schemas import (
    AddressPage,
    AddressRequest,
    AddressResponse,
    CodeRequest,
    CodeRequestResponse,
    CodeSubmission,
    PhoneRegionPage,
    SessionResponse,
    UserResponse,
)
from sorella.accounts.sign_in import authenticate_code, issue_code
from sorella.accounts.tokens import issue_token, revoke_token
from sorella.core.schemas import IdempotencyHeaders
from sorella.endpoints import Access, define_endpoint, get_bearer_token, get_context, get_user

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/phone-regions")
@define_endpoint(Access.PUBLIC)
def list_phone_regions() -> PhoneRegionPage:
    """List every country with its calling code, in one page."""
    return PhoneRegionPage(items=build_phone_regions(), next_cursor=None)


@blueprint.post("/auth/request-code")
@define_endpoint(Access.PUBLIC)
def request_code(json: CodeRequest) -> CodeRequestResponse:
    """Send a sign-in code. The response is the same whether or not the number has an account."""
    context = get_context()
    phone = normalize_phone(json.phone, context.settings.phone_region)
    client_address = resolve_client_address(
        request.remote_addr or "",
        request.headers.get("X-Forwarded-For", ""),
        context.settings.trusted_proxies,
    )
    issue_code(context, phone, json.email, client_address)
    return CodeRequestResponse(phone=phone)


@blueprint.post("/auth/verify")
@define_endpoint(Access.PUBLIC)
def verify_code(json: CodeSubmission) -> SessionResponse:
    """Exchange a code for a session token, creating the account on its first sign-in."""
    context = get_context()
    phone = normalize_phone(json.phone, context.settings.phone_region)
    user = authenticate_code(context, phone, json.code)
    return SessionResponse(token=issue_token(context, user), user=UserResponse.model_validate(user))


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
def create_address(json: AddressRequest, headers: IdempotencyHeaders) -> AddressResponse:
    """Add an address. Repeating an `Idempotency-Key` returns the address that it created."""
    address = add_address(get_context(), get_user(), json, headers.idempotency_key)
    return AddressResponse.model_validate(address)
