from waypost.core.schemas import ApiModel, Name
from waypost.users.schemas import PhoneNumber


class ProfileUpdate(ApiModel):
    """An omitted attribute is unchanged. An empty `phone` removes the number."""

    display_name: Name | None = None
    phone: PhoneNumber | None = None
