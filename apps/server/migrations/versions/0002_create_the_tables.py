"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("email <> ''", name=op.f("ck_users_email_not_empty")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_deleted_at"), "users", ["deleted_at"], unique=False)
    op.create_table(
        "media_files",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_files_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_media_files")),
    )
    op.create_index(op.f("ix_media_files_owner_id"), "media_files", ["owner_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "slugs",
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("visit_count", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("blocked_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("slug ~ '^[a-z0-9-]{3,40}$'", name=op.f("ck_slugs_slug_format")),
        sa.CheckConstraint("target_type IN ('link', 'page')", name=op.f("ck_slugs_target_type")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_slugs_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("target_id", name=op.f("pk_slugs")),
        sa.UniqueConstraint("slug", name=op.f("uq_slugs_slug")),
    )
    op.create_index(
        op.f("ix_slugs_owner_id_target_type_visit_count_target_id"),
        "slugs",
        ["owner_id", "target_type", "visit_count", "target_id"],
        unique=False,
    )
    op.create_table(
        "social_identities",
        sa.Column("provider", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_social_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_social_identities")),
    )
    op.create_index(
        op.f("ix_social_identities_user_id"), "social_identities", ["user_id"], unique=False
    )
    op.create_table(
        "links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("destination_url", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("click_limit", sa.Integer(), nullable=True),
        sa.Column("fallback_url", sa.Text(), nullable=True),
        sa.Column("forward_query", sa.Boolean(), nullable=False),
        sa.Column("rotation", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("imported_click_count", sa.BigInteger(), nullable=False),
        sa.Column("destination_failure_count", sa.Integer(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(' ' || slug || ' ' || coalesce(title, '') || ' ' || destination_url)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("sensitive", sa.Boolean(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("click_limit >= 1", name=op.f("ck_links_click_limit_positive")),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_links_start_before_end")),
        sa.ForeignKeyConstraint(
            ["id"], ["slugs.target_id"], name=op.f("fk_links_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_links")),
    )
    op.create_index(
        op.f("ix_links_owner_id_created_at_id"),
        "links",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_links_owner_id_slug_id"), "links", ["owner_id", "slug", "id"], unique=False
    )
    op.create_index(
        "ix_links_restricted",
        "links",
        ["owner_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text(
            "(start_at IS NOT NULL OR end_at IS NOT NULL OR click_limit IS NOT NULL OR NOT enabled)"
        ),
    )
    op.create_index(
        op.f("ix_links_search_text"),
        "links",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_links_tags"), "links", ["tags"], unique=False, postgresql_using="gin")
    op.create_table(
        "pages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("theme", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("avatar_path", sa.Text(), nullable=True),
        sa.Column("seo_title", sa.Text(), nullable=True),
        sa.Column("seo_description", sa.Text(), nullable=True),
        sa.Column("seo_image_path", sa.Text(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("sensitive", sa.Boolean(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["avatar_path"],
            ["media_files.path"],
            name=op.f("fk_pages_avatar_path"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["id"], ["slugs.target_id"], name=op.f("fk_pages_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["seo_image_path"],
            ["media_files.path"],
            name=op.f("fk_pages_seo_image_path"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pages")),
    )
    op.create_index(op.f("ix_pages_avatar_path"), "pages", ["avatar_path"], unique=False)
    op.create_index(
        op.f("ix_pages_owner_id_created_at_id"),
        "pages",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_pages_seo_image_path"), "pages", ["seo_image_path"], unique=False)
    op.create_table(
        "rollup_cursors",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column(
            "rolled_up_until",
            sa.DateTime(timezone=True),
            server_default=sa.text("'1970-01-01 00:00+00'"),
            nullable=False,
        ),
        sa.Column("pending_count", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "scope_id = coalesce(target_id, owner_id)", name=op.f("ck_rollup_cursors_scope")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_rollup_cursors_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["target_id"],
            ["slugs.target_id"],
            name=op.f("fk_rollup_cursors_target_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("scope_id", name=op.f("pk_rollup_cursors")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_rollup_cursors_owner_id")),
        sa.UniqueConstraint("target_id", name=op.f("uq_rollup_cursors_target_id")),
    )
    op.create_table(
        "tap_totals",
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("block_id", sa.Uuid(), nullable=False),
        sa.Column("destination_url", sa.Text(), nullable=False),
        sa.Column("tap_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["target_id"],
            ["slugs.target_id"],
            name=op.f("fk_tap_totals_target_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "target_id", "block_id", "destination_url", name=op.f("pk_tap_totals")
        ),
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("os", sa.Text(), nullable=True),
        sa.Column("browser", sa.Text(), nullable=True),
        sa.Column("device", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=True),
        sa.Column("referrer_host", sa.Text(), nullable=True),
        sa.Column("destination_url", sa.Text(), nullable=True),
        sa.Column("is_qr_scan", sa.Boolean(), nullable=False),
        sa.Column("block_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["target_id"], ["slugs.target_id"], name=op.f("fk_visits_target_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_visits")),
    )
    op.create_index(op.f("ix_visits_owner_id_at"), "visits", ["owner_id", "at"], unique=False)
    op.create_index(op.f("ix_visits_target_id_at"), "visits", ["target_id", "at"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("page_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "heading",
                "text",
                "link_button",
                "image",
                "social_icons",
                "divider",
                "video_embed",
                "contact",
                name="type",
                native_enum=False,
                create_constraint=True,
            ),
            nullable=False,
        ),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("image_path", sa.Text(), nullable=True),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["image_path"],
            ["media_files.path"],
            name=op.f("fk_blocks_image_path"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["page_id"], ["pages.id"], name=op.f("fk_blocks_page_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("page_id", "id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_image_path"), "blocks", ["image_path"], unique=False)
    op.create_table(
        "dimension_totals",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("dimension", sa.Text(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("value", sa.Text(collation="C"), nullable=False),
        sa.Column("visit_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["rollup_cursors.scope_id"],
            name=op.f("fk_dimension_totals_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "scope_id", "dimension", "day", "value", name=op.f("pk_dimension_totals")
        ),
    )
    op.create_table(
        "qr_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("template", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("fg", sa.Text(), nullable=False),
        sa.Column("fg2", sa.Text(), nullable=True),
        sa.Column("gradient_angle", sa.Integer(), nullable=True),
        sa.Column("bg", sa.Text(), nullable=False),
        sa.Column("logo_path", sa.Text(), nullable=True),
        sa.Column("ecc", sa.Text(), nullable=False),
        sa.Column("frame", sa.Text(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=True),
        sa.Column("is_trackable", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("ecc IN ('L', 'M', 'Q', 'H')", name=op.f("ck_qr_codes_ecc")),
        sa.CheckConstraint(
            "frame IN ('none', 'outline', 'footer', 'header')", name=op.f("ck_qr_codes_frame")
        ),
        sa.CheckConstraint(
            "link_id IS NULL OR template = 'url'",
            name=op.f("ck_qr_codes_link_requires_url_template"),
        ),
        sa.CheckConstraint(
            "logo_path IS NULL OR ecc = 'H'", name=op.f("ck_qr_codes_logo_requires_ecc_h")
        ),
        sa.ForeignKeyConstraint(
            ["link_id"], ["links.id"], name=op.f("fk_qr_codes_link_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["logo_path"],
            ["media_files.path"],
            name=op.f("fk_qr_codes_logo_path"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_qr_codes_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_qr_codes")),
    )
    op.create_index(op.f("ix_qr_codes_link_id"), "qr_codes", ["link_id"], unique=False)
    op.create_index(op.f("ix_qr_codes_logo_path"), "qr_codes", ["logo_path"], unique=False)
    op.create_index(
        op.f("ix_qr_codes_owner_id_created_at_id"),
        "qr_codes",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "quarter_hour_totals",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("visit_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scope_id"],
            ["rollup_cursors.scope_id"],
            name=op.f("fk_quarter_hour_totals_scope_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("scope_id", "start_at", name=op.f("pk_quarter_hour_totals")),
    )
    op.create_table(
        "target_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "kind IN ('country', 'device', 'language', 'os')", name=op.f("ck_target_rules_kind")
        ),
        sa.ForeignKeyConstraint(
            ["link_id"], ["links.id"], name=op.f("fk_target_rules_link_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_target_rules")),
    )
    op.create_index(op.f("ix_target_rules_link_id"), "target_rules", ["link_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_target_rules_link_id"), table_name="target_rules")
    op.drop_table("target_rules")
    op.drop_table("quarter_hour_totals")
    op.drop_index(op.f("ix_qr_codes_owner_id_created_at_id"), table_name="qr_codes")
    op.drop_index(op.f("ix_qr_codes_logo_path"), table_name="qr_codes")
    op.drop_index(op.f("ix_qr_codes_link_id"), table_name="qr_codes")
    op.drop_table("qr_codes")
    op.drop_table("dimension_totals")
    op.drop_index(op.f("ix_blocks_image_path"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_visits_target_id_at"), table_name="visits")
    op.drop_index(op.f("ix_visits_owner_id_at"), table_name="visits")
    op.drop_table("visits")
    op.drop_table("tap_totals")
    op.drop_table("rollup_cursors")
    op.drop_index(op.f("ix_pages_seo_image_path"), table_name="pages")
    op.drop_index(op.f("ix_pages_owner_id_created_at_id"), table_name="pages")
    op.drop_index(op.f("ix_pages_avatar_path"), table_name="pages")
    op.drop_table("pages")
    op.drop_index(op.f("ix_links_tags"), table_name="links", postgresql_using="gin")
    op.drop_index(
        op.f("ix_links_search_text"),
        table_name="links",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_links_restricted",
        table_name="links",
        postgresql_where=sa.text(
            "(start_at IS NOT NULL OR end_at IS NOT NULL OR click_limit IS NOT NULL OR NOT enabled)"
        ),
    )
    op.drop_index(op.f("ix_links_owner_id_slug_id"), table_name="links")
    op.drop_index(op.f("ix_links_owner_id_created_at_id"), table_name="links")
    op.drop_table("links")
    op.drop_index(op.f("ix_social_identities_user_id"), table_name="social_identities")
    op.drop_table("social_identities")
    op.drop_index(op.f("ix_slugs_owner_id_target_type_visit_count_target_id"), table_name="slugs")
    op.drop_table("slugs")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_media_files_owner_id"), table_name="media_files")
    op.drop_table("media_files")
    op.drop_index(op.f("ix_users_deleted_at"), table_name="users")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
