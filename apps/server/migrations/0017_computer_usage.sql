CREATE TABLE "custom_prices" (
	"computer_id" uuid PRIMARY KEY NOT NULL,
	"amount" numeric NOT NULL,
	"currency" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_usage" (
	"computer_id" uuid NOT NULL,
	"day" date NOT NULL,
	"running_minutes" smallint NOT NULL,
	"idle_minutes" smallint NOT NULL,
	"stopped_minutes" smallint NOT NULL,
	"hourly_amount" numeric,
	"currency" text,
	"max_monthly_cost" numeric,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"idle_since" timestamp (3) with time zone,
	CONSTRAINT "daily_usage_computer_id_day_pk" PRIMARY KEY("computer_id","day")
);
--> statement-breakpoint
ALTER TABLE "custom_prices" ADD CONSTRAINT "custom_prices_computer_id_computers_id_fk" FOREIGN KEY ("computer_id") REFERENCES "public"."computers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_usage" ADD CONSTRAINT "daily_usage_computer_id_computers_id_fk" FOREIGN KEY ("computer_id") REFERENCES "public"."computers"("id") ON DELETE cascade ON UPDATE no action;