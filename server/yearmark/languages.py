"""The languages of the API's names."""

DEFAULT_LANGUAGE = "en"
SUPPORTED_LANGUAGES = ("en", "de", "es", "fr", "it")


def get_primary_subtag(language_tag: str) -> str:
    """Return "de" for "de", "de-AT" and "de_AT"."""
    return language_tag.replace("_", "-").partition("-")[0].lower()


def resolve_language(language_tag: str) -> str:
    """Return the supported language of `language_tag`, or English."""
    language = get_primary_subtag(language_tag)
    return language if language in SUPPORTED_LANGUAGES else DEFAULT_LANGUAGE
