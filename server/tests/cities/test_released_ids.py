from types import SimpleNamespace

import pytest

from scripts.reference_data.released_ids import apply_released_ids, merge_released_rows


@pytest.mark.parametrize(
    ("released_id", "source_id"),
    [("G1", "AAA"), ("AAA", "BBB"), ("AAA", "G1")],
    ids=["added", "changed", "removed"],
)
def test_city_keeps_released_id_when_its_iata_code_differs(released_id, source_id):
    locality = SimpleNamespace(id=source_id, geoname_id="1")

    apply_released_ids([locality], [{"id": released_id, "geoname_id": "1"}])

    assert locality.id == released_id


def test_released_id_is_not_reassigned_to_another_city():
    locality = SimpleNamespace(id="AAA", geoname_id="2")

    apply_released_ids([locality], [{"id": "AAA", "geoname_id": "1"}])

    assert locality.id == "G2"


def test_city_absent_from_sources_is_retained():
    assert merge_released_rows([{"id": "BBB"}], [{"id": "AAA"}]) == [{"id": "AAA"}, {"id": "BBB"}]


def test_generated_row_replaces_released_row():
    generated_rows = [{"id": "IEV", "name": "Kyiv"}]

    assert merge_released_rows(generated_rows, [{"id": "IEV", "name": "Kiev"}]) == generated_rows
