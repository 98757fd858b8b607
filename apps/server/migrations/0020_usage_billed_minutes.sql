ALTER TABLE "daily_usage" ADD COLUMN "billed_minutes" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "daily_usage" DROP COLUMN "max_monthly_cost";