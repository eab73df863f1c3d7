"""The entry of gunicorn's gevent workers."""

from gevent.threadpool import ThreadPoolExecutor

from sallang.production import create_production_app

# Decoding on a native thread keeps sockets responsive, and one thread bounds its memory.
app = create_production_app(ThreadPoolExecutor(1), "gevent")
