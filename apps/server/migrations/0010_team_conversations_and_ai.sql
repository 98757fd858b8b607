ALTER TABLE "reports" ALTER COLUMN "reported_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "team_id" uuid;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "ai_enabled_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "reply_outcome" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "message_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "encrypted_message_text" "bytea";--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "role" text DEFAULT 'member' NOT NULL;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_team_id_unique" UNIQUE("team_id");--> statement-breakpoint
INSERT INTO conversations (kind, name, team_id, created_by, last_message_at)
SELECT 'group', name, id, owner_id, (SELECT max(joined_at) FROM team_members WHERE team_id = teams.id)
FROM teams;--> statement-breakpoint
-- A group holds 256 people: the owner and the admins first, then the longest-standing members.
INSERT INTO memberships (conversation_id, user_id, role, joined_at, last_read_at)
SELECT conversations.id, member.user_id, CASE member.role WHEN 'member' THEN 'member' ELSE 'admin' END,
  member.joined_at, member.joined_at
FROM conversations, LATERAL (
  SELECT * FROM team_members WHERE team_id = conversations.team_id
  ORDER BY role = 'member', joined_at LIMIT 256
) member
WHERE conversations.team_id IS NOT NULL;
