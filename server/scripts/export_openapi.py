"""Print the API's OpenAPI document."""

import json

from coincide.app import create_routed_app

if __name__ == "__main__":
    print(json.dumps(create_routed_app().openapi(), indent=2))
