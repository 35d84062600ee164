from sorella.core.pagination import Page
from sorella.core.schemas import ApiModel
from sorella.orders.erasure import OrderBlockerType


class DeletionBlocker(ApiModel):
    type: OrderBlockerType
    order_id: str | None
    title: str
    thumbnail_url: str | None


class DeletionBlockerPage(Page[DeletionBlocker]):
    pass
