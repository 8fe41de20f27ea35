"""A signed-in user whose writes go through the API, so that they emit events and enqueue jobs."""

from tests.factory import build_trip_body, get_future_date


def build_dates(start_offset, end_offset):
    """Return a trip's JSON date fields, given as offsets in days from today."""
    return {"startDate": str(get_future_date(start_offset)), "endDate": str(get_future_date(end_offset))}


class ApiUser:
    def __init__(self, client, factory, user):
        self.id = user.id
        self.token = factory.create_token(user)
        self.headers = {"Authorization": f"Bearer {self.token}"}
        self._client = client

    def send_request(self, method, path, body=None):
        """Return the JSON body of the response, which must be successful."""
        response = self._client.request(method, path, json=body, headers=self.headers)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    def get_json(self, path):
        return self.send_request("GET", path)

    def create_trip(self, **fields):
        return self.send_request("POST", "/trips", build_trip_body(**fields))["id"]

    def update_trip(self, trip_id, **fields):
        self.send_request("PATCH", f"/trips/{trip_id}", fields)

    def delete_trip(self, trip_id):
        self.send_request("DELETE", f"/trips/{trip_id}")


def create_api_friends(client, factory):
    """Return Ana and Ben, who are friends."""
    return [ApiUser(client, factory, user) for user in factory.create_friends()]


def add_api_friend(client, factory, user):
    """Return Cleo, a new friend of `user`."""
    friend = factory.create_user(display_name="Cleo Marsh")
    factory.create_friendship(user, friend)
    return ApiUser(client, factory, friend)
