from flask import Blueprint

blueprint = Blueprint("staff_dashboard", __name__)
