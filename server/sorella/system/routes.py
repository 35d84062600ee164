from flask import Blueprint
from sqlalchemy import select

from sorella.core import limits
from sorella.endpoints import Access, define_endpoint, get_context
from sorella.system.schemas import ConfigResponse, HealthResponse, Limits

blueprint = Blueprint("system", __name__)


@blueprint.get("/health")
@define_endpoint(Access.PUBLIC)
def get_health() -> HealthResponse:
    """Check that the database answers."""
    get_context().session.execute(select(1))
    return HealthResponse(status="ok")


@blueprint.get("/config")
@define_endpoint(Access.PUBLIC)
def get_config() -> ConfigResponse:
    """Get the deployment's settings and input limits."""
    settings = get_context().settings
    return ConfigResponse(
        currency=settings.currency,
        shipping_minor=settings.shipping_minor,
        phone_region=settings.phone_region,
        time_zone=settings.time_zone.key,
        support_email=settings.support_email,
        limits=Limits(**{name: getattr(limits, name.upper()) for name in Limits.model_fields}),
    )
