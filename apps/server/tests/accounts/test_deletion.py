import pytest
from sqlalchemy import func, select

from dev.demo_data import DEMO_EMAIL, seed_demo_account
from dev.temporary_services import find_free_port
from tests.media.support import upload_image
from tests.support import ApiClient
from waypost.accounts.tasks import purge_deleted_users
from waypost.extensions import Model
from waypost.visits.stream import STREAM_KEY


def get_row_counts(runtime):
    """Return the row count of each table that is not empty."""
    with runtime.engine.connect() as connection:
        row_counts = {
            name: connection.scalar(select(func.count()).select_from(table))
            for name, table in Model.metadata.tables.items()
        }
    return {name: row_count for name, row_count in row_counts.items() if row_count}


@pytest.fixture
def paused_worker(app):
    """Tasks stay in the broker."""
    app.extensions["celery"].conf.task_always_eager = False


def test_deletion_leaves_no_row_in_any_table(app, runtime, guest, sign_in):
    with app.app_context():
        seed_demo_account()
    guest.post("/api/auth/code", json={"email": DEMO_EMAIL})
    assert sign_in(DEMO_EMAIL).delete("/api/account").status_code == 204
    assert get_row_counts(runtime) == {}


def test_deletion_keeps_the_rows_of_other_owners(runtime, other_owner, sign_in):
    other_owner.create_link()
    expected_row_counts = get_row_counts(runtime)
    owner = sign_in("owner@example.org")
    owner.create_link()
    owner.delete("/api/account")
    assert get_row_counts(runtime) == expected_row_counts


def test_deletion_removes_only_the_files_of_its_owner(runtime, owner, other_owner):
    paths = [upload_image(client)["path"] for client in (owner, other_owner)]
    owner.delete("/api/account")
    assert [(runtime.settings.media_directory / path).exists() for path in paths] == [False, True]


@pytest.mark.usefixtures("paused_worker")
def test_cached_short_url_is_not_found_at_once(owner, visitor):
    owner.create_link(slug="spring")
    assert visitor.get("/spring").status_code == 302
    owner.delete("/api/account")
    assert visitor.get("/spring").status_code == 404


@pytest.mark.usefixtures("paused_worker")
def test_slug_is_free_at_once(owner, other_owner, visitor):
    owner.create_link(slug="spring")
    visitor.get("/spring")
    owner.delete("/api/account")
    other_owner.create_link(slug="spring", destination_url="https://example.com/")
    assert visitor.get("/spring").location == "https://example.com/"


@pytest.mark.usefixtures("paused_worker")
def test_renamed_slug_is_not_served_before_the_purge(owner, visitor):
    link = owner.create_link()
    owner.delete("/api/account")
    assert visitor.get(f"/{link['id']}").status_code == 404


@pytest.mark.usefixtures("paused_worker")
def test_new_sign_in_gets_an_empty_account_at_once(owner, sign_in):
    owner.create_link()
    owner.delete("/api/account")
    assert sign_in("owner@example.org").get("/api/links").json["items"] == []


@pytest.mark.usefixtures("paused_worker")
def test_late_purge_keeps_the_new_account_of_the_same_email(app, owner, sign_in):
    owner.delete("/api/account")
    new_owner = sign_in("owner@example.org")
    new_owner.create_link()
    with app.app_context():
        purge_deleted_users.run()
    assert len(new_owner.get("/api/links").json["items"]) == 1


def test_queued_visits_are_dropped(runtime, owner, visitor, consume_visits):
    owner.create_link(slug="spring")
    visitor.get("/spring")
    owner.delete("/api/account")
    assert consume_visits() == 1
    assert (runtime.redis.xlen(STREAM_KEY), get_row_counts(runtime)) == (0, {})


@pytest.mark.usefixtures("paused_worker")
def test_tokens_of_other_devices_stay_revoked_after_a_new_sign_in(owner, sign_in):
    other_device = sign_in("owner@example.org")
    owner.delete("/api/account")
    sign_in("owner@example.org")
    assert other_device.get("/api/links").status_code == 401


def test_deletion_without_redis_changes_nothing(app_factory, owner):
    owner.create_link()
    app_without_redis = app_factory(redis_url=f"redis://127.0.0.1:{find_free_port()}/0")
    assert ApiClient(app_without_redis, owner.token).delete("/api/account").status_code == 503
    assert len(owner.get("/api/links").json["items"]) == 1


def test_a_slug_that_equals_a_links_id_does_not_prevent_the_deletion(owner, other_owner):
    other_owner.create_link(slug=owner.create_link()["id"])

    assert owner.delete("/api/account").status_code == 204
