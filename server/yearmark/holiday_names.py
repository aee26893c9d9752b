"""Derives language-independent keys from the names in the `holidays` package."""

import re
import unicodedata

from holidays import HolidayBase

# Calendar attributes that hold a template such as "%s (observed)". The combined template
# comes first, because the others can match a part of it.
LABEL_ATTRIBUTES = (
    "observed_estimated_label",
    "observed_label_before",
    "observed_label",
    "estimated_label",
)


def strip_labels(name: str, calendar: HolidayBase) -> str:
    """Remove the labels that depend on the year, such as "(observed)" and "(estimated)"."""
    for attribute in LABEL_ATTRIBUTES:
        if template := getattr(calendar, attribute, None):
            prefix, _, suffix = calendar.tr(template).partition("%s")
            if name.startswith(prefix) and name.endswith(suffix):
                name = name.removeprefix(prefix).removesuffix(suffix)
    return name


def create_holiday_key(english_name: str) -> str:
    """Return "new-years-day" for "New Year's Day"."""
    ascii_name = unicodedata.normalize("NFKD", english_name).encode("ascii", "ignore").decode()
    return "-".join(re.findall(r"[a-z0-9]+", ascii_name.lower().replace("'", "")))
