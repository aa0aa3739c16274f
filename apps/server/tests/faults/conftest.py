import pytest

from dev.local_cluster import start_local_cluster
from tests.faults.deployment import Deployment
from tests.faults.load import Load

pytest.register_assert_rewrite("tests.faults.invariants")


@pytest.fixture(scope="package")
def bytecode_cache(tmp_path_factory):
    """Compiling the dependencies is most of a process's start-up, so do it once."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.delenv("PYTHONDONTWRITEBYTECODE", raising=False)
        monkeypatch.setenv("PYTHONPYCACHEPREFIX", str(tmp_path_factory.mktemp("bytecode")))
        yield


@pytest.fixture(scope="package")
def shared_deployment(bytecode_cache):
    with start_local_cluster() as cluster:
        deployment = Deployment(cluster)
        yield deployment
        deployment.smtp.stop()


@pytest.fixture
def deployment(shared_deployment):
    """A healthy deployment, whatever the previous test stopped."""
    shared_deployment.start_stopped_services()
    return shared_deployment


@pytest.fixture
def owner(deployment):
    return deployment.sign_in()


@pytest.fixture
def guest(deployment):
    return deployment.create_client()


@pytest.fixture
def load(deployment, owner):
    running_load = Load(deployment, owner)
    try:
        running_load.wait_for_full_service()
        yield running_load
    finally:
        running_load.stop()
