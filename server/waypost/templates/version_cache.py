"""Parsed template versions, cached per process.

A field whose latest definition is personal is personal in every version. That is the only way in
which a version changes, so an entry is valid for one latest version number.
"""

from collections import defaultdict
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
    """`consent_field_ids` are the fields for which this version asks for consent.

    `later_marked_field_ids` are personal because a later version marks them.
    """

    name: str
    consent_notice: str
    consent_field_ids: frozenset[str]
    later_marked_field_ids: frozenset[str]
    layout: FormLayout


parsed_versions: LRUCache[tuple[VersionKey, int], ParsedVersion] = LRUCache(maxsize=1000)


def parse_version(row: TemplateVersion, latest_personal_ids: set[str]) -> ParsedVersion:
    fields = FIELD_LIST.validate_python(row.fields)
    later_marked_ids = {field.id for field in fields if not field.is_personal} & latest_personal_ids

    return ParsedVersion(
        name=row.name,
        consent_notice=row.consent_notice,
        consent_field_ids=frozenset(
            field.id for field in fields if field.is_personal and row.consent_notice
        ),
        later_marked_field_ids=frozenset(later_marked_ids),
        layout=mark_personal_fields(FormLayout(fields), later_marked_ids),
    )


async def fetch_versions(
    session: AsyncSession, *, template_id: UUID, numbers: list[int], latest_number: int
) -> dict[VersionKey, ParsedVersion]:
    marks = await session.execute(
        SELECT_LATEST_MARKS,
        {"template_id": template_id, "number": min(numbers), "latest_number": latest_number},
    )
    latest_personal_ids = {mark.field_id for mark in marks if mark.is_personal}

    rows = await session.scalars(
        select(TemplateVersion).where(
            TemplateVersion.template_id == template_id, TemplateVersion.version.in_(numbers)
        )
    )
    return {(template_id, row.version): parse_version(row, latest_personal_ids) for row in rows}


async def load_versions_as_of(
    session: AsyncSession, *, keys: Collection[VersionKey], latest_numbers: Mapping[UUID, int]
) -> dict[VersionKey, ParsedVersion]:
    """`latest_numbers` maps a template id to its latest version. Unknown keys are omitted."""
    versions = {}
    missing_numbers = defaultdict(list)
    for key in set(keys):
        template_id, number = key
        latest_number = latest_numbers.get(template_id, 0)
        if version := parsed_versions.get((key, latest_number)):
            versions[key] = version
        elif 1 <= number <= latest_number:
            missing_numbers[template_id].append(number)

    for template_id, numbers in missing_numbers.items():
        latest_number = latest_numbers[template_id]
        fetched_versions = await fetch_versions(
            session, template_id=template_id, numbers=numbers, latest_number=latest_number
        )
        for key, version in fetched_versions.items():
            versions[key] = parsed_versions[key, latest_number] = version
    return versions


async def load_versions(
    session: AsyncSession, *, keys: Collection[VersionKey]
) -> dict[VersionKey, ParsedVersion]:
    """Unknown keys are omitted. The caller checks that the templates are the principal's."""
    template_ids = list({template_id for template_id, _ in keys})
    rows = await SELECT_LATEST_NUMBERS.fetch_rows(session, ids=template_ids)
    latest_numbers = {row.id: row.version for row in rows}
    return await load_versions_as_of(session, keys=keys, latest_numbers=latest_numbers)
