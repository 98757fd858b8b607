CREATE TABLE "alert_computers" (
	"alert_id" uuid NOT NULL,
	"computer_id" uuid NOT NULL,
	"is_resolved" boolean DEFAULT false NOT NULL,
	CONSTRAINT "alert_computers_alert_id_computer_id_pk" PRIMARY KEY("alert_id","computer_id")
);
--> statement-breakpoint
CREATE TABLE "alert_mails" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"alert_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"attempted_at" timestamp (3) with time zone,
	"next_attempt_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"link_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"node" text,
	"raised_at" timestamp (3) with time zone NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	"acknowledged_by_id" uuid,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "computer_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"computer_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"occurred_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cpu_averages" (
	"computer_id" uuid NOT NULL,
	"day_start" timestamp (3) with time zone NOT NULL,
	"cpu_permilles" smallint[] NOT NULL,
	CONSTRAINT "cpu_averages_computer_id_day_start_pk" PRIMARY KEY("computer_id","day_start")
);
--> statement-breakpoint
ALTER TABLE "computers" DROP CONSTRAINT "computers_team_id_provider_links_team_id_fk";
--> statement-breakpoint
ALTER TABLE "provider_links" DROP CONSTRAINT "provider_links_team_id_unique";--> statement-breakpoint
DROP INDEX "computers_team_id_provider_computer_id_index";--> statement-breakpoint
ALTER TABLE "provider_links" ALTER COLUMN "encrypted_token" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_links" ALTER COLUMN "is_refresh_requested" SET DEFAULT false;--> statement-breakpoint
ALTER TABLE "provider_links" ALTER COLUMN "next_poll_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "computer_actions" ADD COLUMN "is_forced" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "computer_actions" ADD COLUMN "is_scheduled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "computer_actions" ADD COLUMN "is_unconfirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "computer_actions" ADD COLUMN "is_requested_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "link_id" uuid;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "details" jsonb;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "state_changed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "lock" text;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "missing_cpu_reason" text;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "missing_memory_reason" text;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "last_read_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "is_action_pending" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "unfinished_action" jsonb;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "force_stop_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "recovers_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "is_expected_running" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "is_silenced" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "cpu_averaged_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "cpu_sum" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "cpu_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "low_cpu_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "idle_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "hidden_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "published_revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "computers" ADD COLUMN "created_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "external_changes" ADD COLUMN "late_action_id" uuid;--> statement-breakpoint
ALTER TABLE "provider_links" ADD COLUMN "kind" text;--> statement-breakpoint
ALTER TABLE "provider_links" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "provider_links" ADD COLUMN "region" text;--> statement-breakpoint
ALTER TABLE "provider_links" ADD COLUMN "access_key_id" text;--> statement-breakpoint
ALTER TABLE "provider_links" ADD COLUMN "token_owner_id" uuid;--> statement-breakpoint
ALTER TABLE "provider_links" ADD COLUMN "credentials_version" integer;--> statement-breakpoint
ALTER TABLE "provider_links" ADD COLUMN "is_view_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_links" ADD COLUMN "is_metrics_enabled" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_links" ADD COLUMN "computer_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_links" ADD COLUMN "failure_alert_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "provider_links" ADD COLUMN "next_read_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "alert_computers" ADD CONSTRAINT "alert_computers_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_computers" ADD CONSTRAINT "alert_computers_computer_id_computers_id_fk" FOREIGN KEY ("computer_id") REFERENCES "public"."computers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_link_id_provider_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."provider_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_acknowledged_by_id_users_id_fk" FOREIGN KEY ("acknowledged_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "computer_events" ADD CONSTRAINT "computer_events_computer_id_computers_id_fk" FOREIGN KEY ("computer_id") REFERENCES "public"."computers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "computer_events" ADD CONSTRAINT "computer_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cpu_averages" ADD CONSTRAINT "cpu_averages_computer_id_computers_id_fk" FOREIGN KEY ("computer_id") REFERENCES "public"."computers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_computers_computer_id_index" ON "alert_computers" USING btree ("computer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "alert_mails_user_id_team_id_index" ON "alert_mails" USING btree ("user_id","team_id") WHERE attempted_at IS NULL;--> statement-breakpoint
CREATE INDEX "alert_mails_user_id_index" ON "alert_mails" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_mails_next_attempt_at_index" ON "alert_mails" USING btree ("next_attempt_at");--> statement-breakpoint
CREATE INDEX "alerts_link_id_resolved_at_index" ON "alerts" USING btree ("link_id","resolved_at");--> statement-breakpoint
CREATE INDEX "alerts_acknowledged_by_id_index" ON "alerts" USING btree ("acknowledged_by_id");--> statement-breakpoint
CREATE INDEX "computer_events_computer_id_occurred_at_index" ON "computer_events" USING btree ("computer_id","occurred_at");--> statement-breakpoint
CREATE INDEX "computer_events_actor_id_index" ON "computer_events" USING btree ("actor_id");--> statement-breakpoint
ALTER TABLE "computers" ADD CONSTRAINT "computers_link_id_provider_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."provider_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_links" ADD CONSTRAINT "provider_links_token_owner_id_users_id_fk" FOREIGN KEY ("token_owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "computers_link_id_provider_computer_id_index" ON "computers" USING btree ("link_id","provider_computer_id");--> statement-breakpoint
CREATE INDEX "computers_team_id_index" ON "computers" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "provider_links_team_id_index" ON "provider_links" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "provider_links_next_read_at_index" ON "provider_links" USING btree ("next_read_at");--> statement-breakpoint
ALTER TABLE "provider_links" DROP COLUMN "last_viewed_at";--> statement-breakpoint
ALTER TABLE "provider_links" DROP COLUMN "is_polling";--> statement-breakpoint
ALTER TABLE "provider_links" DROP COLUMN "poll_started_at";--> statement-breakpoint
-- The server sets `kind` from the decrypted token when it finds `credentials_version` 0.
UPDATE provider_links AS link SET
	kind = 'wardroom',
	credentials_version = 0,
	name = left(regexp_replace(endpoint, '^https?://|:\d+$', '', 'g'), 40),
	token_owner_id = coalesce(
		(SELECT actor_id FROM audit_events WHERE team_id = link.team_id AND subject_id = link.id AND action = 'provider_link.saved' LIMIT 1),
		(SELECT owner_id FROM teams WHERE id = link.team_id)
	),
	computer_count = (SELECT count(*) FROM computers WHERE team_id = link.team_id),
	next_read_at = next_poll_at;--> statement-breakpoint
UPDATE computers AS computer SET
	link_id = (SELECT id FROM provider_links WHERE team_id = computer.team_id),
	details = '{"node":null,"region":null,"machineType":null,"gpu":null,"addresses":null,"hourlyPrice":null,"maxMonthlyCost":null,"stopWarnings":[]}',
	is_action_pending = state IN ('starting', 'stopping', 'restarting'),
	created_at = updated_at,
	state_changed_at = greatest(
		(SELECT max(finished_at) FROM computer_actions WHERE computer_id = computer.id AND outcome = 'succeeded'),
		(SELECT max(observed_at) FROM external_changes WHERE computer_id = computer.id)
	);--> statement-breakpoint
ALTER TABLE "computers" ALTER COLUMN "link_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "computers" ALTER COLUMN "details" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_links" ALTER COLUMN "kind" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_links" ALTER COLUMN "name" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "provider_links" ALTER COLUMN "credentials_version" SET NOT NULL;--> statement-breakpoint
-- No runner takes these jobs any more. A new database has no graphile_worker schema yet.
DO $$ BEGIN
	IF to_regclass('graphile_worker.jobs') IS NOT NULL THEN
		PERFORM graphile_worker.complete_jobs(ARRAY(
			SELECT id FROM graphile_worker.jobs WHERE task_identifier IN ('poll_provider_link', 'check_computer_action')
		));
	END IF;
END $$;
