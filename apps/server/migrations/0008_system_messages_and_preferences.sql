ALTER TABLE "conversations" ADD COLUMN "avatar_id" uuid;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "muted_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "is_pinned" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "archived_through" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "system_event" jsonb;--> statement-breakpoint
CREATE INDEX "conversations_group_creator_index" ON "conversations" USING btree ("created_by") WHERE kind = 'group';--> statement-breakpoint
CREATE INDEX "conversations_avatar_index" ON "conversations" USING btree ("avatar_id") WHERE avatar_id IS NOT NULL;