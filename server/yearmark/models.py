"""Database models."""

import datetime

from sqlalchemy import JSON, CheckConstraint, Index, MetaData, String
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )


class Correction(Base):
    """Adds a holiday to, or cancels one in, the data of the `holidays` package."""

    __tablename__ = "corrections"
    __table_args__ = (
        Index(None, "country_code", "date"),
        CheckConstraint("action IN ('add', 'cancel')", name="action"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    action: Mapped[str] = mapped_column(String(6))
    country_code: Mapped[str] = mapped_column(String(2))
    # NULL applies the correction to the country and to all of its regions.
    region_code: Mapped[str | None]
    date: Mapped[datetime.date]
    holiday_key: Mapped[str]
    # Holiday names by language; always contains "en".
    names: Mapped[dict[str, str]] = mapped_column(JSON)
