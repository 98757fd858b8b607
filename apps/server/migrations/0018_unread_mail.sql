CREATE TABLE "unread_mail_cursor" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"checked_through" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_presence" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_connected_at" timestamp (3) with time zone,
	"is_unread_mail_sent" boolean NOT NULL
);
