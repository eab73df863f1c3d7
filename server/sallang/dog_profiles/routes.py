from flask import Blueprint

blueprint = Blueprint("dog_profiles", __name__)
