CREATE TABLE "bios" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_text" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contact_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"encrypted_token" "bytea" NOT NULL,
	CONSTRAINT "contact_links_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
DROP INDEX "chat_requests_from_id_to_id_index";--> statement-breakpoint
ALTER TABLE "chat_requests" ADD COLUMN "is_withdrawn" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bios" ADD CONSTRAINT "bios_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_links" ADD CONSTRAINT "contact_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "chat_requests_pair_index" ON "chat_requests" USING btree ("from_id","to_id") WHERE NOT is_withdrawn;--> statement-breakpoint
CREATE INDEX "chat_requests_from_id_to_id_index" ON "chat_requests" USING btree ("from_id","to_id");--> statement-breakpoint
-- A word also starts after a hyphen, an apostrophe, a full stop or a bracket. The ranks are
-- SUFFIX_RANKS in src/domains/discovery/tables.ts.
CREATE OR REPLACE FUNCTION list_name_suffixes(search_name text)
RETURNS TABLE (rank integer, suffix text)
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE ROWS 15
BEGIN ATOMIC
  SELECT
    CASE
      WHEN start = 1 THEN 0
      WHEN substr(search_name, start - 1, 1) IN (' ', '-', '''', '.', '(') THEN 1
      ELSE 2
    END,
    substr(search_name, start)
  FROM generate_series(1, length(search_name)) start
  WHERE substr(search_name, start, 1) <> ' ';
END;
--> statement-breakpoint
UPDATE name_suffixes SET rank = 1
WHERE rank = 2
  AND substr(search_name, length(search_name) - length(suffix), 1) IN ('-', '''', '.', '(');
--> statement-breakpoint
-- Release 1.0.0 declined a request when its sender was blocked, so an unblock could not restore it.
UPDATE chat_requests SET state = 'pending'
WHERE state = 'declined' AND (to_id, from_id) IN (SELECT blocker_id, blocked_id FROM blocks);
