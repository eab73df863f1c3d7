"""The application factory."""

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from sallang.account_deletion.routes import blueprint as account_deletion_blueprint
from sallang.auth.routes import blueprint as auth_blueprint
from sallang.bookings.routes import blueprint as bookings_blueprint
from sallang.care_logs.routes import blueprint as care_logs_blueprint
from sallang.care_records.routes import blueprint as care_records_blueprint
from sallang.chat.routes import blueprint as chat_blueprint
from sallang.core.adapters import Adapters
from sallang.core.api import MAX_JSON_BODY_BYTES
from sallang.core.database import init_database
from sallang.core.error_handlers import register_error_handlers
from sallang.core.routes import blueprint as core_blueprint
from sallang.core.settings import Settings
from sallang.core.sockets import init_sockets
from sallang.core.tasks import init_tasks
from sallang.customers.routes import blueprint as customers_blueprint
from sallang.diary.routes import blueprint as diary_blueprint
from sallang.dog_profiles.routes import blueprint as dog_profiles_blueprint
from sallang.family.routes import blueprint as family_blueprint
from sallang.home.routes import blueprint as home_blueprint
from sallang.images.routes import blueprint as images_blueprint
from sallang.meadow.routes import blueprint as meadow_blueprint
from sallang.media.routes import blueprint as media_blueprint
from sallang.notifications.routes import blueprint as notifications_blueprint
from sallang.posts.routes import blueprint as posts_blueprint
from sallang.pricing.routes import blueprint as pricing_blueprint
from sallang.rewards.routes import blueprint as rewards_blueprint
from sallang.shop.routes import blueprint as shop_blueprint
from sallang.staff_dashboard.routes import blueprint as staff_dashboard_blueprint
from sallang.users.commands import create_admin
from sallang.users.routes import blueprint as users_blueprint
from sallang.users.tokens import init_tokens
from sallang.venue.routes import blueprint as venue_blueprint

BLUEPRINTS = (
    account_deletion_blueprint,
    auth_blueprint,
    bookings_blueprint,
    care_logs_blueprint,
    care_records_blueprint,
    chat_blueprint,
    core_blueprint,
    customers_blueprint,
    diary_blueprint,
    dog_profiles_blueprint,
    family_blueprint,
    home_blueprint,
    images_blueprint,
    meadow_blueprint,
    media_blueprint,
    notifications_blueprint,
    posts_blueprint,
    pricing_blueprint,
    rewards_blueprint,
    shop_blueprint,
    staff_dashboard_blueprint,
    users_blueprint,
    venue_blueprint,
)


def create_app(settings: Settings, adapters: Adapters) -> Flask:
    app = Flask("sallang")
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.extensions.update(settings=settings, adapters=adapters)

    init_database(app, settings.database_url)
    init_tokens(app, settings.secret_key.get_secret_value())
    init_tasks(app, adapters.task_broker_url, [f"sallang.{item.name}" for item in BLUEPRINTS])
    init_sockets(app, adapters)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(create_admin)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
