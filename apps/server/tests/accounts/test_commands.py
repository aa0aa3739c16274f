import pytest

EMAIL = "owner@example.org"


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["accounts", *arguments])


@pytest.fixture
def cached_link(owner, visitor):
    link = owner.create_link(slug="spring")
    assert visitor.get("/spring").status_code == 302
    return link


@pytest.fixture
def verify_email(guest, mailer):
    def sign_in_by_email():
        guest.post("/api/auth/code", json={"email": EMAIL})
        body = {"email": EMAIL, "code": mailer.get_latest_code()}
        return guest.post("/api/auth/verify", json=body)

    return sign_in_by_email


@pytest.mark.usefixtures("cached_link")
@pytest.mark.parametrize(
    ("commands", "expected_status"),
    [
        ([("block-slug", "Spring")], 404),
        ([("block-slug", "spring"), ("unblock-slug", "spring")], 302),
        ([("suspend", "Owner@example.org")], 404),
        ([("suspend", EMAIL), ("restore", EMAIL)], 302),
        ([("suspend", EMAIL), ("unblock-slug", "spring")], 404),
        ([("block-slug", "spring"), ("suspend", EMAIL), ("restore", EMAIL)], 404),
    ],
)
def test_commands_apply_to_a_cached_link_at_once(run_command, visitor, commands, expected_status):
    for arguments in commands:
        assert run_command(*arguments).exit_code == 0
    assert visitor.get("/spring").status_code == expected_status


def test_owner_cannot_lift_a_block(run_command, cached_link, owner, visitor):
    run_command("block-slug", "spring")
    owner.patch(f"/api/links/{cached_link['id']}", json={"enabled": True, "slug": "summer"})
    assert visitor.get("/summer").status_code == 404


@pytest.mark.usefixtures("cached_link")
def test_blocking_names_the_owner(run_command):
    assert run_command("block-slug", "spring").output == f"Blocked link spring, owned by {EMAIL}\n"


def test_suspension_ends_the_sessions_for_good(run_command, owner):
    run_command("suspend", EMAIL)
    run_command("restore", EMAIL)
    assert owner.get("/api/links").status_code == 401


@pytest.mark.usefixtures("owner")
def test_suspended_account_cannot_sign_in(run_command, verify_email):
    run_command("suspend", EMAIL)
    assert verify_email().json["code"] == "account_suspended"


@pytest.mark.usefixtures("owner")
def test_restored_account_can_sign_in(run_command, verify_email):
    run_command("suspend", EMAIL)
    run_command("restore", EMAIL)
    assert verify_email().status_code == 200


@pytest.mark.usefixtures("cached_link", "other_owner")
def test_suspension_keeps_the_links_of_other_owners(run_command, visitor):
    assert run_command("suspend", "other@example.org").exit_code == 0
    assert visitor.get("/spring").status_code == 302


@pytest.mark.parametrize("command", ["block-slug", "unblock-slug", "suspend", "restore"])
def test_unknown_argument_is_named_in_the_error(run_command, command):
    result = run_command(command, "missing")
    assert result.exit_code == 1
    assert "'missing'" in result.output
