"""The entry of gunicorn's gevent workers."""

import gc

from gevent.threadpool import ThreadPoolExecutor

from sallang.production import create_production_app

# Decoding on a native thread keeps sockets responsive, and one thread bounds its memory.
app = create_production_app(ThreadPoolExecutor(1), "gevent")
# Exempt the objects of start-up from garbage collection, which would otherwise pause requests.
gc.freeze()
