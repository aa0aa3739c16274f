"""Two web instances and two consumers behave as one."""

from tests.faults.invariants import assert_full_recovery


def test_load_without_a_fault_has_no_failed_request(deployment, load):
    assert_full_recovery(deployment, load)
    assert {attempt.status_code for attempt in load.attempts} == {302, 410}


def test_deletion_on_one_instance_applies_to_the_other(owner, guest):
    link = owner.create_link()
    assert guest.send_request("GET", f"/{link['slug']}", instance_index=1).status_code == 302
    owner.send_request("DELETE", f"/api/links/{link['id']}", instance_index=0)
    assert guest.send_request("GET", f"/{link['slug']}", instance_index=1).status_code == 404


def test_sign_out_on_one_instance_applies_to_the_other(owner):
    assert owner.send_request("GET", "/api/links", instance_index=1).status_code == 200
    owner.send_request("POST", "/api/auth/sign-out", instance_index=0)
    assert owner.send_request("GET", "/api/links", instance_index=1).status_code == 401


def test_gate_passed_on_one_instance_is_open_on_the_other(owner, guest):
    path = f"/{owner.create_link(password='correct')['slug']}"
    gate = guest.send_request("POST", path, instance_index=0, data={"password": "correct"})
    response = guest.send_request("GET", path, instance_index=1, cookies=gate.cookies.get_dict())
    assert response.status_code == 302
