from sorella.claims.queue import count_open_claims
from sorella.context import Context
from sorella.moderation.reports import count_open_reports
from sorella.moderation.schemas import StaffQueueCounts
from sorella.orders.alerts import count_open_alerts
from sorella.orders.managed_shops import count_waiting_orders_by_shop
from sorella.shops.counts import count_management_requests
from sorella.verification.review import count_pending_requests


def count_queues(context: Context) -> StaffQueueCounts:
    waiting_order_count = sum(count_waiting_orders_by_shop(context).values())
    return StaffQueueCounts(
        verifications=count_pending_requests(context.session),
        claims=count_open_claims(context.session),
        managed_shops=count_management_requests(context.session) + waiting_order_count,
        reports=count_open_reports(context),
        order_alerts=count_open_alerts(context),
    )
