from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.paging import CREATION_CURSOR, Page, decode_cursor
from waypost.forms.layout import FormLayout
from waypost.search.highlights import build_excerpts, build_segments, find_matching_terms
from waypost.search.matching import build_match_alternatives, find_matching_ids
from waypost.search.schemas import SearchHit, SearchQuery
from waypost.search.terms import Term, parse_terms
from waypost.submissions.filters import build_conditions
from waypost.submissions.reading import (
    Paging,
    creation_order,
    force_custom_plans,
    list_by_creation,
)
from waypost.submissions.schemas import SubmissionRead
from waypost.submissions.visibility import submissions
from waypost.templates.version_cache import load_versions
from waypost.users.rights import Principal


def build_hit(submission: SubmissionRead, layout: FormLayout, terms: Sequence[Term]) -> SearchHit:
    heading_terms = find_matching_terms(f"{submission.title} {submission.author_name}", terms)
    answer_terms = [term for term in terms if term not in heading_terms]
    highlights = {
        "title_segments": build_segments(submission.title, terms),
        "author_segments": build_segments(submission.author_name, terms),
        "excerpts": build_excerpts(layout.iterate_answers(submission.values), answer_terms),
    }
    return SearchHit.model_validate(dict(submission) | highlights)


async def search_submissions(
    session: AsyncSession, *, principal: Principal, query: SearchQuery
) -> Page[SearchHit]:
    terms = parse_terms(query.q)
    if not terms:
        return Page(items=[])

    conditions = build_conditions(principal, query)
    if query.cursor:
        conditions.append(creation_order < decode_cursor(query.cursor, CREATION_CURSOR))

    await force_custom_plans(session)
    alternatives = await build_match_alternatives(session, org_id=principal.org_id, terms=terms)
    ids = await find_matching_ids(
        session, conditions=conditions, alternatives=alternatives, limit=query.limit + 1
    )
    page = await list_by_creation(
        session,
        principal=principal,
        conditions=[submissions.c.id.in_(ids)],
        paging=Paging(limit=query.limit),
    )

    keys = [(item.template_id, item.template_version) for item in page.items]
    versions = await load_versions(session, keys=keys)
    hits = [
        build_hit(item, versions[key].layout, terms)
        for item, key in zip(page.items, keys, strict=True)
    ]
    return Page(items=hits, next_cursor=page.next_cursor)
