CREATE TABLE "name_suffixes" (
	"rank" smallint NOT NULL,
	"suffix" text COLLATE "C" NOT NULL,
	"search_name" text COLLATE "C" NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "name_suffixes_rank_suffix_search_name_user_id_pk" PRIMARY KEY("rank","suffix","search_name","user_id")
);
--> statement-breakpoint
DROP INDEX "users_discover_order_index";--> statement-breakpoint
DROP INDEX "users_discover_search_index";