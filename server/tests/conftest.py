import shutil
from contextlib import ExitStack
from datetime import timedelta

import pytest
from sqlalchemy import event

from dev import provider_routes
from dev import routes as dev_routes
from dev.database import create_database, delete_all_rows, drop_database
from dev.fakes.services import create_fake_services
from dev.settings import create_dev_settings, get_database_url
from sorella.app import create_app
from sorella.core.database import Base, create_database_engine
from sorella.core.logs import configure_logging
from sorella.scheduler import run_all_jobs
from tests.support.client import ApiClient
from tests.support.factories import create_staff, create_user
from tests.support.production_process import build_required_environment, run_production_process
from tests.support.smtp_server import run_smtp_server

PROVIDER_TIMEOUT_SECONDS = 1


@pytest.fixture(scope="session")
def database_url(worker_id):
    url = get_database_url(f"_test_{worker_id}")
    drop_database(url)
    create_database(url)
    engine = create_database_engine(url)
    Base.metadata.create_all(engine)
    engine.dispose()
    return url


@pytest.fixture(scope="session")
def state_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("state")


@pytest.fixture(scope="session")
def settings(database_url, state_directory):
    return create_dev_settings(
        database_url,
        public_url="http://localhost",
        media_directory=state_directory / "media",
        provider_timeout_seconds=PROVIDER_TIMEOUT_SECONDS,
    )


@pytest.fixture(scope="session")
def services(settings, state_directory):
    return create_fake_services(state_directory, settings.public_url)


@pytest.fixture(scope="session")
def app(settings, services):
    configure_logging()
    app = create_app(settings, services)
    app.register_blueprint(dev_routes.blueprint)
    app.register_blueprint(provider_routes.blueprint)
    return app


@pytest.fixture(scope="session")
def runtime(app):
    return app.extensions["sorella"]


@pytest.fixture
def context(runtime):
    """A context on an empty database, with the fakes in their initial state."""
    context = runtime.create_context()
    delete_all_rows(context.session)
    context.services.state.clear()
    shutil.rmtree(context.settings.media_directory, ignore_errors=True)
    yield context
    context.session.close()


@pytest.fixture
def connect(app, context):
    """Return a function that gives an API client for a user, or an anonymous one for None."""
    return lambda user=None: ApiClient(app, context, user)


@pytest.fixture
def advance_clock(runtime, context):
    """Return a function that takes `timedelta` arguments, advances the clock and runs due jobs."""

    def advance_and_run_jobs(**duration):
        context.session.commit()
        runtime.services.clock.advance(timedelta(**duration))
        run_all_jobs(runtime)
        context.session.expire_all()

    return advance_and_run_jobs


@pytest.fixture
def statements(runtime):
    """The SQL statements executed so far. Clear the list before the request under test."""
    recorded_statements = []

    def record_statement(_connection, _cursor, statement, *_):
        recorded_statements.append(statement)

    engines = (runtime.engine, runtime.read_engine)
    for engine in engines:
        event.listen(engine, "before_cursor_execute", record_statement)
    yield recorded_statements
    for engine in engines:
        event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def smtp_server():
    with run_smtp_server() as controller:
        yield controller


@pytest.fixture
def start_production(context, state_directory, smtp_server, tmp_path_factory):
    """Return a function that runs Python with `arguments` and production's variables."""
    environment = {
        **build_required_environment(context.settings),
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "TEST_STATE_DIRECTORY": str(state_directory),
    }
    with ExitStack() as stack:
        yield lambda arguments, **overrides: stack.enter_context(
            run_production_process(
                arguments, {**environment, **overrides}, tmp_path_factory.mktemp("process")
            )
        )


@pytest.fixture
def buyer(context):
    return create_user(context, display_name="Amira Khan")


@pytest.fixture
def seller(context):
    return create_user(context, display_name="Noor Haddad")


@pytest.fixture
def staff(context):
    return create_staff(context, display_name="Maya Lindqvist")
