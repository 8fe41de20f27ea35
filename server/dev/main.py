"""Development entry point of the API: `uvicorn dev.main:app`."""

from coincide.app import create_app
from coincide.config import Settings, load_settings
from coincide.startup import preload_and_freeze_heap
from dev.adapters import create_dev_adapters
from dev.message_log import RedisMessageLog
from dev.router import create_dev_router

settings = load_settings(Settings)
message_log = RedisMessageLog(settings)
app = create_app(settings, create_dev_adapters(settings, message_log))
app.include_router(create_dev_router(message_log))
preload_and_freeze_heap()
