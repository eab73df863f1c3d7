from flask import Blueprint

blueprint = Blueprint("care_records", __name__)
