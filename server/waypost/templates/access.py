from collections.abc import Collection
from uuid import UUID

from waypost.users.rights import Principal


def is_in_allowed_groups(principal: Principal, allowed_group_ids: Collection[UUID]) -> bool:
    return not allowed_group_ids or not principal.group_ids.isdisjoint(allowed_group_ids)
