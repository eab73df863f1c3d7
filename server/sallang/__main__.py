"""The Flask command line: `python -m sallang db upgrade`, `python -m sallang create-admin`."""

from flask.cli import FlaskGroup

from sallang.production import create_threaded_app

if __name__ == "__main__":
    FlaskGroup(create_app=create_threaded_app, add_default_commands=False, load_dotenv=False)()
