from lamella.core.schemas import ApiModel


class BlockStatus(ApiModel):
    is_blocked: bool
