"""Production entry point of the API, which `coincide serve` runs."""

from coincide.app import create_app
from coincide.config import Settings, load_settings
from coincide.logs import configure_logging
from coincide.production import create_production_adapters
from coincide.startup import preload_and_freeze_heap

configure_logging()
settings = load_settings(Settings)
app = create_app(settings, create_production_adapters(settings))
preload_and_freeze_heap()
