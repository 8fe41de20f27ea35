"""Production entry point of the worker and of beat: `celery --app coincide.worker`."""

from coincide.celery_app import create_worker
from coincide.config import Settings, load_settings
from coincide.production import create_production_adapters

settings = load_settings(Settings)
app = create_worker(settings, create_production_adapters(settings))
