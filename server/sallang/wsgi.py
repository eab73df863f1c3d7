"""The entry of gunicorn's gevent workers."""

import gc

from gevent.threadpool import ThreadPoolExecutor

from sallang.production import create_production_app

# Decoding and flushing on native threads keeps sockets responsive.
app = create_production_app(ThreadPoolExecutor, "gevent")
# Exempt the objects of start-up from garbage collection, which would otherwise pause requests.
gc.freeze()
# A list page holds a few thousand objects, so the default threshold would collect in each request.
gc.set_threshold(10_000)
