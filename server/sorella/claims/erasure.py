from sqlalchemy import select

from sorella.claims.models import Claim, ClaimReply, Statement
from sorella.context import Context
from sorella.media.photos import expire_photos


def erase_claim_content(context: Context, user_id: str) -> list[str]:
    """Erase the text and photos of the member's claims and replies, and return the photo ids.

    After the commit, call `delete_photo_files` for each.
    """
    session = context.session
    statements: list[Statement] = [
        *session.scalars(select(Claim).where(Claim.buyer_id == user_id)),
        *session.scalars(select(ClaimReply).join(Claim).where(Claim.seller_id == user_id)),
    ]
    photo_ids = sorted({photo_id for statement in statements for photo_id in statement.photo_ids})
    for statement in statements:
        statement.text = None
        statement.photo_ids = []
    expire_photos(context, photo_ids)
    return photo_ids
