"""Creating, listing and removing blocks. `sorella.accounts.blocks` reads them."""

from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert

from sorella.accounts.models import Block, User
from sorella.context import Context
from sorella.core.pagination import PageQuery, RowPage, fetch_page
from sorella.moderation.schemas import BlockResponse, SubjectRequest
from sorella.moderation.subjects import resolve_subject
from sorella.shops.models import Shop


def create_block(context: Context, blocker: User, request: SubjectRequest) -> Block:
    """Block the member behind `request`, or return the existing block."""
    subject = resolve_subject(context, blocker, request)
    key = {"blocker_id": blocker.id, "blocked_id": subject.member.id}
    is_seller = subject.member.id == subject.listing.shop.owner_id
    context.session.execute(
        insert(Block)
        .values(**key, is_known_as_shop=is_seller, created_at=context.get_time())
        .on_duplicate_key_update(key)
    )
    return context.session.get_one(Block, key)


def list_blocks(context: Context, blocker: User, query: PageQuery) -> RowPage[Block]:
    statement = select(Block).where(Block.blocker_id == blocker.id)
    return fetch_page(context.session, statement, query, [Block.created_at, Block.id])


def delete_block(context: Context, blocker: User, block_id: str) -> None:
    context.session.execute(delete(Block).filter_by(id=block_id, blocker_id=blocker.id))


def serialize_blocks(context: Context, blocks: Sequence[Block]) -> list[BlockResponse]:
    """Name each member as the blocker saw her, so a block never links a shop to a first name."""
    rows = context.session.execute(
        select(User, Shop.name)
        .outerjoin(Shop, Shop.owner_id == User.id)
        .where(User.id.in_([block.blocked_id for block in blocks]))
    )
    names = {user.id: (user.public_name, shop_name) for user, shop_name in rows}
    responses = []
    for block in blocks:
        first_name, shop_name = names[block.blocked_id]
        name = shop_name if block.is_known_as_shop else first_name
        responses.append(BlockResponse(id=block.id, name=name, created_at=block.created_at))
    return responses
