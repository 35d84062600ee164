from sqlalchemy import delete, update

from sorella.accounts.models import Block
from sorella.context import Context
from sorella.messaging.messages import erase_messages
from sorella.moderation.models import Report


def erase_member_content(context: Context, user_id: str) -> None:
    """Erase the member's messages and blocks, and the text of reports by or about her."""
    erase_messages(context, user_id)
    for report_column in (Report.reporter_id, Report.reported_user_id):
        context.session.execute(update(Report).where(report_column == user_id).values(details=""))
    for block_column in (Block.blocker_id, Block.blocked_id):
        context.session.execute(delete(Block).where(block_column == user_id))
