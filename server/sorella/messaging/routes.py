from flask import Blueprint

blueprint = Blueprint("messaging", __name__)
