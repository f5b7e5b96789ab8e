"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

from lamella.core import database

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "city",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.String(length=99), nullable=False),
        sa.Column("region", sa.String(length=99), nullable=True),
        sa.Column("country", sa.String(length=99), nullable=False),
        sa.Column("qualifier_text", sa.String(length=255, collation="utf8mb4_bin"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        info={"is_reference_data": True},
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_city_lat_lng"), "city", ["lat", "lng"], unique=False)
    op.create_table(
        "city_name",
        sa.Column("search_name", sa.String(length=99, collation="utf8mb4_bin"), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column("initial", sa.String(length=1, collation="utf8mb4_bin"), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("search_name", "city_id"),
        info={"is_reference_data": True},
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_city_name_initial_score"), "city_name", ["initial", "score"], unique=False)
    op.create_table(
        "moderation_case",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "review",
                "listing",
                "message",
                "user",
                name="reporttargettype",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column("target_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "hidden", "dismissed", name="casestatus", native_enum=False, length=24),
            nullable=False,
        ),
        sa.Column("status_changed_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("target_type", "target_id", name=op.f("uq_moderation_case_target_type_target_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index("ix_moderation_case_queue", "moderation_case", ["status", "status_changed_at", "id"], unique=False)
    op.create_table(
        "one_time_code",
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("wrong_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("email"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_one_time_code_expires_at"), "one_time_code", ["expires_at"], unique=False)
    op.create_table(
        "user",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.String(length=255), nullable=True),
        sa.Column("is_editor", sa.Boolean(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.Column("display_name", sa.String(length=80), nullable=False),
        sa.Column("avatar", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("city", sa.String(length=200), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("is_breeder", sa.Boolean(), nullable=False),
        sa.Column("slug", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column("shop_name", sa.String(length=80), nullable=True),
        sa.Column("cover", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("offers_pickup", sa.Boolean(), nullable=False),
        sa.Column("offers_shipping", sa.Boolean(), nullable=False),
        sa.Column("story", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("policy", sa.Text(), nullable=True),
        sa.Column("links", sa.JSON(), nullable=False),
        sa.Column(
            "granted_tier", sa.Enum("free", "plus", "pro", name="tier", native_enum=False, length=24), nullable=False
        ),
        sa.Column("tier_expires_at", database.UtcDateTime(fsp=6), nullable=True),
        sa.Column("record_revision", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_user_email")),
        sa.UniqueConstraint("slug", name=op.f("uq_user_slug")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index("ix_user_location", "user", ["is_breeder", "hidden", "lat", "lng"], unique=False)
    op.create_table(
        "animal",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("owner_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("species", sa.String(length=80), nullable=False),
        sa.Column("morphs", sa.JSON(), nullable=False),
        sa.Column(
            "sex", sa.Enum("male", "female", "unsexed", name="sex", native_enum=False, length=24), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("active", "sold", "deceased", name="animalstatus", native_enum=False, length=24),
            nullable=False,
        ),
        sa.Column("hatch_date", sa.Date(), nullable=True),
        sa.Column("season", sa.Integer(), nullable=False),
        sa.Column("sire_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("dam_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("external_sire", sa.String(length=80), nullable=True),
        sa.Column("external_dam", sa.String(length=80), nullable=True),
        sa.Column("photos", sa.JSON(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["user.id"], name=op.f("fk_animal_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_animal_dam_id"), "animal", ["dam_id"], unique=False)
    op.create_index(op.f("ix_animal_owner_id_revision"), "animal", ["owner_id", "revision"], unique=False)
    op.create_index(
        op.f("ix_animal_owner_id_status_is_deleted"), "animal", ["owner_id", "status", "is_deleted"], unique=False
    )
    op.create_index(op.f("ix_animal_sire_id"), "animal", ["sire_id"], unique=False)
    op.create_table(
        "animal_source",
        sa.Column("owner_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("source_id", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column("animal_id", database.BinaryUuid(length=16), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["user.id"], name=op.f("fk_animal_source_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("owner_id", "source_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "auth_session",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("user_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("expires_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.Column("password_reset_expires_at", database.UtcDateTime(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], name=op.f("fk_auth_session_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_auth_session_expires_at"), "auth_session", ["expires_at"], unique=False)
    op.create_index(op.f("ix_auth_session_user_id"), "auth_session", ["user_id"], unique=False)
    op.create_table(
        "block",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("blocker_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("blocked_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["user.id"], name=op.f("fk_block_blocked_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["blocker_id"], ["user.id"], name=op.f("fk_block_blocker_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("blocker_id", "blocked_id", name=op.f("uq_block_blocker_id_blocked_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_block_blocked_id"), "block", ["blocked_id"], unique=False)
    op.create_index(op.f("ix_block_blocker_id_id"), "block", ["blocker_id", "id"], unique=False)
    op.create_table(
        "clutch",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("owner_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("pairing_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("laid_on", sa.Date(), nullable=False),
        sa.Column("egg_count", sa.Integer(), nullable=False),
        sa.Column("incubation_temp_c", sa.Double(), nullable=True),
        sa.Column("incubation_days", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["user.id"], name=op.f("fk_clutch_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_clutch_owner_id_revision"), "clutch", ["owner_id", "revision"], unique=False)
    op.create_index(op.f("ix_clutch_pairing_id"), "clutch", ["pairing_id"], unique=False)
    op.create_table(
        "egg",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("owner_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("clutch_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("expected_hatch", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("incubating", "hatched", "infertile", "failed", name="eggstatus", native_enum=False, length=24),
            nullable=False,
        ),
        sa.Column("hatched_on", sa.Date(), nullable=True),
        sa.Column("hatched_animal_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["user.id"], name=op.f("fk_egg_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_egg_clutch_id"), "egg", ["clutch_id"], unique=False)
    op.create_index(op.f("ix_egg_owner_id_revision"), "egg", ["owner_id", "revision"], unique=False)
    op.create_index(op.f("ix_egg_status_expected_hatch"), "egg", ["status", "expected_hatch"], unique=False)
    op.create_table(
        "notification",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("user_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "chat",
                "review",
                "lounge_comment",
                "egg_reminder",
                "daily_story",
                "saved_search",
                name="notificationkind",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("subject_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("parent_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("text", sa.String(length=200), nullable=False),
        sa.Column("photo", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("egg_reminder", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["user.id"], name=op.f("fk_notification_actor_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], name=op.f("fk_notification_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_notification_actor_id"), "notification", ["actor_id"], unique=False)
    op.create_index("ix_notification_inbox", "notification", ["user_id", "created_at", "id"], unique=False)
    op.create_index(op.f("ix_notification_parent_id_user_id"), "notification", ["parent_id", "user_id"], unique=False)
    op.create_index(op.f("ix_notification_subject_id"), "notification", ["subject_id"], unique=False)
    op.create_index(op.f("ix_notification_user_id_is_read"), "notification", ["user_id", "is_read"], unique=False)
    op.create_table(
        "pairing",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("owner_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("male_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("female_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("season", sa.Integer(), nullable=False),
        sa.Column("paired_on", sa.Date(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["user.id"], name=op.f("fk_pairing_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_pairing_female_id"), "pairing", ["female_id"], unique=False)
    op.create_index(op.f("ix_pairing_male_id"), "pairing", ["male_id"], unique=False)
    op.create_index(op.f("ix_pairing_owner_id_revision"), "pairing", ["owner_id", "revision"], unique=False)
    op.create_table(
        "post",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("author_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column(
            "kind", sa.Enum("lounge", "story", "column", name="postkind", native_enum=False, length=24), nullable=False
        ),
        sa.Column("body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("photos", sa.JSON(), nullable=False),
        sa.Column("published_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("summary", sa.String(length=240), nullable=False),
        sa.Column("reading_minutes", sa.Integer(), nullable=False),
        sa.Column("featured_breeder_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("is_draft", sa.Boolean(), nullable=False),
        sa.Column("was_ever_published", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_post_author_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["featured_breeder_id"], ["user.id"], name=op.f("fk_post_featured_breeder_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_post_author_id"), "post", ["author_id"], unique=False)
    op.create_index(op.f("ix_post_featured_breeder_id"), "post", ["featured_breeder_id"], unique=False)
    op.create_index("ix_post_feed", "post", ["kind", "is_draft", "published_at", "id"], unique=False)
    op.create_table(
        "rating_tally",
        sa.Column("breeder_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("star_counts", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["breeder_id"], ["user.id"], name=op.f("fk_rating_tally_breeder_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("breeder_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "report",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("case_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("reporter_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "animal_welfare",
                "harassment",
                "misleading",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=24,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id"], ["moderation_case.id"], name=op.f("fk_report_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["user.id"], name=op.f("fk_report_reporter_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("case_id", "reporter_id", name=op.f("uq_report_case_id_reporter_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_report_reporter_id"), "report", ["reporter_id"], unique=False)
    op.create_table(
        "review",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("breeder_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("author_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("stars", sa.SmallInteger(), nullable=False),
        sa.Column("text", sa.String(length=1000), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("is_author_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.Column("edited_at", database.UtcDateTime(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_review_author_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["breeder_id"], ["user.id"], name=op.f("fk_review_breeder_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("author_id", "breeder_id", name=op.f("uq_review_author_id_breeder_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        "ix_review_by_stars", "review", ["breeder_id", "hidden", "is_author_hidden", "stars", "id"], unique=False
    )
    op.create_index("ix_review_newest", "review", ["breeder_id", "hidden", "is_author_hidden", "id"], unique=False)
    op.create_table(
        "saved_search",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("user_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("filters", sa.JSON(), nullable=False),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.Column("species_key", sa.String(length=80, collation="utf8mb4_bin"), nullable=True),
        sa.Column("first_query_word", sa.String(length=80, collation="utf8mb4_bin"), nullable=True),
        sa.Column("morph_keys", sa.Text(collation="utf8mb4_bin"), nullable=True),
        sa.Column("sexes", sa.String(length=80, collation="utf8mb4_bin"), nullable=True),
        sa.Column("min_age_months", sa.Integer(), nullable=True),
        sa.Column("max_age_months", sa.Integer(), nullable=True),
        sa.Column("currency", sa.String(length=3, collation="utf8mb4_bin"), nullable=True),
        sa.Column("min_price", sa.Numeric(precision=15, scale=3), nullable=True),
        sa.Column("max_price", sa.Numeric(precision=15, scale=3), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], name=op.f("fk_saved_search_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_saved_search_user_id"), "saved_search", ["user_id"], unique=False)
    op.create_table(
        "sent_egg_reminder",
        sa.Column("clutch_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("expected_hatch", sa.Date(), nullable=False),
        sa.Column("lead_days", sa.Integer(), nullable=False),
        sa.Column("owner_id", database.BinaryUuid(length=16), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["user.id"], name=op.f("fk_sent_egg_reminder_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("clutch_id", "expected_hatch", "lead_days"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_sent_egg_reminder_owner_id"), "sent_egg_reminder", ["owner_id"], unique=False)
    op.create_table(
        "slug_claim",
        sa.Column("slug", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column("base_slug", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", database.BinaryUuid(length=16), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], name=op.f("fk_slug_claim_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("slug"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_slug_claim_base_slug"), "slug_claim", ["base_slug"], unique=False)
    op.create_index(op.f("ix_slug_claim_user_id"), "slug_claim", ["user_id"], unique=False)
    op.create_table(
        "subscription",
        sa.Column("id", sa.String(length=255, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("expires_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], name=op.f("fk_subscription_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_subscription_user_id"), "subscription", ["user_id"], unique=False)
    op.create_table(
        "upload",
        sa.Column("key", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("owner_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("thumbhash", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["user.id"], name=op.f("fk_upload_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("key"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_upload_owner_id"), "upload", ["owner_id"], unique=False)
    op.create_table(
        "comment",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("post_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("author_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["user.id"], name=op.f("fk_comment_author_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["post_id"], ["post.id"], name=op.f("fk_comment_post_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_comment_author_id"), "comment", ["author_id"], unique=False)
    op.create_index(
        "ix_comment_thread", "comment", ["post_id", "hidden", "created_at", "id", "author_id"], unique=False
    )
    op.create_table(
        "listing",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("animal_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("breeder_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("price", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "status",
            sa.Enum("available", "reserved", "sold", "withdrawn", name="listingstatus", native_enum=False, length=24),
            nullable=False,
        ),
        sa.Column(
            "active_marker",
            sa.Integer(),
            sa.Computed("nullif(status in ('available', 'reserved'), 0)", persisted=True),
            nullable=True,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["animal_id"], ["animal.id"], name=op.f("fk_listing_animal_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["breeder_id"], ["user.id"], name=op.f("fk_listing_breeder_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("animal_id", "active_marker", name=op.f("uq_listing_animal_id_active_marker")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_listing_breeder_id_hidden_id"), "listing", ["breeder_id", "hidden", "id"], unique=False)
    op.create_index(
        op.f("ix_listing_breeder_id_status_hidden_id"),
        "listing",
        ["breeder_id", "status", "hidden", "id"],
        unique=False,
    )
    op.create_table(
        "notification_prefs",
        sa.Column("user_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("chat", sa.Boolean(), nullable=False),
        sa.Column("reviews", sa.Boolean(), nullable=False),
        sa.Column("lounge", sa.Boolean(), nullable=False),
        sa.Column("eggs", sa.Boolean(), nullable=False),
        sa.Column("daily", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.String(length=512, collation="utf8mb4_bin"), nullable=True),
        sa.Column("push_auth_session_id", database.BinaryUuid(length=16), nullable=True),
        sa.ForeignKeyConstraint(
            ["push_auth_session_id"],
            ["auth_session.id"],
            name=op.f("fk_notification_prefs_push_auth_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_notification_prefs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
        sa.UniqueConstraint("push_token", name=op.f("uq_notification_prefs_push_token")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_notification_prefs_push_auth_session_id"), "notification_prefs", ["push_auth_session_id"], unique=False
    )
    op.create_table(
        "post_like",
        sa.Column("post_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("user_id", database.BinaryUuid(length=16), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["post.id"], name=op.f("fk_post_like_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], name=op.f("fk_post_like_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("post_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_post_like_user_id"), "post_like", ["user_id"], unique=False)
    op.create_table(
        "socket_connection",
        sa.Column("socket_id", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("user_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("auth_session_id", database.BinaryUuid(length=16), nullable=True),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_session.id"],
            name=op.f("fk_socket_connection_auth_session_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_socket_connection_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("socket_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_socket_connection_auth_session_id"), "socket_connection", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_socket_connection_user_id"), "socket_connection", ["user_id"], unique=False)
    op.create_table(
        "story_broadcast",
        sa.Column("post_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("last_user_id", database.BinaryUuid(length=16), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["post.id"], name=op.f("fk_story_broadcast_post_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("post_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "conversation",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("listing_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listing.id"], name=op.f("fk_conversation_listing_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_conversation_listing_id"), "conversation", ["listing_id"], unique=False)
    op.create_table(
        "listing_alert",
        sa.Column("listing_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listing.id"], name=op.f("fk_listing_alert_listing_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("listing_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_listing_alert_is_pending"), "listing_alert", ["is_pending"], unique=False)
    op.create_table(
        "saved_listing",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("user_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("listing_id", database.BinaryUuid(length=16), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listing.id"], name=op.f("fk_saved_listing_listing_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["user.id"], name=op.f("fk_saved_listing_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("listing_id", "user_id", name=op.f("uq_saved_listing_listing_id_user_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_saved_listing_user_id_id"), "saved_listing", ["user_id", "id"], unique=False)
    op.create_table(
        "search_listing",
        sa.Column("listing_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("breeder_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("species_key", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column("sex", sa.String(length=24, collation="utf8mb4_bin"), nullable=False),
        sa.Column("hatch_date", sa.Date(), nullable=True),
        sa.Column("currency", sa.String(length=3, collation="utf8mb4_bin"), nullable=False),
        sa.Column("price", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["breeder_id"], ["user.id"], name=op.f("fk_search_listing_breeder_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listing.id"], name=op.f("fk_search_listing_listing_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("listing_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        "ix_search_listing_age",
        "search_listing",
        ["hatch_date", "listing_id", "species_key", "sex", "currency", "price"],
        unique=False,
    )
    op.create_index(op.f("ix_search_listing_breeder_id"), "search_listing", ["breeder_id"], unique=False)
    op.create_index(
        "ix_search_listing_price",
        "search_listing",
        ["currency", "price", "listing_id", "species_key", "sex", "hatch_date"],
        unique=False,
    )
    op.create_index(
        "ix_search_listing_species",
        "search_listing",
        ["species_key", "listing_id", "sex", "hatch_date", "currency", "price"],
        unique=False,
    )
    op.create_table(
        "search_morph",
        sa.Column("listing_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("morph_key", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column("is_het", sa.Boolean(), nullable=False),
        sa.Column("species_key", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column("sex", sa.String(length=24, collation="utf8mb4_bin"), nullable=False),
        sa.Column("hatch_date", sa.Date(), nullable=True),
        sa.Column("currency", sa.String(length=3, collation="utf8mb4_bin"), nullable=False),
        sa.Column("price", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listing.id"], name=op.f("fk_search_morph_listing_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("listing_id", "morph_key"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        "ix_search_morph_age",
        "search_morph",
        ["morph_key", "hatch_date", "listing_id", "species_key", "sex", "currency", "price", "is_het"],
        unique=False,
    )
    op.create_index(
        "ix_search_morph_newest",
        "search_morph",
        ["morph_key", "listing_id", "species_key", "sex", "hatch_date", "currency", "price", "is_het"],
        unique=False,
    )
    op.create_index(
        "ix_search_morph_price",
        "search_morph",
        ["morph_key", "currency", "price", "listing_id", "species_key", "sex", "hatch_date", "is_het"],
        unique=False,
    )
    op.create_table(
        "search_name",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("suffix", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "kind", sa.Enum("morph", "species", "shop", name="namekind", native_enum=False, length=24), nullable=False
        ),
        sa.Column("key", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=80, collation="utf8mb4_bin"), nullable=False),
        sa.Column("breeder_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("listing_id", database.BinaryUuid(length=16), nullable=True),
        sa.ForeignKeyConstraint(
            ["breeder_id"], ["user.id"], name=op.f("fk_search_name_breeder_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listing.id"], name=op.f("fk_search_name_listing_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_search_name_breeder_id"), "search_name", ["breeder_id"], unique=False)
    op.create_index(op.f("ix_search_name_listing_id"), "search_name", ["listing_id"], unique=False)
    op.create_index(op.f("ix_search_name_suffix_kind_key"), "search_name", ["suffix", "kind", "key"], unique=False)
    op.create_table(
        "message",
        sa.Column("id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("conversation_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("recipient_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("photo", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("listing_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("sent_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.Column("read_at", database.UtcDateTime(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversation.id"], name=op.f("fk_message_conversation_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listing.id"], name=op.f("fk_message_listing_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["user.id"], name=op.f("fk_message_sender_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("conversation_id", "sequence", name="uq_message_sequence"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_message_listing_id"), "message", ["listing_id"], unique=False)
    op.create_index(
        op.f("ix_message_sender_id_recipient_id_read_at"),
        "message",
        ["sender_id", "recipient_id", "read_at"],
        unique=False,
    )
    op.create_table(
        "conversation_member",
        sa.Column("user_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("peer_id", database.BinaryUuid(length=16), nullable=False),
        sa.Column("last_message_id", database.BinaryUuid(length=16), nullable=True),
        sa.Column("last_message_at", database.UtcDateTime(fsp=6), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["last_message_id"],
            ["message.id"],
            name=op.f("fk_conversation_member_last_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_conversation_member_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "peer_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_conversation_member_last_message_id"), "conversation_member", ["last_message_id"], unique=False
    )
    op.create_index(
        "ix_conversation_member_latest", "conversation_member", ["user_id", "last_message_at", "peer_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversation_member_user_id_unread_count"),
        "conversation_member",
        ["user_id", "unread_count"],
        unique=False,
    )
