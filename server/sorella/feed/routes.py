from flask import Blueprint

blueprint = Blueprint("feed", __name__)
