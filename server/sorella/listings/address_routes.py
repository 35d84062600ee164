from flask import Blueprint

from sorella.accounts.schemas import AddressRequest, AddressResponse
from sorella.endpoints import Access, define_endpoint, get_context, get_user
from sorella.listings.pickup_addresses import edit_address, remove_address

blueprint = Blueprint("pickup_addresses", __name__)


@blueprint.put("/addresses/<address_id>")
@define_endpoint(Access.SIGNED_IN)
def update_address(address_id: str, json: AddressRequest) -> AddressResponse:
    """Replace an address. Listings collected from it show the new city."""
    return AddressResponse.model_validate(edit_address(get_context(), get_user(), address_id, json))


@blueprint.delete("/addresses/<address_id>")
@define_endpoint(Access.SIGNED_IN)
def delete_address(address_id: str) -> None:
    """Delete an address. Its listings move to the default; without one, 409 `address_in_use`."""
    remove_address(get_context(), get_user(), address_id)
