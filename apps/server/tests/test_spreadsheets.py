import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from waypost.spreadsheets import BYTE_ORDER_MARK, escape_cell, generate_csv, unescape_cell


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1", " =1", "＝1"])
def test_a_formula_is_prefixed_with_an_apostrophe(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["", "example.org", "a=b", "'quoted'"])
def test_other_text_is_unchanged(text):
    assert escape_cell(text) == unescape_cell(text) == text


@given(st.text("'=-@ \ta"))
def test_unescaping_restores_the_text(text):
    assert unescape_cell(escape_cell(text)) == text


def test_a_file_of_many_chunks_holds_every_row():
    content = "".join(generate_csv([f'=a,"{index}"\n', index, None] for index in range(10_000)))
    rows = list(csv.reader(io.StringIO(content.removeprefix(BYTE_ORDER_MARK))))
    assert rows == [[f'\'=a,"{index}"\n', str(index), ""] for index in range(10_000)]
