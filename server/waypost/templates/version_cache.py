"""Parsed template versions, cached per process.

A field whose latest definition is personal is personal in every version. That is the only way in
which a version changes, so an entry is valid for one latest version number.
"""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import any_, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.driver_statements import DriverStatement
from waypost.forms.fields.registry import FIELD_LIST
from waypost.forms.layout import FormLayout
from waypost.forms.personal_fields import mark_personal_fields
from waypost.templates.models import Template, TemplateVersion

VersionKey = tuple[UUID, int]

SELECT_LATEST_NUMBERS = DriverStatement(
    select(Template.id, Template.version).where(Template.id == any_(bindparam("ids")))
)
SELECT_LATEST_MARKS = text("""
    SELECT DISTINCT ON (field_id)
        field ->> 'id' AS field_id, CAST(field -> 'isPersonal' AS boolean) AS is_personal
    FROM template_versions, jsonb_array_elements(fields) AS field
    WHERE template_id = :template_id AND version > :number AND version <= :latest_number
    ORDER BY field_id, version DESC
""")


@dataclass(frozen=True)
class ParsedVersion:
    """`consent_field_ids` are the fields for which this version asks for consent."""

    name: str
    consent_notice: str
    consent_field_ids: frozenset[str]
    layout: FormLayout


parsed_versions: LRUCache[tuple[VersionKey, int], ParsedVersion] = LRUCache(maxsize=1000)


async def parse_version(
    session: AsyncSession, *, key: VersionKey, latest_number: int
) -> ParsedVersion:
    row = await session.get_one(TemplateVersion, key)
    fields = FIELD_LIST.validate_python(row.fields)
    marks = await session.execute(
        SELECT_LATEST_MARKS,
        {"template_id": row.template_id, "number": row.version, "latest_number": latest_number},
    )
    marked_ids = [mark.field_id for mark in marks if mark.is_personal]

    return ParsedVersion(
        name=row.name,
        consent_notice=row.consent_notice,
        consent_field_ids=frozenset(
            field.id for field in fields if field.is_personal and row.consent_notice
        ),
        layout=mark_personal_fields(FormLayout(fields), marked_ids),
    )


async def load_versions_as_of(
    session: AsyncSession, *, keys: Collection[VersionKey], latest_numbers: Mapping[UUID, int]
) -> dict[VersionKey, ParsedVersion]:
    """`latest_numbers` maps a template id to its latest version. Unknown keys are omitted."""
    versions = {}
    for key in dict.fromkeys(keys):
        template_id, number = key
        latest_number = latest_numbers.get(template_id, 0)
        if not 1 <= number <= latest_number:
            continue
        if (key, latest_number) not in parsed_versions:
            version = await parse_version(session, key=key, latest_number=latest_number)
            parsed_versions[key, latest_number] = version
        versions[key] = parsed_versions[key, latest_number]
    return versions


async def load_versions(
    session: AsyncSession, *, keys: Collection[VersionKey]
) -> dict[VersionKey, ParsedVersion]:
    """Unknown keys are omitted. The caller checks that the templates are the principal's."""
    template_ids = list({template_id for template_id, _ in keys})
    rows = await SELECT_LATEST_NUMBERS.fetch_rows(session, ids=template_ids)
    latest_numbers = {row.id: row.version for row in rows}
    return await load_versions_as_of(session, keys=keys, latest_numbers=latest_numbers)
