import re

# PostgreSQL rejects U+0000 and lone surrogates. XML, and so XLSX and DOCX, rejects the others.
UNSTORABLE_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")


def sanitize_text(text: str) -> str:
    """Remove unstorable characters and surrounding whitespace."""
    if text.isprintable():
        return text.strip()
    return UNSTORABLE_CHARACTERS.sub("", text).strip()
