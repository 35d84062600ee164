"""The application factory."""

from flask import Flask

from sorella.account_deletion import routes as account_deletion_routes
from sorella.accounts import routes as accounts_routes
from sorella.accounts.commands import command_group as account_commands
from sorella.badges import routes as badges_routes
from sorella.claims import routes as claims_routes
from sorella.context import Runtime, Services
from sorella.core import limits
from sorella.core.database import create_runtime_engine
from sorella.core.settings import Settings
from sorella.endpoints import close_context
from sorella.error_handlers import register_error_handlers
from sorella.feed import routes as feed_routes
from sorella.listings import address_routes, selling_routes
from sorella.listings import routes as listings_routes
from sorella.media import routes as media_routes
from sorella.messaging import routes as messaging_routes
from sorella.moderation import routes as moderation_routes
from sorella.moderation.commands import release_phone
from sorella.orders import routes as orders_routes
from sorella.request_hooks import register_request_hooks
from sorella.shops import routes as shops_routes
from sorella.system import routes as system_routes
from sorella.verification import routes as verification_routes

BLUEPRINTS = [
    account_deletion_routes.blueprint,
    accounts_routes.blueprint,
    address_routes.blueprint,
    badges_routes.blueprint,
    claims_routes.blueprint,
    feed_routes.blueprint,
    listings_routes.blueprint,
    media_routes.blueprint,
    messaging_routes.blueprint,
    moderation_routes.blueprint,
    orders_routes.blueprint,
    selling_routes.blueprint,
    shops_routes.blueprint,
    system_routes.blueprint,
    verification_routes.blueprint,
]


def create_runtime(settings: Settings, services: Services) -> Runtime:
    return Runtime(
        engine=create_runtime_engine(settings, is_autocommit=False),
        read_engine=create_runtime_engine(settings, is_autocommit=True),
        settings=settings,
        services=services,
    )


def create_app(settings: Settings, services: Services) -> Flask:
    app = Flask("sorella", static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = limits.MAX_JSON_BYTES
    app.extensions["sorella"] = create_runtime(settings, services)
    app.teardown_appcontext(close_context)
    register_request_hooks(app)
    register_error_handlers(app)
    account_commands.add_command(release_phone)
    app.cli.add_command(account_commands)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
