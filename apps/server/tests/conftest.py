"""Fixtures shared by every test: the application on real PostgreSQL and Redis."""

import flask_migrate
import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.fake_network import create_fake_network_client
from dev.temporary_services import create_temporary_database, start_temporary_redis
from tests.support import ApiClient, FakeClock, RecordingMailer, create_settings, create_visitor
from waypost.accounts.users import get_or_create_user
from waypost.app import create_app
from waypost.auth.sessions import start_session
from waypost.dependencies import Dependencies
from waypost.extensions import Model, db
from waypost.runtime import EXTENSION_NAME
from waypost.visits.consumer import VisitConsumer

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url, start_temporary_redis() as redis_url:
        yield create_settings(database_url, redis_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def migrated_settings(settings):
    dependencies = Dependencies(RecordingMailer(), FakeClock(), {}, create_fake_network_client())
    with create_app(settings, dependencies).app_context():
        flask_migrate.upgrade()
        db.engine.dispose()
    return settings


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def dependencies(mailer, clock):
    """Override this fixture in a test module to inject other collaborators."""
    return Dependencies(mailer, clock, {}, create_fake_network_client())


@pytest.fixture
def app_factory(migrated_settings, dependencies):
    """Build applications, with keyword overrides of the settings, on an empty database."""
    runtimes = []

    def create_test_app(**overrides):
        app = create_app(migrated_settings.model_copy(update=overrides), dependencies)
        app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
        app.extensions["celery"].set_current()
        runtimes.append(app.extensions[EXTENSION_NAME])
        return app

    default_app = create_test_app()
    with runtimes[0].engine.begin() as connection:
        for table in reversed(Model.metadata.sorted_tables):
            connection.execute(table.delete())
    runtimes[0].redis.flushdb()

    yield lambda **overrides: create_test_app(**overrides) if overrides else default_app
    for runtime in runtimes:
        runtime.engine.dispose()
        runtime.redis.close()
        runtime.pipelined_redis.close()


@pytest.fixture
def app(app_factory):
    return app_factory()


@pytest.fixture
def runtime(app):
    return app.extensions[EXTENSION_NAME]


@pytest.fixture
def guest(app):
    return app.test_client()


@pytest.fixture
def visitor(app):
    return create_visitor(app)


@pytest.fixture
def sign_in(app):
    def create_signed_in_client(email):
        with app.app_context():
            session = start_session(get_or_create_user(email))
        return ApiClient(app, session.token, session.user.id)

    return create_signed_in_client


@pytest.fixture
def owner(sign_in):
    return sign_in("owner@example.org")


@pytest.fixture
def other_owner(sign_in):
    return sign_in("other@example.org")


@pytest.fixture
def consume_visits(runtime):
    """Store the queued visits, as the consumer process does."""
    return VisitConsumer(runtime).consume_batch
