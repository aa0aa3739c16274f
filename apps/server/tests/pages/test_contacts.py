import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.pages.support import build_block, create_page, parse_html
from waypost.pages.blocks import ContactData
from waypost.pages.vcard import build_vcard

CONTACT = build_block("contact", name="Ada King", phone="+44 (0)20 7946", email="ada@example.org")


def test_the_page_shows_the_name_phone_and_email(owner, visitor):
    create_page(owner, blocks=[CONTACT])

    card = parse_html(visitor.get("/band")).css_first(".contact")

    assert card.css_first("h2").text() == "Ada King"
    assert [(link.text(), link.attributes["href"]) for link in card.css("address a")] == [
        ("+44 (0)20 7946", "tel:+44207946"),
        ("ada@example.org", "mailto:ada@example.org"),
    ]


@pytest.mark.parametrize("is_preview", [False, True])
def test_save_contact_downloads_a_vcard(owner, visitor, is_preview):
    page = create_page(owner, blocks=[CONTACT])
    url = owner.post(f"/api/pages/{page['id']}/preview").json["url"] if is_preview else "/band"
    button = parse_html(visitor.get(url)).css_first(".contact .button")

    response = visitor.get(button.attributes["href"])

    assert response.mimetype == "text/vcard"
    assert response.text.split("\r\n") == [
        "BEGIN:VCARD",
        "VERSION:3.0",
        "N:King;Ada;;;",
        "FN:Ada King",
        "TEL:+44 (0)20 7946",
        "EMAIL;TYPE=INTERNET:ada@example.org",
        "END:VCARD",
        "",
    ]


def test_a_gated_pages_vcard_needs_the_password(owner, visitor):
    page = create_page(owner, password="abcd", blocks=[CONTACT])

    response = visitor.get(f"/app/blocks/band/{page['blocks'][0]['id']}/contact.vcf")

    assert (response.status_code, response.headers["Location"]) == (302, "/band")


def test_separators_in_a_value_are_escaped():
    vcard = build_vcard(ContactData(name="Ada", organization="Tea, cake; a\\b\r\nTEL:1"))

    assert "ORG:Tea\\, cake\\; a\\\\b\\nTEL:1\r\n" in vcard


@given(st.text("aé茶🙂", min_size=1, max_size=120))
def test_folded_lines_fit_75_bytes_and_unfold_to_the_value(name):
    vcard = build_vcard(ContactData(name=name))

    assert max(len(line.encode()) for line in vcard.split("\r\n")) <= 75
    assert f"FN:{name}\r\n" in vcard.replace("\r\n ", "")
