CREATE TABLE "apple_tokens" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"encrypted_token" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "revoked_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"reason" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_challenges" ADD COLUMN "auth_session_id" uuid;--> statement-breakpoint
ALTER TABLE "apple_tokens" ADD CONSTRAINT "apple_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_tokens_user_id_index" ON "apple_tokens" USING btree ("user_id");--> statement-breakpoint
-- POST /auth/revoke accepts a refresh token's SHA-256, so the database holds a hash of that.
CREATE FUNCTION hash_token(token text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT translate(encode(sha256(convert_to(token, 'UTF8')), 'base64'), '+/=', '-_')
$$;--> statement-breakpoint
UPDATE refresh_tokens
SET token_hash = hash_token(token_hash), parent_token_hash = hash_token(parent_token_hash);--> statement-breakpoint
UPDATE auth_sessions SET last_used_token_hash = hash_token(last_used_token_hash);--> statement-breakpoint
DROP FUNCTION hash_token;
