CREATE TABLE "computer_notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"computer_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"recipient_id" uuid,
	"actor_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"computer_id" uuid NOT NULL,
	"holder_id" uuid NOT NULL,
	"starter_id" uuid,
	"encrypted_note" "bytea" NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"next_check_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "start_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"computer_id" uuid NOT NULL,
	"requester_id" uuid NOT NULL,
	"duration_minutes" integer NOT NULL,
	"encrypted_note" "bytea" NOT NULL,
	"state" text NOT NULL,
	"closed_by_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"computer_id" uuid PRIMARY KEY NOT NULL,
	"updated_by_id" uuid NOT NULL,
	"start_time" text,
	"stop_time" text,
	"weekdays" integer[] NOT NULL,
	"time_zone" text NOT NULL,
	"next_start_at" timestamp (3) with time zone,
	"next_stop_at" timestamp (3) with time zone,
	"warned_stop_at" timestamp (3) with time zone,
	"is_stop_postponed" boolean NOT NULL,
	"next_check_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "computer_notices" ADD CONSTRAINT "computer_notices_computer_id_computers_id_fk" FOREIGN KEY ("computer_id") REFERENCES "public"."computers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "computer_notices" ADD CONSTRAINT "computer_notices_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "computer_notices" ADD CONSTRAINT "computer_notices_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_computer_id_computers_id_fk" FOREIGN KEY ("computer_id") REFERENCES "public"."computers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_holder_id_users_id_fk" FOREIGN KEY ("holder_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_starter_id_users_id_fk" FOREIGN KEY ("starter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "start_requests" ADD CONSTRAINT "start_requests_computer_id_computers_id_fk" FOREIGN KEY ("computer_id") REFERENCES "public"."computers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "start_requests" ADD CONSTRAINT "start_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "start_requests" ADD CONSTRAINT "start_requests_closed_by_id_users_id_fk" FOREIGN KEY ("closed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_computer_id_computers_id_fk" FOREIGN KEY ("computer_id") REFERENCES "public"."computers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_updated_by_id_users_id_fk" FOREIGN KEY ("updated_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "computer_notices_team_id_expires_at_index" ON "computer_notices" USING btree ("team_id","expires_at");--> statement-breakpoint
CREATE INDEX "computer_notices_computer_id_index" ON "computer_notices" USING btree ("computer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_computer_id_index" ON "reservations" USING btree ("computer_id");--> statement-breakpoint
CREATE INDEX "reservations_holder_id_index" ON "reservations" USING btree ("holder_id");--> statement-breakpoint
CREATE INDEX "reservations_next_check_at_index" ON "reservations" USING btree ("next_check_at");--> statement-breakpoint
CREATE UNIQUE INDEX "start_requests_pending_index" ON "start_requests" USING btree ("computer_id") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "start_requests_computer_id_index" ON "start_requests" USING btree ("computer_id");--> statement-breakpoint
CREATE INDEX "start_requests_requester_id_index" ON "start_requests" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "schedules_next_check_at_index" ON "schedules" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "schedules_updated_by_id_index" ON "schedules" USING btree ("updated_by_id");