from typing import Annotated

from fastapi import Depends

from waypost.auth.dependencies import require_right
from waypost.users.rights import Principal, Right

ReportRunner = Annotated[Principal, Depends(require_right(Right.RUN_REPORTS))]
