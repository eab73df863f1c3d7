"""Production settings of gunicorn. `--bind` and `--workers` override the first two."""

bind = "127.0.0.1:8000"
workers = 2
wsgi_app = "sallang.wsgi:app"
worker_class = "gevent"
# Every open socket counts as a connection.
worker_connections = 5000
keepalive = 75
graceful_timeout = 10
control_socket_disable = True

logconfig_dict = {
    "formatters": {
        "json": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "fmt": ["levelname", "name", "message"],
            "rename_fields": {"levelname": "level", "name": "logger"},
            "timestamp": True,
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    # The access log would record URL signatures. The application logs requests itself.
    "loggers": {"gunicorn.error": {"level": "INFO"}, "gunicorn.access": {"level": "WARNING"}},
}
