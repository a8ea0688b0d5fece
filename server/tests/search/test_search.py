import pytest

from tests.builders import build_edit, build_field, create_submission
from waypost.places.models import Place
from waypost.search import matching
from waypost.users.models import User

FIELDS = [
    build_field("store", "text"),
    build_field("notes", "longText"),
    build_field("stock", "singleChoice", options=[{"id": "o1", "label": "Nearly empty"}]),
    build_field("meter", "number"),
    build_field("location", "location"),
    build_field("contact", "text", isPersonal=True),
    build_field("parts", "section", isRepeating=True),
    build_field("part", "text"),
]


@pytest.fixture
async def template(tenant):
    return await tenant.publish_template(FIELDS)


async def list_hits(client, query):
    return (await client.get("/search", params={"q": query})).raise_for_status().json()["items"]


def mark_matches(segments):
    return "".join(f"[{item['text']}]" if item["isMatch"] else item["text"] for item in segments)


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("CAFE", "The [Café] stand"),
        ("café", "The [cafe] stand"),
        ("cafe", "The [Cafe\u0301] stand"),
        ("lodz", "😀 [Łódź]"),
        ("strasse 5", "Haupt[straße] [5]"),
        ("ΟΔΟΣ", "[οδός]"),
        ("привет", "[Привет]"),
        ("東京", "新[東京]店"),
        ("broken chill", "[Chill]er is [broken]"),
        ("e", "The [e]nd"),
        ("12", "Lift L-[12] of 312"),
        ("l-12", "Lift [L-12]"),
        ("o\u2019brien", "[O'Brien]"),
        ("%", "50[%] off"),
        ("a_b", "[a_b]"),
        ('"top"', 'The ["top"] shelf'),
        ("\\", "a[\\]b"),
        ("👍", "Fine [👍]"),
    ],
)
async def test_finds_and_highlights_an_answer(tenant, template, query, expected):
    notes = expected.replace("[", "").replace("]", "")
    await create_submission(tenant.field_user, template, {"notes": notes})
    await create_submission(tenant.field_user, template, {"notes": "axb top 912"})

    [hit] = await list_hits(tenant.manager, query)

    [excerpt] = hit["excerpts"]
    assert (excerpt["label"], mark_matches(excerpt["segments"])) == ("Notes", expected)


@pytest.mark.parametrize(
    ("values", "query"),
    [
        ({"stock": "o1"}, "nearly"),
        ({"meter": 48213}, "48213"),
        ({"parts": [{"rowId": "r1", "values": {"part": "Door roller"}}]}, "roller"),
    ],
)
async def test_finds_option_labels_numbers_and_repeated_answers(tenant, template, values, query):
    write = await create_submission(tenant.field_user, template, values)

    assert [hit["id"] for hit in await list_hits(tenant.manager, query)] == [write["id"]]


async def test_highlights_a_place_in_the_title_without_an_excerpt(tenant, template):
    place = Place(org_id=tenant.org_id, name="Albion House", lat=51.45, lng=-2.59)
    async with tenant.session_factory.begin() as session:
        session.add(place)
    location = {"lat": 51.45, "lng": -2.59, "placeId": str(place.id), "placeName": place.name}
    await create_submission(tenant.field_user, template, {"location": location})

    [hit] = await list_hits(tenant.manager, "albion")

    assert (mark_matches(hit["titleSegments"]), hit["excerpts"]) == ("[Albion] House", [])


async def test_combines_an_answer_with_the_current_name_of_its_author(tenant, template):
    await create_submission(tenant.field_user, template, {"store": "Quayside"})
    await create_submission(tenant.field_user, template, {"store": "Hilltop"})
    await create_submission(tenant.manager, template, {"store": "Quayside"})
    await tenant.update_row(User, tenant.field_user.user_id, display_name="Søren Wójcik")

    [hit] = await list_hits(tenant.manager, "soren quay")

    assert mark_matches(hit["authorSegments"]) == "[Søren] Wójcik"


async def test_truncates_a_long_answer_around_its_match(tenant, template):
    notes = f"{'before ' * 100}leak{' after' * 100}"
    await create_submission(tenant.field_user, template, {"notes": notes})

    [hit] = await list_hits(tenant.manager, "leak")

    excerpt = mark_matches(hit["excerpts"][0]["segments"])
    assert excerpt.startswith(f"…{'before ' * 4}[leak] after")
    assert excerpt.endswith("…")


async def test_neither_finds_nor_quotes_a_personal_answer(tenant, template):
    await create_submission(tenant.field_user, template, {"contact": "Rita Demir", "notes": "Rita"})

    assert await list_hits(tenant.admin, "demir") == []
    assert "Demir" not in str(await list_hits(tenant.admin, "rita"))


async def test_finds_only_visible_submissions(tenant, other_tenant, template):
    own = await create_submission(tenant.field_user, template)
    await create_submission(tenant.manager, template)

    assert [hit["id"] for hit in await list_hits(tenant.field_user, "quay")] == [own["id"]]
    assert await list_hits(tenant.field_user, "becker") == []
    assert await list_hits(other_tenant.admin, "quay") == []


async def test_flags_a_deleted_submission_for_view_all_only(tenant, template):
    author = await tenant.add_user(rights=["fillForms", "deleteOwnSynced"])
    write = await create_submission(author, template)
    await author.delete(f"/submissions/{write['id']}")

    [hit] = await list_hits(tenant.manager, "quay")

    assert hit["deletedAt"] is not None
    assert await list_hits(author, "quay") == []


async def test_finds_an_edited_submission_by_its_current_answers(tenant, template):
    write = await create_submission(tenant.field_user, template)
    await tenant.field_user.post("/submissions", json=build_edit(write, {"store": "Hilltop"}))

    assert len(await list_hits(tenant.manager, "hilltop")) == 1
    assert await list_hits(tenant.manager, "quayside") == []


@pytest.mark.parametrize("recent_row_count", [1, 100])
async def test_pages_newest_first(tenant, template, monkeypatch, recent_row_count):
    monkeypatch.setattr(matching, "RECENT_ROW_COUNT", recent_row_count)
    ids = [(await create_submission(tenant.field_user, template))["id"] for _ in range(3)]
    params = {"q": "quay", "limit": 2}

    first = (await tenant.manager.get("/search", params=params)).json()
    params["cursor"] = first["nextCursor"]
    second = (await tenant.manager.get("/search", params=params)).json()

    assert [hit["id"] for hit in first["items"] + second["items"]] == ids[::-1]
    assert second["nextCursor"] is None


@pytest.mark.parametrize("query", ["", "  ", "\x00", "\u0301", "%", "_", "' OR 1=1 --", ".*"])
async def test_matches_nothing_for_an_empty_query_or_an_operator(tenant, template, query):
    await create_submission(tenant.field_user, template)

    assert await list_hits(tenant.manager, query) == []
