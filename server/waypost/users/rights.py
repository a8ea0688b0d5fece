"""Rights, the default groups, and the principal that holds rights during a request."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from waypost.core.errors import ApiError


class Right(StrEnum):
    FILL_FORMS = "fillForms"
    EDIT_OWN_SYNCED = "editOwnSynced"
    DELETE_OWN_SYNCED = "deleteOwnSynced"
    VIEW_ALL = "viewAll"
    VIEW_PERSONAL_DATA = "viewPersonalData"
    PLAN_TASKS = "planTasks"
    VIEW_DASHBOARDS = "viewDashboards"
    RUN_REPORTS = "runReports"
    BUILD_FORMS = "buildForms"
    MANAGE_BRANDING = "manageBranding"
    MANAGE_GROUPS = "manageGroups"
    MANAGE_API = "manageApi"
    ERASE_PERSONAL_DATA = "erasePersonalData"


FIELD_USER_RIGHTS = [Right.FILL_FORMS, Right.EDIT_OWN_SYNCED]
MANAGER_RIGHTS = [
    *FIELD_USER_RIGHTS,
    Right.DELETE_OWN_SYNCED,
    Right.VIEW_ALL,
    Right.VIEW_PERSONAL_DATA,
    Right.PLAN_TASKS,
    Right.VIEW_DASHBOARDS,
    Right.RUN_REPORTS,
]
DEFAULT_GROUP_RIGHTS = {
    "Field users": FIELD_USER_RIGHTS,
    "Managers": MANAGER_RIGHTS,
    "Admins": list(Right),
}


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    org_id: UUID
    group_ids: frozenset[UUID]
    rights: frozenset[Right]
    time_zone: str
    is_api_key: bool = False

    def require_right(self, right: Right) -> None:
        if right not in self.rights:
            raise ApiError(403, "missing_right", f"user_id={self.user_id} lacks right={right}")

    def require_rights(self, rights: Iterable[str]) -> None:
        for right in rights:
            self.require_right(Right(right))

    def require_user_session(self) -> None:
        if self.is_api_key:
            message = f"api_key_id={self.user_id} cannot perform an operation reserved for users"
            raise ApiError(403, "user_session_required", message)
