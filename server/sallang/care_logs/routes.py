from flask import Blueprint

blueprint = Blueprint("care_logs", __name__)
