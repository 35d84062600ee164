from flask import Blueprint

blueprint = Blueprint("shops", __name__)
