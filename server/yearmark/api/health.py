"""The health check route."""

from flask_smorest import Blueprint
from sqlalchemy import select

from yearmark.api.schemas import ErrorSchema, HealthSchema
from yearmark.database import db
from yearmark.models import Correction

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth")
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, schema=ErrorSchema, description="The database is unavailable.")
def get_health() -> tuple[dict[str, str], dict[str, str]]:
    """Check that the database is reachable and has the corrections table."""
    db.session.execute(select(Correction.id).limit(1))
    return {"status": "ok"}, {"Cache-Control": "no-store"}
