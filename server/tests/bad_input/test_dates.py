import pytest

from tests.auth.helpers import get_error
from tests.factory import build_trip_body

# 2027-06-03T00:00:00Z
UNIX_TIME = 1811980800

pytestmark = pytest.mark.usefixtures("signed_in_user")


@pytest.mark.parametrize("value", [0, UNIX_TIME, str(UNIX_TIME), "2027-06-03T00:00:00+14:00"])
def test_timestamp_in_date_field_is_refused(client, value):
    response = client.post("/trips", json=build_trip_body(startDate=value, endDate=value))

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("url", ["/map?from={}", "/overlaps?from={}", "/weather?cityId=LIS&date={}"])
def test_timestamp_in_date_parameter_is_refused(client, url):
    assert get_error(client.get(url.format(UNIX_TIME))) == (422, "invalid_input")
