from flask import Blueprint

blueprint = Blueprint("meadow", __name__)
