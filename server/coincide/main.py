"""Production entry point of the API, which `coincide serve` runs."""

from coincide.app import create_app
from coincide.config import Settings, load_settings
from coincide.production import create_production_adapters

settings = load_settings(Settings)
app = create_app(settings, create_production_adapters(settings))
