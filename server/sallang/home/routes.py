from flask import Blueprint

import sallang.dogs.models  # noqa: F401

blueprint = Blueprint("home", __name__)
