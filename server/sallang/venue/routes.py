from flask import Blueprint

blueprint = Blueprint("venue", __name__)
