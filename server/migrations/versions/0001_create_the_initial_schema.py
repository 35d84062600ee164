"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "listing_sort_keys",
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("pk_listing_sort_keys")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.String(length=64), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "search_tokens",
        sa.Column("token", sa.String(length=100), nullable=False),
        sa.Column("sort_key", sa.BigInteger(), nullable=False),
        sa.Column("words", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "fashion",
                "clothes",
                "accessories",
                "beauty",
                "lifestyle",
                "handmade",
                "kids",
                "books",
                "food",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "condition",
            sa.Enum("new", "preloved", name="condition", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("price_minor", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("token", "sort_key", name=op.f("pk_search_tokens")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_search_tokens_sort_key"), "search_tokens", ["sort_key"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("phone_hash", sa.String(length=64), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_sign_in_codes")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("auth_subject", sa.String(length=20), nullable=True),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("display_name", sa.String(length=80), nullable=True),
        sa.Column("phone", sa.String(length=20), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("member", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "verification",
            sa.Enum(
                "none",
                "pending",
                "approved",
                "rejected",
                name="verificationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.String(length=500), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("label", sa.String(length=40), nullable=False),
        sa.Column("line1", sa.String(length=200), nullable=False),
        sa.Column("city", sa.String(length=80), nullable=False),
        sa.Column("postcode", sa.String(length=20), nullable=False),
        sa.Column("phone", sa.String(length=20), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_addresses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("actor_id", sa.String(length=36), nullable=True),
        sa.Column("action", sa.String(length=64), nullable=False),
        sa.Column("subject_id", sa.String(length=36), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("blocker_id", sa.String(length=36), nullable=False),
        sa.Column("blocked_id", sa.String(length=36), nullable=False),
        sa.Column("is_known_as_shop", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
        sa.UniqueConstraint("id", name=op.f("uq_blocks_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "payment_attempts",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column(
            "operation_type",
            sa.Enum(
                "charge",
                "cancellation_refund",
                "claim_refund",
                "payout",
                name="operationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.String(length=64), nullable=False),
        sa.Column("subject_id", sa.String(length=36), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                "unknown",
                name="attemptstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.String(length=500), nullable=True),
        sa.Column("reference", sa.String(length=255), nullable=True),
        sa.Column("actor_id", sa.String(length=36), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("settled_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reconcile_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_payment_attempts_actor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_attempts")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_payment_attempts_idempotency_key"),
        "payment_attempts",
        ["idempotency_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payment_attempts_operation_type_reconcile_at"),
        "payment_attempts",
        ["operation_type", "reconcile_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payment_attempts_subject_id"), "payment_attempts", ["subject_id"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("uploader_id", sa.String(length=36), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "listing",
                "claim",
                "verification",
                name="photopurpose",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_photos_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_photos_expires_at"), "photos", ["expires_at"], unique=False)
    op.create_table(
        "queued_mail",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_queued_mail_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mail")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_queued_mail_next_attempt_at"), "queued_mail", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "session_tokens",
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("last_used_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_session_tokens_user_id")),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_session_tokens")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_session_tokens_last_used_at"), "session_tokens", ["last_used_at"], unique=False
    )
    op.create_table(
        "shops",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("owner_id", sa.String(length=36), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column(
            "managed_status",
            sa.Enum(
                "none", "requested", "active", name="managedstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("managed_requested_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("payout_account_ref", sa.String(length=255), nullable=True),
        sa.Column("payout_account_last_four", sa.String(length=4), nullable=True),
        sa.Column("sale_count", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_shops_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shops")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_shops_owner_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_shops_managed_status_managed_requested_at"),
        "shops",
        ["managed_status", "managed_requested_at"],
        unique=False,
    )
    op.create_table(
        "tab_visits",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column(
            "tab",
            sa.Enum("orders", "profile", name="badgetab", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("visited_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_tab_visits_user_id")),
        sa.PrimaryKeyConstraint("user_id", "tab", name=op.f("pk_tab_visits")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "verification_requests",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("selfie_photo_id", sa.String(length=36), nullable=True),
        sa.Column("id_photo_id", sa.String(length=36), nullable=True),
        sa.Column("declared_woman", sa.Boolean(), nullable=False),
        sa.Column("previous_reject_reason", sa.String(length=500), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="verificationrequeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.String(length=36), nullable=True),
        sa.Column("reviewed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["users.id"], name=op.f("fk_verification_requests_reviewer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_verification_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_requests")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_verification_requests_status_created_at"),
        "verification_requests",
        ["status", "created_at"],
        unique=False,
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("shop_id", sa.String(length=36), nullable=False),
        sa.Column("sort_key", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "fashion",
                "clothes",
                "accessories",
                "beauty",
                "lifestyle",
                "handmade",
                "kids",
                "books",
                "food",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "condition",
            sa.Enum("new", "preloved", name="condition", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column("proposed_price_minor", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("reserved_quantity", sa.Integer(), nullable=False),
        sa.Column("size", sa.String(length=20), nullable=True),
        sa.Column("description", sa.String(length=2000), nullable=False),
        sa.Column("photo_ids", sa.JSON(), nullable=False),
        sa.Column("pickup_address_id", sa.String(length=36), nullable=True),
        sa.Column("city", sa.String(length=80), nullable=False),
        sa.Column("prep_date", sa.Date(), nullable=True),
        sa.Column("prep_date_ends_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "active",
                "paused",
                "sold_out",
                "removed",
                name="listingstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("takedown_reason", sa.String(length=500), nullable=True),
        sa.Column("idempotency_key", sa.String(length=100), nullable=True),
        sa.Column("index_digest", sa.String(length=64), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint(
            "reserved_quantity >= 0 AND quantity >= reserved_quantity",
            name=op.f("ck_listings_stock"),
        ),
        sa.ForeignKeyConstraint(
            ["pickup_address_id"], ["addresses.id"], name=op.f("fk_listings_pickup_address_id")
        ),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_listings_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
        sa.UniqueConstraint(
            "shop_id", "idempotency_key", name=op.f("uq_listings_shop_id_idempotency_key")
        ),
        sa.UniqueConstraint("sort_key", name=op.f("uq_listings_sort_key")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_listings_shop_id_proposed_price_minor"),
        "listings",
        ["shop_id", "proposed_price_minor"],
        unique=False,
    )
    op.create_index(
        op.f("ix_listings_shop_id_state_sort_key"),
        "listings",
        ["shop_id", "state", "sort_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_listings_state_prep_date_ends_at"),
        "listings",
        ["state", "prep_date_ends_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_listings_state_sort_key"), "listings", ["state", "sort_key"], unique=False
    )
    op.create_table(
        "photo_references",
        sa.Column("referrer_id", sa.String(length=36), nullable=False),
        sa.Column("photo_id", sa.String(length=36), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"],
            ["photos.id"],
            name=op.f("fk_photo_references_photo_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("referrer_id", "photo_id", name=op.f("pk_photo_references")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("reference_code", sa.String(length=7), nullable=False),
        sa.Column("idempotency_key", sa.String(length=100), nullable=True),
        sa.Column("listing_id", sa.String(length=36), nullable=False),
        sa.Column("shop_id", sa.String(length=36), nullable=False),
        sa.Column("buyer_id", sa.String(length=36), nullable=False),
        sa.Column("seller_id", sa.String(length=36), nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("description", sa.String(length=2000), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "fashion",
                "clothes",
                "accessories",
                "beauty",
                "lifestyle",
                "handmade",
                "kids",
                "books",
                "food",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "condition",
            sa.Enum("new", "preloved", name="condition", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("size", sa.String(length=20), nullable=True),
        sa.Column("photo_ids", sa.JSON(), nullable=False),
        sa.Column("delivery_address_id", sa.String(length=36), nullable=False),
        sa.Column("delivery_address", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("pickup_address", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("item_minor", sa.BigInteger(), nullable=False),
        sa.Column("shipping_minor", sa.BigInteger(), nullable=False),
        sa.Column("fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending_payment",
                "paid",
                "accepted",
                "picked_up",
                "delivered",
                "completed",
                "cancelled",
                "refunded",
                "disputed",
                name="orderstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "buyer_section",
            sa.Enum(
                "needs_you",
                "in_progress",
                "finished",
                name="ordersection",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "seller_section",
            sa.Enum(
                "needs_you",
                "in_progress",
                "finished",
                name="ordersection",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("deadline_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "payment_expired",
                "declined",
                "acceptance_expired",
                "delivery_failed",
                name="cancellationreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("has_stock_reservation", sa.Boolean(), nullable=False),
        sa.Column("payment_ref", sa.String(length=255), nullable=True),
        sa.Column("payment_method_label", sa.String(length=255), nullable=True),
        sa.Column("refund_due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("tracking_no", sa.String(length=255), nullable=True),
        sa.Column("pickup_starts_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("pickup_ends_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("courier_call_due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("claim_id", sa.String(length=36), nullable=True),
        sa.Column("has_seller_replied", sa.Boolean(), nullable=False),
        sa.Column(
            "alert_type",
            sa.Enum(
                "booking_failed",
                "not_collected",
                "not_delivered",
                "charge_unconfirmed",
                "refund_failed",
                "refund_unconfirmed",
                "payout_failed",
                "payout_unconfirmed",
                name="orderalerttype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("alert_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("paid_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("delivered_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("refunded_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_orders_buyer_id")),
        sa.ForeignKeyConstraint(["listing_id"], ["listings.id"], name=op.f("fk_orders_listing_id")),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_orders_seller_id")),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_orders_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "buyer_id", "idempotency_key", name=op.f("uq_orders_buyer_id_idempotency_key")
        ),
        sa.UniqueConstraint("reference_code", name=op.f("uq_orders_reference_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_orders_alert_at"), "orders", ["alert_at"], unique=False)
    op.create_index(
        op.f("ix_orders_buyer_id_buyer_section_created_at"),
        "orders",
        ["buyer_id", "buyer_section", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_buyer_id_updated_at"), "orders", ["buyer_id", "updated_at"], unique=False
    )
    op.create_index(
        op.f("ix_orders_courier_call_due_at"), "orders", ["courier_call_due_at"], unique=False
    )
    op.create_index(op.f("ix_orders_deadline_at"), "orders", ["deadline_at"], unique=False)
    op.create_index(
        op.f("ix_orders_listing_id_state"), "orders", ["listing_id", "state"], unique=False
    )
    op.create_index(op.f("ix_orders_refund_due_at"), "orders", ["refund_due_at"], unique=False)
    op.create_index(
        op.f("ix_orders_seller_id_seller_section_created_at"),
        "orders",
        ["seller_id", "seller_section", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_seller_id_state"), "orders", ["seller_id", "state"], unique=False
    )
    op.create_index(
        op.f("ix_orders_seller_id_updated_at"), "orders", ["seller_id", "updated_at"], unique=False
    )
    op.create_table(
        "saved_listings",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("listing_id", sa.String(length=36), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_saved_listings_listing_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_listings_user_id")),
        sa.PrimaryKeyConstraint("user_id", "listing_id", name=op.f("pk_saved_listings")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_saved_listings_user_id_created_at"),
        "saved_listings",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("listing_id", sa.String(length=36), nullable=False),
        sa.Column("buyer_id", sa.String(length=36), nullable=False),
        sa.Column("seller_id", sa.String(length=36), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_threads_buyer_id")),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_threads_listing_id")
        ),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_threads_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("listing_id", "buyer_id", name=op.f("uq_threads_listing_id_buyer_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "claims",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("order_id", sa.String(length=36), nullable=False),
        sa.Column("buyer_id", sa.String(length=36), nullable=False),
        sa.Column("seller_id", sa.String(length=36), nullable=False),
        sa.Column("idempotency_key", sa.String(length=100), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "misrepresented",
                "damaged",
                "defective",
                name="claimreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open", "refunded", "rejected", name="claimstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.String(length=500), nullable=True),
        sa.Column("decided_by", sa.String(length=36), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("text", sa.String(length=1000), nullable=True),
        sa.Column("photo_ids", sa.JSON(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint(
            "(status = 'open') = (decided_at IS NULL)", name=op.f("ck_claims_decided_at")
        ),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_claims_buyer_id")),
        sa.ForeignKeyConstraint(["decided_by"], ["users.id"], name=op.f("fk_claims_decided_by")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_claims_order_id")),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_claims_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claims")),
        sa.UniqueConstraint("order_id", name=op.f("uq_claims_order_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_claims_buyer_id_status"), "claims", ["buyer_id", "status"], unique=False
    )
    op.create_index(op.f("ix_claims_decided_at"), "claims", ["decided_at"], unique=False)
    op.create_index(
        op.f("ix_claims_seller_id_status"), "claims", ["seller_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_claims_status_created_at"), "claims", ["status", "created_at"], unique=False
    )
    op.create_table(
        "courier_events",
        sa.Column("order_id", sa.String(length=36), nullable=False),
        sa.Column(
            "event_type",
            sa.Enum(
                "picked_up", "delivered", name="couriereventtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_courier_events_order_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "event_type", name=op.f("pk_courier_events")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "inbox_entries",
        sa.Column("thread_id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("last_message_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_inbox_entries_thread_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_inbox_entries_user_id")),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_inbox_entries")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_inbox_entries_user_id_last_message_at_thread_id"),
        "inbox_entries",
        ["user_id", "last_message_at", "thread_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inbox_entries_user_id_unread_count"),
        "inbox_entries",
        ["user_id", "unread_count"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("thread_id", sa.String(length=36), nullable=False),
        sa.Column("sender_id", sa.String(length=36), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("body", sa.String(length=1000), nullable=True),
        sa.Column("idempotency_key", sa.String(length=100), nullable=True),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "sender_id",
            "thread_id",
            "idempotency_key",
            name=op.f("uq_messages_sender_id_thread_id_idempotency_key"),
        ),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "order_timeline_entries",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("order_id", sa.String(length=36), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending_payment",
                "paid",
                "accepted",
                "picked_up",
                "delivered",
                "completed",
                "cancelled",
                "refunded",
                "disputed",
                name="orderstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_timeline_entries_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_timeline_entries")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "payouts",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("order_id", sa.String(length=36), nullable=False),
        sa.Column("seller_id", sa.String(length=36), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled", "sent", "failed", name="payoutstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("failure_reason", sa.String(length=500), nullable=True),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_payouts_order_id")),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_payouts_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
        sa.UniqueConstraint("order_id", name=op.f("uq_payouts_order_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_payouts_next_attempt_at"), "payouts", ["next_attempt_at"], unique=False
    )
    op.create_index(
        op.f("ix_payouts_seller_id_sent_at"), "payouts", ["seller_id", "sent_at"], unique=False
    )
    op.create_index(
        op.f("ix_payouts_seller_id_status_due_at_amount_minor"),
        "payouts",
        ["seller_id", "status", "due_at", "amount_minor"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("reporter_id", sa.String(length=36), nullable=False),
        sa.Column("reported_user_id", sa.String(length=36), nullable=False),
        sa.Column("listing_id", sa.String(length=36), nullable=False),
        sa.Column("thread_id", sa.String(length=36), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "prohibited",
                "counterfeit",
                "scam",
                "harassment",
                "inappropriate",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.String(length=500), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "dismissed",
                "taken_down",
                "revoked",
                name="reportstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("decided_by", sa.String(length=36), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["decided_by"], ["users.id"], name=op.f("fk_reports_decided_by")),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_reports_listing_id")
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_reports_thread_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_reports_listing_id_status"), "reports", ["listing_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_reports_status_created_at"), "reports", ["status", "created_at"], unique=False
    )
    op.create_table(
        "claim_replies",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("claim_id", sa.String(length=36), nullable=False),
        sa.Column("text", sa.String(length=1000), nullable=True),
        sa.Column("photo_ids", sa.JSON(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["claim_id"], ["claims.id"], name=op.f("fk_claim_replies_claim_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claim_replies")),
        sa.UniqueConstraint("claim_id", name=op.f("uq_claim_replies_claim_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
