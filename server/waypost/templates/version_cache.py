"""Parsed template versions, cached per process. Versions are immutable, so none goes stale."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.forms.fields.registry import FIELD_LIST
from waypost.forms.layout import FormLayout
from waypost.templates.models import TemplateVersion

VersionKey = tuple[UUID, int]


@dataclass(frozen=True)
class ParsedVersion:
    name: str
    consent_notice: str
    layout: FormLayout


parsed_versions: LRUCache[VersionKey, ParsedVersion] = LRUCache(maxsize=1000)


async def load_versions(
    session: AsyncSession, *, keys: Iterable[VersionKey]
) -> dict[VersionKey, ParsedVersion]:
    """Unknown keys are omitted. The caller checks that the templates are the principal's."""
    unique_keys = set(keys)
    versions = {key: parsed_versions[key] for key in unique_keys if key in parsed_versions}
    missing_keys = unique_keys - versions.keys()
    if not missing_keys:
        return versions

    key_columns = tuple_(TemplateVersion.template_id, TemplateVersion.version)
    for row in await session.scalars(select(TemplateVersion).where(key_columns.in_(missing_keys))):
        key = (row.template_id, row.version)
        layout = FormLayout(FIELD_LIST.validate_python(row.fields))
        versions[key] = parsed_versions[key] = ParsedVersion(row.name, row.consent_notice, layout)
    return versions
