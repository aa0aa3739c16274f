import pytest

RULES = [
    {"kind": "country", "value": "DE", "url": "https://example.org/0"},
    {"kind": "language", "value": "fr", "url": "https://example.org/1"},
    {"kind": "os", "value": "ios", "url": "https://example.org/2"},
    {"kind": "device", "value": "tablet", "url": "https://example.org/3"},
]


def post_simulation(client, link, **visitor):
    return client.post(f"/api/links/{link['id']}/simulation", json=visitor)


@pytest.mark.parametrize(
    ("described_visitor", "index"),
    [
        ({"country": "DE"}, 0),
        ({"language": "fr"}, 1),
        ({"os": "ios"}, 2),
        ({"device": "tablet"}, 3),
    ],
)
def test_simulation_names_the_matching_rule(owner, described_visitor, index):
    response = post_simulation(owner, owner.create_link(rules=RULES), **described_visitor)
    assert response.json["redirect"] == {
        "destination_url": f"https://example.org/{index}",
        "reason": "rule",
        "index": index,
    }


def test_simulation_lists_the_gates_before_the_redirect(owner):
    result = post_simulation(owner, owner.create_link(password="abcd", sensitive=True)).json
    assert result["notices"] == ["password", "warning"]
    assert result["redirect"]["reason"] == "destination"


@pytest.mark.parametrize(
    ("at", "expected"), [("2027-01-01T00:00:00Z", "scheduled"), ("2028-01-01T00:00:00Z", "expired")]
)
def test_simulation_applies_the_given_time(owner, at, expected):
    link = owner.create_link(start_at="2027-03-01T00:00:00Z", end_at="2027-04-01T00:00:00Z")
    assert post_simulation(owner, link, at=at).json == {"notices": [expected], "redirect": None}


def test_simulation_counts_nothing(owner, consume_visits):
    link = owner.create_link(click_limit=1)
    post_simulation(owner, link)
    consume_visits()
    assert owner.get(f"/api/links/{link['id']}").json["click_count"] == 0


def test_link_of_another_owner_cannot_be_simulated(owner, other_owner):
    assert post_simulation(other_owner, owner.create_link()).status_code == 404
